import { type MutationKey, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import { usePermission } from '../../hooks/usePermission';
import type { PermissionStatus } from '../../services/permissions';
import { capturePosition, type CaptureResult } from '../../usecases/capturePosition';
import { useToast } from '../ui';

export interface PositionCapture {
  isCapturing: boolean;
  /** The last capture's result, until `resetCapture` or the next capture. */
  result: CaptureResult | undefined;
  permissionStatus: PermissionStatus | undefined;
  startCapture: () => void;
  /** Also cancels a capture in progress. */
  resetCapture: () => void;
}

/** Asks for the location permission when needed, then waits for a fresh fix. */
export function usePositionCapture(
  onResult: (result: CaptureResult) => void,
  mutationKey?: MutationKey,
): PositionCapture {
  const { t } = useTranslation();
  const { geolocation } = useServices();
  const showToast = useToast();
  const { status, requestPermission } = usePermission('location');
  const capture = useMutation({
    mutationKey,
    mutationFn: async ({ signal }: AbortController): Promise<CaptureResult> =>
      (await requestPermission()) === 'granted'
        ? capturePosition(geolocation, signal)
        : { outcome: 'permissionDenied' },
    onSuccess: result => onResult(result),
    onError: () => showToast(t('errors.unexpected'), 'error'),
  });

  // Stops the receiver on a reset, on the next capture and on unmount.
  const controller = capture.variables;
  useEffect(() => () => controller?.abort(), [controller]);

  return {
    isCapturing: capture.isPending,
    result: capture.data,
    permissionStatus: status,
    startCapture: () => capture.mutate(new AbortController()),
    resetCapture: capture.reset,
  };
}
