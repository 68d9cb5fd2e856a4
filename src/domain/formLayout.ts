// Where the fields and slots of a new form start: the usual positions on a paper certificate.
import type { CertificateDesign } from './design';

/** The fields that paper forms usually print start hidden. */
export const FORM_FIELD_OVERRIDES: Required<CertificateDesign['fieldOverrides']> = {
  organization: { box: { x: 0.25, y: 0.13, width: 0.5, height: 0.05 }, isHidden: true },
  title: { box: { x: 0.16, y: 0.18, width: 0.68, height: 0.12 }, isHidden: true },
  subtitle: { box: { x: 0.2, y: 0.3, width: 0.6, height: 0.05 }, isHidden: true },
  leadIn: { box: { x: 0.2, y: 0.36, width: 0.6, height: 0.05 }, isHidden: true },
  name: { box: { x: 0.2, y: 0.41, width: 0.6, height: 0.13 } },
  group: { box: { x: 0.3, y: 0.54, width: 0.4, height: 0.04 }, isHidden: true },
  body: { box: { x: 0.2, y: 0.58, width: 0.6, height: 0.1 }, isHidden: true },
  date: { box: { x: 0.14, y: 0.75, width: 0.25, height: 0.05 } },
  dateLabel: { box: { x: 0.14, y: 0.8, width: 0.25, height: 0.035 }, isHidden: true },
  signerName: { box: { x: 0.61, y: 0.8, width: 0.25, height: 0.04 }, isHidden: true },
  signerTitle: { box: { x: 0.61, y: 0.84, width: 0.25, height: 0.035 }, isHidden: true },
  serial: { box: { x: 0.39, y: 0.84, width: 0.22, height: 0.035 } },
};

export const FORM_SLOTS: CertificateDesign['slots'] = {
  logo: { box: { x: 0.11, y: 0.13, width: 0.1, height: 0.12 }, asset: null },
  seal: { box: { x: 0.43, y: 0.69, width: 0.14, height: 0.14 }, asset: null },
  signature: { box: { x: 0.62, y: 0.71, width: 0.23, height: 0.09 }, asset: null },
};
