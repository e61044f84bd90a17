import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  QueryState,
  Screen,
  ScreenHeader,
  ScrollContent,
} from '../../components/ui';
import { useShareText } from '../../components/useShareText';
import { useDiagnostics } from '../../hooks/useDiagnostics';
import { formatDiagnostics } from '../../usecases/collectDiagnostics';
import { DiagnosticsReport } from './DiagnosticsReport';

export function DiagnosticsScreen(): ReactElement {
  const { t } = useTranslation('more');
  const diagnosticsQuery = useDiagnostics();
  const sharing = useShareText();

  const { data } = diagnosticsQuery;
  const footer = data && (
    <Button
      grow
      icon="share-outline"
      label={t('diagnostics.share')}
      isBusy={sharing.isPending}
      onPress={() =>
        sharing.mutate({ title: t('diagnostics.shareTitle'), text: formatDiagnostics(data) })
      }
    />
  );
  return (
    <Screen header={<ScreenHeader title={t('diagnostics.title')} />} footer={footer}>
      <QueryState query={diagnosticsQuery}>
        {diagnostics => (
          <ScrollContent>
            <Banner
              tone="blue"
              icon="shield-checkmark-outline"
              message={t('diagnostics.explanation')}
            />
            <DiagnosticsReport diagnostics={diagnostics} />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
