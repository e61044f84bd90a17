import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createThemedStyles } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** `highlight` suits rows, which have no background of their own. */
  feedback?: 'opacity' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  feedback = 'opacity',
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would not say that it can be activated.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  opacity: { opacity: 0.65 },
  highlight: { backgroundColor: colors.surfaceSecondary },
}));
