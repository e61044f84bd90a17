import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField } from '../../components/ui';

interface CodeEntryFormProps {
  onSubmit: (code: string) => void;
}

interface CodeEntrySheetProps extends CodeEntryFormProps {
  isOpen: boolean;
  onClose: () => void;
}

export function CodeEntrySheet({ onSubmit, ...sheetProps }: CodeEntrySheetProps): ReactElement {
  const { t } = useTranslation('scan');
  return (
    <Sheet {...sheetProps} title={t('entry.title')}>
      <CodeEntryForm onSubmit={onSubmit} />
    </Sheet>
  );
}

function CodeEntryForm({ onSubmit }: CodeEntryFormProps): ReactElement {
  const { t } = useTranslation('scan');
  const [code, setCode] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isBlank = code.trim() === '';

  function submitCode(): void {
    setWasSubmitted(true);
    if (!isBlank) {
      onSubmit(code);
    }
  }

  return (
    <>
      <TextField
        label={t('entry.label')}
        hint={t('entry.hint')}
        error={wasSubmitted && isBlank ? t('entry.required') : undefined}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <Button icon="search-outline" label={t('entry.submit')} onPress={submitCode} />
    </>
  );
}
