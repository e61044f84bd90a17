import type { GeolocationService, PositionFailure, PositionFix } from '../services/fieldServices';

export const CAPTURE_TIMEOUT_MS = 30_000;
/** A receiver's first fix often comes from the mobile network, and a satellite fix follows. */
export const REFINEMENT_TIMEOUT_MS = 4000;

const MAX_ACCURATE_RADIUS_M = 100;
const MAX_FIX_AGE_MS = 10_000;

export type CaptureResult =
  | { outcome: 'accurate' | 'inaccurate'; fix: PositionFix }
  | { outcome: PositionFailure | 'timeout' | 'cancelled' };

export function isFreshFix(fix: PositionFix): boolean {
  return Date.now() - fix.timestamp <= MAX_FIX_AGE_MS;
}

/** Waits for a fresh fix. The caller has already obtained the location permission. */
export function capturePosition(
  geolocation: GeolocationService,
  signal: AbortSignal,
): Promise<CaptureResult> {
  if (signal.aborted) {
    return Promise.resolve({ outcome: 'cancelled' });
  }
  return new Promise(resolve => {
    let bestFix: PositionFix | null = null;
    let timer = setTimeout(finishOnTimeout, CAPTURE_TIMEOUT_MS);
    const stopWatch = geolocation.watchPosition({
      onFix: handleFix,
      onFailure: failure => finishCapture({ outcome: failure }),
    });
    signal.addEventListener('abort', finishOnAbort);

    function handleFix(fix: PositionFix): void {
      if (!isFreshFix(fix)) {
        return;
      }
      if (fix.accuracyM <= MAX_ACCURATE_RADIUS_M) {
        finishCapture({ outcome: 'accurate', fix });
      } else if (!bestFix) {
        bestFix = fix;
        clearTimeout(timer);
        timer = setTimeout(finishOnTimeout, REFINEMENT_TIMEOUT_MS);
      } else if (fix.accuracyM < bestFix.accuracyM) {
        bestFix = fix;
      }
    }

    function finishOnTimeout(): void {
      finishCapture(bestFix ? { outcome: 'inaccurate', fix: bestFix } : { outcome: 'timeout' });
    }

    function finishOnAbort(): void {
      finishCapture({ outcome: 'cancelled' });
    }

    function finishCapture(result: CaptureResult): void {
      clearTimeout(timer);
      stopWatch();
      signal.removeEventListener('abort', finishOnAbort);
      resolve(result);
    }
  });
}
