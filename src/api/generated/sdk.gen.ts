// @ts-nocheck

import { type Client, type ClientMeta, formDataBodySerializer, type Options as Options2, type RequestResult, type TDataShape } from './client';
import { client } from './client.gen';
import type { ActOnTaskData, ActOnTaskErrors, ActOnTaskResponses, CancelCheckOutData, CancelCheckOutErrors, CancelCheckOutResponses, CancelPaymentData, CancelPaymentErrors, CancelPaymentResponses, CheckInDocumentData, CheckInDocumentErrors, CheckInDocumentResponses, CheckOutDocumentData, CheckOutDocumentErrors, CheckOutDocumentResponses, CreateAssetTransferData, CreateAssetTransferErrors, CreateAssetTransferResponses, CreateDocumentData, CreateDocumentErrors, CreateDocumentResponses, CreatePaymentData, CreatePaymentErrors, CreatePaymentResponses, DeleteAttachmentData, DeleteAttachmentErrors, DeleteAttachmentResponses, EndUserSessionsData, EndUserSessionsErrors, EndUserSessionsResponses, ExecuteAgendaActionData, ExecuteAgendaActionErrors, ExecuteAgendaActionResponses, FetchAgendaRecordsData, FetchAgendaRecordsErrors, FetchAgendaRecordsResponses, FetchAgendasData, FetchAgendasErrors, FetchAgendasResponses, FetchAttachmentFileData, FetchAttachmentFileErrors, FetchAttachmentFileResponses, FetchChangesData, FetchChangesErrors, FetchChangesResponses, FetchCurrentUserData, FetchCurrentUserErrors, FetchCurrentUserResponses, FetchDocumentsData, FetchDocumentsErrors, FetchDocumentsResponses, FetchEventsData, FetchEventsErrors, FetchEventsResponses, FetchFoldersData, FetchFoldersErrors, FetchFoldersResponses, FetchLivenessData, FetchLivenessErrors, FetchLivenessResponses, FetchPaymentData, FetchPaymentErrors, FetchPaymentResponses, FetchReadinessData, FetchReadinessErrors, FetchReadinessResponses, FetchRecordData, FetchRecordErrors, FetchRecordResponses, FetchRecordsData, FetchRecordsErrors, FetchRecordsResponses, FetchStoredDocumentData, FetchStoredDocumentErrors, FetchStoredDocumentResponses, FetchStoredFileData, FetchStoredFileErrors, FetchStoredFileResponses, FetchStoredRecordData, FetchStoredRecordErrors, FetchStoredRecordResponses, FetchTasksData, FetchTasksErrors, FetchTasksResponses, FetchUsersData, FetchUsersErrors, FetchUsersResponses, ImportAttachmentData, ImportAttachmentErrors, ImportAttachmentResponses, LogInData, LogInErrors, LogInResponses, LogOutData, LogOutErrors, LogOutResponses, PushChangesData, PushChangesErrors, PushChangesResponses, RefreshTokensData, RefreshTokensErrors, RefreshTokensResponses, RefundPaymentData, RefundPaymentErrors, RefundPaymentResponses, RejectEventData, RejectEventErrors, RejectEventResponses, ReleaseCheckOutData, ReleaseCheckOutErrors, ReleaseCheckOutResponses, ResolvePaymentData, ResolvePaymentErrors, ResolvePaymentResponses, UploadAttachmentData, UploadAttachmentErrors, UploadAttachmentResponses, UpsertAgendasData, UpsertAgendasErrors, UpsertAgendasResponses, UpsertDocumentsData, UpsertDocumentsErrors, UpsertDocumentsResponses, UpsertFoldersData, UpsertFoldersErrors, UpsertFoldersResponses, UpsertRecordsData, UpsertRecordsErrors, UpsertRecordsResponses, UpsertTasksData, UpsertTasksErrors, UpsertTasksResponses, UpsertUsersData, UpsertUsersErrors, UpsertUsersResponses } from './types.gen';
import { zActOnTaskResponse, zCancelCheckOutResponse, zCancelPaymentResponse, zCheckInDocumentResponse, zCheckOutDocumentResponse, zCreateAssetTransferResponse, zCreateDocumentResponse, zCreatePaymentResponse, zDeleteAttachmentResponse, zEndUserSessionsResponse, zExecuteAgendaActionResponse, zFetchAgendaRecordsResponse, zFetchAgendasResponse, zFetchAttachmentFileResponse, zFetchChangesResponse, zFetchCurrentUserResponse, zFetchDocumentsResponse, zFetchEventsResponse, zFetchFoldersResponse, zFetchLivenessResponse, zFetchPaymentResponse, zFetchReadinessResponse, zFetchRecordResponse, zFetchRecordsResponse, zFetchStoredDocumentResponse, zFetchStoredFileResponse, zFetchStoredRecordResponse, zFetchTasksResponse, zFetchUsersResponse, zImportAttachmentResponse, zLogInResponse, zLogOutResponse, zPushChangesResponse, zRefreshTokensResponse, zRefundPaymentResponse, zRejectEventResponse, zReleaseCheckOutResponse, zResolvePaymentResponse, zUploadAttachmentResponse, zUpsertAgendasResponse, zUpsertDocumentsResponse, zUpsertFoldersResponse, zUpsertRecordsResponse, zUpsertTasksResponse, zUpsertUsersResponse } from './zod.gen';

export type Options<TData extends TDataShape = TDataShape, ThrowOnError extends boolean = boolean, TResponse = unknown> = Options2<TData, ThrowOnError, TResponse> & {
    /**
     * You can provide a client instance returned by `createClient()` instead of
     * individual options. This might be also useful if you want to implement a
     * custom client.
     */
    client?: Client;
    /**
     * You can pass arbitrary values through the `meta` object. This can be
     * used to access values that aren't defined as part of the SDK function.
     */
    meta?: keyof ClientMeta extends never ? Record<string, unknown> : ClientMeta;
};

/**
 * Push Changes
 *
 * Apply up to 500 changes, at most one a record. Each succeeds or fails alone.
 */
export const pushChanges = <ThrowOnError extends boolean = true>(options: Options<PushChangesData, ThrowOnError>): RequestResult<PushChangesResponses, PushChangesErrors, ThrowOnError> => (options.client ?? client).post<PushChangesResponses, PushChangesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zPushChangesResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/sync',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Fetch Changes
 *
 * Return what changed after the cursor `since`, or everything if it is omitted.
 */
export const fetchChanges = <ThrowOnError extends boolean = true>(options?: Options<FetchChangesData, ThrowOnError>): RequestResult<FetchChangesResponses, FetchChangesErrors, ThrowOnError> => (options?.client ?? client).get<FetchChangesResponses, FetchChangesErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchChangesResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/changes',
    ...options
});

/**
 * Fetch Agenda Records
 */
export const fetchAgendaRecords = <ThrowOnError extends boolean = true>(options: Options<FetchAgendaRecordsData, ThrowOnError>): RequestResult<FetchAgendaRecordsResponses, FetchAgendaRecordsErrors, ThrowOnError> => (options.client ?? client).get<FetchAgendaRecordsResponses, FetchAgendaRecordsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchAgendaRecordsResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/agendas/{id}/records',
    ...options
});

/**
 * Fetch Records
 *
 * Search all of the caller's agendas.
 */
export const fetchRecords = <ThrowOnError extends boolean = true>(options?: Options<FetchRecordsData, ThrowOnError>): RequestResult<FetchRecordsResponses, FetchRecordsErrors, ThrowOnError> => (options?.client ?? client).get<FetchRecordsResponses, FetchRecordsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchRecordsResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/records',
    ...options
});

/**
 * Fetch Record
 */
export const fetchRecord = <ThrowOnError extends boolean = true>(options: Options<FetchRecordData, ThrowOnError>): RequestResult<FetchRecordResponses, FetchRecordErrors, ThrowOnError> => (options.client ?? client).get<FetchRecordResponses, FetchRecordErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchRecordResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/records/{id}',
    ...options
});

/**
 * Fetch Liveness
 *
 * Succeed while the process serves requests.
 */
export const fetchLiveness = <ThrowOnError extends boolean = true>(options?: Options<FetchLivenessData, ThrowOnError>): RequestResult<FetchLivenessResponses, FetchLivenessErrors, ThrowOnError> => (options?.client ?? client).get<FetchLivenessResponses, FetchLivenessErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchLivenessResponse.parseAsync(data),
    url: '/health/live',
    ...options
});

/**
 * Fetch Readiness
 *
 * Succeed while the database is reachable and has the schema.
 */
export const fetchReadiness = <ThrowOnError extends boolean = true>(options?: Options<FetchReadinessData, ThrowOnError>): RequestResult<FetchReadinessResponses, FetchReadinessErrors, ThrowOnError> => (options?.client ?? client).get<FetchReadinessResponses, FetchReadinessErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchReadinessResponse.parseAsync(data),
    url: '/health/ready',
    ...options
});

/**
 * Log In
 */
export const logIn = <ThrowOnError extends boolean = true>(options: Options<LogInData, ThrowOnError>): RequestResult<LogInResponses, LogInErrors, ThrowOnError> => (options.client ?? client).post<LogInResponses, LogInErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zLogInResponse.parseAsync(data),
    url: '/auth/login',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Refresh Tokens
 *
 * Rotate the token pair. The first use of the new refresh token revokes the old one.
 */
export const refreshTokens = <ThrowOnError extends boolean = true>(options: Options<RefreshTokensData, ThrowOnError>): RequestResult<RefreshTokensResponses, RefreshTokensErrors, ThrowOnError> => (options.client ?? client).post<RefreshTokensResponses, RefreshTokensErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRefreshTokensResponse.parseAsync(data),
    url: '/auth/refresh',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Log Out
 */
export const logOut = <ThrowOnError extends boolean = true>(options?: Options<LogOutData, ThrowOnError>): RequestResult<LogOutResponses, LogOutErrors, ThrowOnError> => (options?.client ?? client).post<LogOutResponses, LogOutErrors, ThrowOnError>({
    responseValidator: async (data) => await zLogOutResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/auth/logout',
    ...options
});

/**
 * Fetch Current User
 */
export const fetchCurrentUser = <ThrowOnError extends boolean = true>(options?: Options<FetchCurrentUserData, ThrowOnError>): RequestResult<FetchCurrentUserResponses, FetchCurrentUserErrors, ThrowOnError> => (options?.client ?? client).get<FetchCurrentUserResponses, FetchCurrentUserErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchCurrentUserResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/me',
    ...options
});

/**
 * Fetch Users
 *
 * Return the user directory. A caller without any agenda or right sees only themselves.
 */
export const fetchUsers = <ThrowOnError extends boolean = true>(options?: Options<FetchUsersData, ThrowOnError>): RequestResult<FetchUsersResponses, FetchUsersErrors, ThrowOnError> => (options?.client ?? client).get<FetchUsersResponses, FetchUsersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchUsersResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/users',
    ...options
});

/**
 * Fetch Agendas
 *
 * Return the caller's agendas, with flags and actions restricted to the caller's rights.
 */
export const fetchAgendas = <ThrowOnError extends boolean = true>(options?: Options<FetchAgendasData, ThrowOnError>): RequestResult<FetchAgendasResponses, FetchAgendasErrors, ThrowOnError> => (options?.client ?? client).get<FetchAgendasResponses, FetchAgendasErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchAgendasResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/agendas',
    ...options
});

/**
 * Execute Agenda Action
 *
 * Log a `record.action` event. An action with `toStatus` also changes the status.
 */
export const executeAgendaAction = <ThrowOnError extends boolean = true>(options: Options<ExecuteAgendaActionData, ThrowOnError>): RequestResult<ExecuteAgendaActionResponses, ExecuteAgendaActionErrors, ThrowOnError> => (options.client ?? client).post<ExecuteAgendaActionResponses, ExecuteAgendaActionErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zExecuteAgendaActionResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/records/{id}/actions',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Fetch Tasks
 *
 * List the caller's tasks on records that they may see, ordered by id.
 */
export const fetchTasks = <ThrowOnError extends boolean = true>(options?: Options<FetchTasksData, ThrowOnError>): RequestResult<FetchTasksResponses, FetchTasksErrors, ThrowOnError> => (options?.client ?? client).get<FetchTasksResponses, FetchTasksErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchTasksResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/tasks',
    ...options
});

/**
 * Act On Task
 *
 * Approve, reject or forward an open task whose record is still at `recordVersion`.
 */
export const actOnTask = <ThrowOnError extends boolean = true>(options: Options<ActOnTaskData, ThrowOnError>): RequestResult<ActOnTaskResponses, ActOnTaskErrors, ThrowOnError> => (options.client ?? client).post<ActOnTaskResponses, ActOnTaskErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zActOnTaskResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/tasks/{id}/act',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create Asset Transfer
 *
 * Move an asset. 409 `asset_moved` means a stale `fromLocation` or `fromHolderId`.
 */
export const createAssetTransfer = <ThrowOnError extends boolean = true>(options: Options<CreateAssetTransferData, ThrowOnError>): RequestResult<CreateAssetTransferResponses, CreateAssetTransferErrors, ThrowOnError> => (options.client ?? client).post<CreateAssetTransferResponses, CreateAssetTransferErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateAssetTransferResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/asset-transfers',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Upload Attachment
 *
 * Attach a file to a record, or upload the file for a new document or a check-in.
 */
export const uploadAttachment = <ThrowOnError extends boolean = true>(options: Options<UploadAttachmentData, ThrowOnError>): RequestResult<UploadAttachmentResponses, UploadAttachmentErrors, ThrowOnError> => (options.client ?? client).post<UploadAttachmentResponses, UploadAttachmentErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    responseValidator: async (data) => await zUploadAttachmentResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/attachments',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Fetch Attachment File
 *
 * Download a file under its full name.
 */
export const fetchAttachmentFile = <ThrowOnError extends boolean = true>(options: Options<FetchAttachmentFileData, ThrowOnError>): RequestResult<FetchAttachmentFileResponses, FetchAttachmentFileErrors, ThrowOnError> => (options.client ?? client).get<FetchAttachmentFileResponses, FetchAttachmentFileErrors, ThrowOnError>({
    responseValidator: async (data) => await zFetchAttachmentFileResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/attachments/{id}/file',
    ...options
});

/**
 * Fetch Folders
 *
 * List the whole folder tree.
 */
export const fetchFolders = <ThrowOnError extends boolean = true>(options?: Options<FetchFoldersData, ThrowOnError>): RequestResult<FetchFoldersResponses, FetchFoldersErrors, ThrowOnError> => (options?.client ?? client).get<FetchFoldersResponses, FetchFoldersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchFoldersResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/folders',
    ...options
});

/**
 * Fetch Documents
 *
 * List documents, optionally of one folder or by words of their name, ordered by id.
 */
export const fetchDocuments = <ThrowOnError extends boolean = true>(options?: Options<FetchDocumentsData, ThrowOnError>): RequestResult<FetchDocumentsResponses, FetchDocumentsErrors, ThrowOnError> => (options?.client ?? client).get<FetchDocumentsResponses, FetchDocumentsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchDocumentsResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/documents',
    ...options
});

/**
 * Create Document
 *
 * Create a document from a file that was uploaded with the document's id as `parentId`.
 */
export const createDocument = <ThrowOnError extends boolean = true>(options: Options<CreateDocumentData, ThrowOnError>): RequestResult<CreateDocumentResponses, CreateDocumentErrors, ThrowOnError> => (options.client ?? client).post<CreateDocumentResponses, CreateDocumentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreateDocumentResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/documents',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Cancel Check Out
 *
 * End the caller's check-out without a new version.
 */
export const cancelCheckOut = <ThrowOnError extends boolean = true>(options: Options<CancelCheckOutData, ThrowOnError>): RequestResult<CancelCheckOutResponses, CancelCheckOutErrors, ThrowOnError> => (options.client ?? client).delete<CancelCheckOutResponses, CancelCheckOutErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCancelCheckOutResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/documents/{id}/checkout',
    ...options
});

/**
 * Check Out Document
 *
 * Make the document read-only for everyone else. Its holder may repeat the request.
 */
export const checkOutDocument = <ThrowOnError extends boolean = true>(options: Options<CheckOutDocumentData, ThrowOnError>): RequestResult<CheckOutDocumentResponses, CheckOutDocumentErrors, ThrowOnError> => (options.client ?? client).post<CheckOutDocumentResponses, CheckOutDocumentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCheckOutDocumentResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/documents/{id}/checkout',
    ...options
});

/**
 * Check In Document
 *
 * Add an uploaded file as the next version, and end the caller's check-out.
 */
export const checkInDocument = <ThrowOnError extends boolean = true>(options: Options<CheckInDocumentData, ThrowOnError>): RequestResult<CheckInDocumentResponses, CheckInDocumentErrors, ThrowOnError> => (options.client ?? client).post<CheckInDocumentResponses, CheckInDocumentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCheckInDocumentResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/documents/{id}/checkin',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Create Payment
 *
 * Charge a card on the user's terminal and wait for the outcome.
 *
 * A replay of the same `id` returns the payment as it is now and never calls the terminal.
 */
export const createPayment = <ThrowOnError extends boolean = true>(options: Options<CreatePaymentData, ThrowOnError>): RequestResult<CreatePaymentResponses, CreatePaymentErrors, ThrowOnError> => (options.client ?? client).post<CreatePaymentResponses, CreatePaymentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCreatePaymentResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/payments',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Fetch Payment
 */
export const fetchPayment = <ThrowOnError extends boolean = true>(options: Options<FetchPaymentData, ThrowOnError>): RequestResult<FetchPaymentResponses, FetchPaymentErrors, ThrowOnError> => (options.client ?? client).get<FetchPaymentResponses, FetchPaymentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchPaymentResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/payments/{id}',
    ...options
});

/**
 * Cancel Payment
 *
 * Ask the terminal to abort the payment. One that it has already approved stays approved.
 */
export const cancelPayment = <ThrowOnError extends boolean = true>(options: Options<CancelPaymentData, ThrowOnError>): RequestResult<CancelPaymentResponses, CancelPaymentErrors, ThrowOnError> => (options.client ?? client).post<CancelPaymentResponses, CancelPaymentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zCancelPaymentResponse.parseAsync(data),
    security: [{
            key: 'AccessToken',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/payments/{id}/cancel',
    ...options
});

/**
 * Upsert Users
 */
export const upsertUsers = <ThrowOnError extends boolean = true>(options: Options<UpsertUsersData, ThrowOnError>): RequestResult<UpsertUsersResponses, UpsertUsersErrors, ThrowOnError> => (options.client ?? client).put<UpsertUsersResponses, UpsertUsersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpsertUsersResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/users',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * End User Sessions
 *
 * Sign the user out everywhere, as after a lost phone or a new delegated password.
 */
export const endUserSessions = <ThrowOnError extends boolean = true>(options: Options<EndUserSessionsData, ThrowOnError>): RequestResult<EndUserSessionsResponses, EndUserSessionsErrors, ThrowOnError> => (options.client ?? client).delete<EndUserSessionsResponses, EndUserSessionsErrors, ThrowOnError>({
    responseValidator: async (data) => await zEndUserSessionsResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/users/{id}/sessions',
    ...options
});

/**
 * Upsert Agendas
 */
export const upsertAgendas = <ThrowOnError extends boolean = true>(options: Options<UpsertAgendasData, ThrowOnError>): RequestResult<UpsertAgendasResponses, UpsertAgendasErrors, ThrowOnError> => (options.client ?? client).put<UpsertAgendasResponses, UpsertAgendasErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpsertAgendasResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/agendas',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Upsert Records
 */
export const upsertRecords = <ThrowOnError extends boolean = true>(options: Options<UpsertRecordsData, ThrowOnError>): RequestResult<UpsertRecordsResponses, UpsertRecordsErrors, ThrowOnError> => (options.client ?? client).put<UpsertRecordsResponses, UpsertRecordsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpsertRecordsResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/records',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Fetch Stored Record
 *
 * Return the current version of any record, also a deleted one.
 */
export const fetchStoredRecord = <ThrowOnError extends boolean = true>(options: Options<FetchStoredRecordData, ThrowOnError>): RequestResult<FetchStoredRecordResponses, FetchStoredRecordErrors, ThrowOnError> => (options.client ?? client).get<FetchStoredRecordResponses, FetchStoredRecordErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchStoredRecordResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/records/{id}',
    ...options
});

/**
 * Upsert Tasks
 *
 * Create or change tasks. The state `withdrawn` withdraws an open task.
 */
export const upsertTasks = <ThrowOnError extends boolean = true>(options: Options<UpsertTasksData, ThrowOnError>): RequestResult<UpsertTasksResponses, UpsertTasksErrors, ThrowOnError> => (options.client ?? client).put<UpsertTasksResponses, UpsertTasksErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpsertTasksResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/tasks',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Upsert Folders
 *
 * Create, rename, move or delete folders. A parent must precede its children.
 */
export const upsertFolders = <ThrowOnError extends boolean = true>(options: Options<UpsertFoldersData, ThrowOnError>): RequestResult<UpsertFoldersResponses, UpsertFoldersErrors, ThrowOnError> => (options.client ?? client).put<UpsertFoldersResponses, UpsertFoldersErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpsertFoldersResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/folders',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Upsert Documents
 *
 * Create, rename, move, check out or delete documents, or add an uploaded version.
 */
export const upsertDocuments = <ThrowOnError extends boolean = true>(options: Options<UpsertDocumentsData, ThrowOnError>): RequestResult<UpsertDocumentsResponses, UpsertDocumentsErrors, ThrowOnError> => (options.client ?? client).put<UpsertDocumentsResponses, UpsertDocumentsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zUpsertDocumentsResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/documents',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Fetch Stored Document
 *
 * Return a document with all its versions.
 */
export const fetchStoredDocument = <ThrowOnError extends boolean = true>(options: Options<FetchStoredDocumentData, ThrowOnError>): RequestResult<FetchStoredDocumentResponses, FetchStoredDocumentErrors, ThrowOnError> => (options.client ?? client).get<FetchStoredDocumentResponses, FetchStoredDocumentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchStoredDocumentResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/documents/{id}',
    ...options
});

/**
 * Release Check Out
 *
 * End a check-out, whoever holds it.
 */
export const releaseCheckOut = <ThrowOnError extends boolean = true>(options: Options<ReleaseCheckOutData, ThrowOnError>): RequestResult<ReleaseCheckOutResponses, ReleaseCheckOutErrors, ThrowOnError> => (options.client ?? client).delete<ReleaseCheckOutResponses, ReleaseCheckOutErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zReleaseCheckOutResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/documents/{id}/checkout',
    ...options
});

/**
 * Import Attachment
 *
 * Upload a file of a record or a document. Repeating an upload changes nothing.
 */
export const importAttachment = <ThrowOnError extends boolean = true>(options: Options<ImportAttachmentData, ThrowOnError>): RequestResult<ImportAttachmentResponses, ImportAttachmentErrors, ThrowOnError> => (options.client ?? client).post<ImportAttachmentResponses, ImportAttachmentErrors, ThrowOnError>({
    ...formDataBodySerializer,
    responseType: 'json',
    responseValidator: async (data) => await zImportAttachmentResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/attachments',
    ...options,
    headers: {
        'Content-Type': null,
        ...options.headers
    }
});

/**
 * Fetch Stored File
 *
 * Download any file.
 */
export const fetchStoredFile = <ThrowOnError extends boolean = true>(options: Options<FetchStoredFileData, ThrowOnError>): RequestResult<FetchStoredFileResponses, FetchStoredFileErrors, ThrowOnError> => (options.client ?? client).get<FetchStoredFileResponses, FetchStoredFileErrors, ThrowOnError>({
    responseValidator: async (data) => await zFetchStoredFileResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/attachments/{id}/file',
    ...options
});

/**
 * Delete Attachment
 *
 * Remove a file from its record. The nightly job deletes it from the disk.
 */
export const deleteAttachment = <ThrowOnError extends boolean = true>(options: Options<DeleteAttachmentData, ThrowOnError>): RequestResult<DeleteAttachmentResponses, DeleteAttachmentErrors, ThrowOnError> => (options.client ?? client).delete<DeleteAttachmentResponses, DeleteAttachmentErrors, ThrowOnError>({
    responseValidator: async (data) => await zDeleteAttachmentResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/attachments/{id}',
    ...options
});

/**
 * Refund Payment
 *
 * Record that the whole charge was returned, so that the record accepts a new payment.
 */
export const refundPayment = <ThrowOnError extends boolean = true>(options: Options<RefundPaymentData, ThrowOnError>): RequestResult<RefundPaymentResponses, RefundPaymentErrors, ThrowOnError> => (options.client ?? client).post<RefundPaymentResponses, RefundPaymentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRefundPaymentResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/payments/{id}/refund',
    ...options
});

/**
 * Resolve Payment
 *
 * Settle an unresolved payment that the terminal does not answer for.
 */
export const resolvePayment = <ThrowOnError extends boolean = true>(options: Options<ResolvePaymentData, ThrowOnError>): RequestResult<ResolvePaymentResponses, ResolvePaymentErrors, ThrowOnError> => (options.client ?? client).post<ResolvePaymentResponses, ResolvePaymentErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zResolvePaymentResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/payments/{id}/resolve',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});

/**
 * Fetch Events
 *
 * Return what users did after the cursor `since`, in commit order and without gaps.
 */
export const fetchEvents = <ThrowOnError extends boolean = true>(options?: Options<FetchEventsData, ThrowOnError>): RequestResult<FetchEventsResponses, FetchEventsErrors, ThrowOnError> => (options?.client ?? client).get<FetchEventsResponses, FetchEventsErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zFetchEventsResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/events',
    ...options
});

/**
 * Reject Event
 *
 * Tell an event's author that it was refused. Repeating the call changes nothing.
 */
export const rejectEvent = <ThrowOnError extends boolean = true>(options: Options<RejectEventData, ThrowOnError>): RequestResult<RejectEventResponses, RejectEventErrors, ThrowOnError> => (options.client ?? client).post<RejectEventResponses, RejectEventErrors, ThrowOnError>({
    responseType: 'json',
    responseValidator: async (data) => await zRejectEventResponse.parseAsync(data),
    security: [{
            key: 'IntegrationKey',
            scheme: 'bearer',
            type: 'http'
        }],
    url: '/integration/rejections',
    ...options,
    headers: {
        'Content-Type': 'application/json',
        ...options.headers
    }
});
