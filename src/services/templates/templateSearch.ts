import Fuse from 'fuse.js';
import { toSearchText } from '../../domain/searchText';
import type { ListingCategory, TemplateListing } from './templateListings';

// About one typo in four characters.
const TYPO_THRESHOLD = 0.3;

/**
 * Returns a search over name, category, title and keywords. Templates that contain every word of the query
 * are the result, name matches first. Only if there are none does it allow for typos.
 */
export function createTemplateSearch(
  listings: TemplateListing[],
  getCategoryName: (category: ListingCategory) => string,
): (query: string) => TemplateListing[] {
  const documents = listings.map((listing) => {
    const { title, subtitle } = listing.design.wording;
    const text = [listing.name, getCategoryName(listing.category), listing.keywords, title, subtitle].join(
      ' ',
    );
    return { listing, name: toSearchText(listing.name), text: toSearchText(text) };
  });
  const fuse = new Fuse(documents, {
    keys: [{ name: 'name', weight: 2 }, 'text'],
    threshold: TYPO_THRESHOLD,
    ignoreLocation: true,
  });

  return (query) => {
    const words = toSearchText(query).split(/\s+/).filter(Boolean);
    const hasEveryWord = (text: string): boolean => words.every((word) => text.includes(word));
    const exactMatches = documents.filter(({ text }) => hasEveryWord(text));
    if (exactMatches.length === 0) {
      return fuse
        .search({
          $and: words.map((word) => ({ $or: [{ name: word }, { text: word }] as Record<string, string>[] })),
        })
        .map(({ item }) => item.listing);
    }
    return exactMatches
      .sort((first, second) => Number(hasEveryWord(second.name)) - Number(hasEveryWord(first.name)))
      .map(({ listing }) => listing);
  };
}
