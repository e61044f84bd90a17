// The server's equivalent is barcodes.py. Both are tested with server/tests/cases/barcodes.json.

const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z]\d/;
const CONTROL_CHARACTERS = /\p{Cc}/gu;
const GROUP_SEPARATOR = '\u001d';
/** A GS1 symbology identifier, or the parentheses of the printed form. */
const GS1_PREFIX = /^(?:\]C1|\]Q3|\s*\(01\))/;
const GS1_ITEM_NUMBER = /^\(?01\)? ?(\d{14})/;
const URL_HOST = /^https?:\/\/([^/:?#]+)(?::\d+)?(?:\/|$)/i;
const URL_LAST_SEGMENT = /^[^/]+\/\/[^?#]*\/([^/?#]+)\/?(?:[?#]|$)/;
const GROUPED_DIGITS = /^[\d\s]+$/;
const UPC_A = /^0?(\d{12})$/;

/**
 * Returns the barcode or record key that `rawCode` stands for. A URL on the host of `serverUrl`
 * stands for its last path segment. Check digits are never validated.
 */
export function normalizeCode(rawCode: string, serverUrl: string): string {
  const text = stripScannerCharacters(rawCode);
  const isGs1 = GS1_PREFIX.test(rawCode) || rawCode.includes(GROUP_SEPARATOR);
  const itemNumber = isGs1 && GS1_ITEM_NUMBER.exec(text)?.[1];
  if (itemNumber) {
    return itemNumber.replace(/^0/, '');
  }
  const segment = getUrlHost(text) === getUrlHost(serverUrl) && URL_LAST_SEGMENT.exec(text)?.[1];
  if (segment) {
    return stripScannerCharacters(decodePathSegment(segment));
  }
  return ungroupDigits(text);
}

/** Removes the spaces from a code that is typed as it is printed: "8 590000 000017". */
export function ungroupDigits(text: string): string {
  return GROUPED_DIGITS.test(text) ? text.replace(/\s/g, '') : text;
}

/** Returns every stored barcode or record key that matches `rawCode`. */
export function listCodeCandidates(rawCode: string, serverUrl: string): string[] {
  const code = normalizeCode(rawCode, serverUrl);
  const candidates = [code, code.toUpperCase(), stripScannerCharacters(rawCode)];
  const upcA = UPC_A.exec(code)?.[1];
  if (upcA) {
    candidates.push(upcA, `0${upcA}`);
  }
  return [...new Set(candidates)].filter(candidate => candidate !== '');
}

function stripScannerCharacters(rawCode: string): string {
  return rawCode.replace(SYMBOLOGY_IDENTIFIER, '').replace(CONTROL_CHARACTERS, '').trim();
}

function getUrlHost(url: string): string | undefined {
  return URL_HOST.exec(url)?.[1].toLowerCase();
}

function decodePathSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    // A percent sign that starts no valid escape is part of the code.
    return segment;
  }
}
