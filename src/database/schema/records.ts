export const RECORDS_SCHEMA = [
  `CREATE TABLE profile (id TEXT PRIMARY KEY, user TEXT NOT NULL)`,

  `CREATE TABLE directory_users (id TEXT PRIMARY KEY, sort_name TEXT NOT NULL, user TEXT NOT NULL)`,

  // A revoked agenda has no position.
  `CREATE TABLE agendas (id TEXT PRIMARY KEY, position INTEGER, agenda TEXT NOT NULL)`,

  // server_record is null until a create is acknowledged, and edited_record while no change is
  // pending. The other columns repeat the displayed values that are filtered or sorted.
  `CREATE TABLE records (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    is_hidden INTEGER NOT NULL,
    agenda_id TEXT NOT NULL,
    status TEXT NOT NULL,
    owner_id TEXT,
    updated_at INTEGER NOT NULL,
    key TEXT NOT NULL COLLATE NOCASE,
    sort_title TEXT NOT NULL,
    barcode TEXT,
    lat REAL,
    lng REAL,
    sync_state TEXT NOT NULL,
    edited_record TEXT,
    server_record TEXT,
    displayed_record TEXT AS (coalesce(edited_record, server_record))
  )`,

  // Each list index covers every filter column, so that filtering never reads the wide rows.
  `CREATE INDEX records_by_time ON records (agenda_id, updated_at, row_id, status, owner_id)
    WHERE is_hidden = 0`,
  `CREATE INDEX records_by_title ON records (agenda_id, sort_title, row_id, status, owner_id, updated_at)
    WHERE is_hidden = 0`,
  `CREATE INDEX records_by_key ON records (agenda_id, key, row_id, status, owner_id, updated_at)
    WHERE is_hidden = 0`,
  `CREATE INDEX records_by_position ON records (agenda_id, updated_at, lat, lng, id, status, owner_id)
    WHERE is_hidden = 0 AND lat IS NOT NULL`,
  `CREATE INDEX records_by_barcode ON records (barcode) WHERE barcode IS NOT NULL`,

  // Its rowid is records.row_id. The text arrives folded, so the tokenizer only splits it.
  `CREATE VIRTUAL TABLE record_search USING fts5(
    terms, content = '', contentless_delete = 1, prefix = '1 2',
    tokenize = 'unicode61 remove_diacritics 0'
  )`,
  // Each page of a first sync adds a segment. Merging more of them at once rewrites them less often.
  `INSERT INTO record_search (record_search, rank) VALUES ('automerge', 16), ('crisismerge', 32)`,

  `CREATE TABLE recent_records (sequence INTEGER PRIMARY KEY, record_id TEXT NOT NULL UNIQUE)`,

  `CREATE TABLE drafts (id TEXT PRIMARY KEY, content TEXT NOT NULL, updated_at INTEGER NOT NULL)`,
];
