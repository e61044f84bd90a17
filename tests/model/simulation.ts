import { queryRecords } from '../../src/repositories/records';
import { MAX_ATTEMPTS } from '../../src/sync/backoff';
import { selectUnblockedChanges } from '../../src/sync/pushPlan';
import { discardChange } from '../../src/usecases/discardChange';
import { retryChanges } from '../../src/usecases/retryChanges';
import { offsetClock } from '../support/clock';
import type { TestClient } from '../support/testClient';
import { EditModel } from './editModel';
import { FaultyNetwork } from './faultyNetwork';
import { type Command, selectTarget } from './schedule';
import type { SimulatedMainSystem } from './simulatedMainSystem';
import { SimulatedUser } from './simulatedUser';

/** Runs schedules one after another, each on new records. */
export class Simulation {
  private readonly mainSystem: SimulatedMainSystem;
  private readonly clients: TestClient[];
  private readonly networks: FaultyNetwork[];
  private model = new EditModel();
  private users: SimulatedUser[] = [];

  constructor(mainSystem: SimulatedMainSystem, clients: TestClient[]) {
    this.mainSystem = mainSystem;
    this.clients = clients;
    this.networks = clients.map(client => new FaultyNetwork(client));
  }

  /** Returns the state after the faults have stopped and every client has synced. */
  async runSchedule(commands: Command[]) {
    await this.startSchedule();
    try {
      for (const command of commands) {
        await this.runCommand(command);
      }
    } finally {
      await this.stopFaults();
    }
    await this.syncUntilStable();
    return this.collectResult();
  }

  private async startSchedule() {
    await this.discardListedChanges();
    this.model = new EditModel();
    this.users = this.clients.map(client => new SimulatedUser(client, this.model));
    (await this.mainSystem.resetRecords()).forEach(id => this.model.recordIds.add(id));
    await Promise.all(this.clients.map(client => client.sync()));
  }

  private async runCommand(command: Command): Promise<unknown> {
    const client = this.clients[command.userIndex];
    const network = this.networks[command.userIndex];
    const user = this.users[command.userIndex];
    const { userId } = client.account;
    switch (command.type) {
      case 'sync':
        return network.runCycle(
          () => (command.isManual ? client.sync() : client.account.sync.requestCycle()),
          command.faults,
        );
      case 'openForm':
        return user.openForm(command.targetIndex);
      case 'edit':
        return user.editRecord(command.targetIndex, command.key);
      case 'create':
        return user.createRecord(command.parentIndex);
      case 'delete':
        return user.deleteRecord(command.targetIndex);
      case 'transfer':
        return user.transferAsset(command.targetIndex);
      case 'decideTask':
        return user.approveTask(command.targetIndex);
      case 'runAction':
        return user.runAction(command.targetIndex, command.actionId);
      case 'resolve':
        return user.resolveConflicts(command.side);
      case 'discard':
        return user.discardStoppedChange(command.targetIndex);
      case 'exhaustAttempts':
        for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
          await network.runCycle(
            () => client.sync(),
            [attempt === 0 ? 'timeout' : 503, 'dropRequest'],
          );
        }
        return;
      case 'restart':
        client.device.killProcess();
        await network.finishCycle();
        return command.isTokenExpired ? client.expireAccessToken() : client.restart();
      case 'deliverDelayedRequests':
        return this.deliverDelayedRequests();
      case 'offsetClock':
        return offsetClock(command.offsetHours * 3_600_000);
      // No request stays in the network for as long as it takes to revoke and to restore a right.
      case 'setAccess':
        await this.deliverDelayedRequests();
        return this.mainSystem.setAccess(userId, command.access);
      case 'toggleReader':
        await this.deliverDelayedRequests();
        return this.mainSystem.toggleReader(
          selectTarget([...this.model.recordIds], command.targetIndex)!,
          userId,
        );
    }
  }

  private async deliverDelayedRequests() {
    for (const network of this.networks) {
      await network.deliverDelayedRequests();
    }
  }

  private async stopFaults() {
    for (const network of this.networks) {
      await network.finishCycle();
    }
    await this.deliverDelayedRequests();
    jest.restoreAllMocks();
  }

  /** The first round sends what is left, with Retry for failed changes. The second spreads it. */
  private async syncUntilStable() {
    for (const client of this.clients) {
      const changes = await client.getChanges();
      const failedIds = changes
        .filter(change => change.state === 'failed')
        .map(change => change.id);
      if (failedIds.length > 0) {
        await retryChanges(client.account, failedIds);
      }
      if (changes.length > 0) {
        await client.sync();
      }
    }
    await Promise.all(this.clients.map(client => client.sync()));
  }

  private async discardListedChanges() {
    for (const client of this.clients) {
      for (const change of await client.getChanges()) {
        await discardChange(client.account, change.id);
      }
    }
  }

  private async collectResult() {
    const events = (await this.mainSystem.fetchNewEvents()).filter(event =>
      this.model.recordIds.has(event.recordId!),
    );
    const queues = new Map(
      await Promise.all(
        this.clients.map(
          async client => [client.account.userId, await client.getChanges()] as const,
        ),
      ),
    );
    await this.discardListedChanges();
    const serverRecords = await this.mainSystem.fetchRecords();
    return {
      lostOrRepeatedEdits: this.model.findLostOrRepeatedEdits(events, queues),
      unseenOverwrites: this.model.findUnseenOverwrites(events),
      unsentChanges: [...queues.values()].flatMap(selectUnblockedChanges),
      cachedRecords: await Promise.all(
        this.clients.map(client => queryRecords(client.account.database, 'ORDER BY id')),
      ),
      readableRecords: this.clients.map(({ account }) =>
        serverRecords
          .filter(record => this.mainSystem.canReadRecord(account.userId, record))
          .map(record => ({ ...record, syncState: 'synced' })),
      ),
    };
  }
}
