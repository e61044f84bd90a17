import { useMutationState } from '@tanstack/react-query';

/** The mutation key of a capture whose position goes into a form field. */
export const FIELD_CAPTURE_KEY = ['fieldPositionCapture'];

interface FieldCaptures {
  isCapturing: boolean;
  cancelCaptures: () => void;
}

/** Observes the running captures of all location inputs. */
export function useFieldCaptures(): FieldCaptures {
  const controllers = useMutationState({
    filters: { mutationKey: FIELD_CAPTURE_KEY, status: 'pending' },
    select: mutation => mutation.state.variables as AbortController,
  });
  return {
    isCapturing: controllers.length > 0,
    cancelCaptures: () => controllers.forEach(controller => controller.abort()),
  };
}
