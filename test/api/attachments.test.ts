import { randomUUID } from "node:crypto";
import { getAttachmentPath } from "@rubrica/clinical/attachments";
import { MAX_FILE_BYTES } from "@rubrica/clinical/common";
import type { HistoryPage } from "@rubrica/clinical/history";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { addAcceptLanguage } from "../support/apiClient";
import { createAttachment, createPlainImage, requestUpload } from "../support/attachments";
import { buildPdf } from "../support/files";
import { createNote } from "../support/historyRecords";
import { createPatient } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { createAccount, createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const MEGABYTE = 1024 * 1024;
const PDF = buildPdf(2000);

const server = setUpTestServer({ FILE_ALLOWANCE_MB: "10" });
const account = setUpAccount(server);
const patient = setUpPatient(account);

function addFile(options?: Parameters<typeof createAttachment>[2]) {
  return createAttachment(account, patient.id, options);
}

function getUrl({ id }: { id: string }, query = "") {
  return getAttachmentPath(patient.id, id) + query;
}

async function storeAndDownload(content: Buffer, query = "") {
  return account.get<Buffer>(getUrl(await addFile({ content }), query));
}

async function listEntries(query = "") {
  return (await account.get<HistoryPage>(`/patients/${patient.id}/history${query}`)).items;
}

async function countStoredFiles() {
  const { rowCount } = await server.context.pool.query(
    "SELECT FROM files WHERE professional_id = $1",
    [account.id],
  );
  return rowCount;
}

describe("the entry", () => {
  test("has the title, date and teeth of the request", async () => {
    await addFile({ title: " Raio-X  & laudo ", date: "2020-05-01", teeth: "37,36,37" });

    expect(await listEntries()).toMatchObject([
      {
        type: "attachment",
        date: "2020-05-01",
        label: "Raio-X & laudo",
        summary: "Photo: teeth 36, 37",
        teeth: ["36", "37"],
      },
    ]);
  });

  test("empty parameters give an untitled file of today", async () => {
    const { recordedDate: today } = await createNote(account, patient.id);

    expect(await addFile({ title: "", date: "", teeth: "" })).toMatchObject({
      label: "Photo",
      date: today,
      teeth: [],
    });
  });

  test("an untitled file is named in the reader's language", async () => {
    const entry = await createAttachment(addAcceptLanguage(account, "pt-BR"), patient.id, {
      teeth: "36",
    });

    expect(entry.label).toBe("Foto: dente 36");
  });

  test.each(["?q=panoramica", "?q=36", "?q=foto", "?type=attachment"])(
    "is found by %s",
    async (query) => {
      await createNote(account, patient.id);
      const entry = await addFile({ title: "Panorâmica", teeth: "36" });

      expect(await listEntries(query)).toEqual([entry]);
    },
  );

  test.each([
    ["date", "2199-01-01"],
    ["date", "2020-02-30"],
    ["teeth", "36,99"],
    ["title", "x".repeat(201)],
  ])("an invalid %s is refused", async (name, value) => {
    expect(await requestUpload(account, patient.id, PDF, { [name]: value })).toMatchObject({
      status: 422,
      body: { code: "invalid" },
    });
  });

  test("is named in the record PDF", async () => {
    await addFile({ title: "Chest x-ray" });

    expect(await account.get(`/patients/${patient.id}/export`)).toMatchObject({
      html: expect.stringContaining("Chest x-ray"),
    });
  });

  test("is a DocumentReference in FHIR", async () => {
    const entry = await addFile({ title: "Blood count", content: PDF });

    const bundle = await account.get<{ entry: { resource: { id: string } }[] }>(
      `/patients/${patient.id}/fhir`,
    );

    const attachment = {
      contentType: "application/pdf",
      url: `https://rubrica.example${getUrl(entry)}`,
      size: PDF.length,
      title: "Blood count",
    };
    expect(bundle.entry.find(({ resource }) => resource.id === entry.id)?.resource).toMatchObject({
      resourceType: "DocumentReference",
      content: [{ attachment }],
    });
  });
});

describe("a photo", () => {
  function createGreyImage() {
    return sharp({ create: { width: 8, height: 8, channels: 4, background: "#808080" } });
  }

  test.each(["", "?size=thumbnail"])("loses its location and other metadata %s", async (query) => {
    const photo = await createPlainImage()
      .withExif({ IFD0: { Artist: "Ana" }, IFD3: { GPSLatitude: "23/1 33/1 0/1" } })
      .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">Ana</x:xmpmeta>')
      .jpeg()
      .toBuffer();

    const { exif, xmp } = await sharp(await storeAndDownload(photo, query)).metadata();

    expect({ exif, xmp }).toEqual({ exif: undefined, xmp: undefined });
  });

  test("loses what follows the image, such as a motion photo's video", async () => {
    const photo = Buffer.concat([
      await createPlainImage().jpeg().toBuffer(),
      Buffer.from("ftypmp42"),
    ]);

    expect((await storeAndDownload(photo)).includes("ftypmp42")).toBe(false);
  });

  test("of 48 megapixels is turned upright and scaled to 3,000 pixels", async () => {
    const photo = await createPlainImage(8064, 6048)
      .withMetadata({ orientation: 6 })
      .jpeg({ optimiseCoding: false })
      .toBuffer();

    expect(await sharp(await storeAndDownload(photo)).metadata()).toMatchObject({
      width: 2250,
      height: 3000,
    });
  });

  test("of an A4 page keeps lines of 0.2 mm apart", async () => {
    // 4,032 pixels span 297 mm, so three pixels are the stroke of 8-point type.
    const [width, height] = [64, 4032];
    const pixels = Buffer.alloc(width * height).map((_value, index) =>
      Math.floor(index / width) % 6 < 3 ? 0 : 255,
    );
    const page = await sharp(pixels, { raw: { width, height, channels: 1 } })
      .jpeg()
      .toBuffer();

    const { channels } = await sharp(await storeAndDownload(page)).stats();

    // Sharp lines deviate by 127 from their mean, and merged ones by 0.
    expect(channels[0]?.stdev).toBeGreaterThan(100);
  });

  test.each(["png", "webp"] as const)("a transparent %s gets a white ground", async (format) => {
    const image = sharp({ create: { width: 8, height: 8, channels: 4, background: "#00000000" } });

    const stored = await storeAndDownload(await image.toFormat(format).toBuffer());

    expect((await sharp(stored).stats()).channels.map(({ min }) => min)).toEqual([255, 255, 255]);
  });

  test.each([
    ["a grey x-ray", createGreyImage().toColourspace("b-w").jpeg()],
    ["a 16-bit x-ray", createGreyImage().toColourspace("grey16").png()],
    ["a 16-bit screenshot", createGreyImage().toColourspace("rgb16").withIccProfile("p3").png()],
    ["a progressive JPEG", createGreyImage().jpeg({ progressive: true })],
  ])("%s keeps its brightness", async (_name, image) => {
    const stored = await storeAndDownload(await image.toBuffer());

    expect((await sharp(stored).stats()).channels[0]?.mean).toBeCloseTo(128, -1);
  });

  test("has a thumbnail of 320 pixels", async () => {
    const screenshot = await createPlainImage(1200, 2400).png().toBuffer();

    const thumbnail = await storeAndDownload(screenshot, "?size=thumbnail");

    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 160, height: 320 });
  });

  test("a hundred thumbnails at once reach no limit", async () => {
    const url = getUrl(await addFile(), "?size=thumbnail");

    const responses = await Promise.all(
      Array.from({ length: 100 }, () => account.request("GET", url)),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });
});

describe("content", () => {
  test("a PDF of 10 MB comes back byte for byte, whatever its declared type", async () => {
    const content = buildPdf(MAX_FILE_BYTES);

    expect((await storeAndDownload(content)).equals(content)).toBe(true);
  });

  test.each([
    ["a byte order mark before it", "\uFEFF", ""],
    ["blank lines before it", "\r\n\r\n", ""],
    ["zeros after it", "", "\0".repeat(200_000)],
    ["a web page after it", "", "<p>Resultados</p>".repeat(500)],
  ])("a PDF with %s is stored unchanged", async (_name, prefix, suffix) => {
    const content = Buffer.concat([Buffer.from(prefix), PDF, Buffer.from(suffix)]);

    expect((await storeAndDownload(content)).equals(content)).toBe(true);
  });

  test("a file is served as a download that is never cached", async () => {
    const entry = await addFile({ content: PDF, title: 'a"b', date: "2020-05-01" });

    expect((await account.request("GET", getUrl(entry))).headers).toMatchObject({
      "content-type": "application/pdf",
      "content-disposition": `attachment; filename="2020-05-01-${entry.id.slice(0, 8)}.pdf"`,
      "cache-control": "no-store",
      "x-content-type-options": "nosniff",
    });
  });

  test.each(["", "?size=thumbnail"])("a file needs a token %s", async (query) => {
    const url = getUrl(await addFile(), query);

    expect((await createClient(server).request("GET", url)).status).toBe(401);
  });

  test.each([
    ["GET", ""],
    ["GET", "?size=thumbnail"],
    ["DELETE", ""],
  ] as const)("%s does not find a file under another patient %s", async (method, query) => {
    const { id } = await addFile();
    const otherPatient = await createPatient(account);

    const { status } = await account.request(
      method,
      getAttachmentPath(otherPatient.id, id) + query,
    );

    expect(status).toBe(404);
  });

  test("a PDF has no thumbnail", async () => {
    const url = getUrl(await addFile({ content: PDF }), "?size=thumbnail");

    expect((await account.request("GET", url)).status).toBe(404);
  });

  test.each([
    ["an empty body", async () => Buffer.alloc(0), 422],
    ["HTML", async () => Buffer.from("<script>alert(1)</script>%PDF-1.4 %%EOF"), 422],
    ["SVG", async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), 422],
    ["half a PDF", async () => PDF.subarray(0, 1000), 422],
    [
      "half a linearised PDF, which has an early marker",
      async () => Buffer.concat([PDF, Buffer.from("1 0 obj null endobj\n".repeat(100))]),
      422,
    ],
    [
      "half a JPEG",
      async () => (await createPlainImage(800, 800).jpeg().toBuffer()).subarray(0, 2000),
      422,
    ],
    ["a file over 10 MB", async () => buildPdf(MAX_FILE_BYTES + 1), 413],
  ])("%s is refused, and nothing is kept", async (_name, buildContent, expectedStatus) => {
    const { status } = await requestUpload(account, patient.id, await buildContent());

    expect([status, await countStoredFiles()]).toEqual([expectedStatus, 0]);
  });
});

describe("a used id", () => {
  const CONFLICT = { status: 409, body: { code: "id_in_use" } };

  test("parallel repeats of one request store one file", async () => {
    const options = { id: randomUUID(), title: "Result", content: PDF };

    const [first, second] = await Promise.all([addFile(options), addFile(options)]);

    expect(second).toEqual(first);
    expect(await countStoredFiles()).toBe(1);
  });

  test.each([
    ["bytes", buildPdf(2000), "Result"],
    ["title", PDF, "Report"],
  ])("is refused with other %s", async (_name, content, title) => {
    const { id } = await addFile({ title: "Result", content: PDF });

    expect(await requestUpload(account, patient.id, content, { id, title })).toMatchObject(
      CONFLICT,
    );
  });

  test("of a note is refused", async () => {
    const { id } = await createNote(account, patient.id);

    expect(await requestUpload(account, patient.id, PDF, { id })).toMatchObject(CONFLICT);
  });

  test("of a withdrawn file does not bring it back", async () => {
    const entry = await addFile({ content: PDF });
    await account.delete(getUrl(entry));

    expect(await requestUpload(account, patient.id, PDF, { id: entry.id })).toMatchObject(CONFLICT);
  });
});

describe("a withdrawn file", () => {
  async function addAndWithdrawFile() {
    const entry = await addFile({ title: "Misfiled" });
    await account.delete(getUrl(entry));
    return entry;
  }

  test.each(["", "?size=thumbnail"])("is not served %s", async (query) => {
    const url = getUrl(await addAndWithdrawFile(), query);

    expect((await account.request("GET", url)).status).toBe(404);
  });

  test.each(["history", "history?q=misfiled", "export", "fhir"])("is not in %s", async (path) => {
    const { id } = await addAndWithdrawFile();

    const body = await account.get(`/patients/${patient.id}/${path}`);

    expect(JSON.stringify(body)).not.toMatch(new RegExp(`Misfiled|${id}`));
  });

  test("has its bytes deleted", async () => {
    await addAndWithdrawFile();

    expect(await countStoredFiles()).toBe(0);
  });

  test("leaves the patient's other entries", async () => {
    const keptEntry = await addFile();

    await addAndWithdrawFile();

    expect(await listEntries()).toEqual([keptEntry]);
  });

  test("can be withdrawn again", async () => {
    const url = getUrl(await addAndWithdrawFile());

    expect((await account.request("DELETE", url)).status).toBe(204);
  });
});

describe("the allowance", () => {
  const content = buildPdf(6 * MEGABYTE);

  test("parallel uploads for two patients cannot pass it together", async () => {
    const patients = [patient, await createPatient(account)];

    const responses = await Promise.all(
      patients.map(({ id }) => requestUpload(account, id, content)),
    );

    expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
      { status: 409, body: { code: "limit_reached", message: expect.stringContaining("10 MB") } },
    ]);
  });

  test("does not count a repeated request twice", async () => {
    const { id } = await addFile({ content });

    expect((await requestUpload(account, patient.id, content, { id })).status).toBe(200);
  });

  test("is freed by a withdrawal", async () => {
    await account.delete(getUrl(await addFile({ content })));

    expect((await requestUpload(account, patient.id, content)).status).toBe(200);
  });

  test("is each account's own", async () => {
    await addFile({ content });
    const otherAccount = await createAccount(server);
    const { id } = await createPatient(otherAccount);

    expect((await requestUpload(otherAccount, id, content)).status).toBe(200);
  });
});

describe("deleting the patient", () => {
  test("counts their files", async () => {
    await addFile();

    expect(await account.get(`/patients/${patient.id}/deletion`)).toMatchObject({ fileCount: 1 });
  });

  test("takes the PIN", async () => {
    await addFile();

    expect((await account.request("DELETE", `/patients/${patient.id}`)).status).toBe(403);
  });

  test("deletes the bytes", async () => {
    await addFile();
    await addFile({ content: PDF });

    await account.request("DELETE", `/patients/${patient.id}`, { pin: account.pin });

    expect(await countStoredFiles()).toBe(0);
  });
});
