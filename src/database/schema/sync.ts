export const SYNC_SCHEMA = [
  `CREATE TABLE pending_changes (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    entity_id TEXT NOT NULL,
    agenda_id TEXT,
    state TEXT NOT NULL DEFAULT 'waiting',
    attempts INTEGER NOT NULL DEFAULT 0,
    next_attempt_at INTEGER,
    created_at INTEGER NOT NULL,
    created_id TEXT,
    required_ids TEXT NOT NULL,
    base_version INTEGER,
    title TEXT NOT NULL,
    error TEXT NOT NULL DEFAULT 'null',
    payload TEXT NOT NULL,
    base_record TEXT NOT NULL
  )`,
  `CREATE INDEX pending_changes_by_entity ON pending_changes (entity_id)`,

  // The record versions that this phone's acknowledged changes produced.
  `CREATE TABLE own_versions (
    record_id TEXT NOT NULL,
    previous_version INTEGER NOT NULL,
    version INTEGER NOT NULL CHECK (version > previous_version),
    PRIMARY KEY (record_id, previous_version)
  ) WITHOUT ROWID`,

  // The cached records that the running full resync has not delivered yet.
  `CREATE TABLE stale_records (record_id TEXT PRIMARY KEY) WITHOUT ROWID`,

  // The records whose rows were built from earlier field definitions.
  `CREATE TABLE reindex_queue (sequence INTEGER PRIMARY KEY, record_id TEXT NOT NULL UNIQUE)`,

  `CREATE TABLE feed_state (
    cursor TEXT,
    metadata_version TEXT,
    last_sync_at INTEGER,
    received_count INTEGER NOT NULL DEFAULT 0,
    total_count INTEGER,
    removal_page_count INTEGER NOT NULL DEFAULT 0
  )`,
  `INSERT INTO feed_state DEFAULT VALUES`,

  // A dismissed row stays, because a full resync delivers the rejection again.
  `CREATE TABLE rejections (
    id TEXT PRIMARY KEY,
    is_dismissed INTEGER NOT NULL DEFAULT 0,
    rejection TEXT NOT NULL
  )`,
];
