import { joinParts } from "@rubrica/clinical/common";
import {
  createPdfFileName,
  formatFooterText,
  type PdfSource,
  type Printout,
} from "@rubrica/clinical/printouts";
import { EXPORT_WORDING, type ExportedEntry } from "@rubrica/clinical/recordExport";
import type { ComponentChildren, VNode } from "preact";
import { BlockSection } from "../print/BlockSection";
import { renderHtmlPage } from "../print/htmlPage";
import { PrintoutHeader } from "../print/PrintoutHeader";
import { createPrintoutStylesheet } from "../print/stylesheets";

export const TIMELINE_STYLESHEET = `
.timeline-title { margin-top: 1.1em; color: var(--primary); font-size: 1em; break-after: avoid; }
.entry { margin-top: 1.3em; }
.timeline-title + .entry { margin-top: 0.5em; }
.entry-heading { display: flex; align-items: baseline; gap: 0.8em; break-inside: avoid; break-after: avoid; }
.entry-heading h3 { font-size: 1em; }
.entry-date { flex: none; margin-left: auto; }
.entry .block { margin-top: 0.35em; }
.entry .block li.detailed:last-child { padding-bottom: 0; }
.record-copy { padding-left: 0.9em; border-left: 2pt solid var(--border); }
.record-copy .block { margin-top: 0.55em; }
.copy-mark {
  flex: none; padding: 0 0.5em; border: 0.75pt solid var(--secondary); border-radius: 3pt;
  color: var(--secondary); font-size: 0.8em; font-weight: 700;
}
.timeline-end { margin-top: 1.4em; padding-top: 0.5em; border-top: 0.75pt solid var(--border); break-before: avoid; }
`;

/** `logo` is a data URI. */
type HistoryPage = { printout: Printout; entries: ExportedEntry[]; logo: string | null };

type EntrySectionProps = { entry: ExportedEntry; copyMark: string; children?: ComponentChildren };

export function EntrySection({ entry, copyMark, children }: EntrySectionProps): VNode {
  return (
    <section class={entry.isRecordCopy ? "entry record-copy" : "entry"}>
      <div class="entry-heading">
        <h3>
          <bdi>{entry.title}</bdi>
        </h3>
        {entry.isRecordCopy && <p class="copy-mark">{copyMark}</p>}
        <p class="entry-date">{entry.dateText}</p>
      </div>
      {entry.blocks.map((block) => (
        <BlockSection block={block} />
      ))}
      {children}
    </section>
  );
}

// There is no signature line: signed in ink, it would turn the last copy into a valid document.
function HistoryArticle({ printout, entries, logo }: HistoryPage): VNode {
  const wording = EXPORT_WORDING[printout.language];
  return (
    <article class="printout">
      <PrintoutHeader printout={printout} logo={logo} />
      {printout.blocks.map((block) => (
        <BlockSection block={block} />
      ))}
      <h2 class="timeline-title">{wording.timeline}</h2>
      {entries.length === 0 && <p>{wording.noEntries}</p>}
      {entries.map((entry) => (
        <EntrySection entry={entry} copyMark={wording.recordCopy} />
      ))}
      <p class="timeline-end secondary">{wording.endOfExport}</p>
    </article>
  );
}

export function renderHistoryPdfSource(page: HistoryPage): PdfSource {
  const { printout } = page;
  const { language, title } = printout;
  // A copy can run over several pages, so every page carries the mark.
  const footerText = joinParts([formatFooterText(printout), EXPORT_WORDING[language].recordCopy]);
  const html = renderHtmlPage({
    language,
    title,
    stylesheet: createPrintoutStylesheet(language, footerText) + TIMELINE_STYLESHEET,
    content: <HistoryArticle {...page} />,
  });
  return { html, fileName: createPdfFileName(printout), footerText, language };
}
