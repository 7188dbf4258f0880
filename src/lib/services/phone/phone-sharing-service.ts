import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { SharingService } from "../sharing-service";

const UNIFORM_TYPE_IDENTIFIERS = { "image/png": "public.png", "application/json": "public.json" };

export const phoneSharingService: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),

  async pickFile() {
    // No type filter: messaging apps and cloud drives often label a JSON file as a generic binary file.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (asset === undefined) {
      return null;
    }
    const file = new File(asset.uri);
    return { sizeBytes: file.size, readText: () => file.text(), deleteCopy: () => file.delete() };
  },
};
