import { PAGE_LAYOUT, type PdfSource } from "@rubrica/clinical/printouts";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

/** Android's WebView takes the margins and the page footers from the `@page` rule of `html`. */
export async function printToFile({ html }: PdfSource): Promise<File> {
  const { width, height } = PAGE_LAYOUT;
  // Without `textZoom`, the WebView scales the text by the system font size.
  const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
  return new File(uri);
}
