// React Native's URL class accepts any string, so z.url() cannot replace this pattern.
const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#]\S*$/i;

export function isWebUrl(url: string): boolean {
  return WEB_URL_PATTERN.test(url);
}

export function buildTelUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/[^\d+]/g, '')}`;
}

/** Percent-encodes `address` too, so that a "?" in it cannot add header fields. */
export function buildMailtoUrl(address: string, subject: string): string {
  const encodedAddress = address.trim().split('@').map(encodeURIComponent).join('@');
  return `mailto:${encodedAddress}?subject=${encodeURIComponent(subject)}`;
}

/** Lowercases the scheme, because Android matches intent schemes case-sensitively. */
export function buildWebUrl(url: string): string {
  return url.replace(/^https?/i, scheme => scheme.toLowerCase());
}
