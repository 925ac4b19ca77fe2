import { FileMode, type File } from "expo-file-system";

/** Of the end-of-central-directory record with no comment, which the server writes last. */
const END_RECORD_BYTES = 22;
const END_RECORD_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];

/** A streamed reply has no length, so behind a proxy a cut one can look like a whole one. */
export function isCompleteZip(file: File): boolean {
  if (file.size < END_RECORD_BYTES) return false;
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = file.size - END_RECORD_BYTES;
    const signature = handle.readBytes(END_RECORD_SIGNATURE.length);
    return END_RECORD_SIGNATURE.every((byte, index) => signature[index] === byte);
  } finally {
    handle.close();
  }
}
