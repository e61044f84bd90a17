import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { useLocalWrite } from '../../components/useLocalWrite';
import type { PendingChange } from '../../types/changes';
import type { AssignedTask } from '../../types/tasks';
import { discardChange } from '../../usecases/discardChange';
import { retryChanges } from '../../usecases/retryChanges';
import { getRefusalReason } from '../../utils/taskRules';

interface StoppedDecisionProps {
  task: AssignedTask;
  change: PendingChange<'taskAction'>;
}

function StoppedDecision({ task, change }: StoppedDecisionProps): ReactElement {
  const { t } = useTranslation(['workflow', 'common']);
  const retry = useLocalWrite(account => retryChanges(account, [change.id]));
  const dismissal = useLocalWrite(account => discardChange(account, change.id));

  if (change.state === 'failed') {
    return (
      <Banner
        tone="red"
        icon="alert-circle-outline"
        message={t('notice.failed')}
        action={{ label: t('common:retry'), onPress: retry.mutate }}
      />
    );
  }
  const reason = getRefusalReason(task, change);
  const title = t(`notice.notRecorded.${change.payload.state}`);
  const message = reason === 'forbidden' ? t('common:errors.noRights') : t(`refusal.${reason}`);
  if (task.state === 'open') {
    return <Banner tone="amber" icon="arrow-undo-outline" title={title} message={message} />;
  }
  return (
    <Banner
      tone="red"
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={{ label: t('notice.dismiss'), onPress: dismissal.mutate }}
    />
  );
}

/** Says why the user's decision was not recorded, or why none is needed. */
export function DecisionNotice({ task }: { task: AssignedTask }): ReactElement | null {
  const { t } = useTranslation('workflow');
  if (task.change && task.change.state !== 'waiting') {
    return <StoppedDecision task={task} change={task.change} />;
  }
  return task.state === 'withdrawn' ? <Banner message={t('refusal.withdrawn')} /> : null;
}
