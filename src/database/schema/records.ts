export const RECORDS_SCHEMA = [
  `CREATE TABLE profile (id TEXT PRIMARY KEY, user TEXT NOT NULL)`,

  `CREATE TABLE directory_users (id TEXT PRIMARY KEY, sort_name TEXT NOT NULL, user TEXT NOT NULL)`,

  // A revoked agenda has no position.
  `CREATE TABLE agendas (id TEXT PRIMARY KEY, position INTEGER, agenda TEXT NOT NULL)`,

  // The displayed record is split into two JSON objects, so that a list parses only listed_part.
  // server_record is null while it would equal them, and until a create is acknowledged.
  // server_details gives SQL the server's version of the members of detail_part.
  // The other columns repeat the displayed values that are filtered, sorted or searched.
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
    is_edited INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    listed_part TEXT NOT NULL,
    detail_part TEXT NOT NULL,
    server_record TEXT,
    server_details TEXT AS (iif(is_edited, server_record, detail_part))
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
  // Sorts the matches of a search without reading the wide rows.
  `CREATE INDEX records_by_row_id ON records (row_id, updated_at, key, sort_title) WHERE is_hidden = 0`,

  // search_text is already folded and split into words. The tokenchars occur only in its tags.
  `CREATE VIRTUAL TABLE record_search USING fts5(
    search_text, content = records, content_rowid = row_id, columnsize = 0, prefix = '1 2',
    tokenize = 'ascii tokenchars ''#%-'''
  )`,
  // Each page of a first sync adds a segment. Merging more of them at once rewrites them less often.
  `INSERT INTO record_search (record_search, rank) VALUES ('automerge', 16), ('crisismerge', 32)`,

  `CREATE TABLE recent_records (sequence INTEGER PRIMARY KEY, record_id TEXT NOT NULL UNIQUE)`,

  `CREATE TABLE drafts (id TEXT PRIMARY KEY, content TEXT NOT NULL, updated_at INTEGER NOT NULL)`,
];
