import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaymentAttempts } from '../../hooks/usePayments';
import { getRecordPaymentState } from '../../utils/payments';
import type { ListedRecordProps } from '../records/recordViewProps';
import { Badge } from '../ui';

const TONES = { paid: 'green', pending: 'cyan', unpaid: 'amber' } as const;

export function PaidBadge({ record, agenda }: ListedRecordProps): ReactElement | null {
  const { t } = useTranslation('payments');
  const { data: attempts } = usePaymentAttempts();
  if (!agenda.payable) {
    return null;
  }
  const attempt = attempts?.find(({ request }) => request.recordId === record.id) ?? null;
  const state = getRecordPaymentState(record, attempt);
  return <Badge label={t(`recordStates.${state}`)} tone={TONES[state]} />;
}
