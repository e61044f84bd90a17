import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldInputProps } from '../records/fieldInputProps';
import { Button, TextField, useDisclosure } from '../ui';
import { SingleScanSheet } from './SingleScanSheet';

export function BarcodeInput({
  label,
  value,
  onChange,
  isRequired,
  error,
}: FieldInputProps<string>): ReactElement {
  const { t } = useTranslation('scan');
  const sheet = useDisclosure();
  const scanLabel = t('scanIntoField', { label });
  return (
    <>
      <TextField
        label={label}
        required={isRequired}
        error={error}
        value={value ?? ''}
        onChangeText={text => onChange(text || null)}
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          <Button
            variant="link"
            icon="barcode-outline"
            label={t('scan')}
            accessibilityLabel={scanLabel}
            onPress={sheet.open}
          />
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
