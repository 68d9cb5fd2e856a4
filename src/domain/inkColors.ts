/** The keys are those of the translated names at `inkColours`. */
export const INK_COLORS = {
  red: '#C1272D',
  navy: '#1B2A56',
  blue: '#1D4ED8',
  green: '#14594A',
  gold: '#A67C2B',
  black: '#1A1A1A',
};

export type InkName = keyof typeof INK_COLORS;

export const SEAL_INK_NAMES: InkName[] = ['red', 'navy', 'green', 'gold', 'black'];
export const SIGNATURE_INK_NAMES: InkName[] = ['navy', 'blue', 'black'];
