import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getConnectionProblem } from '../../components/sync/getConnectionProblem';
import { Banner, Card, Column, Row, Text } from '../../components/ui';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncStatus, type SyncStatus } from '../../hooks/useSyncStatus';
import { spacing, type ColorName } from '../../theme';

interface SummaryTileProps {
  label: string;
  value: string;
  color?: ColorName;
}

function SummaryTile({ label, value, color }: SummaryTileProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.tile}>
      <Card>
        <View style={styles.tileContent}>
          <Text variant="heading" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </View>
      </Card>
    </View>
  );
}

function ConnectionBanner({ status }: { status: SyncStatus }): ReactElement | null {
  const { t } = useTranslation('sync');
  const problem = getConnectionProblem(status);
  if (problem) {
    const { name, tone, icon } = problem;
    const isQueueEmpty = status.waitingCount + status.failedCount + status.conflictCount === 0;
    const message = isQueueEmpty && name !== 'paused' ? t('outdatedData') : t(`${name}.message`);
    return <Banner tone={tone} icon={icon} title={t(`${name}.title`)} message={message} />;
  }
  return (
    status.firstSync && (
      <Banner tone="blue" icon="cloud-download-outline" message={t('firstSync')} />
    )
  );
}

export function SyncSummary(): ReactElement {
  const { t } = useTranslation('sync');
  const { formatNumber, formatTimeOrDate } = useFormatters();
  const status = useSyncStatus();
  const stoppedCount = status.failedCount + status.conflictCount;
  return (
    <Column style={styles.summary}>
      <Row>
        <SummaryTile
          label={t('summary.lastSync')}
          value={status.lastSyncAt === null ? '–' : formatTimeOrDate(status.lastSyncAt)}
        />
        <SummaryTile label={t('summary.waiting')} value={formatNumber(status.waitingCount)} />
        <SummaryTile
          label={t('summary.failed')}
          value={formatNumber(stoppedCount)}
          color={stoppedCount > 0 ? 'red' : 'text'}
        />
      </Row>
      <ConnectionBanner status={status} />
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: spacing.md },
  tile: { flex: 1 },
  tileContent: { paddingLeft: 14, paddingRight: spacing.xs, paddingVertical: 14 },
});
