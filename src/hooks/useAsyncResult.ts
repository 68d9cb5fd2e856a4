import { useEffect, useState } from 'react';

export type AsyncResult<Value> =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'ready'; value: Value };

/** Calls `load` whenever its identity changes. The result of an earlier `load` is never returned. */
export function useAsyncResult<Value>(
  load: () => Promise<Value>,
): AsyncResult<Value> & { retry: () => void } {
  const [settled, setSettled] = useState<{ load: unknown; result: AsyncResult<Value> } | null>(null);
  const isSettled = settled?.load === load;

  useEffect(() => {
    if (isSettled) return;
    let isCurrent = true;
    function storeResult(result: AsyncResult<Value>): void {
      if (isCurrent) setSettled({ load, result });
    }
    load().then(
      (value) => storeResult({ status: 'ready', value }),
      (error: unknown) => storeResult({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, isSettled]);

  return { ...(isSettled ? settled.result : { status: 'loading' }), retry: () => setSettled(null) };
}
