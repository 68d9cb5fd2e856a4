export const INITIAL_SCHEMA = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  content TEXT NOT NULL
);

CREATE TABLE serialCounters (
  year INTEGER PRIMARY KEY,
  lastSeq INTEGER NOT NULL
);

CREATE TABLE assets (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  artwork TEXT NOT NULL,
  authorizedConfirmed INTEGER NOT NULL,
  createdAt TEXT NOT NULL
);

CREATE TABLE templates (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  design TEXT NOT NULL,
  importHash TEXT,
  createdAt TEXT NOT NULL
);

CREATE TABLE designs (
  id TEXT PRIMARY KEY,
  design TEXT NOT NULL
);
CREATE INDEX designsByImagePaths ON designs (json_extract(
  design,
  '$.background.image.path',
  '$.slots.seal.asset.artwork.image.path',
  '$.slots.logo.asset.artwork.image.path',
  '$.slots.signature.asset.artwork.image.path'
));

CREATE TABLE drafts (
  id TEXT PRIMARY KEY,
  content TEXT NOT NULL
);

CREATE TABLE batches (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  templateId TEXT NOT NULL,
  designId TEXT NOT NULL REFERENCES designs (id),
  sharedValues TEXT NOT NULL,
  fieldMap TEXT,
  parentBatchId TEXT,
  status TEXT NOT NULL,
  createdAt TEXT NOT NULL
);

CREATE TABLE batchRosters (
  batchId TEXT PRIMARY KEY REFERENCES batches (id) ON DELETE CASCADE,
  isStaged INTEGER NOT NULL DEFAULT 0,
  content TEXT NOT NULL
);

CREATE TABLE recipients (
  id TEXT PRIMARY KEY,
  batchId TEXT NOT NULL REFERENCES batches (id) ON DELETE CASCADE,
  rowIndex INTEGER NOT NULL,
  name TEXT NOT NULL,
  "group" TEXT,
  organization TEXT,
  phone TEXT,
  extra TEXT NOT NULL,
  UNIQUE (batchId, rowIndex)
);

CREATE TABLE certificates (
  id TEXT PRIMARY KEY,
  batchId TEXT REFERENCES batches (id),
  recipientId TEXT UNIQUE REFERENCES recipients (id),
  templateId TEXT NOT NULL,
  designId TEXT NOT NULL REFERENCES designs (id),
  year INTEGER NOT NULL,
  seqNo INTEGER NOT NULL,
  serial TEXT NOT NULL,
  docTitle TEXT NOT NULL,
  name TEXT NOT NULL,
  "group" TEXT NOT NULL,
  organization TEXT NOT NULL,
  date TEXT NOT NULL,
  signerName TEXT NOT NULL,
  extra TEXT NOT NULL,
  phone TEXT,
  status TEXT NOT NULL,
  issuedAt TEXT NOT NULL,
  sentAt TEXT,
  deliveredAt TEXT,
  correctedAt TEXT
);
CREATE INDEX certificatesByBatch ON certificates (batchId, issuedAt);
CREATE INDEX certificatesByBatchStatus ON certificates (batchId, status);
CREATE INDEX certificatesByDesign ON certificates (designId);

CREATE TABLE logEntries (
  id TEXT PRIMARY KEY,
  certificateId TEXT NOT NULL UNIQUE,
  year INTEGER NOT NULL,
  seqNo INTEGER NOT NULL,
  serial TEXT NOT NULL,
  recipientName TEXT NOT NULL,
  docTitle TEXT NOT NULL,
  batchTitle TEXT NOT NULL,
  issuedAt TEXT NOT NULL,
  deliveredAt TEXT,
  correctedAt TEXT,
  voided INTEGER NOT NULL,
  searchText TEXT NOT NULL,
  UNIQUE (year, seqNo)
);
CREATE INDEX logEntriesByIssuedAt ON logEntries (issuedAt, seqNo, voided, deliveredAt);

CREATE TRIGGER deleteCertificateDraft AFTER DELETE ON certificates BEGIN DELETE FROM drafts WHERE id = OLD.id; END;
CREATE TRIGGER deleteBatchDraft AFTER DELETE ON batches BEGIN DELETE FROM drafts WHERE id = OLD.id; END;
CREATE TRIGGER deleteTemplateDraft AFTER DELETE ON templates BEGIN DELETE FROM drafts WHERE id = OLD.id; END;
`;
