import { formatAnswerLink } from "../answers";
import { formatLongDate, joinParts, type CalendarDate, type Language } from "../common";
import { DOCUMENT_TYPE_LABELS, formatExportedCancellation } from "../documents";
import { getKindDefinition } from "../generalDocuments";
import {
  buildEntryLines,
  EVENT_DEFINITIONS,
  getEntryAnswerLink,
  isDocumentEntry,
  isVoidEntry,
  type DocumentHistoryEntry,
  type HistoryEntry,
} from "../history";
import type { Printout, PrintoutBlock } from "../printouts";
import type { ExportSection } from "./exportOptions";
import { EXPORT_WORDING } from "./exportWording";

/** One entry of the timeline, as the PDF prints it. */
export type ExportedEntry = {
  title: string;
  dateText: string;
  /** Null for an entry that this release cannot parse, which may be of any section. */
  section: ExportSection | null;
  /** True when `blocks` are the body of an issued document. */
  isRecordCopy: boolean;
  blocks: PrintoutBlock[];
};

/** What the export reads from a document's row. */
export type ExportedDocument = {
  /** Null when only a summary prints. */
  printout: Printout | null;
  cancelledDate: CalendarDate | null;
  /** As it was typed. Null when a correction cancelled the document. */
  cancelReason: string | null;
};

function findEntrySection(entry: HistoryEntry): ExportSection | null {
  if (isDocumentEntry(entry)) return "documents";
  return entry.type === "unknown" ? null : EVENT_DEFINITIONS[entry.type].section;
}

/** A draft is unsigned work, and is never exported. */
export function isExportedEntry(entry: HistoryEntry, sections: ExportSection[]): boolean {
  if (isDocumentEntry(entry) && entry.status === "draft") return false;
  const section = findEntrySection(entry);
  return section === null || sections.includes(section);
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
  { type, kind }: DocumentHistoryEntry,
  cancelledDate: CalendarDate,
  cancelReason: string | null,
  language: Language,
): { title: string; details: string[] } {
  const typeName = type === "other" ? getKindDefinition(kind).title : DOCUMENT_TYPE_LABELS[type];
  return {
    title: typeName[language],
    details: [formatExportedCancellation(cancelledDate, cancelReason, language)],
  };
}

function listAnswerLines(entry: HistoryEntry, language: Language): string[] {
  const { answeredRequest } = getEntryAnswerLink(entry);
  return answeredRequest && !isVoidEntry(entry)
    ? [formatAnswerLink(answeredRequest, language)]
    : [];
}

/** `document` is undefined unless `entry` is a document. */
export function buildExportedEntry(
  entry: HistoryEntry,
  document: ExportedDocument | undefined,
  language: Language,
): ExportedEntry {
  const dateText = formatLongDate(entry.date, language);
  const section = findEntrySection(entry);
  const { printout, cancelledDate, cancelReason = null } = document ?? {};
  if (printout && !cancelledDate) {
    const blocks = printout.blocks.flatMap((block) => toCopyBlocks(block, language));
    return { title: printout.title, dateText, section, isRecordCopy: true, blocks };
  }

  const { title, details } =
    cancelledDate && isDocumentEntry(entry)
      ? describeCancelledDocument(entry, cancelledDate, cancelReason, language)
      : buildEntryLines(entry, language);
  const blocks = [...listAnswerLines(entry, language), ...details].map(toTextBlock);
  return { title, dateText, section, isRecordCopy: false, blocks };
}
