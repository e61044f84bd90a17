import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoCameraError } from '../services/NoCameraError';
import { EmptyState, ErrorState } from './ui';

interface CameraFailureProps {
  error: Error;
  /** Says how to go on when the phone has no back camera. */
  noCameraMessage: string;
  onRetry: () => void;
}

export function CameraFailure({
  error,
  noCameraMessage,
  onRetry,
}: CameraFailureProps): ReactElement {
  const { t } = useTranslation();
  return error instanceof NoCameraError ? (
    <EmptyState
      icon="videocam-off-outline"
      tone="gray"
      title={t('camera.missingTitle')}
      message={noCameraMessage}
    />
  ) : (
    <ErrorState
      title={t('camera.failedTitle')}
      message={t('camera.failedMessage')}
      onRetry={onRetry}
    />
  );
}
