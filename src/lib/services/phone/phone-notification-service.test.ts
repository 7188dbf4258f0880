import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createPhoneNotificationService } from "./phone-notification-service";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const response = { notification: { request: { content: { data: { entryId: "s0001" } } } } };

afterEach(() => jest.clearAllMocks());

test("schedules a date trigger on the reminder channel, with the entry id as data", async () => {
  const time = new Date("2027-01-10T09:00");

  await createPhoneNotificationService().scheduleNotification({
    id: "first",
    time,
    title: "pird",
    body: "köprü",
    entryId: "s0001",
  });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "first",
    content: { title: "pird", body: "köprü", sound: true, data: { entryId: "s0001" } },
    trigger: { type: "date", date: time, channelId: "daily-word" },
  });
});

test("creates the channel on Android only", async () => {
  await createPhoneNotificationService().setChannelName("Günün kelimesi");

  const expectedCalls = { android: [["daily-word", { name: "Günün kelimesi", importance: 5 }]], ios: [] };
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls[Platform.OS]);
});

test("presents a notification while the app is open", async () => {
  createPhoneNotificationService();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

test("reports a denied permission request", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, status: "denied" });

  expect(await createPhoneNotificationService().requestPermission()).toBe(false);
});

test("reports and clears the press that launched the app", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  createPhoneNotificationService().subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([["s0001"]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test("reports a press while the app runs", () => {
  const listener = jest.fn();
  createPhoneNotificationService().subscribeToPresses(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([["s0001"]]);
});
