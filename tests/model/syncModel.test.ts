import fc from 'fast-check';
import { TestCompany } from '../support/testCompany';
import { startTestServer } from '../support/testServer';
import { schedule } from './schedule';
import { SimulatedMainSystem } from './simulatedMainSystem';
import { Simulation } from './simulation';

const SCHEDULE_COUNT = Number(process.env.MODEL_SCHEDULES ?? 40);
const FIRST_SEED = Number(process.env.MODEL_SEED ?? 1);

/** Each seed gets an empty server, so that deleted records do not accumulate in the feed. */
const SCHEDULES_PER_SEED = 200;
const TIMEOUT_MS = 30 * 60_000;

const runs = Array.from({ length: Math.ceil(SCHEDULE_COUNT / SCHEDULES_PER_SEED) }, (_, index) => ({
  seed: FIRST_SEED + index,
  numRuns: Math.min(SCHEDULES_PER_SEED, SCHEDULE_COUNT - index * SCHEDULES_PER_SEED),
}));

const company = new TestCompany();

beforeEach(async () => {
  company.server = await startTestServer();
});

afterEach(() => {
  company.killClients();
  return company.server.stop();
});

test.each(runs)(
  'three clients converge and lose no edit in $numRuns faulty schedules of seed $seed',
  async run => {
    const mainSystem = new SimulatedMainSystem(company);
    await mainSystem.createAccounts();
    const clients = await Promise.all(mainSystem.userIds.map(userId => company.signIn(userId)));
    const simulation = new Simulation(mainSystem, clients);

    await fc.assert(
      fc.asyncProperty(schedule, async commands => {
        const result = await simulation.runSchedule(commands);

        expect(result.lostOrRepeatedEdits).toEqual([]);
        expect(result.unseenOverwrites).toEqual([]);
        expect(result.unsentChanges).toEqual([]);
        expect(result.cachedRecords).toEqual(result.readableRecords);
      }),
      { ...run, unbiased: true, includeErrorInReport: true },
    );
  },
  TIMEOUT_MS,
);
