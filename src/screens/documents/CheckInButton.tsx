import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileErrorToast } from '../../components/attachments/useFileErrorToast';
import { Button, Sheet, TextField, useConfirm, useDisclosure, useToast } from '../../components/ui';
import { MAX_CAPTION_LENGTH } from '../../config/files';
import { useAccount } from '../../context/AccountContext';
import { useSettings } from '../../hooks/useSettings';
import type { PickedFile } from '../../services/mediaServices';
import type { DisplayedDocument } from '../../types/files';
import { addPickedFile } from '../../usecases/addPickedFile';
import { FileCard } from './FileCard';
import { FileSourceSheet } from './FileSourceSheet';

interface CheckInFormProps {
  file: PickedFile;
  initialComment: string;
  isBusy: boolean;
  onCommentChange: (comment: string) => void;
  onSubmit: (file: PickedFile) => void;
}

/** Holds its own copy of the comment, because props reach a sheet's content late. */
function CheckInForm({
  file,
  initialComment,
  isBusy,
  onCommentChange,
  onSubmit,
}: CheckInFormProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const [comment, setComment] = useState(initialComment);

  function changeComment(text: string): void {
    setComment(text);
    onCommentChange(text);
  }

  return (
    <>
      <FileCard file={file} />
      <TextField
        multiline
        label={t('checkIn.comment')}
        placeholder={t('common:optional')}
        value={comment}
        onChangeText={changeComment}
        maxLength={MAX_CAPTION_LENGTH}
      />
      <Button label={t('checkIn.action')} isBusy={isBusy} onPress={() => onSubmit(file)} />
    </>
  );
}

/** Unmounts with its sheets once the check-in is queued, as the document is then no longer synced. */
export function CheckInButton({ document }: { document: DisplayedDocument }): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const account = useAccount();
  const { filePicker } = account.services;
  const { photoQuality } = useSettings().settings;
  const confirm = useConfirm();
  const showToast = useToast();
  const showFileErrors = useFileErrorToast();
  const [comment, setComment] = useState('');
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
  const checkIn = useMutation({
    mutationFn: (file: PickedFile) =>
      addPickedFile(account, target, { file, photoQuality, caption: comment }),
    onSuccess: () => showToast(t('checkIn.saved')),
    onError: error => showFileErrors(error),
  });
  const isSubmitted = checkIn.isPending || checkIn.isSuccess;

  // The sheet closes before the question, because a downward swipe has already moved it off screen.
  async function closeForm(): Promise<void> {
    formSheet.close();
    if (isSubmitted) {
      return;
    }
    const isConfirmed = await confirm({
      title: t('checkIn.discardQuestion'),
      message: t('checkIn.discardMessage'),
      confirmLabel: t('common:discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      setComment('');
    } else {
      formSheet.open();
    }
  }

  return (
    <>
      <Button grow label={t('checkIn.action')} isBusy={isSubmitted} onPress={sourceSheet.open} />
      <FileSourceSheet
        isOpen={sourceSheet.isOpen}
        onClose={sourceSheet.close}
        title={title}
        target={target}
        onChooseFile={pickFile}
      />
      <Sheet isOpen={formSheet.isOpen} onClose={() => void closeForm()} title={title}>
        {pickedFile && (
          <CheckInForm
            file={pickedFile}
            initialComment={comment}
            isBusy={isSubmitted}
            onCommentChange={setComment}
            onSubmit={checkIn.mutate}
          />
        )}
      </Sheet>
    </>
  );
}
