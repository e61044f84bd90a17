import { QueryClient, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { convertToMajorUnits } from '../../../src/utils/money';
import type { Charge, PaymentResultInput } from '../../terminal/paymentResult';
import { createTerminalClient } from '../../terminal/terminalClient';
import { PanelSection, PanelSelect } from './PanelControls';

const POLL_INTERVAL_MS = 2000;
const CARD_DELAY_MS = 2500;

const SCENARIO_LABELS = {
  approved: 'Approved',
  declined: 'Declined',
  cancelled: 'Cancelled by the customer',
  error: 'Terminal error',
  noCard: 'No card presented',
  partial: 'Partly approved',
  unreachable: 'Terminal switched off',
  lostApproval: 'Approved, answer lost',
  lostRequest: 'Never answers',
};

type Scenario = keyof typeof SCENARIO_LABELS;

const SCENARIO_RESULTS: Record<Scenario, PaymentResultInput> = {
  approved: { state: 'approved', delayMs: CARD_DELAY_MS },
  declined: { state: 'declined', delayMs: CARD_DELAY_MS },
  cancelled: { state: 'cancelled', delayMs: CARD_DELAY_MS },
  error: { state: 'error', delayMs: CARD_DELAY_MS },
  noCard: { state: 'cancelled', delayMs: 120_000 },
  partial: { state: 'partial', delayMs: CARD_DELAY_MS },
  unreachable: { state: 'unreachable' },
  lostApproval: { state: 'approved', delayMs: 10_000, isAbortable: false, dropsConnection: true },
  lostRequest: { state: 'timeout', dropsConnection: true },
};

const queryClient = new QueryClient();
const terminal = createTerminalClient('/terminal');

async function fetchTerminalState(): Promise<{ hasNextResult: boolean; charges: Charge[] }> {
  const [nextResult, charges] = await Promise.all([
    terminal.fetchNextResult(),
    terminal.fetchCharges(),
  ]);
  return { hasNextResult: nextResult !== null, charges };
}

function formatCharge({ amountMinor, currency }: Charge): string {
  return convertToMajorUnits(amountMinor, currency).toLocaleString('en', {
    style: 'currency',
    currency,
  });
}

export function TerminalControls(): ReactElement {
  const [scenario, setScenario] = useState<Scenario>('approved');
  const { data, isError, refetch } = useQuery(
    { queryKey: ['terminal'], queryFn: fetchTerminalState, refetchInterval: POLL_INTERVAL_MS },
    queryClient,
  );

  async function selectScenario(nextScenario: Scenario): Promise<void> {
    setScenario(nextScenario);
    await terminal.setNextResult(SCENARIO_RESULTS[nextScenario]);
    await refetch();
  }

  return (
    <PanelSection title="Card terminal">
      <PanelSelect
        label="Next payment result"
        // One payment consumes the result, after which the terminal approves again.
        value={data?.hasNextResult ? scenario : 'approved'}
        options={SCENARIO_LABELS}
        onChange={selectScenario}
      />
      {isError && <p role="status">The terminal does not answer.</p>}
      {data?.charges.length === 0 && <p>No card charged yet.</p>}
      <ul className="panel-list">
        {data?.charges.map((charge, index) => (
          <li key={index}>Charged {formatCharge(charge)}</li>
        ))}
      </ul>
    </PanelSection>
  );
}
