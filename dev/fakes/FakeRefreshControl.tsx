import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, use, useEffect } from 'react';
import { ActivityIndicator, type RefreshControlProps, StyleSheet, View } from 'react-native';

const PULL_EVENT = 'pulltorefresh';

export function triggerPullToRefresh(): void {
  window.dispatchEvent(new Event(PULL_EVENT));
}

/** A browser has no pull gesture, so the panel's button refreshes the focused screen's list. */
export function FakeRefreshControl({
  refreshing,
  onRefresh,
  tintColor,
  style,
  children,
}: RefreshControlProps): ReactElement {
  const navigation = use(NavigationContext);

  useEffect(() => {
    function handlePull(): void {
      if (navigation?.isFocused()) {
        onRefresh?.();
      }
    }
    window.addEventListener(PULL_EVENT, handlePull);
    return () => window.removeEventListener(PULL_EVENT, handlePull);
  }, [navigation, onRefresh]);

  return (
    <View style={style}>
      {refreshing && (
        <ActivityIndicator aria-label="Refreshing" color={tintColor} style={styles.spinner} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ spinner: { padding: 12 } });
