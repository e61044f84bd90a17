import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { RowFrame, rowStyles } from './RowFrame';
import { Text } from './Text';

interface ValueRowProps {
  label: string;
  value: string;
  isStrong?: boolean;
  isLink?: boolean;
  /** Names the action that `onPress` performs. */
  icon?: IconName;
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ValueRow({
  label,
  value,
  isStrong,
  isLink,
  icon,
  trailing,
  ...frameProps
}: ValueRowProps): ReactElement {
  return (
    <RowFrame {...frameProps}>
      <View style={rowStyles.content}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text
          variant={isStrong ? 'bodyStrong' : 'body'}
          color={isLink ? 'link' : 'text'}
          selectable={!frameProps.onPress}
        >
          {value}
        </Text>
      </View>
      {trailing}
      {icon && <Icon name={icon} size={22} color="link" />}
    </RowFrame>
  );
}
