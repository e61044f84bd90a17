export const PAYMENTS_SCHEMA = [
  `CREATE TABLE payment_attempts (
    record_id TEXT PRIMARY KEY,
    request TEXT NOT NULL,
    payment TEXT
  )`,
];
