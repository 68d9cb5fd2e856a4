// The allowlist of a template file. Every property is copied by name, so one that is added to a design stays
// on the device until it is added here.
import type { CertificateDesign, FieldOverride, Wording } from '../design';
import { FIELD_IDS } from '../designOptions';
import type { RelativeBox } from '../geometry';
import type { SharedDesign } from './format';

function copyBox({ x, y, width, height }: RelativeBox): RelativeBox {
  return { x, y, width, height };
}

function copyOverride({ box, fontId, fontSize, color, align, isHidden }: FieldOverride): FieldOverride {
  return { box: box && copyBox(box), fontId, fontSize, color, align, isHidden };
}

function copyWording({ title, subtitle, leadIn, body, dateLabel, signerTitle }: Wording): Wording {
  return { title, subtitle, leadIn, body, dateLabel, signerTitle };
}

export function toSharedDesign(
  design: CertificateDesign,
  background: SharedDesign['background'],
): SharedDesign {
  const { seal, logo, signature } = design.slots;
  const overrideEntries = FIELD_IDS.flatMap((fieldId) => {
    const override = design.fieldOverrides[fieldId];
    return override ? [[fieldId, copyOverride(override)] as const] : [];
  });
  return {
    language: design.language,
    dateStyle: design.dateStyle,
    paper: design.paper,
    orientation: design.orientation,
    frameId: design.frameId,
    paletteId: design.paletteId,
    compositionId: design.compositionId,
    typePairingId: design.typePairingId,
    emblemId: design.emblemId,
    wording: copyWording(design.wording),
    fieldOverrides: Object.fromEntries(overrideEntries),
    slotBoxes: {
      seal: seal.box && copyBox(seal.box),
      logo: logo.box && copyBox(logo.box),
      signature: signature.box && copyBox(signature.box),
    },
    background,
  };
}

export function fromSharedDesign(
  { slotBoxes, ...design }: SharedDesign,
  background: CertificateDesign['background'],
): CertificateDesign {
  return {
    ...design,
    background,
    slots: {
      seal: { box: slotBoxes.seal, asset: null },
      logo: { box: slotBoxes.logo, asset: null },
      signature: { box: slotBoxes.signature, asset: null },
    },
  };
}
