import { defineMessages, formatNumber } from "@/server/admin/localization";
import { formatSize } from "@/server/admin/format-size";
import type { LexiconFileErrorCode, LexiconFileErrorDetails } from "@/server/import/lexicon-file-error";
import type { RowErrorCode } from "@/server/import/row-error";
import { MAX_TABLE_BYTES, MAX_TABLE_ROWS } from "@/server/import/table";
import { TRANSFER_MESSAGES } from "./transfer-messages";

type FailureMessages = Record<
  LexiconFileErrorCode | "not_installed" | "interrupted" | "unexpected",
  (details: Required<LexiconFileErrorDetails>) => string
>;

export const IMPORT_ERROR_MESSAGES = defineMessages<{
  failures: FailureMessages;
  causes: Record<RowErrorCode, string>;
}>({
  tr: {
    failures: {
      unsupported_format: () => TRANSFER_MESSAGES.tr.uploadErrors.unsupported_format,
      file_too_large: () =>
        `Tablo ${formatSize(MAX_TABLE_BYTES, "tr")} sınırını aşıyor. Parçalara bölüp sırayla yükle.`,
      too_many_rows: () =>
        `Tablo ${formatNumber(MAX_TABLE_ROWS, "tr")} satır sınırını aşıyor. Parçalara bölüp sırayla yükle.`,
      invalid_encoding: () =>
        "Dosyadaki harfler bu kodlamayla okunamıyor. Başka bir kodlama seç ya da tabloyu XLSX olarak kaydedip yeniden yükle.",
      unclosed_quote: ({ line }) => `${line}. satırda açılan tırnak (") kapanmıyor. Düzeltip dosyayı yeniden yükle.`,
      invalid_workbook: () =>
        "Excel dosyası açılamadı; bozuk ya da parolalı olabilir. Yeniden XLSX olarak kaydedip yükle.",
      no_rows: () => "Dosyada hiç madde satırı yok.",
      missing_column: () => "Hangi sütunun Zazaca, hangisinin Türkçe olduğunu seç. Öbür alanlar isteğe bağlı.",
      duplicate_column: ({ value }) =>
        `Şu sütunlar aynı alana uyuyor: ${value}. Birini seç; adları aynıysa dosyada birinin adını değiştir.`,
      ambiguous_gender: ({ value }) =>
        `Cins sütunundaki harfler (${value}) tek bir anlama gelmiyor: m, n’nin yanında dişil (makî), f’nin yanında erildir. Harflerin yerine eril ve dişil yazıp dosyayı yeniden yükle.`,
      invalid_archive: () => "Zip açılamadı; bozuk, eksik ya da parolalı olabilir. Yeniden sıkıştırıp yükle.",
      archive_table_count: ({ value }) =>
        `Zip’te tek bir tablo (XLSX, CSV ya da TSV) olmalı. Bulunan tablo sayısı: ${value}.`,
      not_installed: () => "Sesleri dönüştüren ffmpeg sunucuda kurulu değil. Sunucuyu yöneten kişiye haber ver.",
      interrupted: () => "Önizleme yarıda kesildi. Sözlük değişmedi; yeniden dene.",
      unexpected: () =>
        "Önizleme hazırlanamadı. Sözlük değişmedi; yeniden dene, olmazsa sunucuyu yöneten kişiye haber ver.",
    },
    causes: {
      required: "Bu hücre boş olamaz.",
      too_long: "Metin çok uzun.",
      no_letters: "Metinde hiç harf yok.",
      garbled_text: "Harfler yanlış bir kodlama yüzünden bozulmuş.",
      list_separator: "Metinde | olamaz.",
      extra_cells: "Satırda başlıktan fazla hücre var. Virgül içeren metni tırnak içine al.",
      formula_error: "Tablo programı bu hücreyi formül sanmış. Metni başına ' koyarak yeniden yaz.",
      invalid_id: "Kimlikte yalnızca a–z, rakam, - ve _ olabilir.",
      invalid_revision: "Revizyon, dışa aktarılan dosyadaki sayı olmalı.",
      unknown_type: "Bu tür tanınmıyor. Ad, fiil, sıfat, zarf gibi bir tür yaz.",
      unknown_gender: "Bu cins tanınmıyor. Eril, dişil ya da çoğul yaz.",
      invalid_flag: "Evet ya da hayır yaz veya boş bırak.",
      missing_audio: "Bu ses dosyası zip’te yok.",
      invalid_audio: "Bu ses dosyası çalınamıyor.",
      audio_too_large: "Bu ses dosyası çok büyük ya da çok uzun.",
      inconsistent_entry: "Aynı kimliği taşıyan önceki satırda başka bir değer var.",
      invalid_sibling: "Aynı kimliği taşıyan başka bir satır hatalı.",
      stale_revision: "Bu madde, dosya dışa aktarıldıktan sonra değişti. Yeniden dışa aktar.",
      id_taken: "Bu kimlik başka bir maddenin. Kimliği boş bırak; sütun sıra numarasıysa onu içe aktarma.",
      ambiguous_entry: "Bu satır birden çok maddeye uyuyor. Türünü, cinsini ya da kimliğini yaz.",
    },
  },
  en: {
    failures: {
      unsupported_format: () => TRANSFER_MESSAGES.en.uploadErrors.unsupported_format,
      file_too_large: () =>
        `The table exceeds ${formatSize(MAX_TABLE_BYTES, "en")}. Split it and upload the parts in turn.`,
      too_many_rows: () =>
        `The table exceeds ${formatNumber(MAX_TABLE_ROWS, "en")} rows. Split it and upload the parts in turn.`,
      invalid_encoding: () =>
        "The letters in the file cannot be read in this encoding. Choose another one, or save the table as XLSX and upload it again.",
      unclosed_quote: ({ line }) =>
        `A quote (") that opens in row ${line} is not closed. Correct it and upload the file again.`,
      invalid_workbook: () =>
        "The Excel file could not be opened; it may be damaged or have a password. Save it as XLSX and upload it again.",
      no_rows: () => "The file has no entry rows.",
      missing_column: () => "Choose which column is Zazaki and which is Turkish. The other fields are optional.",
      duplicate_column: ({ value }) =>
        `These columns match the same field: ${value}. Choose one; if their names are equal, rename one in the file.`,
      ambiguous_gender: ({ value }) =>
        `The letters in the gender column (${value}) are ambiguous: m is feminine (makî) beside n, but masculine beside f. Replace them with masculine and feminine, and upload the file again.`,
      invalid_archive: () =>
        "The zip could not be opened; it may be damaged, incomplete or have a password. Create it again and upload it.",
      archive_table_count: ({ value }) =>
        `The zip must contain exactly one table (XLSX, CSV or TSV). Tables found: ${value}.`,
      not_installed: () => "The server lacks ffmpeg, which converts the audio. Tell whoever runs the server.",
      interrupted: () => "The preview was interrupted. The dictionary has not changed; try again.",
      unexpected: () =>
        "The preview could not be prepared. The dictionary has not changed; try again, then tell whoever runs the server.",
    },
    causes: {
      required: "This cell must not be empty.",
      too_long: "The text is too long.",
      no_letters: "The text has no letters.",
      garbled_text: "A wrong encoding has garbled the letters.",
      list_separator: "The text must not contain |.",
      extra_cells: "The row has more cells than the header. Put quotes around text that contains a comma.",
      formula_error: "The spreadsheet took this cell for a formula. Type the text again with ' in front.",
      invalid_id: "An id has only a–z, digits, - and _.",
      invalid_revision: "The revision must be the number from the exported file.",
      unknown_type: "This type is not known. Write one such as noun, verb, adjective or adverb.",
      unknown_gender: "This gender is not known. Write masculine, feminine or plural.",
      invalid_flag: "Write yes or no, or leave it empty.",
      missing_audio: "This audio file is not in the zip.",
      invalid_audio: "This audio file cannot be played.",
      audio_too_large: "This audio file is too large or too long.",
      inconsistent_entry: "An earlier row with the same id has another value.",
      invalid_sibling: "Another row with the same id is invalid.",
      stale_revision: "This entry changed after the file was exported. Export it again.",
      id_taken: "This id belongs to another entry. Leave it empty, or ignore the column if it holds row numbers.",
      ambiguous_entry: "This row matches several entries. Give it a type, a gender or an id.",
    },
  },
});
