import { PAGE_LAYOUT, PRINTOUT_LABELS, type PdfSource } from "@rubrica/clinical/printouts";
import { PDFDocument } from "pdf-lib";

/** Prints `html` on pages of `PAGE_LAYOUT`. */
type HtmlPrinter = (html: string) => Promise<Uint8Array>;

const { width, margins } = PAGE_LAYOUT;
/** In points: the bottom margin, less a gap below the content. */
const FOOTER_HEIGHT = margins.bottom - 14;

// Only some engines draw page-margin boxes, so they are turned off in all.
const NO_MARGIN_BOX_STYLESHEET =
  "@page { @bottom-left { content: none; } @bottom-right { content: none; } }";

const FOOTER_STYLESHEET = `
@page { size: A4; margin: ${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt; }
html { -webkit-text-size-adjust: 100%; }
body {
  margin: 0; color: #566074; font: 8pt/10pt "Helvetica Neue", Roboto, Arial, sans-serif;
  font-variant-ligatures: none; overflow-wrap: break-word;
}
div + div { page-break-before: always; }
span { float: right; margin-left: 2em; }`;

export function appendStylesheet(html: string, stylesheet: string): string {
  return html.replace("</head>", `<style>${stylesheet}</style></head>`);
}

/** One page for each of `pageCount` footers, with the footer at its top. */
function renderFooterPages({ footerText, language }: PdfSource, pageCount: number): string {
  const { page, ofPageCount } = PRINTOUT_LABELS[language];
  const escapedText = footerText.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
  const footers = Array.from(
    { length: pageCount },
    (_value, index) =>
      `<div><span>${page} ${index + 1} ${ofPageCount} ${pageCount}</span>${escapedText}</div>`,
  );
  return `<!doctype html><html lang="${language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${FOOTER_STYLESHEET}</style></head><body>${footers.join("")}</body></html>`;
}

/**
 * Prints the document and then its footers, and stamps each footer in a page's bottom margin.
 * The print engine sets the footer text, because pdf-lib's fonts cover only Western European letters.
 */
export async function printWithFooters(
  source: PdfSource,
  printHtml: HtmlPrinter,
): Promise<Uint8Array> {
  const content = await printHtml(appendStylesheet(source.html, NO_MARGIN_BOX_STYLESHEET));
  const pdf = await PDFDocument.load(content, { updateMetadata: false });
  const footerPdf = await PDFDocument.load(
    await printHtml(renderFooterPages(source, pdf.getPageCount())),
  );

  // iOS can end a PDF with a blank page.
  const footerPages = footerPdf.getPages().slice(0, pdf.getPageCount());
  const footerBoxes = footerPages.map((page) => {
    const top = page.getHeight() - margins.top;
    return { left: 0, right: width, top, bottom: top - FOOTER_HEIGHT };
  });
  const footers = await pdf.embedPages(footerPages, footerBoxes);
  footers.forEach((footer, index) => pdf.getPage(index).drawPage(footer));
  return pdf.save();
}
