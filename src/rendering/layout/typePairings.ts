import type { FontId, TypePairingId } from '../../domain/designOptions';

/** `label` sets small spaced capitals, and `strong` sets the organization and the signer. */
export type TypeRole = 'title' | 'name' | 'leadIn' | 'body' | 'label' | 'strong';

export interface TypePairing {
  /** At most three typefaces. */
  fonts: Record<TypeRole, FontId>;
  isTitleUppercase: boolean;
  /** A multiple of the font size. It applies to an uppercase title only. */
  titleLetterSpacing: number;
}

export const TYPE_PAIRINGS: Record<TypePairingId, TypePairing> = {
  classic: {
    fonts: {
      title: 'cormorantBold',
      name: 'greatVibes',
      leadIn: 'garamondItalic',
      body: 'garamond',
      label: 'garamondBold',
      strong: 'garamondBold',
    },
    isTitleUppercase: true,
    titleLetterSpacing: 0.11,
  },
  academic: {
    fonts: {
      title: 'playfair',
      name: 'cormorantBold',
      leadIn: 'garamondItalic',
      body: 'garamond',
      label: 'garamondBold',
      strong: 'garamondBold',
    },
    isTitleUppercase: true,
    titleLetterSpacing: 0.08,
  },
  stately: {
    fonts: {
      title: 'garamondBold',
      name: 'garamondItalic',
      leadIn: 'garamond',
      body: 'garamond',
      label: 'montserrat',
      strong: 'garamondBold',
    },
    isTitleUppercase: true,
    titleLetterSpacing: 0.12,
  },
  modern: {
    fonts: {
      title: 'montserratBold',
      name: 'montserratBold',
      leadIn: 'montserrat',
      body: 'montserrat',
      label: 'montserrat',
      strong: 'montserratBold',
    },
    isTitleUppercase: true,
    titleLetterSpacing: 0.04,
  },
  gala: {
    fonts: {
      title: 'montserrat',
      name: 'greatVibes',
      leadIn: 'garamondItalic',
      body: 'garamond',
      label: 'montserrat',
      strong: 'garamondBold',
    },
    isTitleUppercase: true,
    titleLetterSpacing: 0.18,
  },
  playful: {
    fonts: {
      title: 'nunitoBold',
      name: 'nunitoBold',
      leadIn: 'nunito',
      body: 'nunito',
      label: 'nunitoBold',
      strong: 'nunitoBold',
    },
    isTitleUppercase: false,
    titleLetterSpacing: 0,
  },
  editorial: {
    fonts: {
      title: 'playfair',
      name: 'lora',
      leadIn: 'lora',
      body: 'lora',
      label: 'montserrat',
      strong: 'loraBold',
    },
    isTitleUppercase: false,
    titleLetterSpacing: 0,
  },
  calligraphic: {
    fonts: {
      title: 'greatVibes',
      name: 'cormorantBold',
      leadIn: 'garamondItalic',
      body: 'garamond',
      label: 'garamondBold',
      strong: 'garamondBold',
    },
    isTitleUppercase: false,
    titleLetterSpacing: 0,
  },
};
