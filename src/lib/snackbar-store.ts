import { AccessibilityInfo } from "react-native";
import { create } from "zustand";
import { i18n } from "./i18n/i18n";
import { logError } from "./log";

export interface Snackbar {
  message: string;
  action?: { label: string; onPress: () => void };
}

interface SnackbarState {
  snackbar: Snackbar | null;
  /** The mounted hosts, oldest first. The last one displays the snackbar. */
  hostIds: string[];
}

export const useSnackbarStore = create<SnackbarState>(() => ({ snackbar: null, hostIds: [] }));

export function showSnackbar(snackbar: Snackbar): void {
  useSnackbarStore.setState({ snackbar });
  AccessibilityInfo.announceForAccessibility(snackbar.message);
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ snackbar: null });
}

/** Logs `error` and tells the user that their action failed. */
export function showFailure(error: unknown): void {
  logError(error);
  showSnackbar({ message: i18n.t("common.actionFailed") });
}
