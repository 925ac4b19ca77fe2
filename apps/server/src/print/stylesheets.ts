import type { Language } from "@rubrica/clinical/common";
import { PAGE_LAYOUT, PRINTOUT_LABELS } from "@rubrica/clinical/printouts";

const SANS_SERIF_FONTS = `"Helvetica Neue", Roboto, Arial, sans-serif`;
const SECONDARY_TEXT_COLOR = "#566074";

export const BASE_STYLESHEET = `
:root {
  --text: #172338; --secondary: ${SECONDARY_TEXT_COLOR}; --border: #d5dce6; --page: #f4f7fa;
  --primary: #277c7a; --success: #0c7e49; --danger: #d01c10;
}
* { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
html { -webkit-text-size-adjust: 100%; }
body {
  color: var(--text); font: 1rem/1.5 ${SANS_SERIF_FONTS}; font-variant-ligatures: none;
  overflow-wrap: break-word; orphans: 2; widows: 3;
}
.secondary { color: var(--secondary); font-size: 0.86em; }
.overline { color: var(--secondary); font-size: 0.8em; font-weight: 700; }
`;

const PRINTOUT_STYLESHEET = `
.letterhead {
  display: flex; flex-wrap: wrap; align-items: center; gap: 0.6em 1.2em;
  padding-bottom: 1em; border-bottom: 1.5pt solid var(--primary);
}
.logo { max-width: 10em; max-height: 4.4em; }
.clinic { flex: 1 1 10em; }
.clinic-name { color: var(--primary); font-size: 1.3em; font-weight: 700; line-height: 1.25; }
.letterhead-issuer { max-width: 40%; text-align: right; }
.cancellation {
  margin-top: 1.2em; padding: 0.6em 1em; border: 1.5pt solid var(--danger);
  color: var(--danger); font-size: 1.15em; font-weight: 700; text-align: center;
}
.printout h1 { margin: 1em 0 0.6em; font: 700 1.8em/1.2 Georgia, "Noto Serif", "Times New Roman", serif; }
.patient { margin-bottom: 1.6em; padding: 0.7em 1em; border: 0.75pt solid var(--border); border-radius: 4pt; }
.patient-name { margin-bottom: 0.15em; font-size: 1.15em; font-weight: 700; line-height: 1.25; }
.patient dl { display: flex; flex-wrap: wrap; gap: 0 1.6em; font-size: 0.9em; }
.patient dt, .patient dd { display: inline; }
.printout dt { color: var(--secondary); }

.block { margin-top: 1.15em; text-align: left; white-space: pre-wrap; }
.block p, .block dd, .block td { unicode-bidi: plaintext; }
.continuation .block:first-child { margin-top: 0; }
.block h2 { margin-bottom: 0.25em; color: var(--primary); font-size: 1em; break-after: avoid; }
.boxed { padding: 0.7em 1em; border: 1.25pt solid var(--text); border-radius: 4pt; }
.boxed h2 { color: inherit; }
.keep-together, .block tr { break-inside: avoid; }
.field { display: flex; gap: 0 1em; padding: 0.12em 0; }
.field dt { flex: 0 0 28%; }
.block ul { padding-left: 1.2em; }
.block ol { padding-left: 1.9em; }
.block li + li { margin-top: 0.25em; }
.block li.detailed { padding-bottom: 0.6em; break-inside: avoid; }
.detailed .item-heading, .detailed::marker { font-weight: 700; }
.item-heading { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 1.2em; }
.item-aside { font-weight: 400; }
.block table { width: 100%; border-collapse: collapse; table-layout: fixed; }
.block th, .block td { padding: 0.4em; border-bottom: 0.75pt solid var(--border); vertical-align: top; }
.block tr > :first-child { padding-left: 0; }
.block tr > :last-child { padding-right: 0; }
.block th { border-bottom-color: var(--text); font-size: 0.86em; }
.table-total { font-weight: 700; break-before: avoid; }
.block .table-total td { border-top: 1.5pt solid var(--text); border-bottom: 0; }
.align-left { text-align: left; }
.align-right { text-align: right; font-variant-numeric: tabular-nums; }
.ruled-line { height: 2.1em; border-bottom: 0.75pt solid var(--border); }
.signers { display: flex; flex-wrap: wrap; gap: 1em 2.5em; }
.signer { flex: none; width: 17em; max-width: 100%; text-align: center; break-inside: avoid; }
.signature-space { height: 5em; margin-bottom: 0.3em; border-bottom: 0.75pt solid var(--text); }
.signature-space img, .signature-space svg { display: block; width: 100%; height: 100%; object-fit: contain; }

.ending { break-inside: avoid; }
.ending.signature-only { break-before: avoid; }
.closing { display: flex; flex-direction: row-reverse; align-items: flex-end; gap: 1.6em; padding-top: 1.4em; }
.ending + .block { margin-top: 1.6em; padding-top: 1.1em; border-top: 0.75pt dashed var(--secondary); }
.verification { display: flex; flex: 1; align-items: center; gap: 1.1em; font-size: 0.88em; }
.verification img { flex: none; width: 6.8em; height: 6.8em; }
.verification a { color: inherit; }
.reply-prompt strong { color: var(--primary); font-size: 1.15em; }
.registration { display: inline-block; }
.code { font: 700 1.15em Menlo, "Roboto Mono", "DejaVu Sans Mono", monospace; white-space: nowrap; }

@media print {
  body { font-size: 10.5pt; line-height: 1.4; }
  .block { margin-top: 0.85em; }
  .block h2 { margin-bottom: 0.1em; }
  .verification div::before { content: attr(data-title); font-weight: 700; }

  .compact { font-size: 10pt; line-height: 1.3; }
  .compact .letterhead { padding-bottom: 0.6em; }
  .compact .logo { max-height: 3.6em; }
  .compact h1 { margin: 0.6em 0 0.45em; font-size: 1.6em; }
  .compact .patient { margin-bottom: 0; padding: 0.5em 1em; }
  .compact .block { margin-top: 0.65em; }
  .compact .block li + li { margin-top: 0.1em; }
  .compact .signature-space { height: 4.2em; }
  .compact .closing { padding-top: 0.9em; }
  .compact .ending + .block { margin-top: 1.1em; padding-top: 0.8em; }
}
@media screen and (max-width: 720px) {
  .letterhead-issuer { flex-basis: 100%; max-width: none; text-align: left; }
  .printout h1 { font-size: 1.5em; }
  .field { flex-direction: column; padding: 0.25em 0; }
  .block table { font-size: 0.82em; }
  .closing, .verification { flex-direction: column; align-items: center; text-align: center; }
  .verification, .verification div { max-width: 100%; }
}
`;

/** A CSS string literal that can end neither the string nor the enclosing style element. */
function toCssString(text: string): string {
  const escapedText = text.replace(
    /[^a-z0-9 ]/giu,
    (character) => `\\${character.codePointAt(0)?.toString(16)} `,
  );
  return `"${escapedText}"`;
}

export function createPrintoutStylesheet(language: Language, footerText: string): string {
  const { top, right, bottom, left } = PAGE_LAYOUT.margins;
  const { page, ofPageCount } = PRINTOUT_LABELS[language];
  const footerStyle = `color: ${SECONDARY_TEXT_COLOR}; font: 8pt ${SANS_SERIF_FONTS};`;
  return `${BASE_STYLESHEET}${PRINTOUT_STYLESHEET}
@page {
  size: A4;
  margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
  @bottom-left {
    content: ${toCssString(footerText)};
    width: 80%; overflow-wrap: anywhere; ${footerStyle}
  }
  @bottom-right {
    content: "${page} " counter(page) " ${ofPageCount} " counter(pages);
    width: 20%; ${footerStyle}
  }
}
`;
}

/**
 * Gives the element `elementId` printed pages of its own, with `footerText` in their footer.
 * They have no page numbers, which would count the other elements' pages too.
 */
export function createFooterRule(elementId: string, footerText: string): string {
  return `
#${elementId} { page: ${elementId}; }
@page ${elementId} { @bottom-left { content: ${toCssString(footerText)}; } @bottom-right { content: none; } }
`;
}
