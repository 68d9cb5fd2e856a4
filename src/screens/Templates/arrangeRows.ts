import type { Orientation } from '../../domain/designOptions';
import type { TemplateListing } from '../../services/templates/templateListings';

export interface TemplateRow {
  orientation: Orientation;
  listings: TemplateListing[];
}

/**
 * Packs `listings` into rows of one orientation each, so that the pages of a row have one height. A listing
 * joins the last row of its orientation while that row has space, which keeps the order nearly intact.
 */
export function arrangeRows(
  listings: TemplateListing[],
  columnCounts: Record<Orientation, number>,
): TemplateRow[] {
  const rows: TemplateRow[] = [];
  for (const listing of listings) {
    const { orientation } = listing.design;
    const row = rows.findLast((candidate) => candidate.orientation === orientation);
    if (row && row.listings.length < columnCounts[orientation]) row.listings.push(listing);
    else rows.push({ orientation, listings: [listing] });
  }
  return rows;
}
