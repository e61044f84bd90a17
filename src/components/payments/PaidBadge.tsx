import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaymentAttempt } from '../../hooks/usePayments';
import { getRecordPaymentState } from '../../utils/payments';
import type { RecordSlotProps } from '../records/recordSlotProps';
import { Badge } from '../ui';

const TONES = { paid: 'green', pending: 'cyan', unpaid: 'amber' } as const;

export function PaidBadge({ record, agenda }: RecordSlotProps): ReactElement | null {
  const { t } = useTranslation('payments');
  const { data: attempt = null } = usePaymentAttempt(record.id);
  if (!agenda.payable) {
    return null;
  }
  const state = getRecordPaymentState(record, attempt);
  return <Badge label={t(`recordStates.${state}`)} tone={TONES[state]} />;
}
