import { MAX_IMAGE_PIXELS } from "@rubrica/clinical/common";
import sharp from "sharp";
import { createValidationError } from "../http/errors";

export type NormalizedImage = { mediaType: string; content: Buffer };

/** About 300 dpi at the largest printed size. */
const MAX_SIDE_PIXELS = 800;

// Checked before libvips sees the file, so that its SVG, TIFF and HEIF parsers never run.
const JPEG_PNG_OR_WEBP_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// Each upload is decoded once, so the operation cache would only hold memory.
sharp.cache(false);

function rejectImage(message: string): never {
  throw createValidationError({ image: message });
}

function rejectMalformedImage(): never {
  return rejectImage("This image is damaged and cannot be read. Choose another.");
}

/** Applies the EXIF orientation, scales down and re-encodes, which drops all metadata. */
export async function normalizeImage(upload: Buffer): Promise<NormalizedImage> {
  if (!JPEG_PNG_OR_WEBP_SIGNATURE.test(upload.toString("hex", 0, 12))) {
    rejectImage("Choose a JPEG, PNG or WebP image.");
  }

  const image = sharp(upload, { limitInputPixels: false, failOn: "error" });
  const { width, height, hasAlpha } = await image.metadata().catch(rejectMalformedImage);
  if (width * height > MAX_IMAGE_PIXELS) {
    rejectImage(`This image is too large. The limit is ${MAX_IMAGE_PIXELS / 1e6} megapixels.`);
  }

  const { data, info } = await image
    .autoOrient()
    .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: "inside", withoutEnlargement: true })
    .toFormat(hasAlpha ? "png" : "jpeg")
    .toBuffer({ resolveWithObject: true })
    .catch(rejectMalformedImage);
  return { mediaType: `image/${info.format}`, content: data };
}
