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

function weighCommand<const Type extends string, Fields>(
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
  weighCommand(14, 'sync', {
    isManual: fc.boolean(),
    faults: fc.array(networkFault, { maxLength: 3 }),
  }),
  weighCommand(12, 'edit', { targetIndex, key: textField }),
  weighCommand(3, 'openForm', { targetIndex }),
  weighCommand(3, 'create', { parentIndex: fc.option(targetIndex, { freq: 2 }) }),
  weighCommand(2, 'delete', { targetIndex }),
  weighCommand(3, 'transfer', { targetIndex }),
  weighCommand(2, 'decideTask', { targetIndex }),
  weighCommand(2, 'runAction', { targetIndex, actionId: fc.constantFrom(...ACTION_IDS) }),
  weighCommand(10, 'resolve', { side: fc.constantFrom('mine', 'theirs') }),
  weighCommand(2, 'discard', { targetIndex }),
  weighCommand(1, 'exhaustAttempts', {}),
  weighCommand(1, 'restart', { isTokenExpired: fc.boolean() }),
  weighCommand(2, 'deliverDelayedRequests', {}),
  weighCommand(2, 'offsetClock', { offsetHours: fc.constantFrom(0, -1, 1, 24 * 365) }),
  weighCommand(1, 'setAccess', { access: fc.constantFrom('full', 'readOnly', 'none') }),
  weighCommand(1, 'toggleReader', { targetIndex }),
);

export const schedule = fc.array(command, { maxLength: 40, size: 'max' });

type GeneratedBy<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

export type Command = GeneratedBy<typeof command>;

export function selectTarget<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}
