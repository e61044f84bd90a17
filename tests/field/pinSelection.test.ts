import { refreshSelection } from '../../src/screens/map/pinSelection';

const [PUMP, BOILER, VALVE] = ['pump', 'boiler', 'valve'].map(recordId => ({
  recordId,
  lat: 49.2,
  lng: 16.6,
}));
const BOILER_SELECTION = { pins: [PUMP, BOILER, VALVE], index: 1 };

test('reloaded pins at the same position keep the selection', () => {
  const reloadedPins = [VALVE, BOILER, PUMP].map(pin => ({ ...pin }));

  expect(refreshSelection(BOILER_SELECTION, reloadedPins)).toEqual(BOILER_SELECTION);
});

test('a selected pin that moved is selected alone at its new position', () => {
  const movedBoiler = { ...BOILER, lat: 50 };

  expect(refreshSelection(BOILER_SELECTION, [PUMP, movedBoiler, VALVE])).toEqual({
    pins: [movedBoiler],
    index: 0,
  });
});

test('another pin that moved leaves the selection', () => {
  expect(refreshSelection(BOILER_SELECTION, [{ ...PUMP, lat: 50 }, BOILER, VALVE])).toEqual({
    pins: [BOILER, VALVE],
    index: 0,
  });
});

test('removing the selected pin ends the selection', () => {
  expect(refreshSelection(BOILER_SELECTION, [PUMP, VALVE])).toBeNull();
});
