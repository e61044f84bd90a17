import { createHash } from 'node:crypto';
import type { AxiosInstance } from 'axios';

interface FileUpload {
  id: string;
  parentType: 'record' | 'document';
  parentId: string;
  fileName: string;
  caption?: string;
  content: Blob;
}

export async function uploadFile(
  integration: AxiosInstance,
  { content, ...fields }: FileUpload,
): Promise<void> {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append(
    'sha256',
    createHash('sha256')
      .update(Buffer.from(await content.arrayBuffer()))
      .digest('hex'),
  );
  form.append('file', content, 'file');
  await integration.post('/attachments', form);
}
