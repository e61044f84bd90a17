import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UserPickerSheet } from '../../components/records/UserPickerSheet';
import { Avatar, Button, Card, ListRow, Sheet, useDisclosure } from '../../components/ui';
import { useUserDirectory, useUserName } from '../../hooks/useUsers';
import type { AssignedTask } from '../../types/tasks';
import { canReceiveTask } from '../../utils/taskRules';
import { CommentField } from './CommentField';
import type { DecisionControls } from './useTaskDecision';

interface ForwardButtonProps {
  task: AssignedTask;
  decision: DecisionControls;
  disabled: boolean;
}

interface ForwardFormProps {
  decision: DecisionControls;
  targetUserId: string;
  onClose: () => void;
}

function ForwardForm({ decision, targetUserId, onClose }: ForwardFormProps): ReactElement {
  const { t } = useTranslation('workflow');
  const getUserName = useUserName();
  const name = getUserName(targetUserId);
  const qualifier = useUserDirectory().data?.find(({ id }) => id === targetUserId)?.nameQualifier;
  // A value that arrives through the sheet's portal is late, and would move the caret.
  const [comment, setComment] = useState(decision.comment);

  function changeComment(text: string): void {
    setComment(text);
    decision.changeComment(text);
  }

  function forwardTask(): void {
    onClose();
    decision.submitDecision('forwarded', targetUserId);
  }

  return (
    <>
      <Card>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={[qualifier, t('forward.takesOver')].filter(Boolean).join(' · ')}
        />
      </Card>
      <CommentField
        value={comment}
        onChangeText={changeComment}
        placeholder={t('forward.commentPlaceholder')}
      />
      <Button icon="arrow-redo-outline" label={t('forward.confirm')} onPress={forwardTask} />
    </>
  );
}

/** Asks for an eligible user, then for a comment and a confirmation. */
export function ForwardButton({ task, decision, disabled }: ForwardButtonProps): ReactElement {
  const { t } = useTranslation('workflow');
  const picker = useDisclosure();
  const [targetUserId, setTargetUserId] = useState<string | null>(null);
  const clearTarget = (): void => setTargetUserId(null);

  return (
    <>
      <Button
        variant="secondary"
        label={t('detail.forward')}
        disabled={disabled}
        onPress={picker.open}
      />
      <UserPickerSheet
        isOpen={picker.isOpen}
        title={t('forward.chooseUser')}
        filterUser={user => canReceiveTask(user, task, task.record)}
        onSelect={setTargetUserId}
        onClose={picker.close}
      />
      <Sheet
        isOpen={targetUserId !== null}
        title={t('forward.confirm')}
        message={`${task.step} · ${task.record.title}`}
        onClose={clearTarget}
      >
        {targetUserId && (
          <ForwardForm decision={decision} targetUserId={targetUserId} onClose={clearTarget} />
        )}
      </Sheet>
    </>
  );
}
