import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { explainStoppedChange } from '../../components/sync/explainStoppedChange';
import { UserInputSummary } from '../../components/sync/UserInputSummary';
import { Button } from '../../components/ui';
import type { PendingChange } from '../../types/changes';
import { discardChange } from '../../usecases/discardChange';
import { isFileMissing } from '../../utils/isFileMissing';
import { AttentionCard } from './AttentionCard';
import { describeChange, getChangeAttachment, getChangeInput } from './describeChange';
import { RecoveryButton } from './RecoveryButton';
import { RemoveButton } from './RemoveButton';

interface ChangeProps {
  change: PendingChange;
}

const ERROR_ICON = { icon: 'alert-circle-outline', tone: 'red' } as const;
const CONFLICT_ICON = { icon: 'git-compare-outline', tone: 'amber' } as const;

function ChangeDetails({ change }: ChangeProps): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const attachment = getChangeAttachment(change);
  return (
    <>
      <UserInputSummary
        agendaId={change.agendaId}
        input={getChangeInput(change)}
        fieldErrors={change.error?.fieldErrors}
      />
      {attachment && !isFileMissing(change) && (
        <Button
          variant="secondary"
          icon="eye-outline"
          label={t('actions.viewFile')}
          onPress={() => navigation.navigate('FileViewer', { attachmentId: attachment.id })}
        />
      )}
    </>
  );
}

export function StoppedChangeCard({ change }: ChangeProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const { name, title } = describeChange(change, t);
  const isConflict = change.state === 'conflict';
  const isRefused = change.state === 'invalid' || change.state === 'undone';
  return (
    <AttentionCard
      {...(isConflict ? CONFLICT_ICON : ERROR_ICON)}
      title={title}
      message={explainStoppedChange(change, t)}
      details={isRefused && <ChangeDetails change={change} />}
    >
      {!isConflict && (
        <RemoveButton
          action={change.state === 'undone' ? 'dismiss' : 'discard'}
          id={change.id}
          name={name}
          removeItem={discardChange}
        />
      )}
      <RecoveryButton change={change} />
    </AttentionCard>
  );
}
