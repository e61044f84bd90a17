import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileErrorToast } from '../../components/attachments/useFileErrorToast';
import { Button, Sheet, TextField, useDisclosure, useToast } from '../../components/ui';
import { MAX_CAPTION_LENGTH } from '../../config/files';
import { useAccount } from '../../context/AccountContext';
import { useSettings } from '../../hooks/useSettings';
import type { PickedFile } from '../../services/mediaServices';
import type { DisplayedDocument, FileTarget } from '../../types/files';
import { addPickedFile } from '../../usecases/addPickedFile';
import { FileCard } from './FileCard';
import { FileSourceSheet } from './FileSourceSheet';

interface CheckInFormProps {
  file: PickedFile;
  target: FileTarget;
}

function CheckInForm({ file, target }: CheckInFormProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const account = useAccount();
  const { photoQuality } = useSettings().settings;
  const showToast = useToast();
  const showFileErrors = useFileErrorToast();
  const [comment, setComment] = useState('');

  const checkIn = useMutation({
    mutationFn: () => addPickedFile(account, target, { file, photoQuality, caption: comment }),
    onSuccess: () => showToast(t('checkIn.saved')),
    onError: error => showFileErrors(error),
  });

  return (
    <>
      <FileCard file={file} />
      <TextField
        multiline
        label={t('checkIn.comment')}
        placeholder={t('common:optional')}
        value={comment}
        onChangeText={setComment}
        maxLength={MAX_CAPTION_LENGTH}
      />
      <Button
        label={t('checkIn.action')}
        isBusy={checkIn.isPending || checkIn.isSuccess}
        onPress={checkIn.mutate}
      />
    </>
  );
}

/** Unmounts with its sheets once the check-in is queued, as the document is then no longer synced. */
export function CheckInButton({ document }: { document: DisplayedDocument }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const { filePicker } = useAccount().services;
  const showToast = useToast();
  const sourceSheet = useDisclosure();
  const formSheet = useDisclosure();
  const title = t('checkIn.title', { version: document.currentVersion + 1 });
  const target = {
    type: 'checkIn',
    documentId: document.id,
    baseVersion: document.currentVersion,
  } as const;

  const { data: pickedFile, mutate: pickFile } = useMutation({
    mutationFn: async () => (await filePicker.pickFiles({ allowMultiple: false })).at(0),
    onSuccess: file => file && formSheet.open(),
    onError: () => showToast(t('common:errors.unexpected'), 'error'),
  });

  return (
    <>
      <Button grow label={t('checkIn.action')} onPress={sourceSheet.open} />
      <FileSourceSheet
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
        title={title}
        target={target}
        onChooseFile={pickFile}
      />
      <Sheet isOpen={formSheet.isOpen} onClose={formSheet.close} title={title}>
        {pickedFile && <CheckInForm file={pickedFile} target={target} />}
      </Sheet>
    </>
  );
}
