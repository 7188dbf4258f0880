import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { renderRouter } from "expo-router/testing-library";
import { hide } from "expo-splash-screen";
import { advanceTime, pressControl, renderApp } from "@/dev/testing/render-app";
import { createTestDevice } from "@/dev/testing/test-device";
import { createEntry } from "@/dev/testing/test-pack";
import { ServicesContext } from "@/src/lib/services/services";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

const entries = [createEntry("dewe", "köy")];

beforeEach(() => {
  // React prints every error that a boundary catches.
  jest.spyOn(console, "error").mockReturnValue();
  hide.mockClear();
});

async function renderFailedLaunch() {
  const device = createTestDevice({ entries });
  jest.spyOn(device.databases, "openUserDatabase").mockRejectedValueOnce(new Error("disk I/O error"));
  renderRouter("./src/app", {
    wrapper: ({ children }) => <ServicesContext value={device}>{children}</ServicesContext>,
  });
  await screen.findByText("Something went wrong");
}

async function renderFailedRoute() {
  await renderApp(createTestDevice({ entries }), "/learn");
  await advanceTime(100);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error("disk I/O error"));
  await pressControl(/Reader/);
  await screen.findByText("Something went wrong");
}

describe("failed launch", () => {
  test("hides the splash screen", async () => {
    await renderFailedLaunch();

    expect(hide).toHaveBeenCalled();
  });

  test("opens the app on Retry", async () => {
    await renderFailedLaunch();

    await pressControl("Retry");

    expect(await screen.findByRole("searchbox")).toBeOnTheScreen();
  });

  test("copies a log that names the cause", async () => {
    await renderFailedLaunch();

    await pressControl("Copy the log");

    expect(await screen.findByText("Copied")).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenLastCalledWith(expect.stringContaining("disk I/O error"));
  });
});

describe("failed route", () => {
  test("opens the screen on Retry", async () => {
    await renderFailedRoute();

    await pressControl("Retry");

    expect(await screen.findByLabelText("Zazaki text")).toBeOnTheScreen();
  });

  test("returns to the previous screen on Back", async () => {
    await renderFailedRoute();

    await pressControl("Back");

    expect(await screen.findByRole("heading", { name: "Learn" })).toBeOnTheScreen();
  });
});
