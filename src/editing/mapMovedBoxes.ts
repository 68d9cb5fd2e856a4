import { clamp } from '../domain/clamp';
import type { CertificateDesign } from '../domain/design';
import { containInBox, getPageSize, toAbsoluteBox, toRelativeBox, type Box } from '../domain/geometry';
import { getBoxCenter, insetPage } from '../rendering/geometry';
import { getBackdrop } from '../rendering/layout/backdrop';
import { getMovedBox, setMovedBox } from './elementEdits';
import { ELEMENT_IDS } from './elements';

/** Keeps the relative position of the centre, and the size as far as `newArea` holds it. */
function fitBoxIntoArea(box: Box, oldArea: Box, newArea: Box): Box {
  const center = getBoxCenter(box);
  const width = Math.min(box.width, newArea.width);
  const height = Math.min(box.height, newArea.height);
  const left = ((center.x - oldArea.x) / oldArea.width) * newArea.width - width / 2;
  const top = ((center.y - oldArea.y) / oldArea.height) * newArea.height - height / 2;
  return {
    x: newArea.x + clamp(left, 0, newArea.width - width),
    y: newArea.y + clamp(top, 0, newArea.height - height),
    width,
    height,
  };
}

function scaleBoxWithArea(box: Box, oldArea: Box, newArea: Box): Box {
  const scale = newArea.width / oldArea.width;
  return {
    x: newArea.x + (box.x - oldArea.x) * scale,
    y: newArea.y + (box.y - oldArea.y) * scale,
    width: box.width * scale,
    height: box.height * scale,
  };
}

function getAnchorArea(design: CertificateDesign): Box {
  const { background, paper, orientation } = design;
  if (background.kind === 'builtin') return getBackdrop(design).safeArea;
  return containInBox(background.image, insetPage(getPageSize(paper, orientation), 0));
}

/** After a change of frame or paper, keeps moved elements inside the safe area, or at their point of a form. */
export function mapMovedBoxes(oldDesign: CertificateDesign, newDesign: CertificateDesign): CertificateDesign {
  const oldPage = getPageSize(oldDesign.paper, oldDesign.orientation);
  const newPage = getPageSize(newDesign.paper, newDesign.orientation);
  const mapBox = newDesign.background.kind === 'image' ? scaleBoxWithArea : fitBoxIntoArea;
  return ELEMENT_IDS.reduce((design, elementId) => {
    const movedBox = getMovedBox(design, elementId);
    if (!movedBox) return design;
    const box = mapBox(toAbsoluteBox(movedBox, oldPage), getAnchorArea(oldDesign), getAnchorArea(newDesign));
    return setMovedBox(design, elementId, toRelativeBox(box, newPage));
  }, newDesign);
}
