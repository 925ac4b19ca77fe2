import type { ServerContext } from "../context";
import { convertImageUpload } from "../files/images";
import type { FileContent } from "../files/queries";
import type { Upload } from "../files/uploads";

/** About 300 dpi at the largest printed size. */
const STORED_SIDE_PIXELS = 800;

/** Converts a logo or signature, and keeps its transparency. */
export function normalizeImage(context: ServerContext, upload: Upload): Promise<FileContent> {
  return convertImageUpload(context, upload, STORED_SIDE_PIXELS, async (image, { hasAlpha }) => {
    const format = hasAlpha ? "png" : "jpeg";
    return { mediaType: `image/${format}`, content: await image.toFormat(format).toBuffer() };
  });
}
