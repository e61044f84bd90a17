import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';
import { Button, FieldFrame, Icon, SelectField, Sheet, Text, useDisclosure } from '../ui';
import { ChoiceWheel } from './ChoiceWheel';
import type { FieldInputProps } from './fieldInputProps';

interface ChoiceInputProps extends FieldInputProps<string> {
  options: readonly { value: string; label: string }[];
}

/** A select backed by the platform's picker: a wheel in a sheet on iOS, a dialog on Android. */
export function ChoiceInput({
  label,
  value,
  options,
  onChange,
  isRequired,
  error,
}: ChoiceInputProps): ReactElement {
  const { t } = useTranslation(['common', 'records']);
  const styles = useStyles();
  const sheet = useDisclosure();
  const [isFocused, setIsFocused] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const selectedLabel = selectedOption?.label ?? value;
  const placeholder = t('records:picker.chooseOption');
  const frameProps = { label, error, isRequired };

  // Picker shows its first item for a value that no item has, so `value` always gets an item.
  const items = [
    ...(!value || !isRequired ? [{ value: '', label: t('none') }] : []),
    ...(value && !selectedOption ? [{ value, label: value }] : []),
    ...options,
  ].map(item => <Picker.Item key={item.value} value={item.value} label={item.label} />);
  const selectValue = (itemValue: string): void => onChange(itemValue || null);

  if (Platform.OS === 'ios') {
    return (
      <>
        <SelectField
          {...frameProps}
          value={selectedLabel}
          placeholder={placeholder}
          onPress={sheet.open}
        />
        <Sheet isOpen={sheet.isOpen} title={label} onClose={sheet.close}>
          <ChoiceWheel
            label={label}
            initialItems={items}
            initialValue={value ?? ''}
            onChange={selectValue}
          />
          <Button label={t('done')} onPress={sheet.close} />
        </Sheet>
      </>
    );
  }
  return (
    <FieldFrame {...frameProps} isFocused={isFocused}>
      <View style={styles.spinnerContainer}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value ?? ''}
          onValueChange={selectValue}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.spinner}
        >
          {items}
        </Picker>
      </View>
      <View aria-hidden style={styles.cover}>
        <Text color={selectedLabel ? 'text' : 'textMuted'} style={styles.value}>
          {selectedLabel || placeholder}
        </Text>
        <Icon name="chevron-down" />
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Android's spinner cannot take the theme's text style, and TalkBack skips a transparent view.
  // So it lies under an opaque cover that lets touches through.
  spinnerContainer: { ...StyleSheet.absoluteFill, margin: spacing.xs, overflow: 'hidden' },
  spinner: { flex: 1 },
  cover: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // Leaves the frame's focus and error outline visible.
    margin: 1,
    padding: spacing.md - 1,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  value: { flex: 1 },
}));
