import { parseServerUrl } from '../../src/api/serverUrl';

test.each([
  ['erp.example.test', 'https://erp.example.test'],
  [' HTTPS://ERP.Example.test/ ', 'https://erp.example.test'],
  ['erp.example.test:443', 'https://erp.example.test'],
  ['erp.example.test:8443/Tereno/api/', 'https://erp.example.test:8443/Tereno/api'],
  ['[2001:db8::1]', 'https://[2001:db8::1]'],
])('"%s" is normalized to %s', (text, url) => {
  expect(parseServerUrl(text, false)).toEqual({ url });
});

test.each([
  '',
  'https://',
  'erp example',
  'ftp://erp.example.test',
  'jana@example.test',
  'erp.example.test:99999',
  'erp.example.test/?a=1',
])('"%s" is invalid', text => {
  expect(parseServerUrl(text, true)).toEqual({ error: 'invalid_address' });
});

test('a release build refuses http even for loopback', () => {
  expect(parseServerUrl('http://localhost:8000', false)).toEqual({ error: 'insecure_address' });
});

test('a debug build accepts http only for loopback', () => {
  expect(parseServerUrl('http://localhost:8000', true)).toEqual({ url: 'http://localhost:8000' });
  expect(parseServerUrl('http://localhost.example.test', true)).toEqual({
    error: 'insecure_address',
  });
});
