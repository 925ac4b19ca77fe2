import { listBlankNames, STARTER_TEMPLATES } from "@rubrica/clinical/generalDocuments";
import type { PdfSource } from "@rubrica/clinical/printouts";
import sharp from "sharp";
import type { TestAccount } from "../support/apiClient";
import { startHttpStub } from "../support/httpStub";
import { buildPrescriptionBody, createPatient, issueDocument } from "../support/records";
import { expect, test } from "./support/fixtures";
import { answerIdentityQuestion, openPatientLink } from "./support/patientPage";
import { extractPageTexts, findBaselines } from "./support/pdf";

const UNBROKEN_TEXT = "0123456789".repeat(20);

function buildLetterBody(bodyText: string) {
  return { type: "other", title: "Report", bodyText };
}

function buildLines(lineCount: number) {
  return Array.from({ length: lineCount }, (_value, index) => `Finding ${index + 1} is unchanged.`);
}

async function printDocument(account: TestAccount, body: object, patientFields = {}) {
  const patient = await createPatient(account, patientFields);
  const { id, verificationCode } = await issueDocument(account, patient.id, body);
  const { html } = await account.get<PdfSource>(`/documents/${id}/html`);
  const pdf = await account.post<Buffer>("/dev/pdf", { html });
  return { pdf, verificationCode, pageTexts: await extractPageTexts(pdf) };
}

test("a long specialty does not split the council registration", async ({ account }) => {
  await account.patch("/me", { specialty: "Medicina de Família e Comunidade" });
  const { pageTexts } = await printDocument(account, buildLetterBody("Seen today."));
  expect(pageTexts[0]!.match(/CRM-SP 123456/g)).toHaveLength(2);
});

test("a report of 150 lines and a 200-character word loses no text", async ({ account }) => {
  const lines = [UNBROKEN_TEXT, ...buildLines(149)];
  const { pageTexts } = await printDocument(account, buildLetterBody(lines.join("\n")));
  const printedText = pageTexts.join("").replaceAll("\n", "");
  expect(lines.filter((line) => !printedText.includes(line))).toEqual([]);
  expect(pageTexts[0], "the long word wraps").not.toContain(UNBROKEN_TEXT);
});

for (const [documentLanguage, pageLabel, countLabel] of [
  ["en", "Page", "of"],
  ["pt-BR", "Página", "de"],
]) {
  test(`every page names the patient, the code and its number, in ${documentLanguage}`, async ({
    account,
  }) => {
    await account.patch("/me", { documentLanguage });
    const name = `João "Jô" D'Ávila`;
    const { pageTexts, verificationCode } = await printDocument(
      account,
      buildLetterBody(buildLines(150).join("\n")),
      { name },
    );
    expect(pageTexts.length).toBeGreaterThan(2);
    for (const [index, pageText] of pageTexts.entries()) {
      expect(pageText).toContain(`${name} · ${verificationCode}`);
      expect(pageText).toContain(`${pageLabel} ${index + 1} ${countLabel} ${pageTexts.length}`);
    }
  });
}

test("the room for a colleague's reply is below the issuer's signature", async ({ account }) => {
  const fields = { procedure: "Extraction", questions: ["anticoagulants"] };
  const { pageTexts } = await printDocument(account, {
    type: "other",
    kind: "consultation-request",
    fields,
  });
  expect(pageTexts[0]).toMatch(/Signed electronically in Rubrica[^]*Your reply/);
});

const GUARDIAN_FIELDS = { signer: "guardian", guardianName: "Camila Barros de Albuquerque" };

for (const documentLanguage of ["en", "pt-BR"] as const) {
  test(`each starter consent, aftercare and consultation request is one page, in ${documentLanguage}`, async ({
    account,
  }) => {
    await account.patch("/me", {
      documentLanguage,
      letterheadName: "Clínica Sorriso",
      phone: "(11) 98765-4321",
    });
    const contents = STARTER_TEMPLATES.map(({ content }) => content[documentLanguage]).filter(
      ({ kind }) => kind === "consent" || kind === "aftercare" || kind === "consultation-request",
    );
    for (const content of contents) {
      const { pageTexts } = await printDocument(account, {
        ...content,
        type: "other",
        fields: { ...content.fields, ...(content.kind === "consent" && GUARDIAN_FIELDS) },
        blankValues: Object.fromEntries(listBlankNames(content).map((name) => [name, "36"])),
      });
      expect(pageTexts).toHaveLength(1);
    }
  });
}

test("a long consent's signature page names the document, the procedure and the tooth", async ({
  account,
}) => {
  const fields = {
    procedure: "Extraction",
    site: "Tooth 36",
    signer: "patient",
    risks: buildLines(32).join("\n"),
  };
  const { pageTexts } = await printDocument(account, { type: "other", kind: "consent", fields });
  expect(pageTexts[1]).toMatch(/Extraction \(Tooth 36\)[^]*Informed consent/);
});

// Each body fits on the first page but leaves no room there for the signature.
const PAGE_FILLING_BODIES = {
  "short lines": buildLetterBody(buildLines(35).join("\n")),
  "one long paragraph": buildLetterBody(buildLines(140).join(" ")),
  "text with trailing blank lines": buildLetterBody(buildLines(140).join(" ") + "\n".repeat(20)),
  "prescription items": buildPrescriptionBody(...buildLines(10).map((drugName) => ({ drugName }))),
};

for (const [description, body] of Object.entries(PAGE_FILLING_BODIES)) {
  test(`the signature is not alone on a page after ${description}`, async ({ account }) => {
    const { pageTexts } = await printDocument(account, body);
    expect(pageTexts).toHaveLength(2);
    expect(pageTexts[1]).toMatch(/unchanged[^]*Signed electronically in Rubrica/);
  });
}

test("a two-line declaration with a logo and a signature is one A4 page", async ({ account }) => {
  for (const [path, background] of [
    ["/me/logo", "teal"],
    ["/me/signature", "navy"],
  ] as const) {
    const image = await sharp({ create: { width: 900, height: 900, channels: 3, background } })
      .png()
      .toBuffer();
    await account.request("PUT", path, image, { "content-type": "image/png" });
  }
  const { pdf, pageTexts } = await printDocument(
    account,
    buildLetterBody("Attended today.\nNo leave."),
  );
  expect(pageTexts).toHaveLength(1);
  expect(pdf.toString("latin1")).toMatch(/MediaBox \[0 0 59[45][.\d]* 84[12][.\d]*\]/);
  expect(pdf.toString("latin1").match(/\/Subtype \/Image/g)).toHaveLength(2);
});

const TYPED_TEXT =
  "1. Bite on gauze\n2. Do not rinse\n\nProceed if INR <3.5 & platelets >50; dose <half usual. Fee R$ 200";

test("the PDF prints every line and character as typed", async ({ account }) => {
  const { pageTexts } = await printDocument(account, buildLetterBody(TYPED_TEXT));
  // A blank line has no text to extract.
  expect(pageTexts[0]).toContain(TYPED_TEXT.replace("\n\n", "\n"));
});

test("the PDF keeps a blank line", async ({ account }) => {
  const { pdf } = await printDocument(account, buildLetterBody(TYPED_TEXT));
  const [first, second, third] = await findBaselines(pdf, ["Bite", "rinse", "Proceed"]);
  expect((second! - third!) / (first! - second!)).toBeCloseTo(2, 0);
});

test("the patient's page shows text as typed, within a small phone's width", async ({
  page,
  account,
}) => {
  const bodyText = `${TYPED_TEXT}\n${UNBROKEN_TEXT}`;
  const patient = await createPatient(account);
  const { id } = await issueDocument(account, patient.id, buildLetterBody(bodyText));
  await account.post(`/documents/${id}/send`, { channels: ["email"] });
  const patientPage = await openPatientLink(page, patient.email!);
  await patientPage.setViewportSize({ width: 320, height: 568 });
  await answerIdentityQuestion(patientPage, "1990");

  expect(await patientPage.getByRole("article").innerText()).toContain(bodyText);
  await expect(patientPage.locator("html")).toHaveJSProperty("scrollWidth", 320);
});

test("the dev PDF route runs no script and loads no URL", async ({ account }) => {
  const imageServer = await startHttpStub(200);
  const html = `<p>Static</p><script>document.write("Scripted")</script><img src="${imageServer.url}">`;
  const pdf = await account.post<Buffer>("/dev/pdf", { html });
  await imageServer.stop();
  expect(await extractPageTexts(pdf)).toEqual(["Static"]);
  expect(imageServer.requests).toEqual([]);
});
