/**
 * The gap is counted in consecutive timeouts of this length. A stall of the JavaScript thread
 * delays only one of them, so the frames that queued up meanwhile still count as repeats.
 */
const GAP_STEP_MS = 100;

export interface RepeatFilter {
  /** True until `gapMs` after the last `markSeen` of `key`. */
  isRepeat: (key: string) => boolean;
  markSeen: (key: string) => void;
}

export function createRepeatFilter(gapMs: number): RepeatFilter {
  const expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function scheduleExpiry(key: string, remainingMs: number): void {
    clearTimeout(expiryTimers.get(key));
    if (remainingMs > 0) {
      const timer = setTimeout(() => scheduleExpiry(key, remainingMs - GAP_STEP_MS), GAP_STEP_MS);
      expiryTimers.set(key, timer);
    } else {
      expiryTimers.delete(key);
    }
  }

  return {
    isRepeat: key => expiryTimers.has(key),
    markSeen: key => scheduleExpiry(key, gapMs),
  };
}
