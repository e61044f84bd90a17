export const TASKS_SCHEMA = [
  // An index of the signed-in user's tasks, in list order. The tasks themselves stay in `records`.
  `CREATE TABLE assigned_tasks (
    is_open INTEGER NOT NULL,
    sort_value INTEGER NOT NULL,
    id TEXT NOT NULL UNIQUE,
    record_id TEXT NOT NULL,
    search_text TEXT NOT NULL,
    PRIMARY KEY (is_open, sort_value, id)
  ) WITHOUT ROWID`,
  `CREATE INDEX assigned_tasks_by_record ON assigned_tasks (record_id)`,
];
