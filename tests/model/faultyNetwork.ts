import type { TestClient } from '../support/testClient';
import { createFaultInterceptor, type Interceptor } from '../support/testTransport';
import type { NetworkFault } from './schedule';

/** Runs one client's sync cycles with faults, in an order that only the schedule decides. */
export class FaultyNetwork {
  private readonly client: TestClient;
  private faults: NetworkFault[] = [];
  private delayedRequests: (() => Promise<unknown>)[] = [];
  private delayedResponses: (() => void)[] = [];
  private cycle: Promise<void> = Promise.resolve();
  private isKilled = false;
  private onResponseDelayed = () => {};

  constructor(client: TestClient) {
    this.client = client;
    client.device.transport.interceptRequests('*', this.injectFault);
  }

  /** Returns when the cycle has ended, or waits for a delayed response while other commands run. */
  async runCycle(startCycle: () => Promise<void>, faults: readonly NetworkFault[] = []) {
    await this.finishCycle();
    this.faults = [...faults];
    const responseDelay = new Promise<void>(resolve => (this.onResponseDelayed = resolve));
    this.cycle = startCycle().then(() => this.restartIfKilled());
    await Promise.race([this.cycle, responseDelay]);
    this.faults = [];
  }

  async finishCycle() {
    this.delayedResponses.splice(0).forEach(deliverResponse => deliverResponse());
    await this.cycle;
  }

  /** The client has long given up on these requests, so it never sees their responses. */
  async deliverDelayedRequests() {
    for (const send of this.delayedRequests.splice(0)) {
      await send().catch(() => undefined);
    }
  }

  private async restartIfKilled() {
    if (this.isKilled) {
      this.isKilled = false;
      await this.client.restart();
    }
  }

  private readonly injectFault: Interceptor = async (send, request) => {
    const fault = this.faults.shift() ?? 'none';
    if (fault !== 'none' && fault !== 'repeatRequest' && request.method === 'get') {
      // Metadata requests run in parallel. A second fault among them would outlive the cycle.
      this.faults = [];
    }
    switch (fault) {
      case 'none':
        return send();
      case 'repeatRequest': {
        const duplicate = send().catch(() => undefined);
        return send().finally(() => duplicate);
      }
      case 'delayRequest':
        this.delayedRequests.push(send);
        return createFaultInterceptor('timeout')(() => Promise.reject(), request);
      case 'delayResponse':
        return send().finally(() => this.waitForDelivery());
      case 'killAfterResponse':
        this.isKilled = true;
        return send().finally(() => this.client.device.killProcess());
      case 'killBeforeCommit':
        this.isKilled = true;
        this.faults = [];
        this.client.device.sqlite.failNextStatement(/COMMIT/);
        return send();
      default:
        return createFaultInterceptor(fault)(send, request);
    }
  };

  private waitForDelivery() {
    return new Promise<void>(resolve => {
      this.delayedResponses.push(resolve);
      this.onResponseDelayed();
    });
  }
}
