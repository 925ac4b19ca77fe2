import { z } from "zod";
import { foldText, isolateDirection, joinParts, languageSchema } from "../common";
import type { Printout } from "./printout";

/** A4, in points. */
export const PAGE_LAYOUT = {
  width: 595,
  height: 842,
  margins: { top: 48, right: 56, bottom: 62, left: 56 },
} as const;

const MAX_FILE_NAME_PREFIX_LENGTH = 60;

/** What the app needs to make a PDF. */
export const pdfSourceSchema = z.object({
  /** A complete page with inline images. */
  html: z.string(),
  fileName: z.string(),
  /** Also in the CSS of `html`; repeated for print engines without page-margin boxes. */
  footerText: z.string(),
  language: languageSchema,
});
export type PdfSource = z.infer<typeof pdfSourceSchema>;

export function formatFooterText({ patient, issuance, cancellationNotice }: Printout): string {
  return joinParts([isolateDirection(patient.name), issuance?.code, cancellationNotice]);
}

/** ASCII only, so it is safe in a path and a header. Omits the title, which may name a diagnosis. */
export function createPdfFileName({ patient, issuance }: Printout): string {
  const nameWords = foldText(patient.name)
    .slice(0, MAX_FILE_NAME_PREFIX_LENGTH)
    .match(/[a-z0-9]+/g);
  return `${joinParts([...(nameWords ?? ["rubrica"]), issuance?.code], "-")}.pdf`;
}
