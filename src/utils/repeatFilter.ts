/**
 * Returns a function that tells whether it saw `key` less than `gapMs` ago. Each call restarts
 * the gap, so a key that keeps arriving stays a repeat.
 */
export function createRepeatFilter(gapMs: number): (key: string) => boolean {
  const lastSeenTimes = new Map<string, number>();
  return key => {
    const now = Date.now();
    const lastSeenAt = lastSeenTimes.get(key) ?? -Infinity;
    lastSeenTimes.set(key, now);
    return now - lastSeenAt < gapMs;
  };
}
