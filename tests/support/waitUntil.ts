import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 60_000;

export async function waitUntil(condition: () => unknown) {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await condition())) {
    if (performance.now() > deadline) {
      throw new Error(`Condition not met within ${TIMEOUT_MS} ms: ${condition}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
