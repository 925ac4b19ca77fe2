import { PAGE_LAYOUT } from "@rubrica/clinical/printouts";
import { File } from "expo-file-system";
import { printToFileAsync, type FilePrintOptions } from "expo-print";
import { Platform } from "react-native";
import { appendStylesheet } from "./printWithFooters";

const NO_MARGIN_STYLESHEET = "@page { margin: 0; }";

function getPrintOptions(html: string): FilePrintOptions {
  const { width, height, margins } = PAGE_LAYOUT;
  if (Platform.OS === "ios") {
    // WebKit's support for `@page` differs between iOS versions, so expo-print sets the margins.
    return { html: appendStylesheet(html, NO_MARGIN_STYLESHEET), width, height, margins };
  }
  // Without `textZoom`, the WebView scales the text by the system font size.
  return { html, width, height, textZoom: 100 };
}

export async function printHtml(html: string): Promise<Uint8Array> {
  const file = new File((await printToFileAsync(getPrintOptions(html))).uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}
