import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Column, IconTile, ListRow, Row, Text } from '../../components/ui';
import { useServices } from '../../context/RuntimeContext';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatters } from '../../hooks/useFormatters';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import type { StorageUsage } from '../../types/files';

const CATEGORIES = [
  { name: 'databaseBytes', icon: 'albums-outline', tone: 'gray' },
  { name: 'cachedBytes', icon: 'time-outline', tone: 'blue' },
  { name: 'keptBytes', icon: 'arrow-down-circle-outline', tone: 'green' },
  { name: 'unsentBytes', icon: 'cloud-upload-outline', tone: 'amber' },
] as const;

export function UsageCard({ usage }: { usage: StorageUsage }): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const { tones } = useTheme();
  const { fileStore } = useServices();
  const { formatFileSize } = useFormatters();
  const { data: freeBytes } = useDatabaseQuery({
    queryKey: ['freeBytes'],
    tables: ['local_files'],
    read: () => fileStore.getFreeBytes(),
  });

  return (
    <Card>
      <Column style={styles.summary}>
        <View>
          <Row wrap style={styles.totals}>
            <Text variant="title">{formatFileSize(usage.totalBytes)}</Text>
            {freeBytes !== undefined && (
              <Badge label={t('storage.free', { size: formatFileSize(freeBytes) })} />
            )}
          </Row>
          <Text variant="caption" color="textMuted">
            {t('storage.used')}
          </Text>
        </View>
        <View style={styles.bar}>
          {CATEGORIES.filter(({ name }) => usage[name] > 0).map(({ name, tone }) => (
            <View
              key={name}
              style={{ flexGrow: usage[name], backgroundColor: tones[tone].foreground }}
            />
          ))}
        </View>
      </Column>
      {CATEGORIES.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          title={t(`storage.categories.${name}.title`)}
          subtitle={t(`storage.categories.${name}.description`)}
          leading={<IconTile icon={icon} tone={tone} />}
          trailing={<Text color="textMuted">{formatFileSize(usage[name])}</Text>}
        />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { padding: spacing.lg },
  totals: { justifyContent: 'space-between' },
  bar: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: 10,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSecondary,
  },
}));
