import type { Agenda, User } from '../../src/api/generated';
import {
  buildTransferRoute,
  findTransferProblem,
  getTransferTarget,
  listLocationOptions,
} from '../../src/utils/transferRules';

const CURRENT = { location: 'Warehouse A', holderId: 'petr' };
const KEEPER = { rights: ['agenda:assets:transfer'] } as User;

function buildAgenda(locationField: object) {
  const fieldDefs = [
    { key: 'location', ...locationField },
    { key: 'holderId', type: 'user', required: true },
  ];
  return { id: 'assets', isAsset: true, fieldDefs } as Agenda;
}

// The current location is no longer among the options.
const AGENDA = buildAgenda({ type: 'choice', options: ['Van 3'] });

test.each([
  [{ location: 'Van 3' }, null],
  [{ holderId: 'eva' }, null],
  [{}, 'alreadyThere'],
  [CURRENT, 'alreadyThere'],
  [{ location: ' warehouse a ' }, 'alreadyThere'],
  [{ location: 'Cellar' }, 'invalidLocation'],
  [{ holderId: null }, 'holderRequired'],
])('the target %j has the problem %s', (target, expectedProblem) => {
  expect(findTransferProblem(buildTransferRoute(CURRENT, target), AGENDA, KEEPER)).toBe(
    expectedProblem,
  );
});

test('a user without the transfer right is refused', () => {
  const route = buildTransferRoute(CURRENT, { location: 'Van 3' });

  expect(findTransferProblem(route, AGENDA, { ...KEEPER, rights: [] })).toBe('noRights');
});

test("a route's target leaves out what the route keeps", () => {
  const route = buildTransferRoute(CURRENT, { location: 'Van 3', holderId: 'petr' });

  expect(getTransferTarget(route)).toEqual({ location: 'Van 3' });
});

test('the location options of several agendas are merged', () => {
  const other = buildAgenda({ type: 'choice', options: ['Garage', 'Van 3'] });

  expect(listLocationOptions([AGENDA, other])).toEqual(['Van 3', 'Garage']);
});

test('one agenda with a text location makes the location free text', () => {
  expect(listLocationOptions([AGENDA, buildAgenda({ type: 'text' })])).toBeNull();
});
