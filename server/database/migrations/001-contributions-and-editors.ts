import { type Kysely, sql } from "kysely";

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE contribution (
      id uuid PRIMARY KEY,
      device_id uuid NOT NULL,
      kind text NOT NULL CHECK (kind IN ('new_word', 'pronunciation', 'missing', 'correction', 'contact')),
      entry_id text,
      headword text,
      headword_language text NOT NULL CHECK (headword_language IN ('zza', 'tr')),
      turkish text,
      example text,
      subject text,
      message text,
      group_key text NOT NULL,
      received_at timestamptz NOT NULL,
      status text NOT NULL DEFAULT 'sent' CHECK (status IN ('sent', 'accepted', 'rejected')),
      reviewed_at timestamptz,
      reviewed_by text,
      accepted_audio_id text
    );
    CREATE INDEX contribution_by_device ON contribution (device_id, received_at);
    CREATE INDEX pending_contribution_by_group ON contribution (group_key) WHERE status = 'sent';

    CREATE TABLE pending_recording (
      contribution_id uuid PRIMARY KEY REFERENCES contribution ON DELETE CASCADE,
      format text NOT NULL CHECK (format IN ('m4a', 'webm')),
      duration_ms integer NOT NULL,
      bytes bytea NOT NULL
    );

    CREATE TABLE deleted_device (device_id_hash text PRIMARY KEY);

    CREATE TABLE editor (name text PRIMARY KEY, password_hash text NOT NULL);

    CREATE TABLE editor_session (
      token_hash text PRIMARY KEY,
      editor_name text NOT NULL REFERENCES editor ON DELETE CASCADE,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE sign_in_throttle (
      key_hash text PRIMARY KEY,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );
  `.execute(database);
}
