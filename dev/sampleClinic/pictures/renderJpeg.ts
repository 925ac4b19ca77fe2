import sharp from "sharp";

type Canvas = { width: number; height: number; pixelsPerUnit: number; blurSigma?: number };

/** The same `svgElements` give the same bytes, so that a resumed run repeats its upload. */
export function renderJpeg(canvas: Canvas, svgElements: string[]): Promise<Buffer> {
  const { width, height, pixelsPerUnit, blurSigma } = canvas;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${width * pixelsPerUnit}" height="${height * pixelsPerUnit}"
    font-family="Helvetica, Arial, sans-serif">${svgElements.join("")}</svg>`;
  return sharp(Buffer.from(svg))
    .blur(blurSigma ?? false)
    .jpeg()
    .toBuffer();
}
