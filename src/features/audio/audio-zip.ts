import type { ByteRange, FileService, StoredFile } from "@/src/lib/services/file-service";

/*
 * The server writes uncompressed entries, sorted by names of equal length. The zip's central directory is therefore a
 * sorted array of fixed-size records, and a binary search finds a clip. A general zip library would parse all
 * 20,000 records first, which blocks the screen.
 */

// Record sizes and field offsets from PKWARE's APPNOTE.TXT, section 4.3.
const END_RECORD = { signature: 0x06054b50, size: 22, directorySize: 12, directoryOffset: 16 };
const DIRECTORY_RECORD = { signature: 0x02014b50, size: 46, dataSize: 20, nameLength: 28, headerOffset: 42 };
const LOCAL_HEADER = { signature: 0x04034b50, size: 30, nameLength: 26 };

type ByteReader = (range: ByteRange) => Promise<Uint8Array<ArrayBuffer>>;

interface AudioZip {
  readBytes: ByteReader;
  directoryOffset: number;
  recordSize: number;
  clipCount: number;
}

/** Rejects when `file` is truncated or is not an audio pack. */
export async function openAudioZip(files: Pick<FileService, "readBytes">, file: StoredFile): Promise<AudioZip> {
  const readBytes: ByteReader = (range) => files.readBytes(file.path, range);
  const endRecord = await readRecord(readBytes, END_RECORD, file.sizeBytes - END_RECORD.size);
  const directoryOffset = endRecord.getUint32(END_RECORD.directoryOffset, true);
  const directorySize = endRecord.getUint32(END_RECORD.directorySize, true);
  const recordSize = getRecordSize(await readRecord(readBytes, DIRECTORY_RECORD, directoryOffset), DIRECTORY_RECORD);
  if (directorySize % recordSize !== 0) {
    throw new Error(`Zip records differ in size: directorySize=${directorySize}, recordSize=${recordSize}`);
  }
  return { readBytes, directoryOffset, recordSize, clipCount: directorySize / recordSize };
}

/** Returns null when `zip` has no clip with `audioId`. */
export async function readZipClip(zip: AudioZip, audioId: string): Promise<Uint8Array<ArrayBuffer> | null> {
  const record = await findDirectoryRecord(zip, `${audioId}.mp3`);
  if (record === null) {
    return null;
  }
  const headerOffset = record.getUint32(DIRECTORY_RECORD.headerOffset, true);
  const headerSize = getRecordSize(await readRecord(zip.readBytes, LOCAL_HEADER, headerOffset), LOCAL_HEADER);
  return zip.readBytes({
    offset: headerOffset + headerSize,
    length: record.getUint32(DIRECTORY_RECORD.dataSize, true),
  });
}

async function findDirectoryRecord(zip: AudioZip, name: string): Promise<DataView | null> {
  let startIndex = 0;
  let endIndex = zip.clipCount;
  while (startIndex < endIndex) {
    const index = Math.floor((startIndex + endIndex) / 2);
    const offset = zip.directoryOffset + index * zip.recordSize;
    const nameBytes = await zip.readBytes({ offset: offset + DIRECTORY_RECORD.size, length: name.length });
    const recordName = String.fromCharCode(...nameBytes);
    if (recordName === name) {
      return readRecord(zip.readBytes, DIRECTORY_RECORD, offset);
    }
    if (recordName < name) {
      startIndex = index + 1;
    } else {
      endIndex = index;
    }
  }
  return null;
}

async function readRecord(
  readBytes: ByteReader,
  layout: { signature: number; size: number },
  offset: number,
): Promise<DataView> {
  const bytes = await readBytes({ offset, length: layout.size });
  const record = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const signature = record.getUint32(0, true);
  if (signature !== layout.signature) {
    throw new Error(`Zip signature mismatch: offset=${offset}, expected=${layout.signature}, actual=${signature}`);
  }
  return record;
}

/** Includes the name and the extra field, whose lengths are adjacent in the record. */
function getRecordSize(record: DataView, layout: { size: number; nameLength: number }): number {
  return layout.size + record.getUint16(layout.nameLength, true) + record.getUint16(layout.nameLength + 2, true);
}
