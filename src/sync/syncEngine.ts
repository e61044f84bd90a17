import { createStore } from 'zustand/vanilla';
import { TransportError } from '../api/errors';
import type { Settings } from '../config/settings';
import { clearBackoffs } from '../repositories/pendingChanges';
import type { NetworkState } from '../services/network';
import type { PendingChange } from '../types/changes';
import type { Account } from './account';
import { runCycle } from './cycle';

/** `interrupted`: the cycle was aborted, passed its deadline, or may not use the connection. */
type CycleResult = 'completed' | 'interrupted' | 'failed';

interface SyncActivity {
  isSyncing: boolean;
  /** The `hasMore` of the latest feed page. */
  hasMorePages: boolean;
  /** The number of cycles in a row that did not complete. */
  incompleteCycleCount: number;
  lastResult: CycleResult | null;
  upload: { changeId: string; sentBytes: number } | null;
  lastStoppedChange: PendingChange | null;
}

interface RunningCycle {
  controller: AbortController;
  deadline: number;
  completion: Promise<void>;
}

/** Long enough for the largest upload on a slow connection. */
const CYCLE_DEADLINE_MS = 30 * 60_000;

export function isPausedOnCellular(network: NetworkState, settings: Settings): boolean {
  return network.isConnected && network.isCellular && settings.isWifiOnly;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new TransportError('aborted')));
  });
}

/** Runs one cycle at a time. Requests made during a cycle share the one that follows it. */
export class SyncEngine {
  readonly activity = createStore<SyncActivity>(() => ({
    isSyncing: false,
    hasMorePages: false,
    incompleteCycleCount: 0,
    lastResult: null,
    upload: null,
    lastStoppedChange: null,
  }));
  private readonly getAccount: () => Account;
  private readonly getSettings: () => Settings;
  private runningCycle: RunningCycle | null = null;
  private nextCycle: Promise<void> | null = null;
  private isManualRequested = false;
  private isClosed = false;

  constructor(getAccount: () => Account, getSettings: () => Settings) {
    this.getAccount = getAccount;
    this.getSettings = getSettings;
  }

  /** Syncs on the user's request, regardless of "Wi-Fi only" and of backoffs. Never rejects. */
  syncNow(): Promise<void> {
    this.isManualRequested = true;
    return this.requestCycle();
  }

  /** Syncs if the connection and the settings allow it. Never rejects. */
  requestCycle(): Promise<void> {
    if (!this.runningCycle) {
      return this.nextCycle ?? this.startCycle();
    }
    if (Date.now() >= this.runningCycle.deadline) {
      this.runningCycle.controller.abort();
    }
    this.nextCycle ??= this.runningCycle.completion.then(() =>
      this.nextCycle ? this.startCycle() : undefined,
    );
    return this.nextCycle;
  }

  /** Aborts the running cycle and cancels the requested one. */
  async abortCycles(): Promise<void> {
    this.nextCycle = null;
    this.runningCycle?.controller.abort();
    await this.runningCycle?.completion;
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.abortCycles();
  }

  /** Takes the lock before the first `await`, so that simultaneous triggers start one cycle. */
  private startCycle(): Promise<void> {
    this.nextCycle = null;
    if (this.isClosed) {
      return Promise.resolve();
    }
    const controller = new AbortController();
    const deadline = Date.now() + CYCLE_DEADLINE_MS;
    // The race releases the lock even when a native call never settles.
    const completion = Promise.race([
      this.executeCycle(controller.signal, deadline),
      rejectOnAbort(controller.signal),
    ]).then(
      () => this.finishCycle('completed'),
      (error: unknown) => this.finishCycle(this.logCycleError(error)),
    );
    this.runningCycle = { controller, deadline, completion };
    this.activity.setState({ isSyncing: true });
    return completion;
  }

  private async executeCycle(signal: AbortSignal, deadline: number): Promise<void> {
    const account = this.getAccount();
    const isManual = this.isManualRequested;
    this.isManualRequested = false;
    if (isManual) {
      await account.database.transaction(clearBackoffs);
    }
    await runCycle(
      { account, signal },
      async () => Date.now() < deadline && (isManual || this.isAutomaticSyncAllowed()),
    );
  }

  private async isAutomaticSyncAllowed(): Promise<boolean> {
    const network = await this.getAccount().services.network.getState();
    return network.isConnected && !isPausedOnCellular(network, this.getSettings());
  }

  private logCycleError(error: unknown): CycleResult {
    if (error instanceof TransportError && error.reason === 'aborted') {
      return 'interrupted';
    }
    this.getAccount().logger.warn('sync', 'Cycle failed', error);
    return 'failed';
  }

  private finishCycle(lastResult: CycleResult): void {
    this.runningCycle = null;
    this.activity.setState(({ incompleteCycleCount }) => ({
      isSyncing: false,
      lastResult,
      incompleteCycleCount: lastResult === 'completed' ? 0 : incompleteCycleCount + 1,
    }));
  }
}
