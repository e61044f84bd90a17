import { createLogger } from '../../src/utils/logger';

function formatLine(message: string, details?: unknown) {
  const logger = createLogger();
  logger.warn('sync', message, details);
  return logger.getLines()[0];
}

test('a line has a time, a level, a tag and the details', () => {
  expect(formatLine('Cycle failed', { status: 503 })).toMatch(
    /^\d{4}-\S+Z WARN \[sync\] Cycle failed \{"status":503\}$/,
  );
});

test.each(['password', 'refreshToken', 'Authorization', 'email', 'lat', 'values'])(
  'a nested %s is redacted',
  key => {
    expect(formatLine('Failed', { items: [{ [key]: 'private' }] })).not.toContain('private');
  },
);

test.each(['Bearer private', 'eyJprivate.a.b', 'private@example.test', '/records?q=private'])(
  '"%s" is redacted in a message and in an error',
  text => {
    expect(formatLine(text, new Error('Failed', { cause: new Error(text) }))).not.toContain(
      'private',
    );
  },
);

test('an error contributes its message but not its request', () => {
  const line = formatLine(
    'Failed',
    Object.assign(new Error('Network Error'), { config: { data: 'private' } }),
  );

  expect(line).toContain('Network Error');
  expect(line).not.toContain('private');
});

test('circular details are cut off', () => {
  const details: Record<string, unknown> = {};
  details.parent = details;

  expect(formatLine('Failed', details)).toContain('[redacted]');
});

test('only the last 500 lines are kept', () => {
  const logger = createLogger();

  for (let index = 0; index <= 500; index += 1) {
    logger.info('sync', `Line ${index}`);
  }

  expect(logger.getLines()).toHaveLength(500);
  expect(logger.getLines()[0]).toMatch(/Line 1$/);
});
