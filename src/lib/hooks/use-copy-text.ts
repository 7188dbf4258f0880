import { useMutation } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { showSnackbar } from "@/src/lib/snackbar-store";

/** Returns a function that copies `text` to the clipboard and confirms it in a snackbar. */
export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  return useMutation({
    mutationFn: (text: string) => setStringAsync(text),
    onSuccess: () => showSnackbar({ message: t("common.copied") }),
  }).mutate;
}
