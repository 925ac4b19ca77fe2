import { createTooMuchContentError } from "@rubrica/clinical/patientSheets";
import { decodeEntities } from "./parseXml";
import type { WorkbookArchive } from "./workbookArchive";

/** Above Excel's own limit of 65,490 cell formats. */
const MAX_STYLE_COUNT = 100_000;
/** Excel's limit. */
const MAX_FORMAT_LENGTH = 255;

/** The first and last ids of the built-in date and time formats, in ECMA-376 Part 1, 18.8.30. */
const DATE_FORMAT_ID_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
  [71, 81],
] as const;

// Quoted or escaped text, padding, a colour or locale in brackets, and the fraction of a second.
const FORMAT_LITERAL = /"[^"]*"|[\\_*].|\[[^\]]*\]|(?<=s)[.,]0+/gi;
const DATE_CODE = /[dmyhs]/i;
const NUMBER_CODE = /[0#?]|general|standard/i;

function isDateFormatCode(formatCode: string): boolean {
  const sections = formatCode.slice(0, MAX_FORMAT_LENGTH).replace(FORMAT_LITERAL, "").split(";");
  return sections.some((section) => DATE_CODE.test(section) && !NUMBER_CODE.test(section));
}

function isBuiltInDateFormat(formatId: number): boolean {
  return DATE_FORMAT_ID_RANGES.some(([first, last]) => formatId >= first && formatId <= last);
}

/** By a cell's style index, whether its number shows as a date. */
export async function readDateStyles(
  archive: WorkbookArchive,
  path: string | undefined,
): Promise<boolean[]> {
  if (!path) return [];
  const isDateByFormatId = new Map<number, boolean>();
  const formatIds: number[] = [];
  // Named styles have `xf` elements too, and conditional formats have `numFmt` elements.
  let section = "";
  await archive.parsePart(path, {
    onOpenTag(name, getAttributes) {
      if (name === "numFmts" || name === "cellXfs") section = name;
      if (section === "cellXfs" && name === "xf") formatIds.push(Number(getAttributes().numFmtId));
      if (section === "numFmts" && name === "numFmt") {
        const { numFmtId, formatCode } = getAttributes();
        isDateByFormatId.set(Number(numFmtId), isDateFormatCode(decodeEntities(formatCode)));
      }
      if (formatIds.length + isDateByFormatId.size > MAX_STYLE_COUNT) {
        throw createTooMuchContentError();
      }
    },
    onCloseTag(name) {
      if (name === section) section = "";
    },
  });
  return formatIds.map((id) => isDateByFormatId.get(id) ?? isBuiltInDateFormat(id));
}
