import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Button } from '../../components/ui';
import type { AssignedTask } from '../../types/tasks';
import { ForwardButton } from './ForwardButton';
import type { DecisionControls } from './useTaskDecision';

/** Longer than a double tap, whose second tap would otherwise decide the next task unseen. */
const ACTIVATION_DELAY_MS = 500;
/** On a narrower screen, the three buttons share one line only without the icon. */
const MIN_WIDTH_FOR_ICON = 360;

interface DecisionButtonsProps {
  task: AssignedTask;
  decision: DecisionControls;
}

export function DecisionButtons({ task, decision }: DecisionButtonsProps): ReactElement {
  const { t } = useTranslation('workflow');
  const { width } = useSafeAreaFrame();
  const [isDisabled, setIsDisabled] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDisabled(false), ACTIVATION_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <View style={styles.secondary}>
        <Button
          variant="danger"
          label={t('detail.reject')}
          disabled={isDisabled}
          onPress={() => decision.submitDecision('rejected')}
        />
      </View>
      <View style={styles.secondary}>
        <ForwardButton task={task} decision={decision} disabled={isDisabled} />
      </View>
      <View style={styles.primary}>
        <Button
          icon={width >= MIN_WIDTH_FOR_ICON ? 'checkmark' : undefined}
          label={t('detail.approve')}
          disabled={isDisabled}
          onPress={() => decision.submitDecision('approved')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 6 },
});
