import type { PendingChange } from '../types/changes';

export const MAX_ATTEMPTS = 5;

interface BackoffPolicy {
  initialDelayMs: number;
  maxDelayMs: number;
}

/** For a change that timed out or got a 5xx. Five attempts span about 13 minutes. */
export const CHANGE_BACKOFF: BackoffPolicy = { initialDelayMs: 20_000, maxDelayMs: 540_000 };

/** For a server that cannot be reached. */
export const CONNECTION_BACKOFF: BackoffPolicy = { initialDelayMs: 1000, maxDelayMs: 60_000 };

const GROWTH_FACTOR = 3;

/** Spreads the retries of many phones after an outage. */
const JITTER_RATIO = 0.25;

export function getBackoffDelay(policy: BackoffPolicy, failureCount: number): number {
  const delayMs = Math.min(
    policy.initialDelayMs * GROWTH_FACTOR ** (failureCount - 1),
    policy.maxDelayMs,
  );
  return Math.round(delayMs * (1 + JITTER_RATIO * (2 * Math.random() - 1)));
}

/** A due time beyond the longest backoff means that the clock was set back, so it counts as now. */
export function getTimeUntilDue({ nextAttemptAt }: PendingChange, now: number): number {
  const remainingMs = (nextAttemptAt ?? now) - now;
  return remainingMs > CHANGE_BACKOFF.maxDelayMs * (1 + JITTER_RATIO)
    ? 0
    : Math.max(remainingMs, 0);
}
