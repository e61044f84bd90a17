import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '../../components/ui';
import { useRuntime } from '../../context/RuntimeContext';
import { restoreSession } from '../../session/restoreSession';

export function LaunchFailureScreen(): ReactElement {
  const { t } = useTranslation('signIn');
  const runtime = useRuntime();
  return (
    <Screen>
      <ErrorState
        title={t('launchFailure.title')}
        message={t('launchFailure.message')}
        onRetry={() => restoreSession(runtime)}
      />
    </Screen>
  );
}
