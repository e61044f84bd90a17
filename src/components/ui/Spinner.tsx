import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { resolveColor, useTheme, type ColorName } from '../../theme';

export function Spinner({ color = 'link' }: { color?: ColorName }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('loading')} color={resolveColor(useTheme(), color)} />;
}
