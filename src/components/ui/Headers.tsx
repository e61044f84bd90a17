import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  right?: ReactNode;
  isOnCamera?: boolean;
}

interface ScreenHeaderProps extends TabHeaderProps {
  leading?: 'back' | 'close';
}

interface ObjectHeaderProps {
  title: string;
  badge?: ReactNode;
  caption?: string;
}

function CameraStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar barStyle="light-content" />;
}

export function TabHeader({ title, right, isOnCamera }: TabHeaderProps): ReactElement {
  return (
    <Row style={styles.tabHeader}>
      {isOnCamera && <CameraStatusBar />}
      <Text
        role="heading"
        variant="title"
        color={isOnCamera ? 'onCamera' : 'text'}
        numberOfLines={1}
        style={styles.tabTitle}
      >
        {title}
      </Text>
      {right}
    </Row>
  );
}

export function ScreenHeader({
  title,
  leading = 'back',
  right,
  isOnCamera,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const color = isOnCamera ? 'onCamera' : 'text';
  return (
    <Row gap="xxs" style={styles.screenHeader}>
      {isOnCamera && <CameraStatusBar />}
      <IconButton
        icon={leading === 'back' ? 'chevron-back' : 'close'}
        iconSize={26}
        color={color}
        label={t(leading)}
        onPress={navigation.goBack}
      />
      <Text
        role="heading"
        variant="barTitle"
        color={color}
        numberOfLines={1}
        style={styles.screenTitle}
      >
        {title}
      </Text>
      {right}
    </Row>
  );
}

/** Names the record, task or document that a screen is about. */
export function ObjectHeader({ title, badge, caption }: ObjectHeaderProps): ReactElement {
  return (
    <Column gap="xs" style={styles.objectHeader}>
      <Text role="heading" variant="heading" selectable>
        {title}
      </Text>
      <Row wrap style={styles.objectDetails}>
        {badge}
        {caption ? (
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        ) : null}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 64, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  tabTitle: { flexGrow: 1, flexShrink: 0 },
  screenHeader: { minHeight: sizes.header, paddingLeft: spacing.xxs, paddingRight: spacing.sm },
  screenTitle: { flex: 1 },
  objectHeader: { paddingHorizontal: spacing.xs },
  objectDetails: { rowGap: spacing.xs },
});
