import { createIssuance, type Printout } from "@rubrica/clinical/printouts";
import { screen } from "@testing-library/react-native";
import { renderInApp } from "../../../../../../test/native/renderInApp";
import { PrintoutView } from "./PrintoutView";

const TYPED_TEXT = "1. Bite on gauze\n2. Do not rinse\n\nINR <3.5 & platelets >50";

const PRINTOUT: Printout = {
  formatVersion: 1,
  language: "pt-BR",
  letterhead: { name: null, line: null, logoUrl: null },
  title: "Orientações",
  patient: { name: "Ana Teste", details: [] },
  blocks: [
    { type: "text", title: null, text: TYPED_TEXT },
    { type: "fields", title: null, fields: [{ label: "Local", value: "Molar inferior" }] },
    {
      type: "list",
      title: null,
      ordered: true,
      items: [{ text: "Dipirona", aside: "1 caixa", details: ["Se houver dor"] }],
    },
    {
      type: "table",
      title: null,
      columns: [{ label: "Dente", align: "left", widthPercent: 100 }],
      rows: [["36"]],
      footer: ["Total"],
    },
    { type: "ruledLines", title: "Resposta", lineCount: 2 },
    {
      type: "signatures",
      title: null,
      signers: [{ name: "Rui Teste", role: "Responsável", path: "M1 1L50 50" }],
    },
  ],
  issuer: {
    name: "Marta Lima",
    registration: "CRO-SP 123456",
    specialty: null,
    phone: null,
    signatureImageUrl: null,
  },
  issuance: null,
  cancellationNotice: null,
};

test("text keeps its line breaks and symbols", async () => {
  await renderInApp(<PrintoutView printout={PRINTOUT} />);
  expect(screen.getByText(TYPED_TEXT, { normalizer: (text) => text })).toBeOnTheScreen();
});

test("every block type shows its values", async () => {
  await renderInApp(<PrintoutView printout={PRINTOUT} />);
  for (const text of [
    "Molar inferior",
    "Dipirona",
    "1 caixa",
    "Se houver dor",
    "36",
    "Total",
    "Resposta",
    "Rui Teste",
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("an issued printout shows its code and QR code in its own language", async () => {
  const issuance = createIssuance({
    code: "K7M2QX9P",
    date: "2027-01-31",
    time: "22:30",
    publicUrl: "https://rubrica.example",
    language: "pt-BR",
  });
  await renderInApp(<PrintoutView printout={{ ...PRINTOUT, issuance }} />);
  expect(screen.getByText("K7M2QX9P")).toBeOnTheScreen();
  expect(screen.getByText("Emitido em 31 de janeiro de 2027 às 22:30")).toBeOnTheScreen();
  expect(screen.getByRole("img", { name: /Código QR/ })).toBeOnTheScreen();
});
