import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  color?: ColorName;
  right?: ReactNode;
}

export function SectionHeader({
  title,
  color = 'textMuted',
  right,
}: SectionHeaderProps): ReactElement {
  return (
    <Row>
      <Text role="heading" variant="label" color={color} style={styles.title}>
        {title}
      </Text>
      {right ? (
        <Row gap="xs" style={styles.right}>
          {right}
        </Row>
      ) : null}
    </Row>
  );
}

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingLeft: spacing.xs, paddingVertical: spacing.sm },
  // A link's touch target overlaps the spacing around the header instead of adding to it.
  right: { marginVertical: -spacing.xs },
  content: { gap: spacing.md },
});
