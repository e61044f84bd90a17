import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconTile, Row, Text, type IconName } from '../../components/ui';
import { spacing, type Tone } from '../../theme';

interface AttentionCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  details: ReactNode;
  /** The buttons. */
  children: ReactNode;
}

export function AttentionCard({
  icon,
  tone,
  title,
  message,
  details,
  children,
}: AttentionCardProps): ReactElement {
  return (
    <View style={styles.container}>
      <Card isPadded>
        <Row gap="md" style={styles.header}>
          <IconTile icon={icon} tone={tone} />
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={3}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted">
              {message}
            </Text>
          </View>
        </Row>
        {details}
        <Row wrap>{children}</Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
  header: { alignItems: 'flex-start' },
  texts: { flex: 1 },
});
