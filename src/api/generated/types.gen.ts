// @ts-nocheck

export type ClientOptions = {
    baseURL: `${string}://${string}` | (string & {});
};

/**
 * ActionItem
 */
export type ActionItem = {
    /**
     * Id
     */
    id: string;
    /**
     * Label
     */
    label: string;
    /**
     * Icon
     */
    icon?: string;
    /**
     * Fromstatuses
     */
    fromStatuses: Array<string>;
    /**
     * Tostatus
     */
    toStatus?: string | null;
};

/**
 * Agenda
 */
export type Agenda = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name: string;
    /**
     * Icon
     */
    icon: string;
    /**
     * Fielddefs
     */
    fieldDefs: Array<FieldDef>;
    /**
     * Statuses
     */
    statuses: Array<AgendaStatus>;
    /**
     * Actions
     */
    actions: Array<AgendaAction>;
    /**
     * Cancreate
     */
    canCreate: boolean;
    /**
     * Canupdate
     */
    canUpdate: boolean;
    /**
     * Candelete
     */
    canDelete: boolean;
    /**
     * Caneditstatus
     */
    canEditStatus: boolean;
    /**
     * Payable
     */
    payable: boolean;
    /**
     * Isasset
     */
    isAsset: boolean;
    /**
     * Keyprefix
     */
    keyPrefix: string;
};

/**
 * AgendaAction
 */
export type AgendaAction = {
    /**
     * Id
     */
    id: string;
    /**
     * Label
     */
    label: string;
    /**
     * Icon
     */
    icon: string;
    /**
     * Fromstatuses
     */
    fromStatuses: Array<string>;
    /**
     * Tostatus
     */
    toStatus: string | null;
};

/**
 * AgendaActionRequest
 */
export type AgendaActionRequest = {
    /**
     * Id
     */
    id: string;
    /**
     * Actionid
     */
    actionId: string;
    /**
     * Baseversion
     */
    baseVersion: number;
};

/**
 * AgendaItem
 */
export type AgendaItem = {
    /**
     * Id
     */
    id: string;
    /**
     * Name
     */
    name?: string | null;
    /**
     * Icon
     */
    icon?: string;
    /**
     * Fielddefs
     */
    fieldDefs?: Array<FieldDefItem>;
    /**
     * Statuses
     */
    statuses?: Array<StatusItem>;
    /**
     * Actions
     */
    actions?: Array<ActionItem>;
    /**
     * Cancreate
     */
    canCreate?: boolean;
    /**
     * Canupdate
     */
    canUpdate?: boolean;
    /**
     * Candelete
     */
    canDelete?: boolean;
    /**
     * Caneditstatus
     */
    canEditStatus?: boolean;
    /**
     * Payable
     */
    payable?: boolean;
    /**
     * Isasset
     */
    isAsset?: boolean;
    /**
     * Keyprefix
     */
    keyPrefix?: string;
};

/**
 * AgendaStatus
 */
export type AgendaStatus = {
    /**
     * Value
     */
    value: string;
    /**
     * Label
     */
    label: string;
    /**
     * Color
     */
    color: 'blue' | 'green' | 'amber' | 'red' | 'cyan' | 'violet' | 'gray';
};

/**
 * AssetTransfer
 */
export type AssetTransfer = {
    /**
     * Id
     */
    id: string;
    /**
     * Assetrecordid
     */
    assetRecordId: string;
    /**
     * Fromlocation
     */
    fromLocation: string;
    /**
     * Tolocation
     */
    toLocation: string;
    /**
     * Fromholderid
     */
    fromHolderId: string | null;
    /**
     * Toholderid
     */
    toHolderId: string | null;
    /**
     * Date
     */
    date: string;
    /**
     * Note
     */
    note: string | null;
    /**
     * Createdby
     */
    createdBy: string;
};

/**
 * AssetTransferRequest
 *
 * An empty location means no location, and a null or empty holder means no holder.
 */
export type AssetTransferRequest = {
    /**
     * Id
     */
    id: string;
    /**
     * Assetrecordid
     */
    assetRecordId: string;
    /**
     * Fromlocation
     */
    fromLocation: string;
    /**
     * Tolocation
     */
    toLocation: string;
    /**
     * Fromholderid
     */
    fromHolderId: string | null;
    /**
     * Toholderid
     */
    toHolderId: string | null;
    /**
     * Date
     */
    date: string;
    /**
     * Note
     */
    note?: string | null;
};

/**
 * Attachment
 */
export type Attachment = {
    /**
     * Id
     */
    id: string;
    /**
     * Parenttype
     */
    parentType: 'record' | 'document';
    /**
     * Parentid
     */
    parentId: string;
    /**
     * Filename
     */
    fileName: string;
    /**
     * Caption
     */
    caption: string | null;
    /**
     * Mime
     */
    mime: string;
    /**
     * Sizebytes
     */
    sizeBytes: number;
    /**
     * Sha256
     */
    sha256: string;
    /**
     * Storagepath
     */
    storagePath: string;
    /**
     * Uploadstate
     */
    uploadState: 'pending' | 'uploading' | 'done' | 'failed';
    /**
     * Createdby
     */
    createdBy: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * BatchResults
 */
export type BatchResults = {
    /**
     * Results
     */
    results: Array<ItemResult>;
};

/**
 * Batch[AgendaItem]
 */
export type BatchAgendaItem = {
    /**
     * Items
     */
    items: Array<AgendaItem>;
};

/**
 * Batch[DocumentItem]
 */
export type BatchDocumentItem = {
    /**
     * Items
     */
    items: Array<DocumentItem>;
};

/**
 * Batch[FolderItem]
 */
export type BatchFolderItem = {
    /**
     * Items
     */
    items: Array<FolderItem>;
};

/**
 * Batch[RecordItem]
 */
export type BatchRecordItem = {
    /**
     * Items
     */
    items: Array<RecordItem>;
};

/**
 * Batch[TaskItem]
 */
export type BatchTaskItem = {
    /**
     * Items
     */
    items: Array<TaskItem>;
};

/**
 * Batch[UserItem]
 */
export type BatchUserItem = {
    /**
     * Items
     */
    items: Array<UserItem>;
};

/**
 * BusinessRecord
 *
 * `changeSequence` rises with `version`, and also when only a child of the record changed.
 */
export type BusinessRecord = {
    /**
     * Id
     */
    id: string;
    /**
     * Agendaid
     */
    agendaId: string;
    /**
     * Key
     */
    key: string;
    /**
     * Title
     */
    title: string;
    /**
     * Status
     */
    status: string;
    /**
     * Values
     */
    values: {
        [key: string]: unknown;
    };
    /**
     * Ownerid
     */
    ownerId: string | null;
    /**
     * Barcode
     */
    barcode: string | null;
    /**
     * Lat
     */
    lat: number | null;
    /**
     * Lng
     */
    lng: number | null;
    /**
     * Paid
     */
    paid: boolean;
    /**
     * Deleted
     */
    deleted: boolean;
    /**
     * Readerids
     */
    readerIds: Array<string> | null;
    /**
     * Version
     */
    version: number;
    /**
     * Updatedat
     */
    updatedAt: string;
    /**
     * Updatedby
     */
    updatedBy: string | null;
    /**
     * Changesequence
     */
    changeSequence: number;
    /**
     * Tasks
     */
    tasks: Array<WorkflowTask>;
    /**
     * Attachments
     */
    attachments: Array<Attachment>;
    /**
     * Transfers
     */
    transfers: Array<AssetTransfer>;
    /**
     * Payments
     */
    payments: Array<Payment>;
};

/**
 * ChangePage
 */
export type ChangePage = {
    /**
     * Records
     */
    records: Array<BusinessRecord>;
    /**
     * Removedrecordids
     */
    removedRecordIds: Array<string>;
    /**
     * Folders
     */
    folders: Array<Folder>;
    /**
     * Removedfolderids
     */
    removedFolderIds: Array<string>;
    /**
     * Documents
     */
    documents: Array<Document>;
    /**
     * Removeddocumentids
     */
    removedDocumentIds: Array<string>;
    /**
     * Rejections
     */
    rejections: Array<Rejection>;
    /**
     * Cursor
     */
    cursor: string;
    /**
     * Hasmore
     */
    hasMore: boolean;
    /**
     * Isfullresync
     *
     * True on the page that starts from the beginning.
     */
    isFullResync: boolean;
    /**
     * Totalrecordcount
     *
     * Set on the first page of a full sync, or if large on the second.
     */
    totalRecordCount: number | null;
    /**
     * Metadataversion
     *
     * Changes with any user or agenda.
     */
    metadataVersion: string;
};

/**
 * ChangeResult
 *
 * `status` is an HTTP status. A version conflict lists the `edits` since `baseVersion`.
 */
export type ChangeResult = {
    /**
     * Id
     */
    id: string;
    /**
     * Status
     */
    status: number;
    /**
     * Previousversion
     */
    previousVersion?: number | null;
    /**
     * Version
     */
    version?: number | null;
    record?: BusinessRecord | null;
    /**
     * Edits
     */
    edits?: Array<RecordEdit> | null;
    error?: ErrorBody | null;
};

/**
 * CheckInRequest
 */
export type CheckInRequest = {
    /**
     * Id
     */
    id: string;
    /**
     * Baseversion
     */
    baseVersion: number;
    /**
     * Attachmentid
     *
     * Defaults to the last upload since the check-out.
     */
    attachmentId?: string | null;
    /**
     * Comment
     */
    comment?: string | null;
};

/**
 * Credentials
 */
export type Credentials = {
    /**
     * Systemlogin
     */
    systemLogin: string;
    /**
     * Password
     */
    password: string;
};

/**
 * DirectoryUser
 *
 * `taskAgendaIds` lists the caller's agendas in which this user may act on tasks.
 *
 * `nameQualifier` is present only when another user has the same name. It is the e-mail address,
 * or the id of a user without one.
 */
export type DirectoryUser = {
    /**
     * Id
     */
    id: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Namequalifier
     */
    nameQualifier?: string | null;
    /**
     * Active
     */
    active: boolean;
    /**
     * Taskagendaids
     */
    taskAgendaIds: Array<string>;
};

/**
 * Document
 */
export type Document = {
    /**
     * Id
     */
    id: string;
    /**
     * Folderid
     */
    folderId: string;
    /**
     * Name
     */
    name: string;
    /**
     * Currentversion
     */
    currentVersion: number;
    /**
     * Attachmentid
     */
    attachmentId: string;
    /**
     * Checkedoutby
     */
    checkedOutBy: string | null;
    /**
     * Checkedoutat
     */
    checkedOutAt: string | null;
    /**
     * Changesequence
     */
    changeSequence: number;
    /**
     * Versions
     */
    versions: Array<DocumentVersion>;
};

/**
 * DocumentCreateRequest
 */
export type DocumentCreateRequest = {
    /**
     * Id
     */
    id: string;
    /**
     * Folderid
     */
    folderId: string;
    /**
     * Name
     */
    name: string;
    /**
     * Attachmentid
     */
    attachmentId: string;
    /**
     * Comment
     */
    comment?: string | null;
};

/**
 * DocumentItem
 *
 * A new `attachmentId` adds a version with the given `comment`, `createdBy`, `createdAt`.
 */
export type DocumentItem = {
    /**
     * Id
     */
    id: string;
    /**
     * Folderid
     */
    folderId?: string | null;
    /**
     * Name
     */
    name?: string | null;
    /**
     * Deleted
     */
    deleted?: boolean | null;
    /**
     * Checkedoutby
     */
    checkedOutBy?: string | null;
    /**
     * Attachmentid
     */
    attachmentId?: string | null;
    /**
     * Baseversion
     */
    baseVersion?: number;
    /**
     * Comment
     */
    comment?: string | null;
    /**
     * Createdby
     */
    createdBy?: string | null;
    /**
     * Createdat
     */
    createdAt?: string | null;
};

/**
 * DocumentPage
 */
export type DocumentPage = {
    /**
     * Documents
     */
    documents: Array<Document>;
    /**
     * Cursor
     */
    cursor: string | null;
    /**
     * Hasmore
     */
    hasMore: boolean;
};

/**
 * DocumentVersion
 */
export type DocumentVersion = {
    /**
     * Version
     */
    version: number;
    attachment: Attachment;
    /**
     * Comment
     */
    comment: string | null;
    /**
     * Createdby
     */
    createdBy: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * ErrorBody
 */
export type ErrorBody = {
    /**
     * Code
     */
    code: string;
    /**
     * Message
     */
    message: string;
    /**
     * Fielderrors
     */
    fieldErrors?: {
        [key: string]: string;
    } | null;
};

/**
 * EventPage
 */
export type EventPage = {
    /**
     * Events
     */
    events: Array<LoggedEvent>;
    /**
     * Cursor
     */
    cursor: string;
    /**
     * Hasmore
     */
    hasMore: boolean;
};

/**
 * FieldDef
 *
 * `type` is an open string, so that an older app accepts a type that it does not know.
 */
export type FieldDef = {
    /**
     * Key
     */
    key: string;
    /**
     * Label
     */
    label: string;
    /**
     * Type
     */
    type: string;
    /**
     * Required
     */
    required: boolean;
    /**
     * Maxlength
     */
    maxLength: number | null;
    /**
     * Options
     */
    options: Array<string> | null;
    /**
     * Section
     */
    section: string | null;
    /**
     * Readonly
     */
    readOnly: boolean;
    /**
     * Multiline
     */
    multiline: boolean;
    /**
     * Showinsummary
     */
    showInSummary: boolean;
    /**
     * Referenceagendaid
     */
    referenceAgendaId: string | null;
    /**
     * Columns
     */
    columns: Array<TableColumn> | null;
};

/**
 * FieldDefItem
 */
export type FieldDefItem = {
    /**
     * Key
     */
    key: string;
    /**
     * Label
     */
    label: string;
    /**
     * Type
     */
    type: 'text' | 'number' | 'date' | 'choice' | 'phone' | 'email' | 'url' | 'location' | 'barcode' | 'boolean' | 'user' | 'reference' | 'table';
    /**
     * Required
     */
    required?: boolean;
    /**
     * Maxlength
     */
    maxLength?: number | null;
    /**
     * Options
     */
    options?: Array<string> | null;
    /**
     * Section
     */
    section?: string | null;
    /**
     * Readonly
     */
    readOnly?: boolean;
    /**
     * Multiline
     */
    multiline?: boolean;
    /**
     * Showinsummary
     */
    showInSummary?: boolean;
    /**
     * Referenceagendaid
     */
    referenceAgendaId?: string | null;
    /**
     * Columns
     */
    columns?: Array<TableColumnItem> | null;
};

/**
 * Folder
 */
export type Folder = {
    /**
     * Id
     */
    id: string;
    /**
     * Parentid
     */
    parentId: string | null;
    /**
     * Name
     */
    name: string;
};

/**
 * FolderItem
 */
export type FolderItem = {
    /**
     * Id
     */
    id: string;
    /**
     * Parentid
     */
    parentId?: string | null;
    /**
     * Name
     */
    name?: string | null;
    /**
     * Deleted
     */
    deleted?: boolean | null;
};

/**
 * Health
 */
export type Health = {
    /**
     * Status
     */
    status: 'ok';
};

/**
 * ItemResult
 */
export type ItemResult = {
    /**
     * Id
     */
    id: string;
    /**
     * Status
     */
    status: number;
    /**
     * Version
     */
    version?: number | null;
    error?: ErrorBody | null;
};

/**
 * LoggedEvent
 */
export type LoggedEvent = {
    /**
     * Id
     */
    id: string;
    /**
     * Sequence
     */
    sequence: number;
    /**
     * Type
     */
    type: string;
    /**
     * Userid
     */
    userId: string;
    /**
     * Entityid
     */
    entityId: string;
    /**
     * Recordid
     */
    recordId: string | null;
    /**
     * Agendaid
     */
    agendaId: string | null;
    /**
     * Oldvalues
     */
    oldValues: {
        [key: string]: unknown;
    };
    /**
     * Newvalues
     */
    newValues: {
        [key: string]: unknown;
    };
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * Payment
 */
export type Payment = {
    /**
     * Id
     */
    id: string;
    /**
     * Recordid
     */
    recordId: string;
    /**
     * Amountminor
     */
    amountMinor: number;
    /**
     * Currency
     */
    currency: string;
    /**
     * State
     */
    state: 'started' | 'approved' | 'declined' | 'cancelled' | 'error';
    /**
     * Isunresolved
     *
     * The state is `error`, and whether the card was charged is not known yet.
     */
    isUnresolved: boolean;
    /**
     * Failurereason
     */
    failureReason: 'wrong_pin' | 'invalid_card' | 'terminal_busy' | 'terminal_unreachable' | 'acquirer_unreachable' | 'partial_approval' | null;
    /**
     * Chargedamountminor
     *
     * Below `amountMinor` after a partial approval, and above it with a tip.
     */
    chargedAmountMinor: number;
    /**
     * Terminalid
     */
    terminalId: string;
    /**
     * Terminalref
     */
    terminalRef: string | null;
    /**
     * Cardlastdigits
     */
    cardLastDigits: string | null;
    /**
     * Previousrecordversion
     *
     * The version before `recordVersion`.
     */
    previousRecordVersion: number | null;
    /**
     * Recordversion
     *
     * The version that marked the record as paid. It changed nothing else.
     */
    recordVersion: number | null;
    /**
     * Createdby
     */
    createdBy: string;
    /**
     * Createdat
     */
    createdAt: string;
    /**
     * Refundedat
     */
    refundedAt: string | null;
};

/**
 * PaymentCreate
 */
export type PaymentCreate = {
    /**
     * Id
     */
    id: string;
    /**
     * Recordid
     */
    recordId: string;
    /**
     * Amountminor
     */
    amountMinor: number;
    /**
     * Currency
     */
    currency: string;
};

/**
 * PaymentResolution
 */
export type PaymentResolution = {
    /**
     * State
     */
    state: 'approved' | 'declined' | 'cancelled' | 'error';
    /**
     * Terminalref
     */
    terminalRef?: string | null;
};

/**
 * RecordChange
 *
 * `id` is the idempotency key. `baseVersion` is 0 for a create.
 */
export type RecordChange = {
    /**
     * Id
     */
    id: string;
    /**
     * Entity
     */
    entity: 'record';
    /**
     * Entityid
     */
    entityId: string;
    /**
     * Op
     */
    op: 'create' | 'update' | 'delete';
    /**
     * Baseversion
     */
    baseVersion: number;
    payload?: RecordPayload | null;
};

/**
 * RecordEdit
 *
 * A null `userId` is the main system.
 */
export type RecordEdit = {
    /**
     * Userid
     */
    userId: string | null;
    /**
     * Editedat
     */
    editedAt: string;
    /**
     * Fieldkeys
     */
    fieldKeys: Array<string>;
};

/**
 * RecordItem
 *
 * `values` is merged into the stored values, and null clears one.
 */
export type RecordItem = {
    /**
     * Id
     */
    id: string;
    /**
     * Baseversion
     *
     * Required to change a record.
     */
    baseVersion?: number | null;
    /**
     * Agendaid
     */
    agendaId?: string | null;
    /**
     * Key
     */
    key?: string | null;
    /**
     * Title
     */
    title?: string | null;
    /**
     * Status
     */
    status?: string | null;
    /**
     * Values
     */
    values?: {
        [key: string]: unknown;
    };
    /**
     * Ownerid
     */
    ownerId?: string | null;
    /**
     * Readerids
     */
    readerIds?: Array<string> | null;
    /**
     * Barcode
     */
    barcode?: string | null;
    /**
     * Lat
     */
    lat?: number | null;
    /**
     * Lng
     */
    lng?: number | null;
    /**
     * Paid
     */
    paid?: boolean | null;
    /**
     * Deleted
     */
    deleted?: boolean | null;
    /**
     * Updatedat
     */
    updatedAt?: string | null;
    /**
     * Updatedby
     */
    updatedBy?: string | null;
};

/**
 * RecordPage
 */
export type RecordPage = {
    /**
     * Records
     */
    records: Array<BusinessRecord>;
    /**
     * Cursor
     */
    cursor: string | null;
    /**
     * Hasmore
     */
    hasMore: boolean;
};

/**
 * RecordPayload
 *
 * An update sends only what changed. Null in `values` clears a field.
 */
export type RecordPayload = {
    /**
     * Agendaid
     */
    agendaId?: string | null;
    /**
     * Title
     */
    title?: string | null;
    /**
     * Status
     */
    status?: string | null;
    /**
     * Values
     */
    values?: {
        [key: string]: unknown;
    };
};

/**
 * RefreshRequest
 */
export type RefreshRequest = {
    /**
     * Refreshtoken
     */
    refreshToken: string;
};

/**
 * Rejection
 *
 * `id` is the id of the refused event, and `values` is that event's `newValues`.
 */
export type Rejection = {
    /**
     * Id
     */
    id: string;
    /**
     * Eventtype
     */
    eventType: string;
    /**
     * Entityid
     */
    entityId: string;
    /**
     * Recordid
     */
    recordId: string | null;
    /**
     * Agendaid
     */
    agendaId: string | null;
    /**
     * Recordtitle
     */
    recordTitle: string | null;
    /**
     * Message
     */
    message: string;
    /**
     * Values
     */
    values: {
        [key: string]: unknown;
    };
    /**
     * Createdat
     */
    createdAt: string;
};

/**
 * RejectionCreate
 */
export type RejectionCreate = {
    /**
     * Eventid
     */
    eventId: string;
    /**
     * Message
     */
    message: string;
};

/**
 * SessionTokens
 */
export type SessionTokens = {
    /**
     * Accesstoken
     */
    accessToken: string;
    /**
     * Refreshtoken
     */
    refreshToken: string;
    user: User;
};

/**
 * StatusItem
 */
export type StatusItem = {
    /**
     * Value
     */
    value: string;
    /**
     * Label
     */
    label: string;
    /**
     * Color
     */
    color?: 'blue' | 'green' | 'amber' | 'red' | 'cyan' | 'violet' | 'gray';
};

/**
 * SyncRequest
 */
export type SyncRequest = {
    /**
     * Changes
     */
    changes: Array<RecordChange>;
};

/**
 * SyncResponse
 */
export type SyncResponse = {
    /**
     * Results
     */
    results: Array<ChangeResult>;
};

/**
 * TableColumn
 */
export type TableColumn = {
    /**
     * Key
     */
    key: string;
    /**
     * Label
     */
    label: string;
    /**
     * Type
     */
    type: string;
};

/**
 * TableColumnItem
 */
export type TableColumnItem = {
    /**
     * Key
     */
    key: string;
    /**
     * Label
     */
    label: string;
    /**
     * Type
     */
    type?: 'text' | 'number' | 'date' | 'choice' | 'phone' | 'email' | 'url' | 'location' | 'barcode' | 'boolean' | 'user' | 'reference' | 'table';
};

/**
 * TaskActionRequest
 */
export type TaskActionRequest = {
    /**
     * Id
     */
    id: string;
    /**
     * State
     */
    state: 'approved' | 'rejected' | 'forwarded';
    /**
     * Comment
     */
    comment?: string | null;
    /**
     * Targetuserid
     */
    targetUserId?: string | null;
    /**
     * Recordversion
     */
    recordVersion: number;
};

/**
 * TaskItem
 */
export type TaskItem = {
    /**
     * Id
     */
    id: string;
    /**
     * Recordid
     */
    recordId?: string | null;
    /**
     * Assigneeid
     */
    assigneeId?: string | null;
    /**
     * Step
     */
    step?: string | null;
    /**
     * Dueat
     */
    dueAt?: string | null;
    /**
     * State
     */
    state?: 'open' | 'approved' | 'rejected' | 'forwarded' | 'withdrawn' | null;
    /**
     * Comment
     */
    comment?: string | null;
    /**
     * Targetuserid
     */
    targetUserId?: string | null;
    /**
     * Actedat
     */
    actedAt?: string | null;
};

/**
 * TaskPage
 */
export type TaskPage = {
    /**
     * Tasks
     */
    tasks: Array<WorkflowTask>;
    /**
     * Cursor
     */
    cursor: string | null;
    /**
     * Hasmore
     */
    hasMore: boolean;
};

/**
 * User
 */
export type User = {
    /**
     * Id
     */
    id: string;
    /**
     * Systemlogin
     */
    systemLogin: string;
    /**
     * Displayname
     */
    displayName: string;
    /**
     * Email
     */
    email: string;
    /**
     * Active
     */
    active: boolean;
    /**
     * Terminalid
     */
    terminalId: string | null;
    /**
     * Rights
     */
    rights: Array<string>;
    /**
     * Agendaids
     */
    agendaIds: Array<string>;
};

/**
 * UserItem
 *
 * Without a stored password the main system checks it. A null `passwordHash` removes it.
 */
export type UserItem = {
    /**
     * Id
     */
    id: string;
    /**
     * Systemlogin
     */
    systemLogin?: string | null;
    /**
     * Displayname
     */
    displayName?: string | null;
    /**
     * Email
     */
    email?: string | null;
    /**
     * Active
     */
    active?: boolean;
    /**
     * Terminalid
     */
    terminalId?: string | null;
    /**
     * Rights
     */
    rights?: Array<string>;
    /**
     * Agendaids
     */
    agendaIds?: Array<string>;
    /**
     * Password
     */
    password?: string | null;
    /**
     * Passwordhash
     */
    passwordHash?: string | null;
};

/**
 * WorkflowTask
 */
export type WorkflowTask = {
    /**
     * Id
     */
    id: string;
    /**
     * Recordid
     */
    recordId: string;
    /**
     * Assigneeid
     */
    assigneeId: string;
    /**
     * Step
     */
    step: string;
    /**
     * Dueat
     */
    dueAt: string | null;
    /**
     * State
     */
    state: 'open' | 'approved' | 'rejected' | 'forwarded' | 'withdrawn';
    /**
     * Comment
     */
    comment: string | null;
    /**
     * Targetuserid
     */
    targetUserId: string | null;
    /**
     * Actedat
     */
    actedAt: string | null;
    /**
     * Createdat
     */
    createdAt: string;
};

export type PushChangesData = {
    body: SyncRequest;
    path?: never;
    query?: never;
    url: '/sync';
};

export type PushChangesErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type PushChangesError = PushChangesErrors[keyof PushChangesErrors];

export type PushChangesResponses = {
    /**
     * Successful Response
     */
    200: SyncResponse;
};

export type PushChangesResponse = PushChangesResponses[keyof PushChangesResponses];

export type FetchChangesData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Since
         */
        since?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/changes';
};

export type FetchChangesErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchChangesError = FetchChangesErrors[keyof FetchChangesErrors];

export type FetchChangesResponses = {
    /**
     * Successful Response
     */
    200: ChangePage;
};

export type FetchChangesResponse = FetchChangesResponses[keyof FetchChangesResponses];

export type FetchAgendaRecordsData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: {
        /**
         * Q
         *
         * Words that must all occur in the record.
         */
        q?: string;
        /**
         * Code
         *
         * A scanned barcode or a record key.
         */
        code?: string | null;
        /**
         * Status
         */
        status?: Array<string>;
        /**
         * Owner
         */
        owner?: Array<string>;
        /**
         * Date
         *
         * Last changed on this UTC day.
         */
        date?: string | null;
        /**
         * Datefrom
         *
         * Last changed at or after.
         */
        dateFrom?: string | null;
        /**
         * Dateto
         *
         * Last changed before.
         */
        dateTo?: string | null;
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/agendas/{id}/records';
};

export type FetchAgendaRecordsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchAgendaRecordsError = FetchAgendaRecordsErrors[keyof FetchAgendaRecordsErrors];

export type FetchAgendaRecordsResponses = {
    /**
     * Successful Response
     */
    200: RecordPage;
};

export type FetchAgendaRecordsResponse = FetchAgendaRecordsResponses[keyof FetchAgendaRecordsResponses];

export type FetchRecordsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Q
         *
         * Words that must all occur in the record.
         */
        q?: string;
        /**
         * Code
         *
         * A scanned barcode or a record key.
         */
        code?: string | null;
        /**
         * Status
         */
        status?: Array<string>;
        /**
         * Owner
         */
        owner?: Array<string>;
        /**
         * Date
         *
         * Last changed on this UTC day.
         */
        date?: string | null;
        /**
         * Datefrom
         *
         * Last changed at or after.
         */
        dateFrom?: string | null;
        /**
         * Dateto
         *
         * Last changed before.
         */
        dateTo?: string | null;
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/records';
};

export type FetchRecordsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchRecordsError = FetchRecordsErrors[keyof FetchRecordsErrors];

export type FetchRecordsResponses = {
    /**
     * Successful Response
     */
    200: RecordPage;
};

export type FetchRecordsResponse = FetchRecordsResponses[keyof FetchRecordsResponses];

export type FetchRecordData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/records/{id}';
};

export type FetchRecordErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchRecordError = FetchRecordErrors[keyof FetchRecordErrors];

export type FetchRecordResponses = {
    /**
     * Successful Response
     */
    200: BusinessRecord;
};

export type FetchRecordResponse = FetchRecordResponses[keyof FetchRecordResponses];

export type FetchLivenessData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health/live';
};

export type FetchLivenessErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchLivenessError = FetchLivenessErrors[keyof FetchLivenessErrors];

export type FetchLivenessResponses = {
    /**
     * Successful Response
     */
    200: Health;
};

export type FetchLivenessResponse = FetchLivenessResponses[keyof FetchLivenessResponses];

export type FetchReadinessData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/health/ready';
};

export type FetchReadinessErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchReadinessError = FetchReadinessErrors[keyof FetchReadinessErrors];

export type FetchReadinessResponses = {
    /**
     * Successful Response
     */
    200: Health;
};

export type FetchReadinessResponse = FetchReadinessResponses[keyof FetchReadinessResponses];

export type LogInData = {
    body: Credentials;
    path?: never;
    query?: never;
    url: '/auth/login';
};

export type LogInErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type LogInError = LogInErrors[keyof LogInErrors];

export type LogInResponses = {
    /**
     * Successful Response
     */
    200: SessionTokens;
};

export type LogInResponse = LogInResponses[keyof LogInResponses];

export type RefreshTokensData = {
    body: RefreshRequest;
    path?: never;
    query?: never;
    url: '/auth/refresh';
};

export type RefreshTokensErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type RefreshTokensError = RefreshTokensErrors[keyof RefreshTokensErrors];

export type RefreshTokensResponses = {
    /**
     * Successful Response
     */
    200: SessionTokens;
};

export type RefreshTokensResponse = RefreshTokensResponses[keyof RefreshTokensResponses];

export type LogOutData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/auth/logout';
};

export type LogOutErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type LogOutError = LogOutErrors[keyof LogOutErrors];

export type LogOutResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type LogOutResponse = LogOutResponses[keyof LogOutResponses];

export type FetchCurrentUserData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/me';
};

export type FetchCurrentUserErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchCurrentUserError = FetchCurrentUserErrors[keyof FetchCurrentUserErrors];

export type FetchCurrentUserResponses = {
    /**
     * Successful Response
     */
    200: User;
};

export type FetchCurrentUserResponse = FetchCurrentUserResponses[keyof FetchCurrentUserResponses];

export type FetchUsersData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/users';
};

export type FetchUsersErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchUsersError = FetchUsersErrors[keyof FetchUsersErrors];

export type FetchUsersResponses = {
    /**
     * Response Fetch Users
     *
     * Successful Response
     */
    200: Array<DirectoryUser>;
};

export type FetchUsersResponse = FetchUsersResponses[keyof FetchUsersResponses];

export type FetchAgendasData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/agendas';
};

export type FetchAgendasErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchAgendasError = FetchAgendasErrors[keyof FetchAgendasErrors];

export type FetchAgendasResponses = {
    /**
     * Response Fetch Agendas
     *
     * Successful Response
     */
    200: Array<Agenda>;
};

export type FetchAgendasResponse = FetchAgendasResponses[keyof FetchAgendasResponses];

export type ExecuteAgendaActionData = {
    body: AgendaActionRequest;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/records/{id}/actions';
};

export type ExecuteAgendaActionErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type ExecuteAgendaActionError = ExecuteAgendaActionErrors[keyof ExecuteAgendaActionErrors];

export type ExecuteAgendaActionResponses = {
    /**
     * Successful Response
     */
    200: ChangeResult;
};

export type ExecuteAgendaActionResponse = ExecuteAgendaActionResponses[keyof ExecuteAgendaActionResponses];

export type FetchTasksData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * State
         */
        state?: 'open' | 'approved' | 'rejected' | 'forwarded' | 'withdrawn' | null;
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/tasks';
};

export type FetchTasksErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchTasksError = FetchTasksErrors[keyof FetchTasksErrors];

export type FetchTasksResponses = {
    /**
     * Successful Response
     */
    200: TaskPage;
};

export type FetchTasksResponse = FetchTasksResponses[keyof FetchTasksResponses];

export type ActOnTaskData = {
    body: TaskActionRequest;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/tasks/{id}/act';
};

export type ActOnTaskErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type ActOnTaskError = ActOnTaskErrors[keyof ActOnTaskErrors];

export type ActOnTaskResponses = {
    /**
     * Successful Response
     */
    200: ChangeResult;
};

export type ActOnTaskResponse = ActOnTaskResponses[keyof ActOnTaskResponses];

export type CreateAssetTransferData = {
    body: AssetTransferRequest;
    path?: never;
    query?: never;
    url: '/asset-transfers';
};

export type CreateAssetTransferErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type CreateAssetTransferError = CreateAssetTransferErrors[keyof CreateAssetTransferErrors];

export type CreateAssetTransferResponses = {
    /**
     * Successful Response
     */
    200: ChangeResult;
};

export type CreateAssetTransferResponse = CreateAssetTransferResponses[keyof CreateAssetTransferResponses];

export type UploadAttachmentData = {
    /**
     * UploadForm
     */
    body: {
        /**
         * Id
         */
        id: string;
        /**
         * Parenttype
         */
        parentType: 'record' | 'document';
        /**
         * Parentid
         */
        parentId: string;
        /**
         * Filename
         */
        fileName: string;
        /**
         * Caption
         */
        caption?: string | null;
        /**
         * Sha256
         */
        sha256: string;
        /**
         * File
         */
        file: Blob | File;
    };
    path?: never;
    query?: never;
    url: '/attachments';
};

export type UploadAttachmentErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type UploadAttachmentError = UploadAttachmentErrors[keyof UploadAttachmentErrors];

export type UploadAttachmentResponses = {
    /**
     * Successful Response
     */
    200: ChangeResult;
};

export type UploadAttachmentResponse = UploadAttachmentResponses[keyof UploadAttachmentResponses];

export type FetchAttachmentFileData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/attachments/{id}/file';
};

export type FetchAttachmentFileErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchAttachmentFileError = FetchAttachmentFileErrors[keyof FetchAttachmentFileErrors];

export type FetchAttachmentFileResponses = {
    /**
     * Successful Response
     */
    200: Blob | File;
};

export type FetchAttachmentFileResponse = FetchAttachmentFileResponses[keyof FetchAttachmentFileResponses];

export type FetchFoldersData = {
    body?: never;
    path?: never;
    query?: never;
    url: '/folders';
};

export type FetchFoldersErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchFoldersError = FetchFoldersErrors[keyof FetchFoldersErrors];

export type FetchFoldersResponses = {
    /**
     * Response Fetch Folders
     *
     * Successful Response
     */
    200: Array<Folder>;
};

export type FetchFoldersResponse = FetchFoldersResponses[keyof FetchFoldersResponses];

export type FetchDocumentsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Folderid
         */
        folderId?: string | null;
        /**
         * Q
         */
        q?: string;
        /**
         * Cursor
         */
        cursor?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/documents';
};

export type FetchDocumentsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchDocumentsError = FetchDocumentsErrors[keyof FetchDocumentsErrors];

export type FetchDocumentsResponses = {
    /**
     * Successful Response
     */
    200: DocumentPage;
};

export type FetchDocumentsResponse = FetchDocumentsResponses[keyof FetchDocumentsResponses];

export type CreateDocumentData = {
    body: DocumentCreateRequest;
    path?: never;
    query?: never;
    url: '/documents';
};

export type CreateDocumentErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type CreateDocumentError = CreateDocumentErrors[keyof CreateDocumentErrors];

export type CreateDocumentResponses = {
    /**
     * Successful Response
     */
    200: Document;
};

export type CreateDocumentResponse = CreateDocumentResponses[keyof CreateDocumentResponses];

export type CancelCheckOutData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/documents/{id}/checkout';
};

export type CancelCheckOutErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type CancelCheckOutError = CancelCheckOutErrors[keyof CancelCheckOutErrors];

export type CancelCheckOutResponses = {
    /**
     * Successful Response
     */
    200: Document;
};

export type CancelCheckOutResponse = CancelCheckOutResponses[keyof CancelCheckOutResponses];

export type CheckOutDocumentData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/documents/{id}/checkout';
};

export type CheckOutDocumentErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type CheckOutDocumentError = CheckOutDocumentErrors[keyof CheckOutDocumentErrors];

export type CheckOutDocumentResponses = {
    /**
     * Successful Response
     */
    200: Document;
};

export type CheckOutDocumentResponse = CheckOutDocumentResponses[keyof CheckOutDocumentResponses];

export type CheckInDocumentData = {
    body: CheckInRequest;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/documents/{id}/checkin';
};

export type CheckInDocumentErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type CheckInDocumentError = CheckInDocumentErrors[keyof CheckInDocumentErrors];

export type CheckInDocumentResponses = {
    /**
     * Successful Response
     */
    200: Document;
};

export type CheckInDocumentResponse = CheckInDocumentResponses[keyof CheckInDocumentResponses];

export type CreatePaymentData = {
    body: PaymentCreate;
    path?: never;
    query?: never;
    url: '/payments';
};

export type CreatePaymentErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type CreatePaymentError = CreatePaymentErrors[keyof CreatePaymentErrors];

export type CreatePaymentResponses = {
    /**
     * Successful Response
     */
    200: Payment;
};

export type CreatePaymentResponse = CreatePaymentResponses[keyof CreatePaymentResponses];

export type FetchPaymentData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/payments/{id}';
};

export type FetchPaymentErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchPaymentError = FetchPaymentErrors[keyof FetchPaymentErrors];

export type FetchPaymentResponses = {
    /**
     * Successful Response
     */
    200: Payment;
};

export type FetchPaymentResponse = FetchPaymentResponses[keyof FetchPaymentResponses];

export type CancelPaymentData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/payments/{id}/cancel';
};

export type CancelPaymentErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type CancelPaymentError = CancelPaymentErrors[keyof CancelPaymentErrors];

export type CancelPaymentResponses = {
    /**
     * Successful Response
     */
    200: Payment;
};

export type CancelPaymentResponse = CancelPaymentResponses[keyof CancelPaymentResponses];

export type UpsertUsersData = {
    body: BatchUserItem;
    path?: never;
    query?: never;
    url: '/integration/users';
};

export type UpsertUsersErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type UpsertUsersError = UpsertUsersErrors[keyof UpsertUsersErrors];

export type UpsertUsersResponses = {
    /**
     * Successful Response
     */
    200: BatchResults;
};

export type UpsertUsersResponse = UpsertUsersResponses[keyof UpsertUsersResponses];

export type EndUserSessionsData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/integration/users/{id}/sessions';
};

export type EndUserSessionsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type EndUserSessionsError = EndUserSessionsErrors[keyof EndUserSessionsErrors];

export type EndUserSessionsResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type EndUserSessionsResponse = EndUserSessionsResponses[keyof EndUserSessionsResponses];

export type UpsertAgendasData = {
    body: BatchAgendaItem;
    path?: never;
    query?: never;
    url: '/integration/agendas';
};

export type UpsertAgendasErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type UpsertAgendasError = UpsertAgendasErrors[keyof UpsertAgendasErrors];

export type UpsertAgendasResponses = {
    /**
     * Successful Response
     */
    200: BatchResults;
};

export type UpsertAgendasResponse = UpsertAgendasResponses[keyof UpsertAgendasResponses];

export type UpsertRecordsData = {
    body: BatchRecordItem;
    path?: never;
    query?: never;
    url: '/integration/records';
};

export type UpsertRecordsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type UpsertRecordsError = UpsertRecordsErrors[keyof UpsertRecordsErrors];

export type UpsertRecordsResponses = {
    /**
     * Successful Response
     */
    200: BatchResults;
};

export type UpsertRecordsResponse = UpsertRecordsResponses[keyof UpsertRecordsResponses];

export type FetchStoredRecordData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/integration/records/{id}';
};

export type FetchStoredRecordErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchStoredRecordError = FetchStoredRecordErrors[keyof FetchStoredRecordErrors];

export type FetchStoredRecordResponses = {
    /**
     * Successful Response
     */
    200: BusinessRecord;
};

export type FetchStoredRecordResponse = FetchStoredRecordResponses[keyof FetchStoredRecordResponses];

export type UpsertTasksData = {
    body: BatchTaskItem;
    path?: never;
    query?: never;
    url: '/integration/tasks';
};

export type UpsertTasksErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type UpsertTasksError = UpsertTasksErrors[keyof UpsertTasksErrors];

export type UpsertTasksResponses = {
    /**
     * Successful Response
     */
    200: BatchResults;
};

export type UpsertTasksResponse = UpsertTasksResponses[keyof UpsertTasksResponses];

export type UpsertFoldersData = {
    body: BatchFolderItem;
    path?: never;
    query?: never;
    url: '/integration/folders';
};

export type UpsertFoldersErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type UpsertFoldersError = UpsertFoldersErrors[keyof UpsertFoldersErrors];

export type UpsertFoldersResponses = {
    /**
     * Successful Response
     */
    200: BatchResults;
};

export type UpsertFoldersResponse = UpsertFoldersResponses[keyof UpsertFoldersResponses];

export type UpsertDocumentsData = {
    body: BatchDocumentItem;
    path?: never;
    query?: never;
    url: '/integration/documents';
};

export type UpsertDocumentsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type UpsertDocumentsError = UpsertDocumentsErrors[keyof UpsertDocumentsErrors];

export type UpsertDocumentsResponses = {
    /**
     * Successful Response
     */
    200: BatchResults;
};

export type UpsertDocumentsResponse = UpsertDocumentsResponses[keyof UpsertDocumentsResponses];

export type FetchStoredDocumentData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/integration/documents/{id}';
};

export type FetchStoredDocumentErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchStoredDocumentError = FetchStoredDocumentErrors[keyof FetchStoredDocumentErrors];

export type FetchStoredDocumentResponses = {
    /**
     * Successful Response
     */
    200: Document;
};

export type FetchStoredDocumentResponse = FetchStoredDocumentResponses[keyof FetchStoredDocumentResponses];

export type ReleaseCheckOutData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/integration/documents/{id}/checkout';
};

export type ReleaseCheckOutErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type ReleaseCheckOutError = ReleaseCheckOutErrors[keyof ReleaseCheckOutErrors];

export type ReleaseCheckOutResponses = {
    /**
     * Successful Response
     */
    200: Document;
};

export type ReleaseCheckOutResponse = ReleaseCheckOutResponses[keyof ReleaseCheckOutResponses];

export type ImportAttachmentData = {
    /**
     * UploadForm
     */
    body: {
        /**
         * Id
         */
        id: string;
        /**
         * Parenttype
         */
        parentType: 'record' | 'document';
        /**
         * Parentid
         */
        parentId: string;
        /**
         * Filename
         */
        fileName: string;
        /**
         * Caption
         */
        caption?: string | null;
        /**
         * Sha256
         */
        sha256: string;
        /**
         * File
         */
        file: Blob | File;
    };
    path?: never;
    query?: never;
    url: '/integration/attachments';
};

export type ImportAttachmentErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type ImportAttachmentError = ImportAttachmentErrors[keyof ImportAttachmentErrors];

export type ImportAttachmentResponses = {
    /**
     * Successful Response
     */
    200: Attachment;
};

export type ImportAttachmentResponse = ImportAttachmentResponses[keyof ImportAttachmentResponses];

export type FetchStoredFileData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/integration/attachments/{id}/file';
};

export type FetchStoredFileErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchStoredFileError = FetchStoredFileErrors[keyof FetchStoredFileErrors];

export type FetchStoredFileResponses = {
    /**
     * Successful Response
     */
    200: Blob | File;
};

export type FetchStoredFileResponse = FetchStoredFileResponses[keyof FetchStoredFileResponses];

export type DeleteAttachmentData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/integration/attachments/{id}';
};

export type DeleteAttachmentErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type DeleteAttachmentError = DeleteAttachmentErrors[keyof DeleteAttachmentErrors];

export type DeleteAttachmentResponses = {
    /**
     * Successful Response
     */
    204: void;
};

export type DeleteAttachmentResponse = DeleteAttachmentResponses[keyof DeleteAttachmentResponses];

export type RefundPaymentData = {
    body?: never;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/integration/payments/{id}/refund';
};

export type RefundPaymentErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type RefundPaymentError = RefundPaymentErrors[keyof RefundPaymentErrors];

export type RefundPaymentResponses = {
    /**
     * Successful Response
     */
    200: Payment;
};

export type RefundPaymentResponse = RefundPaymentResponses[keyof RefundPaymentResponses];

export type ResolvePaymentData = {
    body: PaymentResolution;
    path: {
        /**
         * Id
         */
        id: string;
    };
    query?: never;
    url: '/integration/payments/{id}/resolve';
};

export type ResolvePaymentErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type ResolvePaymentError = ResolvePaymentErrors[keyof ResolvePaymentErrors];

export type ResolvePaymentResponses = {
    /**
     * Successful Response
     */
    200: Payment;
};

export type ResolvePaymentResponse = ResolvePaymentResponses[keyof ResolvePaymentResponses];

export type FetchEventsData = {
    body?: never;
    path?: never;
    query?: {
        /**
         * Since
         */
        since?: string | null;
        /**
         * Limit
         */
        limit?: number;
    };
    url: '/integration/events';
};

export type FetchEventsErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type FetchEventsError = FetchEventsErrors[keyof FetchEventsErrors];

export type FetchEventsResponses = {
    /**
     * Successful Response
     */
    200: EventPage;
};

export type FetchEventsResponse = FetchEventsResponses[keyof FetchEventsResponses];

export type RejectEventData = {
    body: RejectionCreate;
    path?: never;
    query?: never;
    url: '/integration/rejections';
};

export type RejectEventErrors = {
    /**
     * Client Error
     */
    '4XX': ErrorBody;
};

export type RejectEventError = RejectEventErrors[keyof RejectEventErrors];

export type RejectEventResponses = {
    /**
     * Successful Response
     */
    200: Rejection;
};

export type RejectEventResponse = RejectEventResponses[keyof RejectEventResponses];
