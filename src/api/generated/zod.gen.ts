// @ts-nocheck

import * as z from 'zod';

/**
 * ActionItem
 */
export const zActionItem = z.object({
    id: z.string().min(1).max(200),
    label: z.string().min(1).max(500),
    icon: z.string().max(200).optional().default('play-outline'),
    fromStatuses: z.array(z.string().min(1).max(200)),
    toStatus: z.string().min(1).max(200).nullish()
});

/**
 * AgendaAction
 */
export const zAgendaAction = z.object({
    id: z.string(),
    label: z.string(),
    icon: z.string(),
    fromStatuses: z.array(z.string()),
    toStatus: z.string().nullable()
});

/**
 * AgendaActionRequest
 */
export const zAgendaActionRequest = z.object({
    id: z.string().min(1).max(200),
    actionId: z.string().min(1).max(200),
    baseVersion: z.int().gte(0).lte(9007199254740991)
});

/**
 * AgendaStatus
 */
export const zAgendaStatus = z.object({
    value: z.string(),
    label: z.string(),
    color: z.enum([
        'blue',
        'green',
        'amber',
        'red',
        'cyan',
        'violet',
        'gray'
    ])
});

/**
 * AssetTransfer
 */
export const zAssetTransfer = z.object({
    id: z.string(),
    assetRecordId: z.string(),
    fromLocation: z.string(),
    toLocation: z.string(),
    fromHolderId: z.string().nullable(),
    toHolderId: z.string().nullable(),
    date: z.iso.date(),
    note: z.string().nullable(),
    createdBy: z.string()
});

/**
 * AssetTransferRequest
 *
 * An empty location means no location, and a null or empty holder means no holder.
 */
export const zAssetTransferRequest = z.object({
    id: z.string().min(1).max(200),
    assetRecordId: z.string().min(1).max(200),
    fromLocation: z.string(),
    toLocation: z.string().max(500),
    fromHolderId: z.string().min(1).max(200).nullable(),
    toHolderId: z.string().min(1).max(200).nullable(),
    date: z.iso.date(),
    note: z.string().max(1000).nullish()
});

/**
 * Attachment
 */
export const zAttachment = z.object({
    id: z.string(),
    parentType: z.enum(['record', 'document']),
    parentId: z.string(),
    fileName: z.string(),
    caption: z.string().nullable(),
    mime: z.string(),
    sizeBytes: z.int(),
    sha256: z.string(),
    storagePath: z.string(),
    uploadState: z.enum([
        'pending',
        'uploading',
        'done',
        'failed'
    ]).default('done'),
    createdBy: z.string().nullable(),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * CheckInRequest
 */
export const zCheckInRequest = z.object({
    id: z.string().min(1).max(200),
    baseVersion: z.int().gte(0).lte(9007199254740991),
    attachmentId: z.string().min(1).max(200).nullish(),
    comment: z.string().max(2000).nullish()
});

/**
 * Credentials
 */
export const zCredentials = z.object({
    systemLogin: z.string().min(1).max(200),
    password: z.string().min(1).max(1024)
});

/**
 * DirectoryUser
 *
 * `taskAgendaIds` lists the caller's agendas in which this user may act on tasks.
 *
 * `nameQualifier` is present only when another user has the same name. It is the e-mail address,
 * or the id of a user without one.
 */
export const zDirectoryUser = z.object({
    id: z.string(),
    displayName: z.string(),
    nameQualifier: z.string().nullish(),
    active: z.boolean(),
    taskAgendaIds: z.array(z.string())
});

/**
 * DocumentCreateRequest
 */
export const zDocumentCreateRequest = z.object({
    id: z.string().min(1).max(200),
    folderId: z.string().min(1).max(200),
    name: z.string().min(1).max(1000),
    attachmentId: z.string().min(1).max(200),
    comment: z.string().max(2000).nullish()
});

/**
 * DocumentItem
 *
 * A new `attachmentId` adds a version with the given `comment`, `createdBy`, `createdAt`.
 */
export const zDocumentItem = z.object({
    id: z.string().min(1).max(200),
    folderId: z.string().min(1).max(200).nullish(),
    name: z.string().min(1).max(1000).nullish(),
    deleted: z.boolean().nullish(),
    checkedOutBy: z.string().min(1).max(200).nullish(),
    attachmentId: z.string().min(1).max(200).nullish(),
    baseVersion: z.int().gte(0).lte(9007199254740991).optional().default(0),
    comment: z.string().max(2000).nullish(),
    createdBy: z.string().min(1).max(200).nullish(),
    createdAt: z.iso.datetime({ offset: true }).nullish()
});

/**
 * Batch[DocumentItem]
 */
export const zBatchDocumentItem = z.object({
    items: z.array(zDocumentItem).max(500)
});

/**
 * DocumentVersion
 */
export const zDocumentVersion = z.object({
    version: z.int(),
    attachment: zAttachment,
    comment: z.string().nullable(),
    createdBy: z.string().nullable(),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * Document
 */
export const zDocument = z.object({
    id: z.string(),
    folderId: z.string(),
    name: z.string(),
    currentVersion: z.int(),
    attachmentId: z.string(),
    checkedOutBy: z.string().nullable(),
    checkedOutAt: z.iso.datetime({ offset: true }).nullable(),
    changeSequence: z.int(),
    versions: z.array(zDocumentVersion)
});

/**
 * DocumentPage
 */
export const zDocumentPage = z.object({
    documents: z.array(zDocument),
    cursor: z.string().nullable(),
    hasMore: z.boolean()
});

/**
 * ErrorBody
 */
export const zErrorBody = z.object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).nullish()
});

/**
 * Folder
 */
export const zFolder = z.object({
    id: z.string(),
    parentId: z.string().nullable(),
    name: z.string()
});

/**
 * FolderItem
 */
export const zFolderItem = z.object({
    id: z.string().min(1).max(200),
    parentId: z.string().min(1).max(200).nullish(),
    name: z.string().min(1).max(500).nullish(),
    deleted: z.boolean().nullish()
});

/**
 * Batch[FolderItem]
 */
export const zBatchFolderItem = z.object({
    items: z.array(zFolderItem).max(500)
});

/**
 * Health
 */
export const zHealth = z.object({
    status: z.literal('ok').default('ok')
});

/**
 * ItemResult
 */
export const zItemResult = z.object({
    id: z.string(),
    status: z.int(),
    version: z.int().nullish(),
    error: zErrorBody.nullish()
});

/**
 * BatchResults
 */
export const zBatchResults = z.object({
    results: z.array(zItemResult)
});

/**
 * LoggedEvent
 */
export const zLoggedEvent = z.object({
    id: z.string(),
    sequence: z.int(),
    type: z.string(),
    userId: z.string(),
    entityId: z.string(),
    recordId: z.string().nullable(),
    agendaId: z.string().nullable(),
    oldValues: z.record(z.string(), z.unknown()),
    newValues: z.record(z.string(), z.unknown()),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * EventPage
 */
export const zEventPage = z.object({
    events: z.array(zLoggedEvent),
    cursor: z.string(),
    hasMore: z.boolean()
});

/**
 * Payment
 */
export const zPayment = z.object({
    id: z.string(),
    recordId: z.string(),
    amountMinor: z.int(),
    currency: z.string(),
    state: z.enum([
        'started',
        'approved',
        'declined',
        'cancelled',
        'error'
    ]),
    isUnresolved: z.boolean(),
    failureReason: z.enum([
        'wrong_pin',
        'invalid_card',
        'terminal_busy',
        'terminal_unreachable',
        'acquirer_unreachable',
        'partial_approval'
    ]).nullable(),
    chargedAmountMinor: z.int(),
    terminalId: z.string(),
    terminalRef: z.string().nullable(),
    cardLastDigits: z.string().nullable(),
    previousRecordVersion: z.int().nullable(),
    recordVersion: z.int().nullable(),
    createdBy: z.string(),
    createdAt: z.iso.datetime({ offset: true }),
    refundedAt: z.iso.datetime({ offset: true }).nullable()
});

/**
 * PaymentCreate
 */
export const zPaymentCreate = z.object({
    id: z.string().regex(/^[A-Za-z0-9_-]{1,80}$/),
    recordId: z.string().min(1).max(200),
    amountMinor: z.int().gt(0),
    currency: z.string().regex(/^[A-Z]{3}$/)
});

/**
 * PaymentResolution
 */
export const zPaymentResolution = z.object({
    state: z.enum([
        'approved',
        'declined',
        'cancelled',
        'error'
    ]),
    terminalRef: z.string().max(200).nullish()
});

/**
 * RecordEdit
 *
 * A null `userId` is the main system.
 */
export const zRecordEdit = z.object({
    userId: z.string().nullable(),
    editedAt: z.iso.datetime({ offset: true }),
    fieldKeys: z.array(z.string())
});

/**
 * RecordItem
 *
 * `values` is merged into the stored values, and null clears one.
 */
export const zRecordItem = z.object({
    id: z.string().min(1).max(200),
    baseVersion: z.int().gte(0).lte(9007199254740991).nullish(),
    agendaId: z.string().min(1).max(200).nullish(),
    key: z.string().min(1).max(200).nullish(),
    title: z.string().min(1).max(500).nullish(),
    status: z.string().max(200).nullish(),
    values: z.record(z.string(), z.unknown()).optional(),
    ownerId: z.string().min(1).max(200).nullish(),
    readerIds: z.array(z.string().min(1).max(200)).nullish(),
    barcode: z.string().min(1).max(500).nullish(),
    lat: z.number().gte(-90).lte(90).nullish(),
    lng: z.number().gte(-180).lte(180).nullish(),
    paid: z.boolean().nullish(),
    deleted: z.boolean().nullish(),
    updatedAt: z.iso.datetime({ offset: true }).nullish(),
    updatedBy: z.string().min(1).max(200).nullish()
});

/**
 * Batch[RecordItem]
 */
export const zBatchRecordItem = z.object({
    items: z.array(zRecordItem).max(500)
});

/**
 * RecordPayload
 *
 * An update sends only what changed. Null in `values` clears a field.
 */
export const zRecordPayload = z.object({
    agendaId: z.string().min(1).max(200).nullish(),
    title: z.string().nullish(),
    status: z.string().nullish(),
    values: z.record(z.string(), z.unknown()).optional()
});

/**
 * RecordChange
 *
 * `id` is the idempotency key. `baseVersion` is 0 for a create.
 */
export const zRecordChange = z.object({
    id: z.string().min(1).max(200),
    entity: z.literal('record'),
    entityId: z.string().min(1).max(200),
    op: z.enum([
        'create',
        'update',
        'delete'
    ]),
    baseVersion: z.int().gte(0).lte(9007199254740991),
    payload: zRecordPayload.nullish()
});

/**
 * RefreshRequest
 */
export const zRefreshRequest = z.object({
    refreshToken: z.string()
});

/**
 * Rejection
 *
 * `id` is the id of the refused event, and `values` is that event's `newValues`.
 */
export const zRejection = z.object({
    id: z.string(),
    eventType: z.string(),
    entityId: z.string(),
    recordId: z.string().nullable(),
    agendaId: z.string().nullable(),
    recordTitle: z.string().nullable(),
    message: z.string(),
    values: z.record(z.string(), z.unknown()),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * RejectionCreate
 */
export const zRejectionCreate = z.object({
    eventId: z.string().min(1).max(200),
    message: z.string().min(1).max(4000)
});

/**
 * StatusItem
 */
export const zStatusItem = z.object({
    value: z.string().min(1).max(200),
    label: z.string().min(1).max(500),
    color: z.enum([
        'blue',
        'green',
        'amber',
        'red',
        'cyan',
        'violet',
        'gray'
    ]).optional().default('gray')
});

/**
 * SyncRequest
 */
export const zSyncRequest = z.object({
    changes: z.array(zRecordChange).max(500)
});

/**
 * TableColumn
 */
export const zTableColumn = z.object({
    key: z.string(),
    label: z.string(),
    type: z.string()
});

/**
 * FieldDef
 *
 * `type` is an open string, so that an older app accepts a type that it does not know.
 */
export const zFieldDef = z.object({
    key: z.string(),
    label: z.string(),
    type: z.string(),
    required: z.boolean(),
    maxLength: z.int().nullable(),
    options: z.array(z.string()).nullable(),
    section: z.string().nullable(),
    readOnly: z.boolean(),
    multiline: z.boolean(),
    showInSummary: z.boolean(),
    referenceAgendaId: z.string().nullable(),
    columns: z.array(zTableColumn).nullable()
});

/**
 * Agenda
 */
export const zAgenda = z.object({
    id: z.string(),
    name: z.string(),
    icon: z.string(),
    fieldDefs: z.array(zFieldDef),
    statuses: z.array(zAgendaStatus),
    actions: z.array(zAgendaAction),
    canCreate: z.boolean(),
    canUpdate: z.boolean(),
    canDelete: z.boolean(),
    canEditStatus: z.boolean(),
    payable: z.boolean(),
    isAsset: z.boolean(),
    keyPrefix: z.string()
});

/**
 * TableColumnItem
 */
export const zTableColumnItem = z.object({
    key: z.string().min(1).max(200),
    label: z.string().min(1).max(500),
    type: z.enum([
        'text',
        'number',
        'date',
        'choice',
        'phone',
        'email',
        'url',
        'location',
        'barcode',
        'boolean',
        'user',
        'reference',
        'table'
    ]).optional().default('text')
});

/**
 * FieldDefItem
 */
export const zFieldDefItem = z.object({
    key: z.string().min(1).max(200),
    label: z.string().min(1).max(500),
    type: z.enum([
        'text',
        'number',
        'date',
        'choice',
        'phone',
        'email',
        'url',
        'location',
        'barcode',
        'boolean',
        'user',
        'reference',
        'table'
    ]),
    required: z.boolean().optional().default(false),
    maxLength: z.int().gte(1).lt(2147483648).nullish(),
    options: z.array(z.string().min(1).max(500)).nullish(),
    section: z.string().min(1).max(500).nullish(),
    readOnly: z.boolean().optional().default(false),
    multiline: z.boolean().optional().default(false),
    showInSummary: z.boolean().optional().default(false),
    referenceAgendaId: z.string().min(1).max(200).nullish(),
    columns: z.array(zTableColumnItem).nullish()
});

/**
 * AgendaItem
 */
export const zAgendaItem = z.object({
    id: z.string().min(1).max(200),
    name: z.string().min(1).max(500).nullish(),
    icon: z.string().max(200).optional().default('albums-outline'),
    fieldDefs: z.array(zFieldDefItem).max(200).optional(),
    statuses: z.array(zStatusItem).optional(),
    actions: z.array(zActionItem).optional(),
    canCreate: z.boolean().optional().default(true),
    canUpdate: z.boolean().optional().default(true),
    canDelete: z.boolean().optional().default(true),
    canEditStatus: z.boolean().optional().default(false),
    payable: z.boolean().optional().default(false),
    isAsset: z.boolean().optional().default(false),
    keyPrefix: z.string().max(50).optional().default('')
});

/**
 * Batch[AgendaItem]
 */
export const zBatchAgendaItem = z.object({
    items: z.array(zAgendaItem).max(500)
});

/**
 * TaskActionRequest
 */
export const zTaskActionRequest = z.object({
    id: z.string().min(1).max(200),
    state: z.enum([
        'approved',
        'rejected',
        'forwarded'
    ]),
    comment: z.string().max(2000).nullish(),
    targetUserId: z.string().min(1).max(200).nullish(),
    recordVersion: z.int().gte(0).lte(9007199254740991)
});

/**
 * TaskItem
 */
export const zTaskItem = z.object({
    id: z.string().min(1).max(200),
    recordId: z.string().min(1).max(200).nullish(),
    assigneeId: z.string().min(1).max(200).nullish(),
    step: z.string().min(1).max(500).nullish(),
    dueAt: z.iso.datetime({ offset: true }).nullish(),
    state: z.enum([
        'open',
        'approved',
        'rejected',
        'forwarded',
        'withdrawn'
    ]).nullish(),
    comment: z.string().max(2000).nullish(),
    targetUserId: z.string().min(1).max(200).nullish(),
    actedAt: z.iso.datetime({ offset: true }).nullish()
});

/**
 * Batch[TaskItem]
 */
export const zBatchTaskItem = z.object({
    items: z.array(zTaskItem).max(500)
});

/**
 * User
 */
export const zUser = z.object({
    id: z.string(),
    systemLogin: z.string(),
    displayName: z.string(),
    email: z.string(),
    active: z.boolean(),
    terminalId: z.string().nullable(),
    rights: z.array(z.string()),
    agendaIds: z.array(z.string())
});

/**
 * SessionTokens
 */
export const zSessionTokens = z.object({
    accessToken: z.string(),
    refreshToken: z.string(),
    user: zUser
});

/**
 * UserItem
 *
 * Without a stored password the main system checks it. A null `passwordHash` removes it.
 */
export const zUserItem = z.object({
    id: z.string().min(1).max(200),
    systemLogin: z.string().min(1).max(200).nullish(),
    displayName: z.string().min(1).max(500).nullish(),
    email: z.string().max(320).nullish(),
    active: z.boolean().optional().default(true),
    terminalId: z.string().min(1).max(200).nullish(),
    rights: z.array(z.string().min(1).max(500)).optional(),
    agendaIds: z.array(z.string().min(1).max(200)).optional(),
    password: z.string().min(1).max(1024).nullish(),
    passwordHash: z.string().regex(/^\$2[aby]\$(0[4-9]|1[0-6])\$[.\/A-Za-z0-9]{53}$/).nullish()
});

/**
 * Batch[UserItem]
 */
export const zBatchUserItem = z.object({
    items: z.array(zUserItem).max(500)
});

/**
 * WorkflowTask
 */
export const zWorkflowTask = z.object({
    id: z.string(),
    recordId: z.string(),
    assigneeId: z.string(),
    step: z.string(),
    dueAt: z.iso.datetime({ offset: true }).nullable(),
    state: z.enum([
        'open',
        'approved',
        'rejected',
        'forwarded',
        'withdrawn'
    ]),
    comment: z.string().nullable(),
    targetUserId: z.string().nullable(),
    actedAt: z.iso.datetime({ offset: true }).nullable(),
    createdAt: z.iso.datetime({ offset: true })
});

/**
 * BusinessRecord
 *
 * `changeSequence` rises with `version`, and also when only a child of the record changed.
 */
export const zBusinessRecord = z.object({
    id: z.string(),
    agendaId: z.string(),
    key: z.string(),
    title: z.string(),
    status: z.string(),
    values: z.record(z.string(), z.unknown()),
    ownerId: z.string().nullable(),
    barcode: z.string().nullable(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    paid: z.boolean().default(false),
    deleted: z.boolean().default(false),
    readerIds: z.array(z.string()).nullable(),
    version: z.int(),
    updatedAt: z.iso.datetime({ offset: true }),
    updatedBy: z.string().nullable(),
    changeSequence: z.int(),
    tasks: z.array(zWorkflowTask),
    attachments: z.array(zAttachment),
    transfers: z.array(zAssetTransfer),
    payments: z.array(zPayment)
});

/**
 * ChangePage
 */
export const zChangePage = z.object({
    records: z.array(zBusinessRecord),
    removedRecordIds: z.array(z.string()),
    folders: z.array(zFolder),
    removedFolderIds: z.array(z.string()),
    documents: z.array(zDocument),
    removedDocumentIds: z.array(z.string()),
    rejections: z.array(zRejection),
    cursor: z.string(),
    hasMore: z.boolean(),
    isFullResync: z.boolean(),
    totalRecordCount: z.int().nullable(),
    metadataVersion: z.string()
});

/**
 * ChangeResult
 *
 * `status` is an HTTP status. A version conflict lists the `edits` since `baseVersion`.
 */
export const zChangeResult = z.object({
    id: z.string(),
    status: z.int(),
    previousVersion: z.int().nullish(),
    version: z.int().nullish(),
    record: zBusinessRecord.nullish(),
    edits: z.array(zRecordEdit).nullish(),
    error: zErrorBody.nullish()
});

/**
 * RecordPage
 */
export const zRecordPage = z.object({
    records: z.array(zBusinessRecord),
    cursor: z.string().nullable(),
    hasMore: z.boolean()
});

/**
 * SyncResponse
 */
export const zSyncResponse = z.object({
    results: z.array(zChangeResult)
});

/**
 * TaskPage
 */
export const zTaskPage = z.object({
    tasks: z.array(zWorkflowTask),
    cursor: z.string().nullable(),
    hasMore: z.boolean()
});

/**
 * Successful Response
 */
export const zPushChangesResponse = zSyncResponse;

/**
 * Successful Response
 */
export const zFetchChangesResponse = zChangePage;

/**
 * Successful Response
 */
export const zFetchAgendaRecordsResponse = zRecordPage;

/**
 * Successful Response
 */
export const zFetchRecordsResponse = zRecordPage;

/**
 * Successful Response
 */
export const zFetchRecordResponse = zBusinessRecord;

/**
 * Successful Response
 */
export const zFetchLivenessResponse = zHealth;

/**
 * Successful Response
 */
export const zFetchReadinessResponse = zHealth;

/**
 * Successful Response
 */
export const zLogInResponse = zSessionTokens;

/**
 * Successful Response
 */
export const zRefreshTokensResponse = zSessionTokens;

/**
 * Successful Response
 */
export const zLogOutResponse = z.void();

/**
 * Successful Response
 */
export const zFetchCurrentUserResponse = zUser;

/**
 * Response Fetch Users
 *
 * Successful Response
 */
export const zFetchUsersResponse = z.array(zDirectoryUser);

/**
 * Response Fetch Agendas
 *
 * Successful Response
 */
export const zFetchAgendasResponse = z.array(zAgenda);

/**
 * Successful Response
 */
export const zExecuteAgendaActionResponse = zChangeResult;

/**
 * Successful Response
 */
export const zFetchTasksResponse = zTaskPage;

/**
 * Successful Response
 */
export const zActOnTaskResponse = zChangeResult;

/**
 * Successful Response
 */
export const zCreateAssetTransferResponse = zChangeResult;

/**
 * Successful Response
 */
export const zUploadAttachmentResponse = zChangeResult;

/**
 * Successful Response
 */
export const zFetchAttachmentFileResponse = z.string();

/**
 * Response Fetch Folders
 *
 * Successful Response
 */
export const zFetchFoldersResponse = z.array(zFolder);

/**
 * Successful Response
 */
export const zFetchDocumentsResponse = zDocumentPage;

/**
 * Successful Response
 */
export const zCreateDocumentResponse = zDocument;

/**
 * Successful Response
 */
export const zCancelCheckOutResponse = zDocument;

/**
 * Successful Response
 */
export const zCheckOutDocumentResponse = zDocument;

/**
 * Successful Response
 */
export const zCheckInDocumentResponse = zDocument;

/**
 * Successful Response
 */
export const zCreatePaymentResponse = zPayment;

/**
 * Successful Response
 */
export const zFetchPaymentResponse = zPayment;

/**
 * Successful Response
 */
export const zCancelPaymentResponse = zPayment;

/**
 * Successful Response
 */
export const zUpsertUsersResponse = zBatchResults;

/**
 * Successful Response
 */
export const zEndUserSessionsResponse = z.void();

/**
 * Successful Response
 */
export const zUpsertAgendasResponse = zBatchResults;

/**
 * Successful Response
 */
export const zUpsertRecordsResponse = zBatchResults;

/**
 * Successful Response
 */
export const zFetchStoredRecordResponse = zBusinessRecord;

/**
 * Successful Response
 */
export const zUpsertTasksResponse = zBatchResults;

/**
 * Successful Response
 */
export const zUpsertFoldersResponse = zBatchResults;

/**
 * Successful Response
 */
export const zUpsertDocumentsResponse = zBatchResults;

/**
 * Successful Response
 */
export const zFetchStoredDocumentResponse = zDocument;

/**
 * Successful Response
 */
export const zReleaseCheckOutResponse = zDocument;

/**
 * Successful Response
 */
export const zImportAttachmentResponse = zAttachment;

/**
 * Successful Response
 */
export const zFetchStoredFileResponse = z.string();

/**
 * Successful Response
 */
export const zDeleteAttachmentResponse = z.void();

/**
 * Successful Response
 */
export const zRefundPaymentResponse = zPayment;

/**
 * Successful Response
 */
export const zResolvePaymentResponse = zPayment;

/**
 * Successful Response
 */
export const zFetchEventsResponse = zEventPage;

/**
 * Successful Response
 */
export const zRejectEventResponse = zRejection;
