import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface StatusLineProps {
  message: string;
  color: ColorName;
  icon?: IconName;
}

/** The last line of a row or tile, which reports its state or problem. */
export function StatusLine({
  message,
  color,
  icon = 'alert-circle',
}: StatusLineProps): ReactElement {
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color={color} />
      <Text variant="caption" color={color} style={styles.message}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1 },
});
