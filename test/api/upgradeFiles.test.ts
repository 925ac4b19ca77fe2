import type { Professional } from "@rubrica/clinical/accounts";
import type { DocumentListItem } from "@rubrica/clinical/documents";
import type { PdfSource } from "@rubrica/clinical/printouts";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";
import { listAllItems } from "../support/pages";
import type { TestServer } from "../support/testServer";

const STORED_PDF = "%PDF-1.4\nFirst release\n%%EOF\n";

async function openStoredLetter(server: TestServer) {
  const account = await openStoredAccount(server, "helena.prado@example.test");
  const documents = await listAllItems<DocumentListItem>(account, "/documents?limit=100");
  const letter = documents.find(({ label }) => label.includes("Letter with a PDF"));
  return { account, url: `/documents/${letter!.id}` };
}

describe("after the upgrade", () => {
  const server = setUpUpgradedServer("sampleClinic");

  test("a stored PDF downloads unchanged", async () => {
    const { account, url } = await openStoredLetter(server);

    expect(String(await account.get(`${url}/pdf`))).toBe(STORED_PDF);
  });

  test.each(["logoUrl", "signatureImageUrl"] as const)("the image at %s opens", async (field) => {
    const { account } = await openStoredLetter(server);
    const professional = await account.get<Professional>("/me");

    const { dataUri } = await account.get<{ dataUri: string }>(professional[field]!);

    const image = sharp(Buffer.from(dataUri.split(",")[1]!, "base64"));
    expect(await image.raw().toBuffer()).toHaveLength(16 * 8 * 3);
  });

  test("an issued document keeps its images when the profile's are removed", async () => {
    const { account, url } = await openStoredLetter(server);
    await Promise.all([account.delete("/me/logo"), account.delete("/me/signature")]);

    const { html } = await account.get<PdfSource>(`${url}/html`);

    expect(new Set(html.match(/data:image\/jpeg;base64,[^"]+/g)).size).toBe(2);
  });
});

describe("after the upgrade of a PDF of several chunks", () => {
  const server = setUpUpgradedServer(
    "sampleClinic",
    `UPDATE public.document_pdfs SET content = content ||
      (SELECT string_agg(number::text, ',' ORDER BY number) FROM generate_series(0, 99999) AS number)::bytea`,
  );

  test("it downloads unchanged", async () => {
    const { account, url } = await openStoredLetter(server);

    expect(String(await account.get(`${url}/pdf`))).toBe(
      STORED_PDF + [...Array(100_000).keys()].join(),
    );
  });
});
