import fastify from "fastify";
import { RECORDING_LIMITS } from "@/core/api/contribution";
import { errorReplySchema } from "@/core/api/error-reply";
import { createMemoryStore } from "@/dev/stand-in/memory-store";
import { createContribution, createMultipartBody } from "@/dev/testing/test-contributions";
import { registerPublicApi } from "./public-api";

const JSON_HEADERS = { "content-type": "application/json" };

const store = createMemoryStore();
const server = fastify();
server.register(registerPublicApi, { store, releaseDirectory: __dirname, measureDuration: async () => 2000 });

afterAll(() => server.close());

function createM4aBytes(sizeBytes = 100) {
  return Buffer.alloc(sizeBytes, "\0\0\0\0ftypM4A ");
}

function submitContribution(body, headers = {}) {
  return server.inject({ method: "POST", url: "/contributions", body, headers });
}

async function getRefusal(body, headers = {}) {
  const response = await submitContribution(body, headers);
  return { statusCode: response.statusCode, ...errorReplySchema.parse(response.json()) };
}

describe("a JSON body", () => {
  test("is refused when it is malformed", async () => {
    expect(await getRefusal('{"id":', JSON_HEADERS)).toEqual({
      statusCode: 400,
      code: "malformed_request",
      message: expect.stringContaining("not valid JSON"),
    });
  });

  test("is refused with the name of the field that has a NUL character", async () => {
    expect(await getRefusal({ ...createContribution(), turkish: "k\0y" })).toMatchObject({
      statusCode: 400,
      code: "invalid_fields",
      issues: [{ field: "turkish", code: "invalid_character" }],
    });
  });

  test("is refused when it is oversized", async () => {
    const body = { ...createContribution(), message: "a".repeat(100_000) };

    expect(await getRefusal(body)).toMatchObject({ statusCode: 413, code: "body_too_large" });
  });

  test.each(["null", "[]", '"dewe"'])("is refused when it is %s instead of an object", async (body) => {
    expect(await getRefusal(body, JSON_HEADERS)).toMatchObject({ statusCode: 400, issues: [{ field: "body" }] });
  });

  test("is refused when it declares another media type", async () => {
    const refusal = await getRefusal(JSON.stringify(createContribution()), { "content-type": "text/plain" });

    expect(refusal).toMatchObject({ statusCode: 415, code: "unsupported_media_type" });
  });

  test("is refused for a pronunciation, which needs a recording", async () => {
    expect(await getRefusal(createContribution({ kind: "pronunciation" }))).toMatchObject({
      code: "recording_required",
    });
  });
});

describe("a multipart body", () => {
  test("is accepted with a recording of the maximum size", async () => {
    const body = createMultipartBody(createContribution(), createM4aBytes(RECORDING_LIMITS.maxSizeBytes));

    expect((await submitContribution(body)).statusCode).toBe(200);
  });

  test("is accepted with the recording before the contribution", async () => {
    const body = new FormData();
    body.set("audio", new File([createM4aBytes()], "recording.m4a"));
    body.set("contribution", JSON.stringify(createContribution({ kind: "pronunciation" })));

    expect((await submitContribution(body)).statusCode).toBe(200);
  });

  test("is refused when the recording is one byte over the limit", async () => {
    const body = createMultipartBody(createContribution(), createM4aBytes(RECORDING_LIMITS.maxSizeBytes + 1));

    expect(await getRefusal(body)).toMatchObject({ statusCode: 413, code: "recording_too_large" });
  });

  test("is refused by its declared length before it is read", async () => {
    const headers = { "content-type": "multipart/form-data; boundary=x", "content-length": "500000000" };

    expect(await getRefusal("--x", headers)).toMatchObject({ statusCode: 413, code: "recording_too_large" });
  });

  test("is refused when the file is not audio, whatever its name and media type", async () => {
    const body = createMultipartBody(createContribution(), Buffer.from("<html></html>"));

    expect(await getRefusal(body)).toMatchObject({ statusCode: 415, code: "recording_not_audio" });
  });

  test("is refused when the contribution part is malformed JSON", async () => {
    const body = createMultipartBody(null, createM4aBytes());
    body.set("contribution", '{"id":');

    expect(await getRefusal(body)).toMatchObject({ statusCode: 400, message: expect.stringContaining("JSON") });
  });

  test("is refused when the contribution part is absent", async () => {
    const body = createMultipartBody(null, createM4aBytes());
    body.delete("contribution");

    expect(await getRefusal(body)).toMatchObject({
      statusCode: 400,
      message: expect.stringContaining('"contribution"'),
    });
  });

  test("is refused when it ends in the middle of the file", async () => {
    const body = '--x\r\nContent-Disposition: form-data; name="audio"; filename="a.m4a"\r\n\r\n0000ftyp';

    const refusal = await getRefusal(body, { "content-type": "multipart/form-data; boundary=x" });

    expect(refusal).toMatchObject({ statusCode: 400, code: "malformed_request" });
  });
});

describe("when the store fails", () => {
  test("a submission gets a 500 without the internal message", async () => {
    jest.spyOn(store, "addSubmission").mockRejectedValueOnce(new Error("password authentication failed"));

    expect(await getRefusal(createContribution())).toEqual({
      statusCode: 500,
      code: "server_error",
      message: expect.not.stringContaining("password"),
    });
  });

  test("the health route replies 503", async () => {
    jest.spyOn(store, "checkHealth").mockRejectedValueOnce(new Error("Connection terminated"));

    expect((await server.inject("/health")).statusCode).toBe(503);
  });
});
