export const DOCUMENTS_SCHEMA = [
  // is_stale marks the rows that the running full resync has not delivered yet.
  `CREATE TABLE folders (
    id TEXT PRIMARY KEY,
    parent_id TEXT,
    name TEXT NOT NULL,
    sort_name TEXT NOT NULL,
    is_stale INTEGER NOT NULL DEFAULT 0
  )`,
  `CREATE INDEX folders_by_parent ON folders (parent_id, sort_name)`,
  `CREATE INDEX stale_folders ON folders (id) WHERE is_stale = 1`,

  `CREATE TABLE documents (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    folder_id TEXT NOT NULL,
    sort_name TEXT NOT NULL,
    checked_out_by TEXT,
    change_sequence INTEGER NOT NULL,
    is_stale INTEGER NOT NULL DEFAULT 0,
    document TEXT NOT NULL
  )`,
  `CREATE INDEX documents_by_folder ON documents (folder_id, sort_name)`,
  `CREATE INDEX documents_by_holder ON documents (checked_out_by, sort_name)
    WHERE checked_out_by IS NOT NULL`,
  `CREATE INDEX stale_documents ON documents (id) WHERE is_stale = 1`,

  `CREATE VIRTUAL TABLE document_search USING fts5(
    terms, content = '', contentless_delete = 1, prefix = '1 2',
    tokenize = 'unicode61 remove_diacritics 0'
  )`,
  `CREATE TRIGGER index_document AFTER INSERT ON documents BEGIN
    INSERT INTO document_search (rowid, terms) VALUES (new.row_id, new.sort_name);
  END`,
  `CREATE TRIGGER unindex_document AFTER DELETE ON documents BEGIN
    DELETE FROM document_search WHERE rowid = old.row_id;
  END`,
];
