type LogLevel = 'info' | 'warn' | 'error';

type WriteLog = (tag: string, message: string, details?: unknown) => void;

export interface Logger extends Record<LogLevel, WriteLog> {
  /** Returns the retained lines, oldest first. */
  getLines(): string[];
  clearLines(): void;
}

const MAX_LINE_COUNT = 500;
const MAX_DETAIL_DEPTH = 5;
const REDACTED = '[redacted]';

/** Credentials, contact details, positions and whatever a user typed. */
const REDACTED_KEY_PATTERN =
  /password|token|secret|authorization|email|phone|^(lat|lng|title|values|payload|comment|note|fileName)$/i;

/** Bearer credentials, JSON Web Tokens, e-mail addresses and query strings. */
const REDACTED_TEXT_PATTERN = /Bearer \S+|eyJ[\w.-]+|[^\s@"]+@[^\s@"]+|\?\w+=\S*/g;

function redactValue(value: unknown, depth = 0): unknown {
  if (typeof value === 'string') {
    return value.replace(REDACTED_TEXT_PATTERN, REDACTED);
  }
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  if (depth === MAX_DETAIL_DEPTH) {
    return REDACTED;
  }
  if (value instanceof Error) {
    // The other properties of a request's error hold its headers and body.
    return redactValue({ error: value.message, cause: value.cause }, depth);
  }
  if (Array.isArray(value)) {
    return value.map(item => redactValue(item, depth + 1));
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [
      key,
      REDACTED_KEY_PATTERN.test(key) ? REDACTED : redactValue(item, depth + 1),
    ]),
  );
}

/** Creates an in-memory log for diagnostics. Lines are redacted before they are stored. */
export function createLogger(): Logger {
  let lines: string[] = [];

  function createWriter(level: LogLevel): WriteLog {
    return (tag, message, details) => {
      const parts = [
        new Date().toISOString(),
        level.toUpperCase(),
        `[${tag}]`,
        redactValue(message),
        JSON.stringify(redactValue(details)),
      ];
      lines = [...lines, parts.join(' ').trimEnd()].slice(-MAX_LINE_COUNT);
    };
  }

  return {
    info: createWriter('info'),
    warn: createWriter('warn'),
    error: createWriter('error'),
    getLines: () => lines,
    clearLines() {
      lines = [];
    },
  };
}
