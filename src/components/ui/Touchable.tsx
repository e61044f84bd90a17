import { useRef, type ReactElement } from 'react';
import {
  Platform,
  Pressable,
  type GestureResponderEvent,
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
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const styles = useStyles();
  const isHandlingPressRef = useRef(false);

  // A busy JavaScript thread delivers both taps of a double tap together, before the first one has
  // disabled the control. The timer runs after the update that `onPress` has scheduled.
  function handlePress(event: GestureResponderEvent): void {
    if (isHandlingPressRef.current) {
      return;
    }
    onPress?.(event);
    isHandlingPressRef.current = true;
    setTimeout(() => {
      isHandlingPressRef.current = false;
    }, 0);
  }

  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would not say that it can be activated.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      onPress={handlePress}
      {...pressableProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  opacity: { opacity: 0.65 },
  highlight: { backgroundColor: colors.surfaceSecondary },
}));
