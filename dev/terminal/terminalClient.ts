import axios from 'axios';

import type { Charge, PaymentResult, PaymentResultInput } from './paymentResult';

export interface TerminalClient {
  setNextResult: (result: PaymentResultInput) => Promise<void>;
  fetchNextResult: () => Promise<PaymentResult | null>;
  fetchWaitingCount: () => Promise<number>;
  presentCard: () => Promise<void>;
  fetchCharges: () => Promise<Charge[]>;
}

/** Controls the fake terminal at `baseURL`. With `terminalId`, results and charges are that terminal's. */
export function createTerminalClient(baseURL: string, terminalId?: string): TerminalClient {
  const http = axios.create({ baseURL, params: { terminalId }, proxy: false });
  return {
    setNextResult: async result => {
      await http.put('/next-payment-result', { ...result, terminalId });
    },
    fetchNextResult: async () =>
      (await http.get<PaymentResult | null>('/next-payment-result')).data,
    fetchWaitingCount: async () => (await http.get<number>('/waiting-count')).data,
    presentCard: async () => {
      await http.post('/present-card');
    },
    fetchCharges: async () => (await http.get<Charge[]>('/charges')).data,
  };
}
