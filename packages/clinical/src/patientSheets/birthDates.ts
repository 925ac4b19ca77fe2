import { formatLongDate, type CalendarDate, type Localized } from "../common";
import type { DateOrder, SheetOptions, SheetQuestion } from "../patientImport";
import { getCellText, type Cell } from "./cells";
import { inBothOrders, readDateCell, type DateReadings } from "./dateCells";
import type { Reading } from "./readings";
import { mapInSteps, type Steps } from "./steps";

export type DateCell = { rowNumber: number; cell: Cell };
type DateEntry = DateCell & DateReadings;

export type BirthDateColumn =
  | { question: SheetQuestion; readings?: never; order?: never }
  | { question?: never; readings: Reading<CalendarDate>[]; order: DateOrder | undefined };

/** Fewer birth dates show the pattern of swapped ones too often by chance. */
const MIN_PATTERN_CELL_COUNT = 4;

const OTHER_ORDER_CAUSES: Record<DateOrder, Localized> = {
  dmy: {
    en: "This is not a date with the day first.",
    "pt-BR": "Esta não é uma data com o dia primeiro.",
  },
  mdy: {
    en: "This is not a date with the month first.",
    "pt-BR": "Esta não é uma data com o mês primeiro.",
  },
};
const UNKNOWN_ORDER_CAUSE: Localized = {
  en: "Either the day or the month could be first.",
  "pt-BR": "Não se sabe se o dia ou o mês vem primeiro.",
};
const UNSEPARATED_DIGITS_CAUSE: Localized = {
  en: "Write the date with slashes, and its year with four digits.",
  "pt-BR": "Escreva a data com barras e o ano com quatro dígitos.",
};

function isAmbiguous({ dmy, mdy }: DateReadings): boolean {
  return dmy.value !== undefined && mdy.value !== undefined && dmy.value !== mdy.value;
}

/** The order in which alone the cell is a date, as `dmy` for 25/03/1985. */
function findOnlyOrder({ dmy, mdy }: DateReadings): DateOrder | undefined {
  if (dmy.value && !mdy.value) return "dmy";
  return mdy.value && !dmy.value ? "mdy" : undefined;
}

/** Undefined when no cell shows an order, or when cells show both. */
function findColumnOrder(entries: DateReadings[]): DateOrder | undefined {
  const orders = [...new Set(entries.flatMap((entry) => findOnlyOrder(entry) ?? []))];
  return orders.length === 1 ? orders[0] : undefined;
}

/**
 * A spreadsheet that expects the other order turns 03/04/1985 into the wrong date cell, and leaves
 * 25/04/1985 as text. When the column has that pattern, its date cells become ambiguous again.
 */
function* reopenSwappedDates(entries: DateEntry[], today: CalendarDate): Steps<DateEntry[]> {
  const textOrder = findColumnOrder(entries);
  const dates = entries.flatMap(({ cell }) => (cell instanceof Date ? [cell] : []));
  const hasSwapPattern =
    dates.length > 0 &&
    entries.length >= MIN_PATTERN_CELL_COUNT &&
    dates.every((date) => date.getUTCDate() <= 12) &&
    !entries.some(isAmbiguous);
  if (!textOrder || !hasSwapPattern) return entries;

  return yield* mapInSteps(entries, (entry) => {
    if (!(entry.cell instanceof Date)) return { ...entry, ...inBothOrders(entry[textOrder]) };
    if (entry.dmy.cause) return entry;
    const [year, month, day] = entry.dmy.value.split("-");
    const typedText = (textOrder === "dmy" ? [month, day, year] : [day, month, year]).join("/");
    return { rowNumber: entry.rowNumber, cell: typedText, ...readDateCell(typedText, today) };
  });
}

function createOrderQuestion(entry: DateEntry): SheetQuestion {
  const { rowNumber } = entry;
  const text = getCellText(entry.cell);
  const [dmy, mdy] = [entry.dmy.value ?? "", entry.mdy.value ?? ""];
  const message = {
    en: `Does the day or the month come first? In row ${rowNumber}, ${text} could be ${formatLongDate(dmy, "en")} or ${formatLongDate(mdy, "en")}.`,
    "pt-BR": `O que vem primeiro, o dia ou o mês? Na linha ${rowNumber}, ${text} pode ser ${formatLongDate(dmy, "pt-BR")} ou ${formatLongDate(mdy, "pt-BR")}.`,
  };
  return { code: "ambiguous_dates", message, example: { rowNumber, text, dmy, mdy } };
}

function chooseReading(entry: DateReadings, order: DateOrder | undefined): Reading<CalendarDate> {
  const onlyOrder = findOnlyOrder(entry);
  if (order && onlyOrder && onlyOrder !== order) return { cause: OTHER_ORDER_CAUSES[order] };
  return entry[order ?? onlyOrder ?? "dmy"];
}

/** A date of another column, in the `order` that the birth dates have settled. */
export function readDateInOrder(
  text: string,
  order: DateOrder | undefined,
  today: CalendarDate,
): Reading<CalendarDate> {
  const readings = readDateCell(text, today);
  if (!order && isAmbiguous(readings)) return { cause: UNKNOWN_ORDER_CAUSE };
  return chooseReading(readings, order);
}

/** One reading for each of `cells`, or the question of their order. */
export function* readBirthDateColumn(
  cells: DateCell[],
  { dateOrder, today }: SheetOptions,
): Steps<BirthDateColumn> {
  // Beside 250385, the cell 50385 is 5 March 1985 and not a serial number.
  const hasUnseparatedDates = cells.some(({ cell }) => /^\d{6}$/.test(getCellText(cell)));
  const cellEntries = yield* mapInSteps(cells, ({ rowNumber, cell }): DateEntry => {
    const isUnseparated = hasUnseparatedDates && /^\d{4,6}$/.test(getCellText(cell));
    const readings = isUnseparated
      ? inBothOrders({ cause: UNSEPARATED_DIGITS_CAUSE })
      : readDateCell(cell, today);
    return { rowNumber, cell, ...readings };
  });
  const entries = yield* reopenSwappedDates(cellEntries, today);

  const order = dateOrder ?? findColumnOrder(entries);
  const ambiguousEntry = entries.find(isAmbiguous);
  if (!order && ambiguousEntry) return { question: createOrderQuestion(ambiguousEntry) };
  return { order, readings: entries.map((entry) => chooseReading(entry, order)) };
}
