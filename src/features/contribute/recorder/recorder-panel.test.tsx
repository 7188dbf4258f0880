import { act, fireEvent, screen } from "@testing-library/react-native";
import { setAudioModeAsync } from "@/dev/testing/fake-audio-player";
import {
  getPlayingPreviewUri,
  RECORDER_CACHE_URI,
  requestRecordingPermissionsAsync,
} from "@/dev/testing/fake-audio-recorder";
import { connectContributionServer } from "@/dev/testing/fake-contribution-server";
import { setOnline } from "@/dev/testing/fake-network";
import { advanceTime, pressControl, renderApp, restartApp, setAppState } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";

const FORM_URL = "/contribution/pronunciation?entryId=dewe";
let device;
let server;

beforeEach(() => {
  device = createTestDevice({ entries: [createEntry("dewe", "köy")] });
  device.storage.set(RECORDER_CACHE_URI, new Blob(["first"]));
  server = connectContributionServer(device);
});

async function recordClip(durationMs = 2000, buttonName = "Record") {
  await pressControl(buttonName);
  await advanceTime(durationMs);
  await pressControl("Stop recording");
  await advanceTime(0);
}

async function submitForm() {
  await pressControl("Send");
  await advanceTime(100);
}

async function denyMicrophone() {
  requestRecordingPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await pressControl("Record");
}

test("sends a recording with its entry", async () => {
  await renderApp(device, FORM_URL);

  await recordClip();
  await submitForm();

  expect(server.uploads).toMatchObject([{ kind: "pronunciation", entryId: "dewe", recordingText: "first" }]);
});

test("disables Send until there is a recording", async () => {
  await renderApp(device, FORM_URL);

  expect(await screen.findByRole("button", { name: "Send" })).toBeDisabled();
});

test("stops by itself after 10 seconds", async () => {
  await renderApp(device, FORM_URL);

  await pressControl("Record");
  await advanceTime(12_000);

  expect(screen.getByRole("button", { name: "Play recording" })).toBeOnTheScreen();
  expect(screen.getByRole("timer")).toHaveTextContent("0:10 / 0:10");
});

test("refuses a recording under 1 second", async () => {
  await renderApp(device, FORM_URL);

  await recordClip(400);

  expect(screen.getByText(/Record for at least 1 second/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test.each([
  [2000, "second"],
  [400, "first"],
])("after re-recording for %i ms, sends the %s recording", async (durationMs, recordingText) => {
  await renderApp(device, FORM_URL);
  await recordClip();

  device.storage.set(RECORDER_CACHE_URI, new Blob(["second"]));
  await recordClip(durationMs, "Re-record");
  await submitForm();

  expect(server.uploads).toMatchObject([{ recordingText }]);
});

test("plays a new recording from the loudspeaker, also in silent mode", async () => {
  await renderApp(device, FORM_URL);
  await recordClip();

  await pressControl("Play recording");

  expect(await device.storage.get(getPlayingPreviewUri()).text()).toBe("first");
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
  );
});

test("leaves the recording mode when the user goes back while recording", async () => {
  await renderApp(device, FORM_URL);
  await pressControl("Record");

  await pressControl("Back");

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
});

test("stops and keeps the recording when the app goes to the background", async () => {
  await renderApp(device, FORM_URL);
  await pressControl("Record");
  await advanceTime(3000);

  await setAppState("background");
  await advanceTime(5000);

  expect(screen.getByRole("timer")).toHaveTextContent("0:03 / 0:10");
});

test("delivers a queued recording after the OS clears the cache directory", async () => {
  setOnline(false);
  await renderApp(device, FORM_URL);
  await recordClip();
  await submitForm();

  device.storage.delete(RECORDER_CACHE_URI);
  await restartApp(device);
  act(() => setOnline(true));
  await advanceTime(100);

  expect(server.uploads).toMatchObject([{ recordingText: "first" }]);
});

test("keeps the recording of a draft when the app is terminated", async () => {
  await renderApp(device, FORM_URL);
  await recordClip();

  await restartApp(device, FORM_URL);
  await submitForm();

  expect(server.uploads).toMatchObject([{ recordingText: "first" }]);
});

test("deletes the file of a discarded recording at the next launch", async () => {
  await renderApp(device, FORM_URL);
  await recordClip();
  await pressControl("Delete recording");

  await restartApp(device);

  expect(await device.files.listFiles("recordings")).toEqual([]);
});

test("reports a recording that cannot be stored", async () => {
  jest.spyOn(device.files, "importFile").mockRejectedValue(new Error("No space left on device"));
  await renderApp(device, FORM_URL);

  await recordClip();

  expect(screen.getByText(/Recording failed/)).toBeOnTheScreen();
});

test("explains a denied microphone", async () => {
  await renderApp(device, FORM_URL);

  await denyMicrophone();

  expect(await screen.findByText(/Recording needs access to the microphone/)).toBeOnTheScreen();
});

test("sends a new word without audio when the microphone is denied", async () => {
  await renderApp(device, "/contribution/new_word");
  await denyMicrophone();

  fireEvent.changeText(screen.getByLabelText("Zazaki word"), "pird");
  await advanceTime(0);
  await submitForm();

  expect(server.uploads).toMatchObject([{ headword: "pird", recordingText: null }]);
});

test("sends a written pronunciation as a correction when the microphone is denied", async () => {
  await renderApp(device, FORM_URL);
  await denyMicrophone();

  fireEvent.changeText(screen.getByLabelText("Comment (optional)"), "The last letter is silent");
  await advanceTime(0);
  await submitForm();

  expect(server.uploads).toMatchObject([{ kind: "correction", entryId: "dewe", message: "The last letter is silent" }]);
});
