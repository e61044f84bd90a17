import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express, { type ErrorRequestHandler, type Request, type Response, Router } from 'express';
import { z } from 'zod';

import { nexoRequestSchema, type PaymentRequest } from './nexoRequests';
import { buildRejectEvent } from './nexoResponses';
import { paymentResultSchema } from './paymentResult';
import { TerminalSimulator } from './TerminalSimulator';

const API_KEY = 'fake-terminal-key';

export interface FakeTerminal {
  url: string;
  /** The settings that connect the server to this terminal. */
  serverEnvironment: Record<string, string>;
  stop: () => Promise<void>;
}

function getTerminalId(request: Request): string | undefined {
  return z.string().optional().parse(request.query.terminalId);
}

async function respondToPayment(
  simulator: TerminalSimulator,
  request: PaymentRequest,
  response: Response,
): Promise<void> {
  const result = simulator.consumeNextResult(request.MessageHeader.POIID);
  if (result.dropsConnection) {
    response.destroy();
  }
  if (result.state === 'unreachable') {
    response.json({ SaleToPOIRequest: buildRejectEvent(request) });
  } else if (result.state !== 'timeout') {
    response.json({
      SaleToPOIResponse: await simulator.processPayment(request, result.state, result),
    });
  }
}

const handleValidationError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) {
    response.status(400).json({ message: z.prettifyError(error) });
  } else {
    next(error);
  }
};

function createNexoRouter(simulator: TerminalSimulator): Router {
  return Router().post('/nexo', async (request, response) => {
    if (request.get('X-API-Key') !== API_KEY) {
      response.sendStatus(401);
      return;
    }
    const message = nexoRequestSchema.parse(request.body).SaleToPOIRequest;
    if ('PaymentRequest' in message) {
      await respondToPayment(simulator, message, response);
    } else if ('AbortRequest' in message) {
      simulator.abortPayment(message);
      response.end();
    } else {
      response.json({ SaleToPOIResponse: simulator.getTransactionStatus(message) });
    }
  });
}

/** The routes through which tests and the device panel play the customer. */
function createControlRouter(simulator: TerminalSimulator): Router {
  return Router()
    .put('/next-payment-result', (request, response) => {
      simulator.setNextResult(paymentResultSchema.parse(request.body));
      response.sendStatus(204);
    })
    .get('/next-payment-result', (_request, response) => {
      response.json(simulator.getNextResult() ?? null);
    })
    .get('/waiting-count', (request, response) => {
      response.json(simulator.countWaitingPayments(getTerminalId(request)));
    })
    .post('/present-card', (request, response) => {
      simulator.presentCard(getTerminalId(request));
      response.sendStatus(204);
    })
    .get('/charges', (request, response) => {
      response.json(simulator.listCharges(getTerminalId(request)));
    });
}

/** Starts the fake card terminal on loopback. Port 0 takes a free port. */
export async function startFakeTerminal({ port }: { port: number }): Promise<FakeTerminal> {
  const simulator = new TerminalSimulator();
  const server = express()
    .use(express.json(), createNexoRouter(simulator), createControlRouter(simulator))
    .use(handleValidationError)
    .listen(port, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    url,
    serverEnvironment: {
      TERENO_TERMINAL_URL: `${url}/nexo`,
      TERENO_TERMINAL_API_KEY: API_KEY,
      TERENO_TERMINAL_RECONCILIATION_SECONDS: '3',
    },
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
