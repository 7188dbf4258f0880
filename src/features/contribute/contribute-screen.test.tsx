import { act, screen } from "@testing-library/react-native";
import { addWeeks } from "date-fns/addWeeks";
import { connectContributionServer, createJsonResponse } from "@/dev/testing/fake-contribution-server";
import { setOnline } from "@/dev/testing/fake-network";
import { advanceTime, pressControl, renderApp, restartApp, setAppState } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { enqueueSubmission, openTestQueue } from "@/dev/testing/test-queue";
import { runBackgroundWork } from "@/src/features/shell/run-background-work";
import { syncContributions } from "./sync-contributions";

const MINUTE_MS = 60_000;
let device;
let server;
let queue;

beforeEach(async () => {
  device = createTestDevice({});
  server = connectContributionServer(device);
  queue = await openTestQueue(device);
  await enqueueSubmission(queue, { headword: "dewe" });
});

function failRequests(status, code) {
  return jest
    .spyOn(server, "handleRequest")
    .mockImplementation(async () => createJsonResponse(status, { code, message: code }));
}

function stallNextRequest() {
  return jest.spyOn(server, "handleRequest").mockReturnValueOnce(new Promise(() => undefined));
}

async function confirmDeletion() {
  await pressControl("Delete my submitted data");
  await pressControl("Delete");
  await advanceTime(100);
}

test("sends a submission that was queued for a week as soon as the device is online", async () => {
  setOnline(false);
  await renderApp(device, "/contribute");
  jest.setSystemTime(addWeeks(new Date(), 1));
  await setAppState("active");
  expect(await screen.findByText("Queued")).toBeOnTheScreen();

  act(() => setOnline(true));

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
});

test("sends a submission from the background task", async () => {
  await runBackgroundWork(device);

  expect(server.uploads).toMatchObject([{ headword: "dewe" }]);
});

test("starts no background upload while the open app is uploading", async () => {
  await enqueueSubmission(queue, { headword: "pird" });
  const handleRequest = stallNextRequest();
  const runtime = await renderApp(device, "/contribute");

  void syncContributions(runtime);
  await advanceTime(1000);

  expect(handleRequest).toHaveBeenCalledTimes(1);
});

test("delivers a submission after the app is terminated during its upload", async () => {
  stallNextRequest();
  await renderApp(device, "/contribute");
  await screen.findByText("Sending");

  await restartApp(device, "/contribute");

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
});

test("makes five attempts in 66 minutes, then shows the submission as failed", async () => {
  const handleRequest = failRequests(500, "server_error");
  await renderApp(device, "/contribute");
  await screen.findByText("Queued");

  await advanceTime(67 * MINUTE_MS);

  expect(handleRequest).toHaveBeenCalledTimes(5);
  expect(screen.getByText("Failed")).toBeOnTheScreen();
});

test("names the reason for a refusal", async () => {
  failRequests(422, "recording_too_short");
  await renderApp(device, "/contribute");

  await pressControl("dewe");

  expect(await screen.findByText(/The recording is too short/)).toBeOnTheScreen();
});

test("sends a failed submission on Retry", async () => {
  const handleRequest = failRequests(400, "invalid_fields");
  await renderApp(device, "/contribute");
  await screen.findByText("Failed");
  handleRequest.mockRestore();

  await pressControl("Retry: dewe");

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
});

test("removes an unsent submission", async () => {
  setOnline(false);
  await renderApp(device, "/contribute");

  await pressControl("dewe");
  await pressControl("Remove");

  expect(await screen.findByText("The dictionary grows with you")).toBeOnTheScreen();
});

test("restores a removed submission on Undo", async () => {
  setOnline(false);
  await renderApp(device, "/contribute");
  await pressControl("dewe");
  await pressControl("Remove");
  await screen.findByText("The dictionary grows with you");

  await pressControl("Undo");

  expect(await screen.findByText("Queued")).toBeOnTheScreen();
});

test.each([
  ["accepted", "Accepted"],
  ["rejected", "Rejected"],
])("shows that the editors have %s a submission when the app returns", async (reviewStatus, expectedLabel) => {
  await renderApp(device, "/contribute");
  await screen.findByText("Sent");

  server.reviewStatus = reviewStatus;
  await setAppState("active");

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test("says before a deletion what happens to accepted contributions", async () => {
  await renderApp(device, "/settings");

  await pressControl("Delete my submitted data");

  expect(screen.getByText(/accepted recordings are withdrawn.*Accepted text stays/)).toBeOnTheScreen();
});

test("reports the server's confirmation of a deletion", async () => {
  await renderApp(device, "/settings");

  await confirmDeletion();

  expect(await screen.findByText("The server has deleted your data.")).toBeOnTheScreen();
});

test("sends a deletion that was requested offline after a restart", async () => {
  await renderApp(device, "/settings");
  act(() => setOnline(false));
  await confirmDeletion();
  await restartApp(device, "/settings");
  expect(server.uploads).toHaveLength(1);

  act(() => setOnline(true));
  await advanceTime(100);

  expect(server.uploads).toEqual([]);
});

test("uses a new device id after a deletion", async () => {
  await renderApp(device, "/settings");
  const [{ deviceId: deletedDeviceId }] = server.uploads;
  await confirmDeletion();

  await enqueueSubmission(queue);
  await restartApp(device);

  expect(server.uploads[0].deviceId).not.toBe(deletedDeviceId);
});
