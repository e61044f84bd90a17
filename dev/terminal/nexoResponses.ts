import { randomInt } from 'node:crypto';

import type { MessageHeader, PaymentRequest, StatusRequest } from './nexoRequests';

export interface PaymentResponse {
  MessageHeader: object;
  PaymentResponse: object;
}

function buildResponseHeader(requestHeader: MessageHeader): object {
  return { ...requestHeader, MessageType: 'Response' };
}

function buildPaymentResponse(request: PaymentRequest, body: object): PaymentResponse {
  const POITransactionID = {
    TransactionID: `T04-${randomInt(100_000, 1_000_000)}`,
    TimeStamp: new Date().toISOString(),
  };
  return {
    MessageHeader: buildResponseHeader(request.MessageHeader),
    PaymentResponse: {
      SaleData: request.PaymentRequest.SaleData,
      POIData: { POITransactionID },
      ...body,
    },
  };
}

export function buildFailureResponse(
  request: PaymentRequest,
  errorCondition: string,
): PaymentResponse {
  return buildPaymentResponse(request, {
    Response: { Result: 'Failure', ErrorCondition: errorCondition },
  });
}

export function buildApprovalResponse(
  request: PaymentRequest,
  authorizedAmount: number,
): PaymentResponse {
  const { Currency, RequestedAmount } = request.PaymentRequest.PaymentTransaction.AmountsReq;
  return buildPaymentResponse(request, {
    Response: { Result: authorizedAmount < RequestedAmount ? 'Partial' : 'Success' },
    PaymentResult: {
      AmountsResp: { Currency, AuthorizedAmount: authorizedAmount },
      PaymentInstrumentData: {
        PaymentInstrumentType: 'Card',
        CardData: { PaymentBrand: 'visa', MaskedPan: '411111 **** 1111' },
      },
    },
  });
}

/** `status` is the repeated response of a completed payment, or why there is none. */
export function buildStatusResponse(
  request: StatusRequest,
  status: PaymentResponse | 'InProgress' | 'NotFound',
): object {
  const TransactionStatusResponse =
    typeof status === 'string'
      ? { Response: { Result: 'Failure', ErrorCondition: status } }
      : {
          Response: { Result: 'Success' },
          MessageReference: request.TransactionStatusRequest.MessageReference,
          RepeatedMessageResponse: {
            MessageHeader: status.MessageHeader,
            RepeatedResponseMessageBody: { PaymentResponse: status.PaymentResponse },
          },
        };
  return { MessageHeader: buildResponseHeader(request.MessageHeader), TransactionStatusResponse };
}

/** What the gateway sends in place of a response when the terminal is not connected. */
export function buildRejectEvent(request: PaymentRequest): object {
  return {
    MessageHeader: {
      ...request.MessageHeader,
      MessageClass: 'Event',
      MessageCategory: 'Event',
      MessageType: 'Notification',
    },
    EventNotification: {
      EventToNotify: 'Reject',
      EventDetails: 'message=Failed+to+send+message+to+POI.',
      RejectedMessage: Buffer.from(JSON.stringify(request)).toString('base64'),
      TimeStamp: new Date().toISOString(),
    },
  };
}
