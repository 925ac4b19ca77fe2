import jsQR from "jsqr";
import sharp from "sharp";

/** The text of a QR code in `image`, or undefined when it holds none. */
export async function decodeImageQr(image: ArrayBuffer | Buffer): Promise<string | undefined> {
  const { data, info } = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}
