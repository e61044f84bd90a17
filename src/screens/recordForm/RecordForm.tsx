import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormPhotos } from '../../components/attachments/FormPhotos';
import { Banner, Screen, ScreenHeader, Text } from '../../components/ui';
import { useLocalWrite } from '../../components/useLocalWrite';
import type { DraftControls } from '../../hooks/useDraft';
import { useFormatters } from '../../hooks/useFormatters';
import { getRecordDraftId, type RecordDraft } from '../../hooks/useRecordDrafts';
import { spacing } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import { FormContent } from './FormContent';
import { isRefusedAmountLocked, type FormSubject } from './formDefinition';
import { LeaveGuard } from './LeaveGuard';
import { SaveButton } from './SaveButton';
import { useDraftAutosave } from './useDraftAutosave';
import { useRecordForm } from './useRecordForm';
import { useSaveRecord } from './useSaveRecord';

interface RecordFormProps {
  subject: FormSubject;
  draft: DraftControls<RecordDraft>;
}

function FormNotices({
  subject,
  draft: { hasSaveFailed, restoredDraft },
}: RecordFormProps): ReactElement {
  const { t } = useTranslation('recordForm');
  const { formatTimePhrase } = useFormatters();
  return (
    <>
      {hasSaveFailed && (
        <Banner tone="red" icon="alert-circle-outline" message={t('draftFailed')} />
      )}
      {subject.refusedEdit && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          message={isRefusedAmountLocked(subject) ? t('refusedAmount') : t('refused')}
        />
      )}
      {subject.isRecordRemoved && (
        <Banner tone="amber" icon="eye-off-outline" message={t('recordRemoved')} />
      )}
      {restoredDraft && (
        <Banner
          tone="blue"
          icon="create-outline"
          message={t('draftRestored', { time: formatTimePhrase(restoredDraft.updatedAt) })}
        />
      )}
    </>
  );
}

export function RecordForm({ subject, draft }: RecordFormProps): ReactElement {
  const { t } = useTranslation(['recordForm', 'records']);
  const navigation = useNavigation<RootScreenProps<'RecordForm'>['navigation']>();
  const { recordId, agenda } = subject;
  const draftId = getRecordDraftId(recordId);
  const { definition, form } = useRecordForm(subject, draft.restoredDraft?.content.changedInputs);
  const { fields, isNewRecord } = definition;
  const {
    mutate: saveRecord,
    isPending: isSaving,
    isSuccess: isSaved,
  } = useSaveRecord(subject, draft);
  const discard = useLocalWrite(draft.discardDraft);
  const isClosing = isSaving || isSaved || discard.isPending || discard.isSuccess;
  const hasDraft = useDraftAutosave(subject, { definition, form }, draft, isClosing);

  // Navigates from an effect, after the render that turns the leave guard off.
  useEffect(() => {
    if (isSaved && isNewRecord) {
      navigation.replace('RecordDetail', { recordId });
    } else if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, isNewRecord, navigation, recordId]);

  const draftStatus = hasDraft && !draft.hasSaveFailed && (
    <Text variant="caption" color="textMuted" style={styles.draftStatus}>
      {t('draftSaved')}
    </Text>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          leading="close"
          title={isNewRecord ? t('records:newRecord') : t('editTitle')}
          right={draftStatus}
        />
      }
      footer={
        <SaveButton
          isBusy={form.formState.isSubmitting || isClosing}
          onPress={() => void form.handleSubmit(patch => saveRecord(patch))()}
        />
      }
    >
      <FormContent
        control={form.control}
        fields={fields}
        agenda={agenda}
        header={<FormNotices subject={subject} draft={draft} />}
        footer={<FormPhotos draftId={draftId} />}
      />
      <LeaveGuard
        isActive={hasDraft && !isSaved}
        canKeepDraft={!draft.hasSaveFailed}
        discard={discard}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  draftStatus: { paddingRight: spacing.sm },
});
