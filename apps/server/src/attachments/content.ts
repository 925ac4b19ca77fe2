import { MAX_PHOTO_SIDE_PIXELS } from "@rubrica/clinical/attachments";
import sharp, { type Sharp } from "sharp";
import { createValidationError } from "../common/errors";
import type { ServerContext } from "../context";
import { readWholeFile } from "../files/downloads";
import { convertImageUpload, hasImageSignature, scaleDown } from "../files/images";
import { isCompletePdf, type Upload } from "../files/uploads";

const PHOTO_QUALITY = 88;
const THUMBNAIL_SIDE_PIXELS = 320;

/** `\s` matches a byte order mark too. */
const PADDED_PDF_HEADER = /^\s*%PDF-/;

const HEIC_SIGNATURE = /^ftyp(heic|heix|mif1)$/;

/** A PDF is stored as it was uploaded, because any change would break its digital signature. */
export type AttachmentContent =
  { mediaType: "application/pdf" } | { mediaType: "image/jpeg"; photo: Buffer; thumbnail: Buffer };

async function encodePhoto(image: Sharp): Promise<AttachmentContent> {
  const photo = await image
    .flatten({ background: "white" })
    // Optimised coding would hold the whole image in memory.
    .jpeg({ quality: PHOTO_QUALITY, optimiseCoding: false })
    .toBuffer();
  const thumbnail = await scaleDown(sharp(photo), THUMBNAIL_SIDE_PIXELS).jpeg().toBuffer();
  return { mediaType: "image/jpeg", photo, thumbnail };
}

/**
 * Web portals add blank lines before a PDF, and zeros or their own page after it, which readers
 * skip. An object after the last end-of-file marker means that the PDF was truncated.
 */
async function isPaddedPdf(context: ServerContext, upload: Upload): Promise<boolean> {
  if (!PADDED_PDF_HEADER.test(upload.firstBytes.toString())) return false;
  // This slot limits how many whole files are in memory.
  return context.capacity.imageConversions.runInSlot(upload.professionalId, async () => {
    const content = await readWholeFile(context, upload);
    return content.lastIndexOf("%%EOF") > content.lastIndexOf("endobj");
  });
}

/** Goes by the bytes of `upload`, never by its declared type. Throws a 422 for any other content. */
export async function prepareContent(
  context: ServerContext,
  upload: Upload,
): Promise<AttachmentContent> {
  if (hasImageSignature(upload))
    return convertImageUpload(context, upload, MAX_PHOTO_SIDE_PIXELS, encodePhoto);
  if (isCompletePdf(upload) || (await isPaddedPdf(context, upload)))
    return { mediaType: "application/pdf" };
  if (HEIC_SIGNATURE.test(upload.firstBytes.toString("latin1", 4, 12))) {
    throw createValidationError({
      body: {
        en: "HEIC photos cannot be read. Send it as a JPEG, or send a screenshot of it.",
        "pt-BR": "Fotos HEIC não podem ser lidas. Envie-a como JPEG ou envie uma captura de tela.",
      },
    });
  }
  throw createValidationError({
    body: {
      en: "This file is not a JPEG, PNG or WebP image, or a complete PDF.",
      "pt-BR": "Este arquivo não é uma imagem JPEG, PNG ou WebP, nem um PDF completo.",
    },
  });
}
