import { type Kysely, sql } from "kysely";

// The state of an entry at one revision. Imports and undo copy it between tables without leaving PostgreSQL.
const ENTRY_STATE_COLUMNS = sql`
  id text NOT NULL,
  revision integer NOT NULL,
  fields jsonb NOT NULL,
  audio_id text REFERENCES clip ON DELETE SET NULL,
  is_deleted boolean NOT NULL,
  sort_key text COLLATE "C" NOT NULL,
  spelling_keys text NOT NULL,
  sense_keys text NOT NULL
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE clip (
      id text PRIMARY KEY,
      bytes bytea NOT NULL,
      source_hash text UNIQUE,
      stored_at timestamptz NOT NULL DEFAULT now()
    );

    CREATE TABLE entry (
      ${ENTRY_STATE_COLUMNS},
      updated_by text,
      updated_at timestamptz NOT NULL DEFAULT now(),
      content_hash text GENERATED ALWAYS AS (
        CASE WHEN NOT is_deleted THEN md5(fields::text || coalesce(audio_id, '')) END
      ) STORED,
      published_hash text,
      PRIMARY KEY (id)
    );
    CREATE INDEX entry_by_sort_key ON entry (sort_key);
    CREATE INDEX entry_by_clip ON entry (audio_id) WHERE audio_id IS NOT NULL;
    CREATE INDEX unpublished_entry ON entry (updated_at) WHERE content_hash IS DISTINCT FROM published_hash;

    CREATE TABLE entry_revision (
      ${ENTRY_STATE_COLUMNS},
      action text NOT NULL,
      updated_by text,
      updated_at timestamptz NOT NULL DEFAULT now(),
      PRIMARY KEY (id, revision)
    );
    CREATE INDEX entry_revision_by_clip ON entry_revision (audio_id) WHERE audio_id IS NOT NULL;

    CREATE TABLE document (
      kind text NOT NULL,
      id text NOT NULL,
      position integer GENERATED ALWAYS AS IDENTITY,
      revision integer NOT NULL DEFAULT 1,
      content jsonb NOT NULL,
      is_deleted boolean NOT NULL DEFAULT false,
      updated_by text NOT NULL,
      updated_at timestamptz NOT NULL DEFAULT now(),
      content_hash text GENERATED ALWAYS AS (CASE WHEN NOT is_deleted THEN md5(content::text) END) STORED,
      published_hash text,
      PRIMARY KEY (kind, id)
    );

    CREATE TABLE release (
      version integer PRIMARY KEY,
      manifest jsonb NOT NULL,
      change_counts jsonb NOT NULL,
      schedule jsonb NOT NULL,
      published_by text NOT NULL,
      published_at timestamptz NOT NULL DEFAULT clock_timestamp()
    );

    CREATE TABLE lexicon_import (
      id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      file_name text NOT NULL,
      status text NOT NULL DEFAULT 'uploaded' CHECK (status IN ('uploaded', 'previewed', 'applied', 'undone')),
      settings jsonb NOT NULL,
      sample jsonb,
      summary jsonb,
      previewed_at timestamptz,
      updated_by text NOT NULL,
      updated_at timestamptz NOT NULL DEFAULT now()
    );

    CREATE TABLE import_chunk (
      import_id integer NOT NULL REFERENCES lexicon_import ON DELETE CASCADE,
      position integer NOT NULL,
      bytes bytea NOT NULL,
      PRIMARY KEY (import_id, position)
    );

    CREATE TABLE import_item (
      import_id integer NOT NULL REFERENCES lexicon_import ON DELETE CASCADE,
      outcome text NOT NULL CHECK (outcome IN ('new', 'changed', 'unchanged')),
      position integer NOT NULL,
      line integer NOT NULL,
      ${ENTRY_STATE_COLUMNS},
      PRIMARY KEY (import_id, outcome, position)
    );
    CREATE INDEX import_item_by_clip ON import_item (audio_id) WHERE audio_id IS NOT NULL;

    CREATE TABLE import_error (
      import_id integer NOT NULL REFERENCES lexicon_import ON DELETE CASCADE,
      position integer NOT NULL,
      invalid_row jsonb NOT NULL,
      PRIMARY KEY (import_id, position)
    );

    CREATE TABLE job (
      key text PRIMARY KEY,
      run_id uuid NOT NULL,
      state jsonb NOT NULL,
      heartbeat_at timestamptz NOT NULL DEFAULT now()
    );
  `.execute(database);
}
