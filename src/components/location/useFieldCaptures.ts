import { useMutationState } from '@tanstack/react-query';
import type { CaptureResult } from '../../usecases/capturePosition';

/** The mutation key of a capture whose position goes into a form field. */
export const FIELD_CAPTURE_KEY = ['fieldPositionCapture'];

interface FieldCaptures {
  isCapturing: boolean;
  /** An input is asking whether to use an inaccurate fix. */
  hasUnconfirmedFix: boolean;
  cancelCaptures: () => void;
}

/** Observes the captures of all location inputs. */
export function useFieldCaptures(): FieldCaptures {
  const controllers = useMutationState({
    filters: { mutationKey: FIELD_CAPTURE_KEY, status: 'pending' },
    select: mutation => mutation.state.variables as AbortController,
  });
  // With a gcTime of 0, a capture leaves the cache as soon as its input resets it.
  const outcomes = useMutationState({
    filters: { mutationKey: FIELD_CAPTURE_KEY, status: 'success' },
    select: mutation => (mutation.state.data as CaptureResult).outcome,
  });
  return {
    isCapturing: controllers.length > 0,
    hasUnconfirmedFix: outcomes.includes('inaccurate'),
    cancelCaptures: () => controllers.forEach(controller => controller.abort()),
  };
}
