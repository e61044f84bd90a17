import { fetchChangePage } from '../api/changeFeed';
import { HttpError, TransportError } from '../api/errors';
import type { ChangePage } from '../api/generated';
import type { Transaction } from '../database/database';
import { type FeedState, getFeedState, saveFeedState } from '../repositories/feedState';
import { insertRejections } from '../repositories/rejections';
import { getStaleRecordIds, markAllRecordsStale } from '../repositories/staleRecords';
import type { CycleContext } from './account';
import { storeDocumentPage } from './documentCache';
import { fetchMetadata, storeMetadata } from './metadata';
import { removeServerRecords, storeServerRecords } from './recordCache';

/** Wraps the promise, so that an async function can return it without awaiting it. */
export interface PageRequest {
  response: Promise<ChangePage>;
}

/** For the first page, so that the first list is usable at once, and for a slow connection. */
const SMALL_PAGE_SIZE = 200;
const PAGE_SIZE = 1000;

async function fetchPage(
  context: CycleContext,
  cursor: string | null,
  limit = cursor === null ? SMALL_PAGE_SIZE : PAGE_SIZE,
): Promise<ChangePage> {
  try {
    return await fetchChangePage({
      client: context.account.api.client,
      signal: context.signal,
      query: { limit, since: cursor ?? undefined },
    });
  } catch (error) {
    // An upgraded server may no longer read the cursors that it once issued.
    if (cursor !== null && error instanceof HttpError && error.body?.code === 'invalid_cursor') {
      return fetchPage(context, null);
    }
    if (limit > SMALL_PAGE_SIZE && error instanceof TransportError && error.reason === 'timeout') {
      return fetchPage(context, cursor, SMALL_PAGE_SIZE);
    }
    throw error;
  }
}

async function removeStaleRecords(transaction: Transaction): Promise<void> {
  let staleIds: string[];
  do {
    staleIds = await getStaleRecordIds(transaction, PAGE_SIZE);
    await removeServerRecords(transaction, staleIds);
  } while (staleIds.length === PAGE_SIZE);
}

function advanceFeedState(state: FeedState, page: ChangePage): FeedState {
  const mayRemoveRecords = page.isFullResync || page.removedRecordIds.length > 0;
  return {
    cursor: page.cursor,
    metadataVersion: page.metadataVersion,
    lastSyncAt: page.hasMore ? state.lastSyncAt : Date.now(),
    receivedCount: (page.isFullResync ? 0 : state.receivedCount) + page.records.length,
    totalCount: page.totalRecordCount ?? state.totalCount,
    removalPageCount: state.removalPageCount + Number(mayRemoveRecords),
  };
}

async function storePage(transaction: Transaction, page: ChangePage): Promise<void> {
  if (page.isFullResync) {
    await markAllRecordsStale(transaction);
  }
  await storeServerRecords(transaction, page.records);
  await removeServerRecords(transaction, page.removedRecordIds);
  await storeDocumentPage(transaction, page);
  await insertRejections(transaction, page.rejections);
  if (!page.hasMore) {
    await removeStaleRecords(transaction);
  }
}

/** Downloads the page after `cursor` while the previous one is being stored. */
function prefetchPage(context: CycleContext, cursor: string): PageRequest {
  const response = fetchPage(context, cursor);
  // The cycle may end without awaiting the response.
  response.catch(() => undefined);
  return { response };
}

/**
 * Commits one page of the change feed with its cursor: that of `request`, or else a newly fetched
 * one. Returns the running request for the following page, or null after the last page.
 */
export async function pullNextPage(
  context: CycleContext,
  request: PageRequest | null,
): Promise<PageRequest | null> {
  const { account, signal } = context;
  const state = await getFeedState(account.database);
  const page = await (request?.response ?? fetchPage(context, state.cursor));
  const metadata =
    page.metadataVersion === state.metadataVersion
      ? null
      : await fetchMetadata(account.api.client, signal);
  const nextRequest = page.hasMore ? prefetchPage(context, page.cursor) : null;

  account.sync.activity.setState({ hasMorePages: page.hasMore });
  await account.database.transaction(async transaction => {
    // The field definitions decide how the page's records are indexed, so they are stored first.
    if (metadata) {
      await storeMetadata(transaction, metadata);
    }
    await storePage(transaction, page);
    await saveFeedState(transaction, advanceFeedState(state, page));
  });
  return nextRequest;
}
