import { buildMailtoUrl, buildTelUrl, buildWebUrl } from '../../src/utils/links';

test('a tel URL omits spaces and hyphens', () => {
  expect(buildTelUrl('+420 000 111-222')).toBe('tel:+420000111222');
});

test('a mailto URL percent-encodes the subject', () => {
  expect(buildMailtoUrl('info@example.test', 'Žádost č. 1 & příloha #2')).toBe(
    'mailto:info@example.test?subject=%C5%BD%C3%A1dost%20%C4%8D.%201%20%26%20p%C5%99%C3%ADloha%20%232',
  );
});

test('an address cannot add header fields to a mailto URL', () => {
  expect(buildMailtoUrl('info@example.test?body=text', 'Order')).toBe(
    'mailto:info@example.test%3Fbody%3Dtext?subject=Order',
  );
});

test('a web URL has a lowercase scheme and keeps the case of its path', () => {
  expect(buildWebUrl('Https://example.test/Manual')).toBe('https://example.test/Manual');
});
