import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  QueryState,
  Screen,
  ScreenHeader,
  ScrollContent,
  useToast,
} from '../../components/ui';
import { useServices } from '../../context/RuntimeContext';
import { useDiagnostics } from '../../hooks/useDiagnostics';
import { formatDiagnostics } from '../../usecases/collectDiagnostics';
import { DiagnosticsReport } from './DiagnosticsReport';

export function DiagnosticsScreen(): ReactElement {
  const { t } = useTranslation(['more', 'common']);
  const { links } = useServices();
  const showToast = useToast();
  const diagnosticsQuery = useDiagnostics();
  const sharing = useMutation({
    mutationFn: (text: string) => links.shareText({ title: t('diagnostics.shareTitle'), text }),
    onError: () => showToast(t('common:errors.unexpected'), 'error'),
  });

  const { data } = diagnosticsQuery;
  const footer = data && (
    <Button
      grow
      icon="share-outline"
      label={t('diagnostics.share')}
      isBusy={sharing.isPending}
      onPress={() => sharing.mutate(formatDiagnostics(data))}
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
