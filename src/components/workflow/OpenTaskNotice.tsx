import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../context/AccountContext';
import type { RecordViewProps } from '../records/recordViewProps';
import { Banner } from '../ui';

/** Links to each of the user's open tasks on the record. */
export function OpenTaskNotice({ record }: Pick<RecordViewProps, 'record'>): ReactElement[] {
  const { t } = useTranslation('workflow');
  const { userId } = useAccount();
  const navigation = useNavigation();
  return record.tasks
    .filter(task => task.state === 'open' && task.assigneeId === userId)
    .map(task => (
      <Banner
        key={task.id}
        tone="blue"
        icon="checkmark-circle-outline"
        title={task.step}
        message={t('openTask.message')}
        action={{
          label: t('openTask.action'),
          onPress: () => navigation.navigate('TaskDetail', { taskId: task.id }, { pop: true }),
        }}
      />
    ));
}
