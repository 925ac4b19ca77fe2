import { MAX_IMAGE_PIXELS, type Localized } from "@rubrica/clinical/common";
import sharp, { type Metadata, type Sharp } from "sharp";
import { createValidationError } from "../common/errors";
import type { ServerContext } from "../context";
import { readWholeFile } from "./downloads";
import type { Upload } from "./uploads";

const MAX_SIDE_PIXELS = 10_000;
const MAX_DECODING_BYTES = 60_000_000;
/** Decoding, and any whole copies of the scaled image. */
const MAX_CONVERSION_BYTES = 70_000_000;
/** Up to here, a conversion fits beside an import. A 16-megapixel camera photo does. */
const MAX_ORDINARY_CONVERSION_BYTES = 50_000_000;

/** Rows that libvips holds while it scales down an image that it can stream. */
const BUFFERED_ROW_COUNT = 2000;

// Checked before libvips sees the file, so that its SVG, TIFF and HEIF parsers never run.
const JPEG_PNG_OR_WEBP_SIGNATURE = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// Each upload is decoded once, so the operation cache would only hold memory.
sharp.cache(false);

function rejectImage(message: Localized): never {
  throw createValidationError({ image: message });
}

function rejectMalformedImage(): never {
  return rejectImage({
    en: "This image is damaged and cannot be read. Choose another.",
    "pt-BR": "Esta imagem está corrompida e não pode ser lida. Escolha outra.",
  });
}

function estimateDecodingBytes({
  format,
  width,
  height,
  channels,
  depth,
  isProgressive,
  chromaSubsampling,
}: Metadata): number {
  // libwebp holds a whole lossless frame, at four bytes a pixel.
  if (format === "webp") return width * height * 4;

  const rowBytes = width * channels * (depth === "ushort" ? 2 : 1);
  if (!isProgressive) return rowBytes * Math.min(height, BUFFERED_ROW_COUNT);

  // An interlaced image is held whole, at up to twice its size. Chroma subsampling halves that.
  return rowBytes * height * (chromaSubsampling === "4:2:0" ? 1 : 2);
}

/** libwebp scales into a whole copy, and turning an image upright takes another. */
function estimateCopyBytes(
  { format, width, height, orientation = 1 }: Metadata,
  sidePixels: number,
): number {
  const scale = Math.min(1, sidePixels / Math.max(width, height));
  const copyCount = Number(format === "webp") + Number(orientation > 1);
  return copyCount * width * height * scale ** 2 * 3;
}

function estimateConversionBytes(metadata: Metadata, sidePixels: number): number {
  return estimateDecodingBytes(metadata) + estimateCopyBytes(metadata, sidePixels);
}

function validateDimensions(metadata: Metadata, sidePixels: number): void {
  const { width, height } = metadata;
  if (width * height > MAX_IMAGE_PIXELS) {
    rejectImage({
      en: `This image is too large. The limit is ${MAX_IMAGE_PIXELS / 1e6} megapixels.`,
      "pt-BR": `Esta imagem é grande demais. O limite é de ${MAX_IMAGE_PIXELS / 1e6} megapixels.`,
    });
  }
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    rejectImage({
      en: "This image is too large. The limit is 10,000 pixels a side.",
      "pt-BR": "Esta imagem é grande demais. O limite é de 10.000 pixels por lado.",
    });
  }
  if (
    estimateDecodingBytes(metadata) > MAX_DECODING_BYTES ||
    estimateConversionBytes(metadata, sidePixels) > MAX_CONVERSION_BYTES
  ) {
    rejectImage({
      en: "This image has too many pixels for its format. Choose a smaller one.",
      "pt-BR": "Esta imagem tem pixels demais para o formato. Escolha uma menor.",
    });
  }
}

export function hasImageSignature({ firstBytes }: Upload): boolean {
  return JPEG_PNG_OR_WEBP_SIGNATURE.test(firstBytes.toString("hex", 0, 12));
}

export function scaleDown(image: Sharp, sidePixels: number): Sharp {
  return image.resize(sidePixels, sidePixels, { fit: "inside", withoutEnlargement: true });
}

async function openImage(
  context: ServerContext,
  upload: Upload,
  sidePixels: number,
): Promise<{ image: Sharp; metadata: Metadata }> {
  const content = await readWholeFile(context, upload);
  // `validateDimensions` replaces sharp's pixel limit, in order to name the cause.
  const image = sharp(content, { limitInputPixels: false, failOn: "error" });
  const metadata = await image.metadata().catch(rejectMalformedImage);
  validateDimensions(metadata, sidePixels);
  return { image: scaleDown(image.autoOrient(), sidePixels), metadata };
}

/**
 * Checks `upload` and passes it to `encodeImage`, upright and at most `sidePixels` a side, in the
 * server's one conversion slot. Encoding drops all metadata.
 */
export async function convertImageUpload<Result>(
  context: ServerContext,
  upload: Upload,
  sidePixels: number,
  encodeImage: (image: Sharp, metadata: Metadata) => Promise<Result>,
): Promise<Result> {
  if (!hasImageSignature(upload)) {
    rejectImage({
      en: "Choose a JPEG, PNG or WebP image.",
      "pt-BR": "Escolha uma imagem JPEG, PNG ou WebP.",
    });
  }

  const { imageConversions, largeJobs } = context.capacity;
  const key = upload.professionalId;
  const conversion = await imageConversions.runInSlot(key, async () => {
    const { image, metadata } = await openImage(context, upload, sidePixels);
    if (estimateConversionBytes(metadata, sidePixels) > MAX_ORDINARY_CONVERSION_BYTES) return null;
    return { result: await encodeImage(image, metadata).catch(rejectMalformedImage) };
  });
  if (conversion) return conversion.result;

  // It waits for any import without its bytes or the conversion slot, so ordinary photos go on.
  return largeJobs.runInSlot(key, () =>
    imageConversions.runInSlot(key, async () => {
      // V8 does not see libvips allocate, and would keep an import's garbage. `npm start` exposes `gc`.
      globalThis.gc?.();
      const { image, metadata } = await openImage(context, upload, sidePixels);
      return encodeImage(image, metadata).catch(rejectMalformedImage);
    }),
  );
}
