import type { CalendarDate } from "@rubrica/clinical/common";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { formatCancellationNotice, formatFooterText } from "@rubrica/clinical/printouts";
import type { ComponentChildren, VNode } from "preact";
import { renderToString } from "preact-render-to-string";
import type { Tenant } from "../db/tenantScope";
import { getDocument } from "../documents/queries";
import { getIssuedPrintout } from "../print/documentPdfs";
import { buildPrintoutPage } from "../print/renderPrintoutHtml";
import { createFooterRule, createPrintoutStylesheet } from "../print/stylesheets";
import type { PublicPage } from "./cardPage";
import { PAGE_LABELS } from "./labels";
import type { Link, LinkedDocument } from "./linkAccess";
import { CancellationAdvice } from "./linkPages";
import { DOCUMENT_LIST_STYLESHEET, DOCUMENT_PAGE_STYLESHEET } from "./stylesheets";

/** A document's own title would stay in the browser's history. */
const PAGE_TITLE = "Rubrica";

/** Each document repeats its logo and signature. Past this length the rest open from their buttons. */
const MAX_INLINE_LENGTH = 2_000_000;

type FormValues = { answer: string; documentIndex?: number };

type Section = { title: string; footerText: string; content: VNode; inlineLength: number };

/** It repeats `answer`, so access needs no cookie and leaves nothing on the device. */
function DocumentForm(props: FormValues & { children: ComponentChildren }): VNode {
  return (
    <form method="post">
      <input type="hidden" name="answer" value={props.answer} />
      {props.documentIndex !== undefined && (
        <input type="hidden" name="documentIndex" value={props.documentIndex} />
      )}
      {props.children}
    </form>
  );
}

/** `hasOtherDocuments` is true when the page's address also opens other documents. */
export async function buildDocumentPage(
  tenant: Tenant,
  document: ClinicalDocument,
  { hasOtherDocuments, ...formValues }: FormValues & { hasOtherDocuments: boolean },
): Promise<PublicPage> {
  const page = await buildPrintoutPage(tenant, getIssuedPrintout(document));
  const labels = PAGE_LABELS[page.language];
  return {
    statusCode: 200,
    language: page.language,
    title: PAGE_TITLE,
    stylesheet: page.stylesheet + DOCUMENT_PAGE_STYLESHEET,
    content: (
      <main>
        <div class="toolbar">
          {document.pdfUrl && (
            <DocumentForm {...formValues}>
              <button name="format" value="pdf">
                {labels.downloadPdf}
              </button>
            </DocumentForm>
          )}
          <p class="secondary">{labels.printHint}</p>
          {hasOtherDocuments && <strong class="address-warning">{labels.addressWarning}</strong>}
        </div>
        {page.content}
      </main>
    ),
  };
}

/** Its type tells the patient which one it was. Its title is content, and is not shown. */
function buildCancelledSection(
  link: Link,
  { type, isReplaced }: LinkedDocument,
  cancelledDate: CalendarDate,
): Section {
  const typeLabel = PAGE_LABELS[link.language].documentTypes[type];
  const title = `${typeLabel} · ${formatCancellationNotice(cancelledDate, link.language)}`;
  const content = (
    <div class="withdrawn">
      <h2>{title}</h2>
      <CancellationAdvice link={link} isReplaced={isReplaced} />
    </div>
  );
  return { title, footerText: "", content, inlineLength: 0 };
}

async function buildDocumentSection(
  tenant: Tenant,
  link: Link,
  { documentId, isInline, ...formValues }: FormValues & { documentId: string; isInline: boolean },
): Promise<Section> {
  const labels = PAGE_LABELS[link.language];
  const document = await getDocument(tenant, documentId);
  const printout = getIssuedPrintout(document);
  const { title, language } = printout;
  const page = isInline ? await buildPrintoutPage(tenant, printout) : null;
  const content = (
    <>
      {!page && (
        <div class="omitted">
          <h2>{title}</h2>
          <p>{labels.notInline}</p>
        </div>
      )}
      <div class="toolbar">
        <DocumentForm {...formValues}>
          {document.pdfUrl && (
            <button name="format" value="pdf" aria-label={`${labels.downloadPdf}: ${title}`}>
              {labels.downloadPdf}
            </button>
          )}
          <button class="outlined" aria-label={`${labels.openAlone}: ${title}`}>
            {labels.openAlone}
          </button>
        </DocumentForm>
      </div>
      <div lang={language}>{page?.content}</div>
    </>
  );
  const inlineLength = renderToString(content).length;
  return { title, footerText: formatFooterText(printout), content, inlineLength };
}

async function buildSections(tenant: Tenant, link: Link, answer: string): Promise<Section[]> {
  const sections: Section[] = [];
  let inlineLength = 0;
  for (const [documentIndex, document] of link.documents.entries()) {
    const { documentId, cancelledDate } = document;
    const isInline = inlineLength < MAX_INLINE_LENGTH;
    const section = cancelledDate
      ? buildCancelledSection(link, document, cancelledDate)
      : await buildDocumentSection(tenant, link, { answer, documentIndex, documentId, isInline });
    sections.push(section);
    inlineLength += section.inlineLength;
  }
  return sections;
}

function getSectionId(index: number): string {
  return `document-${index + 1}`;
}

/** All the documents of a link on one page. In print each starts a sheet, with its own footer. */
export async function buildDocumentListPage(
  tenant: Tenant,
  link: Link,
  answer: string,
): Promise<PublicPage> {
  const { language } = link;
  const labels = PAGE_LABELS[language];
  const sections = await buildSections(tenant, link, answer);
  const stylesheets = [
    createPrintoutStylesheet(language, ""),
    DOCUMENT_LIST_STYLESHEET,
    ...sections.map(({ footerText }, index) => createFooterRule(getSectionId(index), footerText)),
  ];
  return {
    statusCode: 200,
    language,
    title: PAGE_TITLE,
    stylesheet: stylesheets.join(""),
    content: (
      <main>
        <nav aria-labelledby="contents">
          <h1 id="contents">{labels.yourDocuments}</h1>
          <p class="secondary" dir="auto">
            {link.professionalName}
          </p>
          <ol>
            {sections.map(({ title }, index) => (
              <li>
                <a href={`#${getSectionId(index)}`}>{title}</a>
              </li>
            ))}
          </ol>
          <p class="secondary">{labels.addressWarning}</p>
        </nav>
        {sections.map(({ content }, index) => (
          <section id={getSectionId(index)} class="document">
            <p class="overline position">{labels.formatPosition(index + 1, sections.length)}</p>
            {content}
          </section>
        ))}
      </main>
    ),
  };
}
