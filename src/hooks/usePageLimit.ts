import { useState } from 'react';

interface PageLimit {
  limit: number;
  /** Does nothing if `rowCount` is below `limit`, because the list is then complete. */
  raiseLimit: (rowCount: number) => void;
}

/** The row limit of a list that loads as it scrolls. It returns to `pageSize` when `filterKey` changes. */
export function usePageLimit(pageSize: number, filterKey: string): PageLimit {
  const [paging, setPaging] = useState({ filterKey, limit: pageSize });
  const limit = paging.filterKey === filterKey ? paging.limit : pageSize;
  if (paging.filterKey !== filterKey) setPaging({ filterKey, limit });

  // Each query reads the list from its start, so doubling keeps the total work linear.
  function raiseLimit(rowCount: number): void {
    if (rowCount === limit) setPaging({ filterKey, limit: 2 * limit });
  }

  return { limit, raiseLimit };
}
