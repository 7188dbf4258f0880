export const CREATE_CONTRIBUTION_TABLES = `
  CREATE TABLE submission (
    id TEXT PRIMARY KEY,
    fieldsJson TEXT NOT NULL,
    recordingPath TEXT,
    createdAt TEXT NOT NULL,
    status TEXT NOT NULL,
    attemptCount INTEGER NOT NULL,
    nextAttemptAt TEXT,
    failureCode TEXT,
    statusCheckedAt TEXT
  );
  CREATE INDEX submissionByStatus ON submission (status, createdAt);
  CREATE INDEX submissionByTime ON submission (createdAt);

  CREATE TABLE contributionDraft (
    key TEXT PRIMARY KEY,
    draftJson TEXT NOT NULL,
    recordingPath TEXT
  );

  CREATE TABLE deletionRequest (
    deviceId TEXT PRIMARY KEY,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    nextAttemptAt TEXT
  )
`;
