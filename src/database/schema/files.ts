export const FILES_SCHEMA = [
  // draft_id is set while the file belongs to a record form that has not been saved.
  `CREATE TABLE local_files (
    attachment_id TEXT PRIMARY KEY,
    parent_type TEXT NOT NULL,
    parent_id TEXT NOT NULL,
    draft_id TEXT,
    path TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    attachment TEXT NOT NULL
  )`,
  `CREATE INDEX local_files_by_parent ON local_files (parent_type, parent_id)`,

  // The records and documents whose files the user keeps offline.
  `CREATE TABLE kept_parents (
    parent_type TEXT NOT NULL,
    parent_id TEXT NOT NULL,
    PRIMARY KEY (parent_type, parent_id)
  ) WITHOUT ROWID`,
];
