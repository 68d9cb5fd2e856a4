import type { Gradient } from './shapes';

/** The four text colours have a contrast of at least 4.5 on `paper` under every background pattern. */
export interface Palette {
  paper: string;
  isDark: boolean;
  titleText: string;
  nameText: string;
  bodyText: string;
  accentText: string;
  /** Bands, panels and banners. */
  primary: string;
  /** Text on `primary`, with a contrast of at least 4.5. */
  onPrimary: string;
  /** A second ornament colour that suits `primary`. */
  secondary: string;
  /** Rules and small ornaments. */
  metal: string;
  metalGradient: Gradient;
}
