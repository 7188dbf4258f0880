import times from "lodash/times";
import { createContribution, createMultipartBody, encodeTestRecording } from "@/dev/testing/test-contributions";
import { createEntry } from "@/dev/testing/test-pack";
import { setUpTestServer } from "@/dev/testing/test-server";
import { countEntries, findSimilarEntries } from "@/server/dictionary/entry-search";
import { deleteEntry, findEntry, insertEntries, updateEntry } from "@/server/dictionary/entry-store";
import { publishRelease } from "@/server/release/publish-release";

const FORM_FIELDS = { headword: "dewe", type: "noun", gender: "f", senses: "köy" };

const context = setUpTestServer();

async function submitContribution(fields = {}, { hasRecording = false } = {}) {
  const contribution = createContribution(fields);
  const body = hasRecording ? createMultipartBody(contribution, await encodeTestRecording(1500)) : contribution;
  await context.server.inject({ method: "POST", url: "/contributions", body });
  return contribution;
}

function acceptContribution({ id }, fields = {}, query = "") {
  return context.postForm(`/admin/review/${id}/accept${query}`, { ...FORM_FIELDS, ...fields });
}

async function getStatus({ id }) {
  return (await context.server.inject(`/contributions/${id}`)).json().status;
}

async function findAcceptedEntry() {
  const [entry] = await findSimilarEntries(context.database, FORM_FIELDS.headword);
  return entry;
}

describe("accepting", () => {
  test("saves the editor's text and reports the status to the app", async () => {
    const contribution = await submitContribution({ turkish: "koy" });

    await acceptContribution(contribution);

    expect(await findAcceptedEntry()).toMatchObject({ senses: ["köy"], gender: "f", updatedBy: "editor" });
    expect(await getStatus(contribution)).toBe("accepted");
  });

  test("leaves the contribution pending when the form is invalid", async () => {
    const contribution = await submitContribution();

    const response = await acceptContribution(contribution, { senses: " " });

    expect([response.statusCode, await getStatus(contribution)]).toEqual([400, "sent"]);
  });

  test("creates one entry when several editors accept at once", async () => {
    const contribution = await submitContribution();

    await Promise.all(times(5, () => acceptContribution(contribution)));

    expect(await countEntries(context.database)).toBe(1);
  });

  test("covers every report of the same missing word, but not another spelling", async () => {
    const reports = await Promise.all(
      ["dewe", "Dewe", "dêwe"].map((headword) => submitContribution({ kind: "missing", headword })),
    );

    await acceptContribution(reports[0]);

    expect(await Promise.all(reports.map(getStatus))).toEqual(["accepted", "accepted", "sent"]);
  });

  test("omits the recording of a new word on request", async () => {
    await acceptContribution(await submitContribution({}, { hasRecording: true }), { omitRecording: "on" });

    expect(await findAcceptedEntry()).toMatchObject({ audioId: null });
  });

  test("writes nothing when the entry has changed since the page was opened", async () => {
    await insertEntries(context.database, [createEntry("dewe", "koy")], "deniz");
    const contribution = await submitContribution({ kind: "pronunciation", entryId: "dewe" }, { hasRecording: true });
    await updateEntry(context.database, { id: "dewe", revision: 1 }, { tags: ["yer"] }, "deniz");

    const response = await acceptContribution(contribution, { revision: 1 }, "?entry=dewe");

    expect([response.statusCode, await getStatus(contribution)]).toEqual([409, "sent"]);
    expect(await findEntry(context.database, "dewe")).toMatchObject({ revision: 2, audioId: null });
    expect(await context.database.selectFrom("clip").select("id").execute()).toEqual([]);
  });
});

describe("rejecting", () => {
  test("reports the status to the app and leaves the dictionary alone", async () => {
    const contribution = await submitContribution();

    await context.postForm(`/admin/review/${contribution.id}/reject`);

    expect([await getStatus(contribution), await countEntries(context.database)]).toEqual(["rejected", 0]);
  });

  test("deletes the recording", async () => {
    const contribution = await submitContribution({ kind: "pronunciation" }, { hasRecording: true });

    await context.postForm(`/admin/review/${contribution.id}/reject`);

    expect((await context.getPage(`/admin/review/${contribution.id}/recording`)).statusCode).toBe(404);
  });

  test("does not overturn another editor's acceptance", async () => {
    const contribution = await submitContribution();
    await acceptContribution(contribution);

    await context.postForm(`/admin/review/${contribution.id}/reject`);

    expect(await getStatus(contribution)).toBe("accepted");
  });
});

describe("the queue", () => {
  test("shows the last page for a page number past the end", async () => {
    await Promise.all(times(11, () => submitContribution()));

    expect((await context.getPage("/admin/review?page=9")).body).toContain("2 / 2");
  });

  test("says so when the entry of a correction has been deleted", async () => {
    await insertEntries(context.database, [createEntry("dewe", "koy")], "deniz");
    await deleteEntry(context.database, { id: "dewe", revision: 1 }, "deniz");
    await submitContribution({ kind: "correction", entryId: "dewe", turkish: "köy" });

    expect((await context.getPage("/admin/review")).body).toContain("artık sözlükte yok");
  });

  test("serves a byte range of a pending recording", async () => {
    const { id } = await submitContribution({ kind: "pronunciation" }, { hasRecording: true });

    const response = await context.server.inject({
      url: `/admin/review/${id}/recording`,
      cookies: context.cookies,
      headers: { range: "bytes=4-7" },
    });

    expect(response).toMatchObject({ statusCode: 206, body: "ftyp", headers: { "content-type": "audio/mp4" } });
  });
});

describe("a deletion request after a word and its recording were published", () => {
  let contribution;
  let clipUrl;
  let firstManifest;

  function publishDictionary() {
    return publishRelease(context.database, { releaseDirectory: context.releaseDirectory, editorName: "deniz" });
  }

  function requestDeletion() {
    return context.server.inject({ method: "POST", url: "/deletion", body: { deviceId: contribution.deviceId } });
  }

  beforeEach(async () => {
    contribution = await submitContribution({}, { hasRecording: true });
    await acceptContribution(contribution);
    clipUrl = `/audio/${(await findAcceptedEntry()).audioId}.mp3`;
    firstManifest = await publishDictionary();
  });

  test("stops streaming the recording at once", async () => {
    expect((await context.server.inject(clipUrl)).statusCode).toBe(200);

    await requestDeletion();

    expect((await context.server.inject(clipUrl)).statusCode).toBe(404);
  });

  test("removes the recording from the audio pack at the next release", async () => {
    await requestDeletion();

    const manifest = await publishDictionary();

    expect([firstManifest.audioCount, manifest.audioCount]).toEqual([1, 0]);
    expect((await context.server.inject(firstManifest.audioPack.url)).statusCode).toBe(404);
  });

  test("keeps the text, without a link to the device", async () => {
    await requestDeletion();

    expect(await findAcceptedEntry()).toMatchObject({ senses: ["köy"], audioId: null });
    expect(await context.database.selectFrom("contribution").select("id").execute()).toEqual([]);
  });
});
