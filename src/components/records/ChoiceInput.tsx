import { Picker } from '@react-native-picker/picker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { NativeViewGestureHandler } from 'react-native-gesture-handler';

import { spacing, useTheme } from '../../theme';
import { Button, FieldFrame, Icon, SelectField, Sheet, Text, useDisclosure } from '../ui';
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
  const { colors } = useTheme();
  const sheet = useDisclosure();
  const [isFocused, setIsFocused] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedOption = options.find(option => option.value === value);
  const selectedLabel = selectedOption?.label ?? value;
  const placeholder = t('records:picker.chooseOption');
  const frameProps = { label, error, required: isRequired };

  // Picker shows its first item for a value that no item has, so `value` always gets an item.
  const items = [
    ...(!value || !isRequired ? [{ value: '', label: t('none') }] : []),
    ...(value && !selectedOption ? [{ value, label: value }] : []),
    ...options,
  ];
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value ?? ''}
      onValueChange={selectedValue => onChange(selectedValue || null)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={!isWheel && styles.overlay}
      itemStyle={{ color: colors.text }}
    >
      {items.map(item => (
        <Picker.Item key={item.value} value={item.value} label={item.label} />
      ))}
    </Picker>
  );

  if (isWheel) {
    return (
      <>
        <SelectField
          {...frameProps}
          value={selectedLabel}
          placeholder={placeholder}
          onPress={sheet.open}
        />
        <Sheet isOpen={sheet.isOpen} title={label} onClose={sheet.close}>
          {/* Keeps the sheet's pan gesture from cancelling a turn of the wheel. */}
          <NativeViewGestureHandler disallowInterruption>{picker}</NativeViewGestureHandler>
          <Button label={t('done')} onPress={sheet.close} />
        </Sheet>
      </>
    );
  }
  return (
    <FieldFrame {...frameProps} isFocused={isFocused}>
      <View aria-hidden style={styles.control}>
        <Text color={selectedLabel ? 'text' : 'textMuted'} style={styles.value}>
          {selectedLabel || placeholder}
        </Text>
        <Icon name="chevron-down" />
      </View>
      {picker}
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
  // Android's spinner cannot take the theme's text style, so it only receives the touches.
  // TalkBack would skip it at opacity 0.
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
