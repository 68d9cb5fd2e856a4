import { useEffect, useState } from 'react';

/** Returns true from the first render with a new `contentKey` until that content has been visible for `cooldownMs`. */
export function useTapCooldown(contentKey: string, cooldownMs: number): boolean {
  const [cooldown, setCooldown] = useState({ contentKey, isActive: true });
  if (cooldown.contentKey !== contentKey) setCooldown({ contentKey, isActive: true });
  useEffect(() => {
    const timeoutId = setTimeout(() => setCooldown({ contentKey, isActive: false }), cooldownMs);
    return () => clearTimeout(timeoutId);
  }, [contentKey, cooldownMs]);
  return cooldown.isActive;
}
