import fc from 'fast-check';

export const USER_COUNT = 3;
export const ACTION_IDS = ['complete', 'notify'] as const;

const userIndex = fc.nat({ max: USER_COUNT - 1 });

/** Selects, modulo their number, one of the things that the command can apply to when it runs. */
const targetIndex = fc.nat({ max: 11 });

const textField = fc.constantFrom('title', 'note');

const NETWORK_FAULTS = [
  'dropRequest',
  'dropResponse',
  'timeout',
  503,
  'delayRequest',
  'delayResponse',
  'repeatRequest',
  'killAfterResponse',
  'killBeforeCommit',
] as const;

export type NetworkFault = (typeof NETWORK_FAULTS)[number] | 'none';

const networkFault = fc.oneof(
  fc.constant<NetworkFault>('none'),
  fc.constantFrom(...NETWORK_FAULTS),
);

function buildWeightedCommand<const Type extends string, Fields>(
  weight: number,
  type: Type,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) {
  const arbitrary = fc
    .tuple(userIndex, fc.record(fields))
    .map(([index, values]) => ({ type, userIndex: index, ...(values as Fields) }));
  return { weight, arbitrary };
}

const command = fc.oneof(
  // `faults` applies to the cycle's requests in order.
  buildWeightedCommand(14, 'sync', {
    isManual: fc.boolean(),
    faults: fc.array(networkFault, { maxLength: 3 }),
  }),
  buildWeightedCommand(12, 'edit', { targetIndex, key: textField }),
  buildWeightedCommand(3, 'openForm', { targetIndex }),
  buildWeightedCommand(3, 'create', { parentIndex: fc.option(targetIndex, { freq: 2 }) }),
  buildWeightedCommand(2, 'delete', { targetIndex }),
  buildWeightedCommand(3, 'transfer', { targetIndex }),
  buildWeightedCommand(2, 'decideTask', { targetIndex }),
  buildWeightedCommand(2, 'runAction', { targetIndex, actionId: fc.constantFrom(...ACTION_IDS) }),
  buildWeightedCommand(10, 'resolve', { side: fc.constantFrom('mine', 'theirs') }),
  buildWeightedCommand(2, 'discard', { targetIndex }),
  buildWeightedCommand(1, 'exhaustAttempts', {}),
  buildWeightedCommand(1, 'restart', { isTokenExpired: fc.boolean() }),
  buildWeightedCommand(2, 'deliverDelayedRequests', {}),
  buildWeightedCommand(2, 'offsetClock', { offsetHours: fc.constantFrom(0, -1, 1, 24 * 365) }),
  buildWeightedCommand(1, 'setAccess', { access: fc.constantFrom('full', 'readOnly', 'none') }),
  buildWeightedCommand(1, 'toggleReader', { targetIndex }),
);

export const schedule = fc.array(command, { maxLength: 40, size: 'max' });

type GeneratedBy<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

export type Command = GeneratedBy<typeof command>;

export function selectTarget<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}
