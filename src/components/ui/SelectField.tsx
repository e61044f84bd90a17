import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  /** The text that represents the selection. */
  value: string | null;
  placeholder: string;
  onPress: () => void;
  /** Replaces `icon` with a clear button while there is a value. */
  onClear?: () => void;
  icon?: IconName;
}

export function SelectField({
  value,
  placeholder,
  onPress,
  onClear,
  icon = 'chevron-down',
  ...frameProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, error, hint } = frameProps;
  const text = value ?? placeholder;
  const isClearable = onClear !== undefined && value !== null;
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={label}
        accessibilityValue={{ text }}
        accessibilityHint={error ?? hint}
        onPress={() => onPress()}
        style={styles.control}
      >
        <Text color={value === null ? 'textMuted' : 'text'} numberOfLines={2} style={styles.value}>
          {text}
        </Text>
        {!isClearable && <Icon name={icon} />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close-circle-outline"
          color="textMuted"
          label={t('clearField', { label })}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  value: { flex: 1 },
});
