import type { FontId } from '../../domain/designOptions';
import type { LanguageTag } from '../../domain/languages';

/** The family name under which each bundled face is registered. It is also the name of its font file. */
export const FACE_FAMILIES = {
  cormorant: 'CormorantGaramond_500Medium',
  cormorantBold: 'CormorantGaramond_700Bold',
  garamond: 'EBGaramond_400Regular',
  garamondItalic: 'EBGaramond_400Regular_Italic',
  garamondBold: 'EBGaramond_700Bold',
  playfair: 'PlayfairDisplay_700Bold',
  lora: 'Lora_400Regular',
  loraBold: 'Lora_700Bold',
  greatVibes: 'GreatVibes_400Regular',
  montserrat: 'Montserrat_500Medium',
  montserratBold: 'Montserrat_700Bold',
  nunito: 'Nunito_500Medium',
  nunitoBold: 'Nunito_800ExtraBold',
  greekSans: 'Manrope_500Medium',
  greekSansBold: 'Manrope_800ExtraBold',
  arabic: 'NotoNaskhArabic_400Regular',
  arabicBold: 'NotoNaskhArabic_700Bold',
  hebrew: 'FrankRuhlLibre_400Regular',
  hebrewBold: 'FrankRuhlLibre_700Bold',
  thai: 'Sarabun_400Regular',
  thaiBold: 'Sarabun_700Bold',
  devanagari: 'NotoSansDevanagari_400Regular',
  devanagariBold: 'NotoSansDevanagari_700Bold',
} as const;

export type BundledFaceId = keyof typeof FACE_FAMILIES;
export const BUNDLED_FACE_IDS = Object.keys(FACE_FAMILIES) as BundledFaceId[];

/** The one font that imitates handwriting. It needs its own rules for size and capitals. */
export const SCRIPT_FONT_ID: FontId = 'greatVibes';

export interface SystemFace {
  genericFamily: 'serif' | 'sans-serif';
  isBold: boolean;
}

/** The fonts of the operating system draw CJK and every other script that no bundled face covers. */
export const SYSTEM_FACES = {
  systemSerif: { genericFamily: 'serif', isBold: false },
  systemSerifBold: { genericFamily: 'serif', isBold: true },
  systemSans: { genericFamily: 'sans-serif', isBold: false },
  systemSansBold: { genericFamily: 'sans-serif', isBold: true },
} satisfies Record<string, SystemFace>;

export type SystemFaceId = keyof typeof SYSTEM_FACES;
export type FaceId = BundledFaceId | SystemFaceId;

/** Typeface names are proper nouns, so they are not translated. */
export const FONT_LABELS: Record<FontId, string> = {
  cormorant: 'Cormorant',
  cormorantBold: 'Cormorant Bold',
  garamond: 'Garamond',
  garamondItalic: 'Garamond Italic',
  garamondBold: 'Garamond Bold',
  playfair: 'Playfair',
  lora: 'Lora',
  loraBold: 'Lora Bold',
  greatVibes: 'Great Vibes',
  montserrat: 'Montserrat',
  montserratBold: 'Montserrat Bold',
  nunito: 'Nunito',
  nunitoBold: 'Nunito Bold',
};

type IosFamilies = Record<SystemFace['genericFamily'], string>;

const DEFAULT_IOS_FAMILIES: IosFamilies = { serif: 'Times New Roman', 'sans-serif': 'Helvetica Neue' };

// Of these languages, iOS has a preinstalled serif font for Japanese only.
const IOS_FAMILIES_BY_LANGUAGE: Partial<Record<LanguageTag, IosFamilies>> = {
  ja: { serif: 'Hiragino Mincho ProN', 'sans-serif': 'Hiragino Sans' },
  ko: { serif: 'Apple SD Gothic Neo', 'sans-serif': 'Apple SD Gothic Neo' },
  'zh-Hans': { serif: 'PingFang SC', 'sans-serif': 'PingFang SC' },
  'zh-Hant': { serif: 'PingFang TC', 'sans-serif': 'PingFang TC' },
};

export function isSystemFace(faceId: FaceId): faceId is SystemFaceId {
  return faceId in SYSTEM_FACES;
}

/** React Native on iOS has no generic families, so both back ends name the same installed font. */
export function getIosFamily(faceId: SystemFaceId, language: LanguageTag = 'en'): string {
  const families = IOS_FAMILIES_BY_LANGUAGE[language] ?? DEFAULT_IOS_FAMILIES;
  return families[SYSTEM_FACES[faceId].genericFamily];
}
