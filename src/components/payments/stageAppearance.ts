import type { Tone } from '../../theme';
import type { PaymentStage } from '../../types/payments';
import type { IconName } from '../ui';

export const STAGE_APPEARANCE: Record<PaymentStage, { icon: IconName; tone: Tone }> = {
  confirm: { icon: 'card-outline', tone: 'blue' },
  amountChanged: { icon: 'swap-vertical', tone: 'amber' },
  waiting: { icon: 'card-outline', tone: 'blue' },
  checking: { icon: 'hourglass-outline', tone: 'amber' },
  outcomeUnknown: { icon: 'help', tone: 'amber' },
  approved: { icon: 'checkmark', tone: 'green' },
  partial: { icon: 'pie-chart-outline', tone: 'amber' },
  refunded: { icon: 'arrow-undo-outline', tone: 'violet' },
  declined: { icon: 'close', tone: 'red' },
  cancelled: { icon: 'ban-outline', tone: 'gray' },
  error: { icon: 'warning-outline', tone: 'red' },
  alreadyPaid: { icon: 'checkmark-done', tone: 'green' },
  invalidAmount: { icon: 'calculator-outline', tone: 'amber' },
  noRights: { icon: 'lock-closed-outline', tone: 'gray' },
  noTerminal: { icon: 'keypad-outline', tone: 'gray' },
  unsentChanges: { icon: 'cloud-upload-outline', tone: 'amber' },
  notStarted: { icon: 'cloud-offline-outline', tone: 'gray' },
};
