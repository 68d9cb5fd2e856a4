/** For an optional effect that some devices lack, such as haptics or an orientation lock. */
export function ignoreRejection(effect: Promise<unknown>): void {
  effect.catch(() => {});
}
