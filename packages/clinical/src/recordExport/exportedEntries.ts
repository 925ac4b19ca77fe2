import { formatLongDate, joinParts, type CalendarDate, type Language } from "../common";
import { formatExportedCancellation } from "../documents";
import { isDocumentEntry, type DocumentHistoryEntry, type HistoryEntry } from "../history";
import { describeHistoryEntry, getDocumentTypeName } from "../medicines";
import type { Printout, PrintoutBlock } from "../printouts";
import type { ExportSection } from "./exportOptions";
import { EXPORT_WORDING } from "./exportWording";

const EVENT_SECTIONS = { note: "notes", allergy: "allergies", medicine: "medicines" } as const;

/** One entry of the timeline, as the PDF prints it. */
export type ExportedEntry = {
  title: string;
  dateText: string;
  /** True when `blocks` are the body of an issued document. */
  isRecordCopy: boolean;
  blocks: PrintoutBlock[];
};

/** What the export reads from a document's row. `printout` is null when only a summary prints. */
export type ExportedDocument = { printout: Printout | null; cancelledDate: CalendarDate | null };

/** A draft is unsigned work, and is never exported. */
export function isExportedEntry(entry: HistoryEntry, sections: ExportSection[]): boolean {
  if (isDocumentEntry(entry)) return sections.includes("documents") && entry.status !== "draft";
  return sections.includes(EVENT_SECTIONS[entry.type]);
}

function toTextBlock(text: string): PrintoutBlock {
  return { type: "text", title: null, text };
}

/** A record copy has no signature, and no line on which to add one. */
function toCopyBlocks(block: PrintoutBlock, language: Language): PrintoutBlock[] {
  if (block.type === "ruledLines") return [];
  if (block.type !== "signatures") return [block];
  const { signedOnScreen, signedOnPaper } = EXPORT_WORDING[language];
  const fields = block.signers.map(({ name, role, path }) => ({
    label: path ? signedOnScreen : signedOnPaper,
    value: joinParts([name, role]),
  }));
  return [{ type: "fields", title: null, fields }];
}

/** The entry's label and summary are left out, because both can repeat the cancelled content. */
function describeCancelledDocument(
  entry: DocumentHistoryEntry,
  cancelledDate: CalendarDate,
  language: Language,
): { title: string; details: string[] } {
  return {
    title: getDocumentTypeName(entry, language),
    details: [formatExportedCancellation(cancelledDate, entry.cancelReason, language)],
  };
}

/** `document` is undefined unless `entry` is a document. */
export function buildExportedEntry(
  entry: HistoryEntry,
  document: ExportedDocument | undefined,
  language: Language,
): ExportedEntry {
  const dateText = formatLongDate(entry.date, language);
  const { printout, cancelledDate } = document ?? {};
  if (printout && !cancelledDate) {
    const blocks = printout.blocks.flatMap((block) => toCopyBlocks(block, language));
    return { title: printout.title, dateText, isRecordCopy: true, blocks };
  }

  const { title, details } =
    cancelledDate && isDocumentEntry(entry)
      ? describeCancelledDocument(entry, cancelledDate, language)
      : describeHistoryEntry(entry, language);
  return { title, dateText, isRecordCopy: false, blocks: details.map(toTextBlock) };
}
