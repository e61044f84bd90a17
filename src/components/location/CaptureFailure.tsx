import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, PermissionPrompt, Sheet } from '../ui';
import type { PositionCapture } from './usePositionCapture';

/**
 * Explains why `capture` gave no position. A failure that may arrive while the user is typing
 * appears in place, not in a sheet.
 */
export function CaptureFailure({ capture }: { capture: PositionCapture }): ReactElement {
  const { t } = useTranslation(['gps', 'common']);
  const { result, permissionStatus, startCapture, resetCapture } = capture;
  const outcome = result?.outcome;
  return (
    <>
      {(outcome === 'timeout' || outcome === 'locationDisabled') && (
        <Banner
          tone="amber"
          icon="warning-outline"
          title={t(`${outcome}.title`)}
          message={t(`${outcome}.message`)}
          action={{ label: t('common:tryAgain'), onPress: startCapture }}
        />
      )}
      <Sheet
        isOpen={outcome === 'permissionDenied' && permissionStatus !== 'granted'}
        title={t('permission.sheetTitle')}
        onClose={resetCapture}
      >
        <PermissionPrompt
          icon="location-outline"
          title={t('permission.title')}
          message={t('permission.message')}
        />
      </Sheet>
    </>
  );
}
