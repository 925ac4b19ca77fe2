import { createTooMuchContentError } from "@rubrica/clinical/patientSheets";
import { createTextCollector } from "./cellText";
import type { WorkbookArchive } from "./workbookArchive";

const MAX_STRING_COUNT = 1_000_000;
const MAX_TEXT_BYTES = 20 * 1024 * 1024;

/** Throws for an index that the workbook lacks. */
export type GetSharedString = (index: number) => string;

/** The strings are one block of UTF-8, which takes under half the memory of an array of them. */
export async function readSharedStrings(
  archive: WorkbookArchive,
  path: string | undefined,
): Promise<GetSharedString> {
  // Memory is taken only as it is written to.
  const bytes = Buffer.alloc(path ? MAX_TEXT_BYTES : 0);
  const offsets = new Uint32Array(path ? MAX_STRING_COUNT + 1 : 0);
  let stringCount = 0;
  let byteCount = 0;

  function addString(text: string): void {
    if (stringCount === MAX_STRING_COUNT || byteCount + Buffer.byteLength(text) > bytes.length) {
      throw createTooMuchContentError();
    }
    byteCount += bytes.write(text, byteCount);
    stringCount += 1;
    offsets[stringCount] = byteCount;
  }

  if (path) {
    const collector = createTextCollector();
    await archive.parsePart(path, {
      ...collector,
      onCloseTag(name) {
        collector.onCloseTag(name);
        if (name === "si") addString(collector.takeText());
      },
    });
  }

  return (index) => {
    if (!Number.isInteger(index) || index < 0 || index >= stringCount) {
      throw new Error(`Shared string index ${index} is not below the count of ${stringCount}`);
    }
    return bytes.toString("utf8", offsets[index], offsets[index + 1]);
  };
}
