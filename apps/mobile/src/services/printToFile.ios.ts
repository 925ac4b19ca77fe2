import { PAGE_LAYOUT, type PdfSource } from "@rubrica/clinical/printouts";
import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { addPageFooters } from "./addPageFooters";

// WebKit's support for `@page` differs between iOS versions, so its margins are turned off.
const PAGE_MARGIN_RESET = "<style>@page { margin: 0; }</style>";

/** The margins come from expo-print, and the page footers are drawn on the finished PDF. */
export async function printToFile(source: PdfSource): Promise<File> {
  const html = source.html.replace("</head>", `${PAGE_MARGIN_RESET}</head>`);
  const { uri } = await printToFileAsync({ html, ...PAGE_LAYOUT });
  const file = new File(uri);
  file.write(await addPageFooters(await file.bytes(), source));
  return file;
}
