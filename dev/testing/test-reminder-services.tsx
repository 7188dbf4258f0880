import { createFakeNotificationService, type FakeNotificationService } from "@/dev/fakes/fake-notification-service";
import type { TimePickerProps } from "@/src/lib/services/reminder-services";

export interface TestReminderServices {
  notifications: FakeNotificationService;
  /** Renders nothing. A test selects a time through the props of its last call. */
  TimePicker: jest.Mock<null, [TimePickerProps]>;
}

export function createTestReminderServices(): TestReminderServices {
  return { notifications: createFakeNotificationService(), TimePicker: jest.fn<null, [TimePickerProps]>(() => null) };
}
