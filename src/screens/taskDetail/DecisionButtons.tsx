import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui';
import type { AssignedTask } from '../../types/tasks';
import { ForwardButton } from './ForwardButton';
import type { DecisionControls } from './useTaskDecision';

/** Longer than a double tap, whose second tap would otherwise decide the next task unseen. */
const ACTIVATION_DELAY_MS = 500;

interface DecisionButtonsProps {
  task: AssignedTask;
  decision: DecisionControls;
}

export function DecisionButtons({ task, decision }: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation('workflow');
  const [isDisabled, setIsDisabled] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDisabled(false), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <Button
        variant="danger"
        label={t('detail.reject')}
        disabled={isDisabled}
        onPress={() => decision.submitDecision('rejected')}
      />
      <ForwardButton task={task} decision={decision} disabled={isDisabled} />
      <Button
        grow
        icon="checkmark"
        label={t('detail.approve')}
        disabled={isDisabled}
        onPress={() => decision.submitDecision('approved')}
      />
    </>
  );
}
