import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Text } from '../ui';
import { createThemedStyles, radii, spacing } from '../../theme';
import { useUserInputRows, type UserInputSource } from './useUserInputRows';

type UserInputSummaryProps = UserInputSource & {
  /** Removes the inset frame, for a card that holds nothing else. */
  isFlush?: boolean;
};

/** Shows input that cannot be saved, as text that the user can copy. */
export function UserInputSummary({
  isFlush,
  ...source
}: UserInputSummaryProps): ReactElement | null {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const rows = useUserInputRows(source);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Column gap="sm" style={!isFlush && styles.summary}>
      <Text variant="label" color="textSecondary">
        {t('input.heading')}
      </Text>
      {rows.map(({ label, text, error }, index) => (
        <View key={index}>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text selectable>{text}</Text>
          {error ? (
            <Text variant="caption" color="red">
              {error}
            </Text>
          ) : null}
        </View>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { padding: spacing.md, borderRadius: radii.input, backgroundColor: colors.background },
}));
