import type { Database } from "@/server/database/database";

const CHUNK_BYTES = 2_000_000;

/** Stores an uploaded file in chunks, so that it is never in memory whole. */
export async function storeUpload(
  database: Database,
  importId: number,
  source: AsyncIterable<Buffer> | Iterable<Buffer>,
): Promise<void> {
  let position = 0;
  for await (const bytes of joinChunks(source)) {
    await database.insertInto("importChunk").values({ importId, position, bytes }).execute();
    position += 1;
  }
}

export async function* readUpload(database: Database, importId: number): AsyncGenerator<Buffer> {
  const chunks = database.selectFrom("importChunk").where("importId", "=", importId);
  for (const { position } of await chunks.select("position").orderBy("position").execute()) {
    const { bytes } = await chunks.select("bytes").where("position", "=", position).executeTakeFirstOrThrow();
    yield bytes;
  }
}

async function* joinChunks(source: AsyncIterable<Buffer> | Iterable<Buffer>): AsyncGenerator<Buffer> {
  let parts: Buffer[] = [];
  let sizeBytes = 0;
  for await (const part of source) {
    parts.push(part);
    sizeBytes += part.length;
    if (sizeBytes >= CHUNK_BYTES) {
      yield Buffer.concat(parts);
      parts = [];
      sizeBytes = 0;
    }
  }
  yield Buffer.concat(parts);
}
