import { formatPrintoutText } from "@rubrica/clinical/recordExport";
import { renderToString } from "preact-render-to-string";
import { expect, test } from "vitest";
import { SAMPLE_PRINTOUT, SAMPLE_PRINTOUT_PATTERN } from "../../../../test/support/printoutSample";
import { PrintoutArticle } from "./PrintoutArticle";

// The app's PrintoutView.test.tsx gives the same sample to the third renderer.

test("the HTML has every text of every block type, in reading order", () => {
  const images = { logo: null, signature: null, qrCode: null };
  const text = renderToString(PrintoutArticle({ printout: SAMPLE_PRINTOUT, images }))
    .replace(/<[^>]*>/g, "")
    .replaceAll("&lt;", "<")
    .replaceAll("&amp;", "&");

  expect(text).toMatch(SAMPLE_PRINTOUT_PATTERN);
});

test("the plain text has every text of every block type, in reading order", () => {
  expect(formatPrintoutText(SAMPLE_PRINTOUT)).toMatch(SAMPLE_PRINTOUT_PATTERN);
});
