import { setStringAsync } from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import noop from "lodash/noop";
import type { SharingService } from "@/src/lib/services/sharing-service";
import { showSnackbar } from "@/src/lib/snackbar-store";

const FILE_NAMES = { "image/png": "cekuye-result.png", "application/json": "cekuye-backup.json" };

/** Shares text through the clipboard and files as browser downloads. */
export const previewSharingService: SharingService = {
  async shareText(text) {
    await setStringAsync(text);
    showSnackbar({ message: "Preview: the shared text is on the clipboard." });
  },

  async shareFile(uri, mimeType) {
    Object.assign(document.createElement("a"), { href: uri, download: FILE_NAMES[mimeType] }).click();
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file === undefined ? null : { sizeBytes: file.size, readText: () => file.text(), deleteCopy: noop };
  },
};
