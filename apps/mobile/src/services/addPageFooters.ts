import { PAGE_LAYOUT, PRINTOUT_LABELS, type PdfSource } from "@rubrica/clinical/printouts";
import { grayscale, PDFDocument, StandardFonts, type PDFFont } from "pdf-lib";

const FONT_SIZE = 8;
const LINE_HEIGHT = 10;
const PAGE_NUMBER_WIDTH = 96;
const TEXT_COLOR = grayscale(0.38);

/** A standard PDF font covers Western European text. Other letters lose their accent, or become "?". */
function toEncodableText(text: string, font: PDFFont): string {
  const supportedCharacters = new Set(String.fromCodePoint(...font.getCharacterSet()));
  return Array.from(text, (character) => {
    const baseLetter = character.normalize("NFD").charAt(0);
    return [character, baseLetter].find((candidate) => supportedCharacters.has(candidate)) ?? "?";
  }).join("");
}

/** Draws `footerText` and "Page n of m" in the bottom margin of each page. */
export async function addPageFooters(
  content: Uint8Array,
  { footerText, language }: Pick<PdfSource, "footerText" | "language">,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.load(content, { updateMetadata: false });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const labels = PRINTOUT_LABELS[language];
  const { margins, width } = PAGE_LAYOUT;
  const rightEdge = width - margins.right;
  const textOptions = {
    font,
    size: FONT_SIZE,
    lineHeight: LINE_HEIGHT,
    color: TEXT_COLOR,
    y: margins.bottom / 2,
  };
  const encodableText = toEncodableText(footerText, font);

  for (const [index, page] of pdf.getPages().entries()) {
    const pageNumber = `${labels.page} ${index + 1} ${labels.ofPageCount} ${pdf.getPageCount()}`;
    page.drawText(encodableText, {
      ...textOptions,
      x: margins.left,
      maxWidth: rightEdge - margins.left - PAGE_NUMBER_WIDTH,
    });
    page.drawText(pageNumber, {
      ...textOptions,
      x: rightEdge - font.widthOfTextAtSize(pageNumber, FONT_SIZE),
    });
  }
  return pdf.save();
}
