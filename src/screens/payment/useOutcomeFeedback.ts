import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../context/RuntimeContext';
import type { PaymentStage } from '../../types/payments';
import { isPendingStage } from '../../utils/paymentStage';

/** Vibrates and announces an outcome, because the user watches the terminal rather than the phone. */
export function useOutcomeFeedback(stage: PaymentStage, title: string): void {
  const { vibration } = useServices();
  const previousStage = useRef(stage);
  useEffect(() => {
    if (isPendingStage(previousStage.current) && !isPendingStage(stage)) {
      vibration.playPattern(stage === 'approved' ? 'success' : 'warning');
      AccessibilityInfo.announceForAccessibility(title);
    }
    previousStage.current = stage;
  }, [stage, title, vibration]);
}
