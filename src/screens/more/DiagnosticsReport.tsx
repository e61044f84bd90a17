import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section, Text, ValueRow } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import type { Diagnostics } from '../../usecases/collectDiagnostics';
import { formatServerAddress } from '../../utils/formatServerAddress';

export function DiagnosticsReport({ diagnostics }: { diagnostics: Diagnostics }): ReactElement {
  const { t } = useTranslation(['more', 'sync']);
  const { formatDateTime, formatFileSize, formatNumber } = useFormatters();
  const { lastSyncAt, network, permissions } = diagnostics;
  const connectionType = network.isCellular ? 'cellular' : 'wifi';
  const changeCount = Object.values(diagnostics.changeCounts).reduce(
    (sum, count) => sum + count,
    0,
  );
  return (
    <>
      <Section title={t('diagnostics.app')}>
        <Card>
          <ValueRow label={t('diagnostics.version')} value={diagnostics.appVersion} />
          <ValueRow
            label={t('profile.server')}
            value={formatServerAddress(diagnostics.serverUrl)}
          />
          <ValueRow label={t('profile.userName')} value={diagnostics.systemLogin} />
        </Card>
      </Section>
      <Section title={t('diagnostics.sync')}>
        <Card>
          <ValueRow
            label={t('diagnostics.connection')}
            value={t(`diagnostics.connections.${network.isConnected ? connectionType : 'offline'}`)}
          />
          <ValueRow
            label={t('sync:summary.lastSync')}
            value={lastSyncAt === null ? t('sync:neverSynced') : formatDateTime(lastSyncAt)}
          />
          <ValueRow
            label={t('diagnostics.recordCount')}
            value={formatNumber(diagnostics.recordCount)}
          />
          <ValueRow label={t('diagnostics.changeCount')} value={formatNumber(changeCount)} />
          <ValueRow
            label={t('diagnostics.backgroundSync')}
            value={t(
              `diagnostics.permissions.${diagnostics.isBackgroundFetchAvailable ? 'granted' : 'blocked'}`,
            )}
          />
        </Card>
      </Section>
      <Section title={t('diagnostics.phone')}>
        <Card>
          <ValueRow
            label={t('diagnostics.camera')}
            value={t(`diagnostics.permissions.${permissions.camera}`)}
          />
          <ValueRow
            label={t('diagnostics.location')}
            value={t(`diagnostics.permissions.${permissions.location}`)}
          />
          <ValueRow
            label={t('diagnostics.freeSpace')}
            value={formatFileSize(diagnostics.freeBytes)}
          />
        </Card>
      </Section>
      <Text variant="caption" color="textMuted" align="center">
        {t('diagnostics.logNote')}
      </Text>
    </>
  );
}
