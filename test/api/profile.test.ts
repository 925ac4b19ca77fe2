import type { Professional } from "@rubrica/clinical/accounts";
import { MAX_FILE_BYTES, type ErrorBody } from "@rubrica/clinical/common";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { createPatient, issueDocument } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

describe("the profile", () => {
  test("a change leaves the other fields as they are", async () => {
    const account = await createAccount(server, { specialty: "Cardiology" });
    const previousProfile = await account.get<Professional>("/me");

    const profile = await account.patch("/me", { letterheadName: "Clínica Aurora" });

    expect(profile).toEqual({ ...previousProfile, letterheadName: "Clínica Aurora" });
  });

  test.each([
    [{ phone: "(11) 98765-4321" }, { phone: "+5511987654321" }],
    [{ specialty: " " }, { specialty: null }],
    [{ timeZone: "America/Manaus" }, { timeZone: "America/Manaus", utcOffsetMinutes: -240 }],
  ])("%o is stored as %o", async (changes, expected) => {
    const account = await createAccount(server, { specialty: "Cardiology" });

    expect(await account.patch("/me", changes)).toMatchObject(expected);
  });

  test.each([
    ["phone", "12"],
    ["timeZone", "Brazil"],
    ["name", ""],
    ["documentLanguage", "fr"],
    ["letterheadLine", "x".repeat(201)],
  ])("refuses an invalid %s", async (field, value) => {
    const account = await createAccount(server);

    const { body } = await account.request<ErrorBody>("PATCH", "/me", { [field]: value });

    expect(Object.keys(body.fields!)).toEqual([field]);
  });

  test("the e-mail address cannot be changed", async () => {
    const account = await createAccount(server);

    expect(await account.patch("/me", { email: "other@example.test" })).toMatchObject({
      email: account.email,
    });
  });
});

describe("images", () => {
  function createImage(width: number, height: number, background = "teal") {
    return sharp({ create: { width, height, channels: 4, background } });
  }

  function putLogo(account: TestAccount, content: Buffer) {
    return account.request<Professional & ErrorBody>("PUT", "/me/logo", content, {
      "content-type": "application/octet-stream",
    });
  }

  async function uploadLogo(account: TestAccount, image = createImage(10, 10).png()) {
    const { body } = await putLogo(account, await image.toBuffer());
    return body.logoUrl!;
  }

  async function storeAndReadImage(image: ReturnType<typeof sharp>) {
    const account = await createAccount(server);
    const { dataUri } = await account.get<{ dataUri: string }>(await uploadLogo(account, image));
    return sharp(Buffer.from(dataUri.split(",")[1]!, "base64"));
  }

  test("a large photo is turned upright and scaled down", async () => {
    const photo = createImage(4000, 3000).jpeg().withMetadata({ orientation: 6 });

    const stored = await storeAndReadImage(photo);

    expect(await stored.metadata()).toMatchObject({ format: "jpeg", width: 600, height: 800 });
  });

  test("metadata is removed", async () => {
    const photo = createImage(40, 30)
      .jpeg()
      .withExif({ IFD3: { GPSLatitude: "23/1 33/1 0/1" } });

    const stored = await storeAndReadImage(photo);

    expect((await stored.metadata()).exif).toBeUndefined();
  });

  test.each(["png", "webp"] as const)("a transparent %s stays transparent", async (format) => {
    const stored = await storeAndReadImage(createImage(40, 30, "transparent").toFormat(format));

    expect((await stored.stats()).isOpaque).toBe(false);
  });

  test("a one-pixel strip is scaled down", async () => {
    const stored = await storeAndReadImage(createImage(9000, 1).png());

    expect(await stored.metadata()).toMatchObject({ width: 800, height: 1 });
  });

  test.each([
    ["an empty file", async () => Buffer.alloc(0), "JPEG, PNG or WebP"],
    ["an SVG", async () => Buffer.from('<svg width="9" height="9"/>'), "JPEG, PNG or WebP"],
    [
      "a truncated JPEG",
      async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 900),
      "damaged",
    ],
    ["a file over 10 MB", async () => Buffer.alloc(MAX_FILE_BYTES + 1), "10 MB"],
    [
      "an image over 50 megapixels",
      () => createImage(8000, 6300).png().toBuffer(),
      "50 megapixels",
    ],
    [
      "a large interlaced image",
      () => createImage(5000, 3000).png({ progressive: true }).toBuffer(),
      "for its format",
    ],
    [
      "a wide 16-bit PNG",
      () => createImage(6000, 2000).toColourspace("rgb16").png().toBuffer(),
      "for its format",
    ],
    [
      "a large WebP",
      () => createImage(4000, 4000).webp({ effort: 0 }).toBuffer(),
      "for its format",
    ],
    ["a very wide image", () => createImage(900_000, 2).png().toBuffer(), "pixels a side"],
  ])("%s is refused with its cause", async (_name, createContent, cause) => {
    const { status, body } = await putLogo(await createAccount(server), await createContent());

    expect([413, 422]).toContain(status);
    expect(body.message).toContain(cause);
  });

  test("another professional's image is not found", async () => {
    const logoUrl = await uploadLogo(await createAccount(server));
    const otherAccount = await createAccount(server);

    expect((await otherAccount.request("GET", logoUrl)).status).toBe(404);
  });

  test("a replaced image is deleted", async () => {
    const account = await createAccount(server);
    const previousUrl = await uploadLogo(account);

    await uploadLogo(account);

    expect((await account.request("GET", previousUrl)).status).toBe(404);
  });

  test("a removed image is kept while an issued document prints it", async () => {
    const account = await createAccount(server);
    const logoUrl = await uploadLogo(account);
    await issueDocument(account, (await createPatient(account)).id);

    expect(await account.delete("/me/logo")).toMatchObject({ logoUrl: null });
    expect((await account.request("GET", logoUrl)).status).toBe(200);
  });
});
