import sharedCases from '../../server/tests/cases/barcodes.json';
import { listCodeCandidates, normalizeCode } from '../../src/utils/barcodes';

const SERVER_URL = `https://${sharedCases.serverHost}`;

test.each(sharedCases.cases)('$name', ({ rawCode, code, candidates }) => {
  expect(normalizeCode(rawCode, SERVER_URL)).toBe(code);
  expect(listCodeCandidates(rawCode, SERVER_URL)).toEqual(candidates);
});

test("the port and path of the server's address do not affect which URLs are ours", () => {
  expect(normalizeCode(`${SERVER_URL}/ht/A-0042`, `${SERVER_URL}:8443/api`)).toBe('A-0042');
});
