import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime, useServices } from '../../context/RuntimeContext';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { usePermission } from '../../hooks/usePermission';
import type { ScannedCode } from '../../services/fieldServices';
import { createRepeatFilter } from '../../utils/repeatFilter';
import { CameraFailure } from '../CameraFailure';
import { PermissionPrompt, RoundButton } from '../ui';

/** A label is reported again only after it was out of view for this long. */
const REPEAT_GAP_MS = 1000;

interface ScannerOptions {
  onCode: (code: ScannedCode) => void;
  /** While it returns false, a new label is ignored. It is read later if it is still in view. */
  canAcceptCode: () => boolean;
  keepsScreenOn?: boolean;
}

interface ScannerElements {
  /** Fills its parent. Present only while the screen is visible, so the camera runs only then. */
  camera: ReactNode;
  torchButton: ReactNode;
  /** The permission prompt or the camera's failure. When present, it replaces the others. */
  fallback: ReactNode;
}

/** Runs the barcode camera and returns its parts for the caller to lay out. */
export function useScanner({
  onCode,
  canAcceptCode,
  keepsScreenOn,
}: ScannerOptions): ScannerElements {
  const { t } = useTranslation('scan');
  const { BarcodeCamera } = useServices();
  const { logger } = useRuntime();
  const { status, requestPermission } = usePermission('camera');
  const isScreenVisible = useIsScreenVisible();
  const [repeatFilter] = useState(() => createRepeatFilter(REPEAT_GAP_MS));
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [cameraError, setCameraError] = useState<Error | null>(null);

  function handleScan(code: ScannedCode): void {
    if (repeatFilter.isRepeat(code.rawCode)) {
      repeatFilter.markSeen(code.rawCode);
    } else if (canAcceptCode()) {
      repeatFilter.markSeen(code.rawCode);
      onCode(code);
    }
  }

  function handleError(error: Error): void {
    logger.error('scanner', 'The barcode camera failed', error);
    setCameraError(error);
  }

  function renderFallback(): ReactNode {
    if (status === 'requestable' || status === 'blocked') {
      const requestAction = {
        label: t('permission.request'),
        onPress: () => void requestPermission(),
      };
      return (
        <PermissionPrompt
          icon="barcode-outline"
          title={t('permission.title')}
          message={t('permission.message')}
          requestAction={status === 'requestable' ? requestAction : undefined}
        />
      );
    }
    return (
      cameraError && (
        <CameraFailure
          error={cameraError}
          noCameraMessage={t('noCamera')}
          onRetry={() => setCameraError(null)}
        />
      )
    );
  }

  return {
    fallback: renderFallback(),
    camera: status === 'granted' && isScreenVisible && (
      <BarcodeCamera
        isTorchOn={isTorchOn}
        keepsScreenOn={keepsScreenOn}
        onReady={capabilities => setHasTorch(capabilities.hasTorch)}
        onScan={handleScan}
        onError={handleError}
      />
    ),
    torchButton: hasTorch && (
      <RoundButton
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label={t(isTorchOn ? 'torchOff' : 'torchOn')}
        isActive={isTorchOn}
        onPress={() => setIsTorchOn(!isTorchOn)}
      />
    ),
  };
}
