// The records of PKWARE's APPNOTE.TXT, section 4.3, for entries that are deflated as a stream.

const SIGNATURES = {
  localHeader: 0x04034b50,
  dataDescriptor: 0x08074b50,
  centralHeader: 0x02014b50,
  zip64End: 0x06064b50,
  zip64Locator: 0x07064b50,
  end: 0x06054b50,
};
const DEFLATE_VERSION = 20;
const ZIP64_VERSION = 45;
/** Bit 3 puts the sizes after the content, and bit 11 marks the path as UTF-8. */
const FLAGS = (1 << 3) | (1 << 11);
const DEFLATE_METHOD = 8;
const ZIP64_EXTRA_TAG = 1;
const ZIP64_END_BYTES = 44;
/** In a field, these values refer the reader to the ZIP64 record. */
const MAX_UINT16 = 0xffff;
const MAX_UINT32 = 0xffffffff;

/** `modifiedAt` is stored as its local date and time. */
type EntryName = { path: string; modifiedAt: Date };

export type EntrySizes = { checksum: number; compressedBytes: number; uncompressedBytes: number };

type CentralDirectory = { entryCount: number; byteOffset: number; byteCount: number };

type Field = [byteCount: 2 | 4 | 8, value: number];

/** Throws for a value that does not fit, such as the size of one entry of over 4 GB. */
function packFields(...fields: Field[]): Buffer {
  const record = Buffer.alloc(fields.reduce((total, [byteCount]) => total + byteCount, 0));
  let offset = 0;
  for (const [byteCount, value] of fields) {
    offset =
      byteCount === 8
        ? record.writeBigUInt64LE(BigInt(value), offset)
        : record.writeUIntLE(value, offset, byteCount);
  }
  return record;
}

function packSizes({ checksum, compressedBytes, uncompressedBytes }: EntrySizes): Buffer {
  return packFields([4, checksum], [4, compressedBytes], [4, uncompressedBytes]);
}

/** The fields that an entry's two headers share, from the version up to the time. */
function packSharedFields(version: number, date: Date): Buffer {
  const dosTime = (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1);
  const dosDate =
    ((date.getFullYear() - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate();
  return packFields([2, version], [2, FLAGS], [2, DEFLATE_METHOD], [2, dosTime], [2, dosDate]);
}

export function packLocalHeader({ path, modifiedAt }: EntryName): Buffer {
  const name = Buffer.from(path);
  return Buffer.concat([
    packFields([4, SIGNATURES.localHeader]),
    packSharedFields(DEFLATE_VERSION, modifiedAt),
    packSizes({ checksum: 0, compressedBytes: 0, uncompressedBytes: 0 }),
    packFields([2, name.length], [2, 0]),
    name,
  ]);
}

export function packDataDescriptor(sizes: EntrySizes): Buffer {
  return Buffer.concat([packFields([4, SIGNATURES.dataDescriptor]), packSizes(sizes)]);
}

/** `byteOffset` is that of the entry's local header. */
export function packCentralHeader(
  { path, modifiedAt }: EntryName,
  sizes: EntrySizes,
  byteOffset: number,
): Buffer {
  const name = Buffer.from(path);
  const isZip64 = byteOffset >= MAX_UINT32;
  const extra = isZip64 ? packFields([2, ZIP64_EXTRA_TAG], [2, 8], [8, byteOffset]) : packFields();
  return Buffer.concat([
    packFields([4, SIGNATURES.centralHeader], [2, ZIP64_VERSION]),
    packSharedFields(isZip64 ? ZIP64_VERSION : DEFLATE_VERSION, modifiedAt),
    packSizes(sizes),
    packFields([2, name.length], [2, extra.length]),
    // No comment, disk number or attributes.
    packFields([2, 0], [2, 0], [2, 0], [4, 0]),
    packFields([4, Math.min(byteOffset, MAX_UINT32)]),
    name,
    extra,
  ]);
}

function packZip64End({ entryCount, byteOffset, byteCount }: CentralDirectory): Buffer {
  return Buffer.concat([
    packFields(
      [4, SIGNATURES.zip64End],
      [8, ZIP64_END_BYTES],
      [2, ZIP64_VERSION],
      [2, ZIP64_VERSION],
    ),
    packFields([4, 0], [4, 0], [8, entryCount], [8, entryCount], [8, byteCount], [8, byteOffset]),
    packFields([4, SIGNATURES.zip64Locator], [4, 0], [8, byteOffset + byteCount], [4, 1]),
  ]);
}

/** What follows the central directory. Its zeros are disk numbers and the comment's length. */
export function packEnd(directory: CentralDirectory): Buffer {
  const entryCount = Math.min(directory.entryCount, MAX_UINT16);
  const byteOffset = Math.min(directory.byteOffset, MAX_UINT32);
  const end = Buffer.concat([
    packFields([4, SIGNATURES.end], [2, 0], [2, 0], [2, entryCount], [2, entryCount]),
    packFields([4, directory.byteCount], [4, byteOffset], [2, 0]),
  ]);
  const isZip64 = entryCount === MAX_UINT16 || byteOffset === MAX_UINT32;
  return isZip64 ? Buffer.concat([packZip64End(directory), end]) : end;
}
