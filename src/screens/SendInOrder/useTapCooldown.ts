import { useEffect, useState } from 'react';

/** Longer than the interval of a double tap, and shorter than reading a name. */
const COOLDOWN_MS = 500;

/** Returns true from the first render with a new `contentKey` until that content has been visible for a moment. */
export function useTapCooldown(contentKey: string): boolean {
  const [settledKey, setSettledKey] = useState<string | null>(null);
  useEffect(() => {
    const timeoutId = setTimeout(() => setSettledKey(contentKey), COOLDOWN_MS);
    return () => clearTimeout(timeoutId);
  }, [contentKey]);
  return settledKey !== contentKey;
}
