import path from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance, FastifyReply } from "fastify";
import { type Manifest, MANIFEST_PATH } from "@/core/api/manifest";
import { readManifest } from "@/server/release/read-release";
import { ApiError } from "./api-error";

export interface ContentRouteOptions {
  releaseDirectory: string;
}

const PACK_PATH = /^\/content\/(\d+)\.db$/;
/** Clips are revalidated, so that a withdrawn recording leaves HTTP caches. */
const CLIP_PATH = /^\/audio\/[\w-]+\.mp3$/;
const PATH_TRAVERSAL = /[/\\]|\.\./;

/** Serves the published files in `releaseDirectory`, with Range support. Temporary files stay private. */
export async function registerContentRoutes(
  server: FastifyInstance,
  { releaseDirectory }: ContentRouteOptions,
): Promise<void> {
  await server.register(fastifyStatic, { root: path.resolve(releaseDirectory), serve: false });

  server.get("/audio/pack.zip", async (_request, reply) => {
    const manifest = await readManifest(releaseDirectory);
    if (!manifest?.audioPack) {
      throw new ApiError("not_found", "The current release has no audio pack");
    }
    return sendRevalidatedFile(reply, manifest.audioPack.url);
  });

  for (const directory of ["/content", "/audio"]) {
    server.get<{ Params: { "*": string } }>(`${directory}/*`, async (request, reply) => {
      const fileName = request.params["*"];
      if (PATH_TRAVERSAL.test(fileName)) {
        throw new ApiError("invalid_path", `The path leads outside the release directory ${directory}`);
      }
      return sendReleaseFile(reply, releaseDirectory, `${directory}/${fileName}`);
    });
  }
}

async function sendReleaseFile(reply: FastifyReply, releaseDirectory: string, filePath: string): Promise<FastifyReply> {
  if (filePath === MANIFEST_PATH || CLIP_PATH.test(filePath)) {
    return sendRevalidatedFile(reply, filePath);
  }
  const manifest = await readManifest(releaseDirectory);
  if (manifest === null || !isImmutableFile(manifest, filePath)) {
    throw new ApiError("not_found", "The path is not a file of a release");
  }
  return reply.sendFile(filePath, { maxAge: "1y", immutable: true });
}

/** A published pack or audio zip never changes. The pack of a failed publish does: the next one reuses its version. */
function isImmutableFile(manifest: Manifest, filePath: string): boolean {
  const packVersion = PACK_PATH.exec(filePath)?.[1];
  return packVersion === undefined ? filePath === manifest.audioPack?.url : Number(packVersion) <= manifest.version;
}

function sendRevalidatedFile(reply: FastifyReply, filePath: string): FastifyReply {
  return reply.header("cache-control", "public, no-cache").sendFile(filePath, { cacheControl: false });
}
