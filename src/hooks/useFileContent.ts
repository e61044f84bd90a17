import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Attachment } from '../api/generated';
import { useAccount } from '../context/AccountContext';
import { ensureLocalFile, findLocalPath } from '../sync/localFiles';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useIsOnline } from './useNetwork';

type FileContent =
  | { state: 'ready'; uri: string }
  | { state: 'checking' }
  | { state: 'absent' }
  | { state: 'downloading'; receivedBytes: number }
  | { state: 'failed'; retry: () => void };

/** Finds the attachment's file on the phone. With `canDownload`, an absent file is fetched when online. */
export function useFileContent(
  attachment: Attachment,
  { canDownload }: { canDownload: boolean },
): FileContent {
  const account = useAccount();
  const isOnline = useIsOnline();
  const [receivedBytes, setReceivedBytes] = useState(0);

  const localUri = useDatabaseQuery({
    queryKey: ['localFileUri', attachment.id],
    tables: ['local_files'],
    read: async () => {
      const path = await findLocalPath(account, attachment.id);
      return path === null ? null : account.services.fileStore.getUri(path);
    },
  });
  const shouldDownload = canDownload && isOnline && localUri.data === null;
  const download = useQuery({
    queryKey: ['download', attachment.id],
    enabled: shouldDownload,
    queryFn: ({ signal }) =>
      ensureLocalFile(account, attachment, { signal, onProgress: setReceivedBytes }),
  });

  if (localUri.data) {
    return { state: 'ready', uri: localUri.data };
  }
  if (localUri.isPending) {
    return { state: 'checking' };
  }
  const activeQuery = shouldDownload ? download : localUri;
  if (activeQuery.isError) {
    return { state: 'failed', retry: () => void activeQuery.refetch() };
  }
  return shouldDownload ? { state: 'downloading', receivedBytes } : { state: 'absent' };
}
