import mapValues from "lodash/mapValues";
import { getEntry } from "@/core/pack/entry-queries";
import { getPackInfo } from "@/core/pack/pack-info";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";
import { publishRelease } from "@/dev/testing/test-release";
import { readPack } from "@/src/lib/data/pack-store";
import { getRuntime } from "@/src/lib/runtime";
import { installPack } from "./install-pack";

const currentContent = { version: 1, entries: [createEntry("dewe", "köy")] };
// The long source makes the pack span two ranges.
const newContent = { version: 2, entries: [createEntry("dewe", "köy", { sources: ["x".repeat(2_500_000)] })] };
const options = { signal: new AbortController().signal, onProgress: () => {} };

function launchRuntime(device) {
  return getRuntime({ ...device });
}

async function readVersion(runtime) {
  return (await readPack(runtime.packStore, getPackInfo)).version;
}

function listPackPaths(device) {
  return [...device.storage.keys()].filter((path) => path.startsWith("pack"));
}

/** Runs an install whose process dies at file or database call `stepIndex`. Returns false if it finished before that. */
async function interruptInstall(device, stepIndex) {
  const runtime = await launchRuntime(device);
  return new Promise((resolve, reject) => {
    let callCount = 0;
    const interceptCalls = (service) =>
      mapValues(
        service,
        (method) =>
          (...parameters) =>
            callCount++ < stepIndex ? method(...parameters) : new Promise(() => resolve(true)),
      );
    const services = { ...device, files: interceptCalls(device.files), databases: interceptCalls(device.databases) };
    installPack({ ...runtime, services }, options).then(() => resolve(false), reject);
  });
}

/** Returns one device for each step at which an install over `installedContent` can be terminated. */
async function createInterruptedDevices(installedContent) {
  const devices = [];
  for (;;) {
    const device = createTestDevice(installedContent);
    const { userDatabase } = await launchRuntime(device);
    await userDatabase.runAsync("INSERT INTO favorite VALUES ('dewe', 'dewe', '2027-01-05T10:00:00.000Z')", []);
    publishRelease(device, newContent);
    if (!(await interruptInstall(device, devices.length))) {
      return devices;
    }
    devices.push(device);
  }
}

test("leaves a working pack and the user's data when an update is terminated at any step", async () => {
  const versions = new Set();

  for (const device of await createInterruptedDevices(currentContent)) {
    const runtime = await launchRuntime(device);
    versions.add(await readVersion(runtime));

    expect((await readPack(runtime.packStore, (pack) => getEntry(pack, "dewe"))).senses).toEqual(["köy"]);
    expect(await runtime.userDatabase.getAllAsync("SELECT headword FROM favorite", [])).toEqual([{ headword: "dewe" }]);
  }
  expect([...versions]).toEqual([1, 2]);
});

test.each([
  ["a first install", null],
  ["an update", currentContent],
])("completes %s that was terminated at any step, and keeps only the new pack", async (_name, installedContent) => {
  const devices = await createInterruptedDevices(installedContent);

  for (const device of devices) {
    const runtime = await launchRuntime(device);
    await installPack(runtime, options);

    expect(await readVersion(runtime)).toBe(2);
    expect(listPackPaths(device)).toEqual(["packs/2.db"]);
  }
  expect(devices.length).toBeGreaterThan(20);
});

test.each([
  ["checksum", { sha256: "0".repeat(64) }, "corrupt"],
  ["version", { version: 3 }, "corrupt"],
  ["schema version", { schemaVersion: 99 }, "unsupported_schema"],
])("keeps only the current pack when the %s does not match", async (_name, manifestFields, code) => {
  const device = createTestDevice(currentContent);
  Object.assign(publishRelease(device, newContent).manifest, manifestFields);
  const runtime = await launchRuntime(device);

  await expect(installPack(runtime, options)).rejects.toMatchObject({ code });

  expect(await readVersion(runtime)).toBe(1);
  expect(listPackPaths(device)).toEqual(["packs/1.db"]);
});

test("does not replace the pack with an older one", async () => {
  const device = createTestDevice({ version: 3 });
  publishRelease(device, newContent);
  const runtime = await launchRuntime(device);

  await installPack(runtime, options);

  expect(await readVersion(runtime)).toBe(3);
});

test("lets a read that began before the swap finish on the previous pack", async () => {
  const device = createTestDevice(currentContent);
  publishRelease(device, newContent);
  const runtime = await launchRuntime(device);
  const pendingRead = readPack(runtime.packStore, async (pack) => {
    await new Promise((resolve) => runtime.packStore.subscribe(() => setTimeout(resolve)));
    return getPackInfo(pack);
  });

  await installPack(runtime, options);

  expect(await pendingRead).toMatchObject({ version: 1 });
});

test("keeps a pack that could not be opened because of a temporary error", async () => {
  const device = createTestDevice(currentContent);
  jest.spyOn(device.databases, "openPack").mockRejectedValueOnce(new Error("disk I/O error"));
  await launchRuntime(device);

  expect(await readVersion(await launchRuntime(device))).toBe(1);
});
