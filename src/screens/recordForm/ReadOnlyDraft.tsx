import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPhotos } from '../../components/attachments/FormPhotos';
import { UserInputSummary } from '../../components/sync/UserInputSummary';
import {
  Banner,
  Button,
  Card,
  Screen,
  ScreenHeader,
  ScrollContent,
  useConfirm,
} from '../../components/ui';
import { useLocalWrite } from '../../components/useLocalWrite';
import type { DraftControls } from '../../hooks/useDraft';
import { getRecordDraftId, type RecordDraft } from '../../hooks/useRecordDrafts';
import { isEmptyPatch, unflattenPatch } from '../../utils/recordPatch';

interface ReadOnlyDraftProps {
  content: RecordDraft;
  draft: DraftControls<RecordDraft>;
}

/** A draft that the user has lost the right to save. It shows only their own input. */
export function ReadOnlyDraft({ content, draft }: ReadOnlyDraftProps): ReactElement {
  const { t } = useTranslation(['recordForm', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const draftId = getRecordDraftId(content.recordId);
  const discard = useLocalWrite(draft.discardDraft);
  const input = unflattenPatch(content.changedInputs);

  async function confirmDiscard(): Promise<void> {
    const title = t('readOnly.discardQuestion');
    if (await confirm({ title, confirmLabel: t('common:discard'), isDestructive: true })) {
      discard.mutate(undefined, { onSuccess: navigation.goBack });
    }
  }

  return (
    <Screen
      header={<ScreenHeader leading="close" title={t('readOnly.title')} />}
      footer={
        <Button
          grow
          variant="danger"
          label={t('common:discard')}
          isBusy={discard.isPending}
          onPress={confirmDiscard}
        />
      }
    >
      <ScrollContent>
        <Banner
          tone="amber"
          icon="lock-closed-outline"
          title={t('common:errors.noRights')}
          message={t('readOnly.message')}
        />
        {!isEmptyPatch(input) && (
          <Card isPadded>
            <UserInputSummary isFlush agendaId={content.agendaId} input={input} />
          </Card>
        )}
        <FormPhotos draftId={draftId} isReadOnly />
      </ScrollContent>
    </Screen>
  );
}
