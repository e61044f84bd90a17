import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type ColorName } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { RowFrame, rowStyles } from './RowFrame';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  /** One caption line, or several. */
  subtitle?: string | string[];
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  footer?: ReactNode;
  /** A control beside the row. Screen readers cannot reach one nested in `trailing` of a pressable row. */
  action?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  titleColor?: ColorName;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle = [],
  leading,
  trailing,
  footer,
  action,
  hasChevron,
  titleColor,
  ...frameProps
}: ListRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <RowFrame {...frameProps} style={[rowStyles.content, action ? styles.besideAction : null]}>
        {leading}
        <View style={rowStyles.content}>
          <Text variant="bodyStrong" color={titleColor} numberOfLines={2}>
            {title}
          </Text>
          {[subtitle]
            .flat()
            .filter(Boolean)
            .map((line, index) => (
              <Text key={index} variant="caption" color="textMuted" numberOfLines={2}>
                {line}
              </Text>
            ))}
          {footer}
        </View>
        {trailing ? <Row style={styles.trailing}>{trailing}</Row> : null}
        {hasChevron && <Icon name="chevron-forward" size={18} />}
      </RowFrame>
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  besideAction: { paddingRight: spacing.xs },
  trailing: { maxWidth: '45%' },
  action: { paddingRight: spacing.xs },
});
