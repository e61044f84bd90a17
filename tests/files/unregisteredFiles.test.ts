import { waitUntil } from '../support/waitUntil';
import { setUpFileTests } from './setUpFileTests';

const { createPhone } = setUpFileTests();

test('a launch deletes the file of an import that was killed', async () => {
  const { client, media, addPdf } = await createPhone();
  const getDigest = jest.spyOn(media.fileStore, 'getDigest').mockReturnValue(new Promise(() => {}));
  void addPdf();
  await waitUntil(() => getDigest.mock.calls.length > 0);

  await client.restart();

  expect(await media.countFiles()).toBe(0);
});

test('a launch keeps the files of queued uploads and drafts', async () => {
  const { client, media, addPdf } = await createPhone();
  await addPdf();
  await addPdf({ type: 'draft', draftId: 'record:new' });

  await client.restart();

  expect(await media.countFiles()).toBe(2);
});

test('a launch succeeds when the files cannot be listed', async () => {
  const { client, media } = await createPhone();
  jest.spyOn(media.fileStore, 'listFiles').mockRejectedValue(new Error('EACCES'));

  await client.restart();

  expect(client.session.status).toBe('signedIn');
});
