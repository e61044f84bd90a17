import {
  formatFileNameTimestamp,
  getExtension,
  toJpegFileName,
  toPathSegment,
} from '../../src/utils/fileNames';

test.each([
  ['Žádost č1', 'Žádost č1.jpg'],
  [' Žádost č1.JPEG ', 'Žádost č1.JPEG'],
  ['IMG_0042.HEIC', 'IMG_0042.jpg'],
  ['Pump no.2', 'Pump no.2.jpg'],
])('the JPEG name for "%s" is "%s"', (fileName, expected) => {
  expect(toJpegFileName(fileName)).toBe(expected);
});

test.each(['README', 'a.přípona', 'a.b/../c'])(
  '"%s" has no extension that is safe in a path',
  fileName => {
    expect(getExtension(fileName)).toBe('');
  },
);

test.each([
  ['Žádost č1 契約書 📎.pdf', 'Žádost č1 契約書 📎.pdf'],
  ['FV 12/2027.pdf', 'FV 12_2027.pdf'],
  ['a\u0000\nb.txt', 'a__b.txt'],
  ['..', '_'],
])('the path segment for %j is %j', (fileName, expected) => {
  expect(toPathSegment(fileName)).toBe(expected);
});

test('a long name is cut to 255 bytes in its decomposed form, and keeps its extension', () => {
  expect(toPathSegment(`${'ř'.repeat(400)}.pdf`)).toBe(`${'ř'.repeat(83)}.pdf`);
});

test('a file name timestamp has the local time and no colon', () => {
  expect(formatFileNameTimestamp(new Date(2027, 0, 9, 0, 30, 7))).toBe('2027-01-09 00.30.07');
});
