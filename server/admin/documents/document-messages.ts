import mapValues from "lodash/mapValues";
import type { ZodError } from "zod";
import { COMMON_MESSAGES } from "@/server/admin/common-messages";
import { getFormErrors } from "@/server/admin/form-errors";
import { defineMessages } from "@/server/admin/localization";
import type { Language } from "@/server/admin/page-context";
import type { FieldTexts } from "./document-form-state";

export const DOCUMENT_MESSAGES = defineMessages({
  tr: {
    preview: "Önizleme",
    showPreview: "Önizle",
    emptyPreview: "Uygulamada nasıl görüneceğine bakmak için formu doldurup Önizle’ye bas.",
    unsaved: "Önizleme yenilendi. Değişikliklerin henüz kaydedilmedi.",
    saved: "Kaydedildi. Bir sonraki sürümle uygulamaya ulaşır.",
    deleted: "Silindi.",
    restored: "Geri getirildi.",
    restore: "Geri getir",
    deletedItems: "Silinenler",
    deletedNotice: "Bu kayıt silinmiş; geri getirmezsen sonraki sürümlerde yer almaz.",
    lastChange: "Son değişiklik",
    conflict: (editorName: string) =>
      `Kaydedilmedi: sen düzenlerken bu kayıt değişti (${editorName}). Yazdıkların formda duruyor. Kayıtlı hâliyle karşılaştır; yeniden kaydedersen seninki geçerli olur.`,
    storedVersion: "Kayıtlı hâli",
    staleAction: "Bu kayıt az önce değişti, işlem yapılmadı. Son hâline bakıp yeniden dene.",
    loadContent: "Hazır içeriği yükle",
  },
  en: {
    preview: "Preview",
    showPreview: "Preview",
    emptyPreview: "Fill in the form and press Preview to see how it will look in the app.",
    unsaved: "The preview is up to date. Your changes are not saved yet.",
    saved: "Saved. It reaches the app with the next release.",
    deleted: "Deleted.",
    restored: "Restored.",
    restore: "Restore",
    deletedItems: "Deleted",
    deletedNotice: "This item is deleted. Unless you restore it, later releases will not contain it.",
    lastChange: "Last change",
    conflict: (editorName) =>
      `Not saved: this item changed while you were editing (${editorName}). Your text is still in the form. Compare it with the saved version; saving again replaces that with yours.`,
    storedVersion: "Saved version",
    staleAction: "This item has just changed, so nothing was done. Check it and try again.",
    loadContent: "Load the starter content",
  },
});

/** Returns the standard sentence for the first issue of each invalid field. */
export function describeIssues(error: ZodError | undefined, language: Language): FieldTexts {
  const { fieldIssues } = COMMON_MESSAGES[language];
  return error === undefined ? {} : mapValues(getFormErrors(error), (code) => code && fieldIssues[code]);
}
