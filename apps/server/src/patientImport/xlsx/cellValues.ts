import type { Cell } from "@rubrica/clinical/patientSheets";
import type { XmlAttributes } from "./parseXml";
import type { GetSharedString } from "./sharedStrings";

const MS_PER_DAY = 24 * 60 * 60 * 1000;
/** Right from March 1900, as Excel counts a 29 February in that year. */
const EPOCH_1900_MS = Date.UTC(1899, 11, 30);
const EPOCH_1904_MS = Date.UTC(1904, 0, 1);

/** What the cells of every sheet refer to. */
export type CellContext = {
  getSharedString: GetSharedString;
  dateStyles: boolean[];
  uses1904Dates: boolean;
};

function readNumberCell(text: string, styleIndex: number, context: CellContext): Cell {
  const number = Number(text);
  if (text.trim() === "" || Number.isNaN(number)) return text;
  if (!context.dateStyles[styleIndex]) return String(number);
  const epochMs = context.uses1904Dates ? EPOCH_1904_MS : EPOCH_1900_MS;
  return new Date(epochMs + Math.floor(number * MS_PER_DAY));
}

/** An error such as "#REF!" and an ISO date stay the text that they are. */
export function readCellValue(
  text: string,
  { t: type = "n", s: styleIndex = "0" }: XmlAttributes,
  context: CellContext,
): Cell {
  if (type === "s") return context.getSharedString(Number(text));
  if (type === "b") return String(text === "1" || text === "true");
  return type === "n" ? readNumberCell(text, Number(styleIndex), context) : text;
}
