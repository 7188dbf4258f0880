import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { AccessibilityInfo } from "react-native";
import { logError } from "@/src/lib/log";

const HAPTICS = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
} satisfies Record<string, () => Promise<void>>;

export function playHaptic(type: keyof typeof HAPTICS): void {
  HAPTICS[type]().catch(logError);
}

/** Reads `sentences` as one announcement, because a second announcement would interrupt the first. */
export function announceSentences(...sentences: string[]): void {
  AccessibilityInfo.announceForAccessibility(sentences.join(". "));
}
