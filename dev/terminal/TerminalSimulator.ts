import { setTimeout as sleep } from 'node:timers/promises';
import { convertToMajorUnits, convertToMinorUnits } from '../../src/utils/money';
import type { AbortRequest, PaymentRequest, StatusRequest } from './nexoRequests';
import {
  buildApprovalResponse,
  buildFailureResponse,
  buildStatusResponse,
  type PaymentResponse,
} from './nexoResponses';
import { paymentResultSchema, type Charge, type PaymentResult } from './paymentResult';

type CompletedState = Exclude<PaymentResult['state'], 'unreachable' | 'timeout'>;

interface Transaction {
  request: PaymentRequest;
  state: CompletedState;
  isAbortable: boolean;
  onComplete: (response: PaymentResponse) => void;
  response?: PaymentResponse;
  charge?: Charge;
}

const DEFAULT_RESULT = paymentResultSchema.parse({ state: 'approved', delayMs: 2500 });
const ERROR_CONDITIONS = {
  declined: 'Refusal',
  cancelled: 'Cancel',
  error: 'DeviceOut',
  aborted: 'Aborted',
};

/** Any number of terminals. It deduplicates nothing, so a repeated Payment charges again. */
export class TerminalSimulator {
  private readonly nextResults = new Map<string | undefined, PaymentResult>();
  private readonly transactions: Transaction[] = [];

  setNextResult(result: PaymentResult): void {
    this.nextResults.set(result.terminalId, result);
  }

  /** Returns the result that the next payment on any terminal takes, if one is set. */
  getNextResult(): PaymentResult | undefined {
    return this.nextResults.get(undefined);
  }

  consumeNextResult(terminalId: string): PaymentResult {
    const key = this.nextResults.has(terminalId) ? terminalId : undefined;
    const result = this.nextResults.get(key) ?? DEFAULT_RESULT;
    this.nextResults.delete(key);
    return result;
  }

  listCharges(terminalId?: string): Charge[] {
    return this.listTransactions(terminalId).flatMap(({ charge }) => charge ?? []);
  }

  countWaitingPayments(terminalId?: string): number {
    return this.listTransactions(terminalId).filter(({ response }) => !response).length;
  }

  /** Ends the delay of the payments that wait for a card. */
  presentCard(terminalId?: string): void {
    for (const transaction of this.listTransactions(terminalId)) {
      completeTransaction(transaction, transaction.state);
    }
  }

  processPayment(
    request: PaymentRequest,
    state: CompletedState,
    { delayMs, isAbortable }: PaymentResult,
  ): Promise<PaymentResponse> {
    return new Promise(onComplete => {
      const transaction: Transaction = { request, state, isAbortable, onComplete };
      void sleep(delayMs, undefined, { ref: false }).then(() =>
        completeTransaction(transaction, state),
      );
      this.transactions.push(transaction);
    });
  }

  abortPayment({ MessageHeader, AbortRequest: { MessageReference } }: AbortRequest): void {
    const transaction = this.findTransaction(MessageHeader.POIID, MessageReference.ServiceID);
    if (transaction?.isAbortable) {
      completeTransaction(transaction, 'aborted');
    }
  }

  getTransactionStatus(request: StatusRequest): object {
    const { ServiceID } = request.TransactionStatusRequest.MessageReference;
    const transaction = this.findTransaction(request.MessageHeader.POIID, ServiceID);
    return buildStatusResponse(
      request,
      transaction ? (transaction.response ?? 'InProgress') : 'NotFound',
    );
  }

  private listTransactions(terminalId?: string): Transaction[] {
    return this.transactions.filter(
      ({ request }) => terminalId === undefined || request.MessageHeader.POIID === terminalId,
    );
  }

  private findTransaction(terminalId: string, serviceId: string): Transaction | undefined {
    return this.listTransactions(terminalId).find(
      ({ request }) => request.MessageHeader.ServiceID === serviceId,
    );
  }
}

function completeTransaction(transaction: Transaction, state: CompletedState | 'aborted'): void {
  const { request, response } = transaction;
  if (response) {
    return;
  }
  if (state === 'approved' || state === 'partial') {
    const { Currency: currency, RequestedAmount } =
      request.PaymentRequest.PaymentTransaction.AmountsReq;
    const requestedMinor = convertToMinorUnits(RequestedAmount, currency);
    const amountMinor = state === 'partial' ? Math.ceil(requestedMinor / 2) : requestedMinor;
    transaction.charge = { amountMinor, currency };
    transaction.response = buildApprovalResponse(
      request,
      convertToMajorUnits(amountMinor, currency),
    );
  } else {
    transaction.response = buildFailureResponse(request, ERROR_CONDITIONS[state]);
  }
  transaction.onComplete(transaction.response);
}
