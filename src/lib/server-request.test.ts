import { requestServer } from "./server-request";

/** Behaves like Expo's `fetch` on Android, where an abort ends the body without an error. */
async function fetchStalledBody(_url, { signal }) {
  const partialText = new Promise((resolve) => signal.addEventListener("abort", () => resolve('{"version":')));
  return { status: 200, headers: new Headers(), text: () => partialText };
}

test("reports a timeout when an aborted body resolves with partial text", async () => {
  const services = { serverUrl: "https://cekuye.test", fetch: fetchStalledBody };

  const request = requestServer(services, "/content/latest.json", { timeoutMs: 1 });

  await expect(request).rejects.toMatchObject({ code: "timeout" });
});
