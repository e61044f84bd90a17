import { seedDemoData } from '../../dev/demo/seed';
import { startTemporaryStack } from '../../dev/stack/temporaryStack';

export default async function startSeededStack() {
  const stack = await startTemporaryStack();
  try {
    await seedDemoData(stack.integration);
  } catch (error) {
    await stack.stop();
    throw error;
  }
  process.env.TERENO_E2E_PREVIEW_URL = stack.previewUrl;
  process.env.TERENO_E2E_API_URL = stack.url;
  return stack.stop;
}
