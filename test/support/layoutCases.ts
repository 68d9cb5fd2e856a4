import type { CertificateDesign, FieldValues } from '../../src/domain/design';

export const LONGEST_NAME =
  'Maria Alexandra Wilhelmina Featherstonehaugh-Cholmondeley de la Cruz y Fernández';
export const WIDEST_NAME = 'W'.repeat(80);
export const LONGEST_TITLE =
  'Certificate of Outstanding Achievement in Interdisciplinary Research, Community Leadership and Service to the International Student Body of the School';

/** Fills every optional value with long text. */
export const LONG_VALUES: Partial<FieldValues> = {
  group: 'Year 11, Advanced Mathematics and Natural Sciences',
  organization: 'The Royal Northern Metropolitan Academy of Arts, Sciences and Technology',
  signerName: 'Professor Bartholomew Montgomery-Whitfield',
};

export const FILLED_SLOTS: CertificateDesign['slots'] = {
  seal: {
    box: null,
    asset: {
      id: 'seal',
      artwork: {
        kind: 'seal',
        shape: 'round',
        lines: ['RIVERSIDE', '2027', 'ACADEMY'],
        color: '#C1272D',
        border: 'double',
      },
    },
  },
  logo: {
    box: null,
    asset: {
      id: 'logo',
      artwork: {
        kind: 'ink',
        width: 90,
        height: 50,
        color: '#2F8F83',
        pathData: 'M0 50L32 0L50 28L62 12L90 50Z',
      },
    },
  },
  signature: {
    box: null,
    asset: {
      id: 'signature',
      artwork: {
        kind: 'ink',
        width: 140,
        height: 40,
        color: '#1B2A6B',
        pathData:
          'M0 38C30 -20 40 0 34 34C60 0 62 44 84 22C96 40 120 26 140 20C120 29 96 43 84 26C60 46 60 4 31 40C38 0 30 -14 0 38Z',
      },
    },
  },
};
