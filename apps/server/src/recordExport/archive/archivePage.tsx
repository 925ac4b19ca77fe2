import type { Language } from "@rubrica/clinical/common";
import { getDisplayName, type Patient } from "@rubrica/clinical/patients";
import type { ComparedValue } from "@rubrica/clinical/templates";
import type { ComponentChildren, VNode } from "preact";
import { renderToString } from "preact-render-to-string";
import { computeThenYield } from "../../capacity/computeThenYield";
import { BlockSection } from "../../print/BlockSection";
import { renderHtmlPage } from "../../print/htmlPage";
import { createPrintoutStylesheet } from "../../print/stylesheets";
import { TIMELINE_STYLESHEET } from "../historyPage";

const CLOSING_TAGS = "</body></html>";

/** A printout's own styles lay out only paper, or a page of the server around it. */
export const SCREEN_STYLESHEET = `
@media screen { body { max-width: 52em; margin: 0 auto; padding: 1.5em 1.25em 3em; } }
`;

const ARCHIVE_STYLESHEET = `
a { color: var(--primary); }
.links { margin-top: 1.15em; padding-left: 1.2em; }
.links li { padding: 0.15em 0; }
.entry-heading { flex-wrap: wrap; row-gap: 0; }
.entry-link { display: inline-block; margin: 0.35em 1.2em 0 0; }
.listed { padding-top: 0.9em; border-top: 0.75pt solid var(--border); }
.listed h2 { font-size: 1.1em; }
.index-row { display: flex; flex-wrap: wrap; gap: 0 1.2em; padding: 0.5em 0; border-bottom: 0.75pt solid var(--border); }
.index-row > :first-child { flex: 1 1 16em; }
@media print { .entry-link { display: none; } }
`;

export type Link = { label: string; path: string };

type ArchivePage = { language: Language; title: string; footerText: string };

export function LinkList({ links }: { links: Link[] }): VNode {
  return (
    <ul class="links">
      {links.map(({ label, path }) => (
        <li>
          <a href={path}>{label}</a>
        </li>
      ))}
    </ul>
  );
}

export function EntryLink({ label, path }: Link): VNode {
  return (
    <a class="entry-link" href={path}>
      {label}
    </a>
  );
}

type PatientPageHeaderProps = { title: string; patient: Patient; notice: string };

export function PatientPageHeader({ title, patient, notice }: PatientPageHeaderProps): VNode {
  return (
    <header>
      <h1>{title}</h1>
      <p class="patient-name">{getDisplayName(patient)}</p>
      <BlockSection block={{ type: "text", title: null, text: notice, boxed: true }} />
    </header>
  );
}

type ListedSectionProps = { title: string; aside?: string; children: ComponentChildren };

/** One draft, reply, template or protocol. */
export function ListedSection({ title, aside, children }: ListedSectionProps): VNode {
  return (
    <section class="entry listed">
      <div class="entry-heading">
        <h2>
          <bdi>{title}</bdi>
        </h2>
        {aside && <p class="entry-date">{aside}</p>}
      </div>
      {children}
    </section>
  );
}

export function ValueList({ values }: { values: ComparedValue[] }): VNode {
  const fields = values
    .filter(({ text }) => text)
    .map(({ label, text }) => ({ label, value: text }));
  return <BlockSection block={{ type: "fields", title: null, fields }} />;
}

/** A self-contained page of any length. Only one of `parts` is in memory at a time. */
export async function* generateHtmlPage(
  { language, title, footerText }: ArchivePage,
  parts: AsyncIterable<ComponentChildren> | Iterable<ComponentChildren>,
): AsyncGenerator<string> {
  const stylesheet = [
    createPrintoutStylesheet(language, footerText),
    TIMELINE_STYLESHEET,
    SCREEN_STYLESHEET,
    ARCHIVE_STYLESHEET,
  ].join("");
  const emptyPage = renderHtmlPage({ language, title, stylesheet, content: null });
  yield `${emptyPage.slice(0, -CLOSING_TAGS.length)}<main class="printout">`;
  for await (const part of parts) yield await computeThenYield(() => renderToString(<>{part}</>));
  yield `</main>${CLOSING_TAGS}`;
}
