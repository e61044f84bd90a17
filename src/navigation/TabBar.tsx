import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import { useOpenTaskCount } from '../hooks/useTasks';
import { createThemedStyles, radii, spacing } from '../theme';
import type { TabParamList } from '../types/navigation';

const TABS = {
  AgendasTab: { labelKey: 'tabs.agendas', icon: 'grid' },
  Tasks: { labelKey: 'tabs.tasks', icon: 'checkmark-circle' },
  Documents: { labelKey: 'tabs.documents', icon: 'folder' },
  Scan: { labelKey: 'tabs.scan', icon: 'barcode' },
  More: { labelKey: 'tabs.more', icon: 'ellipsis-horizontal-circle' },
} as const;

const MAX_DISPLAYED_COUNT = 99;

interface TabButtonProps {
  routeName: keyof TabParamList;
  isSelected: boolean;
  count: number;
  onPress: () => void;
}

function TabButton({ routeName, isSelected, count, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { labelKey, icon } = TABS[routeName];
  const color = isSelected ? 'link' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-label={t(labelKey)}
      aria-selected={isSelected}
      accessibilityValue={count > 0 ? { text: String(count) } : undefined}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={25} color={color} />
      <Text variant="tabLabel" color={color} numberOfLines={1} style={styles.label}>
        {t(labelKey)}
      </Text>
      {count > 0 && (
        <View style={styles.counter}>
          <Text variant="tabLabel" color="onPrimary">
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const openTaskCount = useOpenTaskCount();

  function selectTab(route: (typeof state.routes)[number]): void {
    // The event lets an already selected tab return to its first screen.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          routeName={route.name as keyof TabParamList}
          isSelected={index === state.index}
          count={route.name === 'Tasks' ? openTaskCount : 0}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, minHeight: 58, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  // With large text, the longest label takes some width from its shorter neighbours.
  label: { width: '125%', maxWidth: '125%', textAlign: 'center' },
  counter: {
    position: 'absolute',
    top: spacing.xs,
    left: '54%',
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.counter,
  },
}));
