import type { Metadata, Sharp } from "sharp";
import type { FileContent } from "../files/queries";

/** About 300 dpi at the largest printed size. */
const STORED_SIDE_PIXELS = 800;

/** Scales a logo or signature down, and keeps its transparency. */
export async function normalizeImage(image: Sharp, { hasAlpha }: Metadata): Promise<FileContent> {
  const format = hasAlpha ? "png" : "jpeg";
  const content = await image
    .resize(STORED_SIDE_PIXELS, STORED_SIDE_PIXELS, { fit: "inside", withoutEnlargement: true })
    .toFormat(format)
    .toBuffer();
  return { mediaType: `image/${format}`, content };
}
