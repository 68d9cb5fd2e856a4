import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useMemo, useSyncExternalStore } from 'react';
import type { Database } from '../db/database';
import { useServiceContext } from './useServiceContext';

function cacheByRevision<Result>(database: Database, query: (database: Database) => Result): () => Result {
  let cached: { revision: number; result: Result } | null = null;
  return () => {
    const revision = database.getRevision();
    if (cached?.revision !== revision) cached = { revision, result: query(database) };
    return cached.result;
  };
}

/**
 * Runs `query` during render and again after each write. A covered screen waits until it has focus.
 * `query` must keep its identity (a module function or useCallback), and must tolerate a deleted record.
 * If it throws, the error boundary of the screen offers a retry.
 */
export function useDatabaseQuery<Result>(query: (database: Database) => Result): Result {
  const { database } = useServiceContext();
  // The content of a sheet is outside any screen, and has no navigation object.
  const navigation = useContext(NavigationContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromWrites = database.subscribe(() => {
        if (!navigation || navigation.isFocused()) onChange();
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromWrites();
      };
    },
    [database, navigation],
  );
  const getResult = useMemo(() => cacheByRevision(database, query), [database, query]);
  return useSyncExternalStore(subscribe, getResult);
}
