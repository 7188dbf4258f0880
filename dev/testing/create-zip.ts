import { buffer } from "node:stream/consumers";
import { ZipFile } from "yazl";

export function createZip(contentsByName: Record<string, string | Buffer>): Promise<Buffer> {
  const zip = new ZipFile();
  for (const [name, content] of Object.entries(contentsByName)) {
    zip.addBuffer(Buffer.from(content), name, { compress: false });
  }
  zip.end();
  return buffer(zip.outputStream);
}
