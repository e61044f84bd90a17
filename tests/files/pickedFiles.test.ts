import { createCanvas, loadImage } from '@napi-rs/canvas';
import { MAX_FILE_BYTES } from '../../src/config/files';
import { addPickedFile } from '../../src/usecases/addPickedFile';
import { setUpFileTests } from './setUpFileTests';

const LARGE_PHOTO = createCanvas(4032, 3024).encodeSync('jpeg');

const { createPhone, downloadFile } = setUpFileTests();

test.each([
  ['standard', 1920],
  ['reduced', 1440],
  ['low', 1024],
] as const)(
  'at %s quality the server gets a photo %i px wide',
  async (photoQuality, expectedWidth) => {
    const { client, media, recordTarget, getAttachments } = await createPhone();
    const file = media.buildPickedFile('IMG_1.jpg', 'image/jpeg', LARGE_PHOTO);

    await addPickedFile(client.account, recordTarget, { file, photoQuality });
    await client.sync();

    const [attachment] = await getAttachments();
    expect((await loadImage(await downloadFile(attachment.id))).width).toBe(expectedWidth);
  },
);

test('compressing a photo leaves no temporary file', async () => {
  const { client, media, recordTarget } = await createPhone();
  const file = media.buildPickedFile('IMG_1.jpg', 'image/jpeg', LARGE_PHOTO);

  await addPickedFile(client.account, recordTarget, { file, photoQuality: 'standard' });

  expect(await media.countFiles()).toBe(1);
});

test('an image picked as a document keeps its size', async () => {
  const { client, media } = await createPhone();
  const file = media.buildPickedFile('Výkres.jpg', 'image/jpeg', LARGE_PHOTO);

  await addPickedFile(
    client.account,
    { type: 'newDocument', folderId: 'drawings' },
    { file, photoQuality: 'low' },
  );

  const [upload] = await client.getChanges();
  expect(upload.payload).toMatchObject({ sizeBytes: LARGE_PHOTO.length });
});

test.each([
  { name: 'over 25 MB', mime: 'video/mp4', sizeBytes: MAX_FILE_BYTES + 1, reason: 'tooLarge' },
  { name: 'empty', mime: 'text/plain', sizeBytes: 0, reason: 'empty' },
  { name: 'a damaged photo', mime: 'image/jpeg', sizeBytes: 100, reason: 'unreadable' },
])(
  'a file that is $name is refused and leaves nothing behind',
  async ({ mime, sizeBytes, reason }) => {
    const { client, media, recordTarget } = await createPhone();
    const file = {
      ...media.buildPickedFile('file', mime, Buffer.alloc(sizeBytes)),
      sizeBytes: null,
    };

    await expect(
      addPickedFile(client.account, recordTarget, { file, photoQuality: 'standard' }),
    ).rejects.toMatchObject({ reason });

    expect(await client.getChanges()).toEqual([]);
    expect(await media.countFiles()).toBe(0);
  },
);

test('a file that is reported as too large is not copied', async () => {
  const { client, recordTarget } = await createPhone();
  const file = {
    fileName: 'Video.mp4',
    mime: 'video/mp4',
    sizeBytes: MAX_FILE_BYTES + 1,
    createTemporaryCopy: jest.fn(),
  };

  await expect(
    addPickedFile(client.account, recordTarget, { file, photoQuality: 'standard' }),
  ).rejects.toMatchObject({ reason: 'tooLarge' });

  expect(file.createTemporaryCopy).not.toHaveBeenCalled();
});
