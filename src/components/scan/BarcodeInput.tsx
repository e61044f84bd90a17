import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import type { FieldInputProps, FocusProps } from '../records/fieldInputProps';
import { Button, IconButton, TextField, useDisclosure } from '../ui';
import { SingleScanSheet } from './SingleScanSheet';

export function BarcodeInput({
  label,
  value,
  onChange,
  isRequired,
  error,
  ...focusProps
}: FieldInputProps<string> & FocusProps): ReactElement {
  const { t } = useTranslation('scan');
  const sheet = useDisclosure();
  const scanLabel = t('scanIntoField', { label });
  return (
    <>
      <TextField
        {...focusProps}
        label={label}
        isRequired={isRequired}
        error={error}
        value={value ?? ''}
        onChangeText={text => onChange(text || null)}
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          // A 13-digit code leaves no room for the button's label on a narrow phone.
          value ? (
            <IconButton icon="barcode-outline" label={scanLabel} onPress={sheet.open} />
          ) : (
            <View style={styles.scanButton}>
              <Button
                variant="link"
                icon="barcode-outline"
                label={t('scan')}
                accessibilityLabel={scanLabel}
                onPress={sheet.open}
              />
            </View>
          )
        }
      />
      <SingleScanSheet
        isOpen={sheet.isOpen}
        title={scanLabel}
        onScan={onChange}
        onClose={sheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scanButton: { paddingRight: spacing.sm },
});
