import type { PrintoutBlock } from "@rubrica/clinical/printouts";
import { screen } from "@testing-library/react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import {
  SAMPLE_PRINTOUT,
  SAMPLE_PRINTOUT_PATTERN,
} from "../../../../../../test/support/printoutSample";
import { PrintoutView } from "./PrintoutView";

const TYPED_TEXT = "1. Bite on gauze\n2. Do not rinse\n\nINR <3.5 & platelets >50";

test("text keeps its line breaks and symbols", async () => {
  const blocks: PrintoutBlock[] = [{ type: "text", title: null, text: TYPED_TEXT }];
  await renderInApp(<PrintoutView printout={{ ...SAMPLE_PRINTOUT, blocks }} />);
  expect(screen.getByText(TYPED_TEXT, { normalizer: (text) => text })).toBeOnTheScreen();
});

test("the view has every text of every block type, in reading order", async () => {
  await renderInApp(<PrintoutView printout={SAMPLE_PRINTOUT} />);
  expect(screen.root).toHaveTextContent(SAMPLE_PRINTOUT_PATTERN);
});

test("an issued printout names its QR code in its own language", async () => {
  await renderInApp(<PrintoutView printout={SAMPLE_PRINTOUT} />);
  expect(screen.getByRole("img", { name: /Código QR/ })).toBeOnTheScreen();
});
