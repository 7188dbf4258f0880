import { defineMessages, formatNumber } from "@/server/admin/localization";
import { formatSize } from "@/server/admin/format-size";
import { MAX_AUDIO_FILE_BYTES } from "@/server/audio/convert-audio";
import type { ImportStatus } from "@/server/import/staging/import-types";
import { MAX_TABLE_BYTES, MAX_TABLE_ROWS } from "@/server/import/table";
import { MAX_ARCHIVE_BYTES, type UploadError } from "./upload-limits";

export const TRANSFER_MESSAGES = defineMessages({
  tr: {
    guideTitle: "Yazım kılavuzu ve takvim",
    guideDescription:
      "Hazır yazım kılavuzunu, ay ve gün adlarını ve özel günleri yükle. Hepsini sonra düzenleyebilirsin.",
    loadGuide: "Kılavuzu ve takvimi yükle",
    guideLoaded: "Yazım kılavuzu ve takvim yüklendi.",
    starterTitle: "Başlangıç sözlüğü",
    starterDescription:
      "Kendi tablon yoksa günlük kelimelerle başla. Yapay zekâ ile hazırlandı; ana dili Zazaca olan biri denetlemedi.",
    previewStarter: "Başlangıç sözlüğünü önizle",
    starterFileName: "başlangıç-sözlüğü.csv",
    importTitle: "İçe aktar",
    importDescription:
      "Bir tablo ya da tabloyla ses dosyalarını içeren bir zip seç. Sen önizlemeyi onaylayana kadar sözlük değişmez.",
    file: "Dosya",
    limits: `XLSX, CSV, TSV: en çok ${formatSize(MAX_TABLE_BYTES, "tr")} ve ${formatNumber(MAX_TABLE_ROWS, "tr")} satır. Zip: en çok ${formatSize(MAX_ARCHIVE_BYTES, "tr")}; her ses dosyası en çok ${formatSize(MAX_AUDIO_FILE_BYTES, "tr")}.`,
    upload: "Yükle ve önizle",
    uploading: "Dosya yükleniyor",
    uploadErrors: {
      no_file: "Önce bir dosya seç.",
      unsupported_format: "Bu dosya türü okunamıyor. Tabloyu XLSX ya da CSV olarak kaydet.",
      file_too_large: `Dosya çok büyük. Tablo en çok ${formatSize(MAX_TABLE_BYTES, "tr")}, zip en çok ${formatSize(MAX_ARCHIVE_BYTES, "tr")} olabilir; parçalara böl.`,
      connection_lost: "Yükleme tamamlanamadı. Dosyayı yeniden seçip bir daha dene.",
    } satisfies Record<UploadError, string>,
    exportTitle: "Dışa aktar",
    exportDescription:
      "Bütün sözlüğü Excel tablosu olarak indir. Düzeltip geri yüklediğinde yalnızca değiştirdiğin maddeler güncellenir; ses kayıtları yerinde kalır.",
    entryCount: (count: number) => `${formatNumber(count, "tr")} madde`,
    nothingToExport: "Sözlükte henüz madde yok.",
    exportHint: "Büyük bir sözlükte indirmenin başlaması birkaç saniye sürer.",
    download: "XLSX indir",
    downloadTemplate: "Boş tablo indir",
    historyTitle: "Son içe aktarmalar",
    historyHeaders: ["Dosya", "Durum", "Yeni", "Değişen", "Hatalı", "Kim", "Ne zaman"],
    statuses: {
      uploaded: "Tamamlanmadı",
      previewed: "Onay bekliyor",
      applied: "İçe aktarıldı",
      undone: "Geri alındı",
    } satisfies Record<ImportStatus, string>,
    formatTitle: "Tablo nasıl olmalı?",
    formatRules: [
      "Her anlam için bir satır yaz. Yalnızca Zazaca ve Türkçe sütunları zorunlu.",
      "Bir hücredeki birden çok yazımı, etiketi ya da kaynağı | ile ayır.",
      "Cinsi eril ya da dişil diye yaz. m ve n (makî, nêrî), m ve f, e ve d çiftleri ile çoğul için zh de okunur.",
      "Kimliği olmayan satırlar yalnızca ekler. Kimliği olan satırlar o maddenin alanlarını değiştirir.",
    ],
  },
  en: {
    guideTitle: "Spelling guide and calendar",
    guideDescription:
      "Load the bundled spelling guide, month and weekday names, and special days. You can edit them afterwards.",
    loadGuide: "Load the guide and calendar",
    guideLoaded: "The spelling guide and calendar were loaded.",
    starterTitle: "Starter lexicon",
    starterDescription:
      "Begin with everyday words if you have no table of your own. An AI model wrote them, and no Zazaki speaker has checked them.",
    previewStarter: "Preview the starter lexicon",
    starterFileName: "starter-lexicon.csv",
    importTitle: "Import",
    importDescription:
      "Choose a table, or a zip of a table and its audio files. The dictionary does not change until you confirm the preview.",
    file: "File",
    limits: `XLSX, CSV, TSV: up to ${formatSize(MAX_TABLE_BYTES, "en")} and ${formatNumber(MAX_TABLE_ROWS, "en")} rows. Zip: up to ${formatSize(MAX_ARCHIVE_BYTES, "en")}, with up to ${formatSize(MAX_AUDIO_FILE_BYTES, "en")} per audio file.`,
    upload: "Upload and preview",
    uploading: "Uploading the file",
    uploadErrors: {
      no_file: "Choose a file first.",
      unsupported_format: "This kind of file cannot be read. Save the table as XLSX or CSV.",
      file_too_large: `The file is too large. A table can have ${formatSize(MAX_TABLE_BYTES, "en")} and a zip ${formatSize(MAX_ARCHIVE_BYTES, "en")}; split it into parts.`,
      connection_lost: "The upload did not finish. Choose the file and try again.",
    },
    exportTitle: "Export",
    exportDescription:
      "Download the whole dictionary as an Excel table. When you correct it and import it again, only the entries you changed are updated, and recordings stay.",
    entryCount: (count) => `${formatNumber(count, "en")} ${count === 1 ? "entry" : "entries"}`,
    nothingToExport: "The dictionary has no entries yet.",
    exportHint: "With a large dictionary, the download takes a few seconds to start.",
    download: "Download XLSX",
    downloadTemplate: "Download an empty table",
    historyTitle: "Recent imports",
    historyHeaders: ["File", "Status", "New", "Changed", "Invalid", "Who", "When"],
    statuses: { uploaded: "Not finished", previewed: "Awaiting confirmation", applied: "Imported", undone: "Undone" },
    formatTitle: "What should the table look like?",
    formatRules: [
      "Write one row per sense. Only the Zazaki and Turkish columns are required.",
      "Separate several variants, tags or sources in one cell with |.",
      "Write the gender as masculine or feminine. The pairs m and n (makî, nêrî), m and f, and e and d also work, as does zh for a plural.",
      "Rows without an id only add. Rows with an id replace that entry’s fields.",
    ],
  },
});
