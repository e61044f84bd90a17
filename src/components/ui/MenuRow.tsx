import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { RowFrame } from './RowFrame';
import { Text } from './Text';

interface MenuRowProps {
  icon: IconName;
  label: string;
  value?: string;
  onPress: () => void;
  color?: ColorName;
  hasChevron?: boolean;
}

export function MenuRow({
  icon,
  label,
  value,
  onPress,
  color,
  hasChevron = true,
}: MenuRowProps): ReactElement {
  return (
    <RowFrame onPress={onPress}>
      <Icon name={icon} size={22} color={color} />
      <Row wrap gap="xxs" style={styles.texts}>
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
        {value ? <Text color="textMuted">{value}</Text> : null}
      </Row>
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, justifyContent: 'space-between' },
});
