import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_KINDS = {
  success: { icon: 'checkmark-circle', color: 'successOnToast', durationMs: 3000 },
  info: { icon: 'information-circle', color: 'onPrimary', durationMs: 5000 },
  error: { icon: 'alert-circle', color: 'errorOnToast', durationMs: 7000 },
} as const;

const ACTION_BAR_CLEARANCE = sizes.button + 3 * spacing.md;

interface ToastContent {
  message: string;
  kind: keyof typeof TOAST_KINDS;
}

type ShowToast = (message: string, kind?: ToastContent['kind']) => void;

const ToastContext = createContext<ShowToast>(() => {
  throw new Error('useToast requires a ToastProvider ancestor');
});

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** Returns the height that the keyboard and the system's bottom bar cover together. */
function useCoveredHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useSyncExternalStore(subscribeToKeyboard, () =>
    Keyboard.isVisible() ? Keyboard.metrics()!.height : 0,
  );
  // Android reports the keyboard's height without the bar under it.
  return Platform.OS === 'android' ? keyboardHeight + bottom : Math.max(keyboardHeight, bottom);
}

function Toast({ message, kind }: ToastContent): ReactElement {
  const styles = useStyles();
  const bottom = useCoveredHeight() + ACTION_BAR_CLEARANCE;
  return (
    <FadeIn style={[styles.container, { bottom }]}>
      <View role="alert" testID="toast" style={styles.toast}>
        <Icon name={TOAST_KINDS[kind].icon} size={22} color={TOAST_KINDS[kind].color} />
        <Text variant="note" color="onPrimary" numberOfLines={8} style={styles.message}>
          {message}
        </Text>
      </View>
    </FadeIn>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>(
    (message, kind = 'success') => setToast({ message, kind }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

/** Returns a function that shows a short message, replacing the current one. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    ...shadows.floating,
  },
  message: { flexShrink: 1 },
}));
