import { act, screen, userEvent } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { router } from "expo-router";
import { emitPlaybackStatus, fakeAudioPlayer, setAudioModeAsync } from "@/dev/testing/fake-audio-player";
import { advanceTime, pressControl, renderApp, restartApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";
import { buildTestAudio, fetchWithoutResponse, publishRelease } from "@/dev/testing/test-release";
import { computeAudioId } from "@/server/audio/convert-audio";
import { setRecordingAudioMode } from "./audio-mode";

const deweClip = Buffer.from("recording of dewe");
const pirdClip = Buffer.from("recording of pird");
// It makes the zip span two ranges.
const longClip = Buffer.alloc(3_000_000);
const entries = [
  createEntry("dewe", "köy", { audioId: computeAudioId(deweClip) }),
  createEntry("pird", "köprü", { audioId: computeAudioId(pirdClip) }),
  createEntry("nan", "ekmek"),
];

let audio;
let newerAudio;
let device;
let release;

beforeAll(async () => {
  audio = await buildTestAudio([deweClip, pirdClip, longClip]);
  newerAudio = await buildTestAudio([deweClip, pirdClip]);
});

beforeEach(() => {
  fakeAudioPlayer.replace.mockClear();
  fakeAudioPlayer.play.mockClear();
  fakeAudioPlayer.pause.mockClear();
  device = createTestDevice({ entries });
  release = publishRelease(device, { entries }, audio);
});

function disconnectDevice() {
  device.fetch.mockRejectedValue(new Error("Network request failed"));
}

async function pressPlay(name = "Play dewe") {
  await pressControl(name);
  await advanceTime(100);
}

function readPlayedClips() {
  return Promise.all(fakeAudioPlayer.replace.mock.calls.map(([{ uri }]) => device.storage.get(uri).text()));
}

test("shows no play button for an entry without a recording", async () => {
  await renderApp(device, "/entry/nan");
  await screen.findByText("ekmek");

  expect(screen.queryByRole("button", { name: /^Play/ })).not.toBeOnTheScreen();
});

describe("the play button", () => {
  beforeEach(() => renderApp(device, "/entry/dewe"));

  test("streams the recording", async () => {
    await pressPlay();

    expect(await readPlayedClips()).toEqual(["recording of dewe"]);
    expect(fakeAudioPlayer.play).toHaveBeenCalledTimes(1);
  });

  test("plays from the loudspeaker in silent mode, also after a recording", async () => {
    await setRecordingAudioMode();

    await pressPlay();

    expect(setAudioModeAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ playsInSilentMode: true, allowsRecording: false, shouldRouteThroughEarpiece: false }),
    );
  });

  test("is busy while the clip loads", async () => {
    device.fetch.mockImplementation(fetchWithoutResponse);

    await pressPlay();

    expect(screen.getByRole("button", { name: "Stop dewe" })).toBeBusy();
  });

  test("stops the clip on a second tap", async () => {
    await pressPlay();

    await pressControl("Stop dewe");

    expect(fakeAudioPlayer.pause).toHaveBeenCalledTimes(1);
  });

  test("is ready again when the clip ends", async () => {
    await pressPlay();

    act(() => emitPlaybackStatus({ didJustFinish: true }));

    expect(screen.getByRole("button", { name: "Play dewe" })).toBeOnTheScreen();
  });

  test("drops a slow clip when another one is requested", async () => {
    await advanceTime(100);
    device.fetch.mockImplementationOnce(
      (url) => new Promise((resolve) => setTimeout(resolve, 5000, release.fetch(url))),
    );
    await pressPlay();

    await act(async () => router.push("/entry/pird"));
    await pressPlay("Play pird");
    await advanceTime(6000);

    expect(await readPlayedClips()).toEqual(["recording of pird"]);
  });

  test("says that audio needs a connection or the audio pack", async () => {
    disconnectDevice();

    await pressPlay();

    expect(screen.getByText("Audio needs a connection or the audio pack")).toBeOnTheScreen();
  });

  test("says that a recording was withdrawn", async () => {
    release.filesByUrl.clear();

    await pressPlay();

    expect(screen.getByText("This recording is no longer available.")).toBeOnTheScreen();
  });

  test("offers a retry after an error of the player", async () => {
    await pressPlay();
    await act(async () => emitPlaybackStatus({ error: "Source error" }));

    await pressPlay("Retry playing dewe");

    expect(fakeAudioPlayer.play).toHaveBeenCalledTimes(2);
  });

  test("plays a clip offline that was heard before a restart", async () => {
    await pressPlay();
    disconnectDevice();
    await restartApp(device, "/entry/dewe");

    await pressPlay();

    expect(fakeAudioPlayer.play).toHaveBeenCalledTimes(2);
  });
});

describe("the audio pack", () => {
  beforeEach(async () => {
    await renderApp(device, "/settings");
    await screen.findByText("Download (3 MB)");
    await pressControl("Audio pack");
  });

  // The Settings row has the same text, but no label.
  async function pressDownload() {
    await userEvent.press(await screen.findByLabelText(/^Download \(/));
  }

  async function installAudioPack() {
    await pressDownload();
    await screen.findByText(/^Installed/);
  }

  async function cancelAfterFirstRange() {
    device.fetch.mockImplementationOnce(release.fetch).mockImplementationOnce(release.fetch);
    device.fetch.mockImplementationOnce(fetchWithoutResponse);
    await pressDownload();
    await screen.findByText("2 MB / 3 MB");
    await pressControl("Cancel");
  }

  function listAudioPaths() {
    return [...device.storage.keys()].filter((path) => path.startsWith("audio"));
  }

  test("plays its clips offline after a restart", async () => {
    await installAudioPack();
    disconnectDevice();
    await restartApp(device, "/entry/pird");

    await pressPlay("Play pird");

    expect(await readPlayedClips()).toEqual(["recording of pird"]);
  });

  test("adds to the storage that Settings shows", async () => {
    await installAudioPack();

    expect(await screen.findByText(/^3\.\d MB$/)).toBeOnTheScreen();
  });

  test("resumes a cancelled download", async () => {
    await cancelAfterFirstRange();

    await pressControl("Download the rest (1 MB)");

    expect(await screen.findByText("Installed (3 MB)")).toBeOnTheScreen();
  });

  test.each([
    ["Remove the audio pack", installAudioPack],
    ["Delete the partial download", cancelAfterFirstRange],
  ])("frees its storage through “%s”", async (buttonName, downloadFiles) => {
    await downloadFiles();

    await pressControl(buttonName);
    await pressControl("Remove");
    await advanceTime(100);

    expect(listAudioPaths()).toEqual([]);
    expect(screen.getByLabelText("Download (3 MB)")).toBeOnTheScreen();
  });

  test("is rejected when the zip is truncated", async () => {
    release.manifest.audioPack.sizeBytes -= 10;
    release.filesByUrl.set(audio.zipUrl, audio.zipBytes.subarray(0, -10));

    await pressDownload();

    expect(await screen.findByText(/The file arrived damaged/)).toBeOnTheScreen();
    expect(listAudioPaths()).toEqual([]);
  });

  test("is replaced by the newer pack that Settings offers", async () => {
    await installAudioPack();
    publishRelease(device, { entries }, newerAudio);
    jest.setSystemTime(addDays(new Date(), 2));
    await restartApp(device, "/settings");

    await pressControl("Update (1 kB)");
    await installAudioPack();

    expect(listAudioPaths()).toEqual([newerAudio.zipUrl.replace("/audio/", "audio-pack/")]);
  });
});

test("says so when the release has no recordings", async () => {
  publishRelease(device, { entries });
  await renderApp(device, "/settings");

  await pressControl("Audio pack");

  expect(await screen.findByText("This version of the dictionary has no recordings yet.")).toBeOnTheScreen();
});
