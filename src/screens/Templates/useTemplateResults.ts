import { useDeferredValue, useMemo } from 'react';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDefaultPaper } from '../../hooks/useSettings';
import { useTranslation } from '../../hooks/useTranslation';
import {
  listBuiltInListings,
  listCustomListings,
  type TemplateFilter,
  type TemplateListing,
} from '../../services/templates/templateListings';
import { createTemplateSearch } from '../../services/templates/templateSearch';

interface TemplateResults {
  allListings: TemplateListing[];
  matchingListings: TemplateListing[];
}

export function useTemplateResults(query: string, filter: TemplateFilter): TemplateResults {
  const { t, language } = useTranslation();
  const paper = useDefaultPaper();
  // Drawing the results must not delay the next keystroke.
  const deferredQuery = useDeferredValue(query);
  const customListings = useDatabaseQuery(listCustomListings);
  const builtInListings = useMemo(() => listBuiltInListings(language, paper), [language, paper]);
  const allListings = useMemo(
    () => [...customListings, ...builtInListings],
    [customListings, builtInListings],
  );
  const searchTemplates = useMemo(
    () => createTemplateSearch(allListings, (category) => t(`categories.${category}`)),
    [allListings, t],
  );
  const matchingListings = useMemo(
    () => searchTemplates(deferredQuery).filter(({ category }) => filter === 'all' || category === filter),
    [searchTemplates, deferredQuery, filter],
  );
  return { allListings, matchingListings };
}
