import type { Channel } from "@rubrica/clinical/deliveries";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { describe, expect, test } from "vitest";
import {
  deliverDocument,
  getLatestLinkPath,
  MINIMAL_PDF,
  setUpIssuedDocument,
  submitLinkForm,
  uploadPdf,
} from "../support/deliveries";
import { LETTER_BODY } from "../support/records";
import { createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

function getPage(path: string, headers = {}) {
  return createClient(server).request<string>("GET", path, undefined, headers);
}

function getVisibleText(html: string) {
  return html
    .split("<body>")[1]!
    .replace(/(<[^>]+>)+/g, " ")
    .trim();
}

async function setUpLink(
  channel: Channel = "email",
  overrides: Parameters<typeof setUpIssuedDocument>[1] = {},
) {
  const { account, patient, document } = await setUpIssuedDocument(server, overrides);
  await deliverDocument(account, document.id, [channel]);
  const linkPath = getLatestLinkPath(server, channel);
  return {
    account,
    patient,
    document,
    linkPath,
    submitAnswer: (answer: string, format = "html") =>
      submitLinkForm(server, linkPath, { answer, format }),
    getDocument: () => account.get<ClinicalDocument>(`/documents/${document.id}`),
    cancelDocument: () =>
      account.post(`/documents/${document.id}/cancel`, { reason: "Wrong patient" }),
  };
}

describe("the identity check", () => {
  test("opening a link reveals nothing and changes nothing", async () => {
    const { linkPath, getDocument } = await setUpLink();
    const { body } = await getPage(linkPath);
    expect(body).toContain("Marta Lima");
    expect(body).not.toMatch(/Teste|Follow-up|two weeks/);
    expect(await getDocument()).toMatchObject({ status: "sent", deliveries: [{ openedAt: null }] });
  });

  test.each(["1990", "4321", " 1990 ", "1.990", "43-21", "１９９０"])(
    "an e-mailed link opens with %j",
    async (answer) => {
      const { submitAnswer, getDocument } = await setUpLink();
      expect((await submitAnswer(answer)).body).toContain(LETTER_BODY.bodyText);
      expect(await getDocument()).toMatchObject({
        status: "viewed",
        deliveries: [{ openedAt: expect.any(String) }],
      });
    },
  );

  test("a wrong year is refused", async () => {
    const { submitAnswer, getDocument } = await setUpLink();
    const { status, body } = await submitAnswer("1989");
    expect(status).toBe(403);
    expect(body).not.toContain("Teste");
    expect((await getDocument()).status).toBe("sent");
  });

  test("an SMS link takes the birth year but not the phone's digits", async () => {
    const { submitAnswer } = await setUpLink("sms");
    expect((await submitAnswer("4321")).status).toBe(403);
    expect((await submitAnswer("1990")).status).toBe(200);
  });

  test.each(["", "01/01/1990", "\0"])("the malformed answer %j uses no attempt", async (answer) => {
    const { submitAnswer } = await setUpLink();
    expect(await submitAnswer(answer)).toMatchObject({
      status: 422,
      body: expect.stringMatching(/Enter 4 digits.*Tries left: 5/),
    });
  });

  test("5 of 20 concurrent wrong answers are judged", async () => {
    const { document, submitAnswer } = await setUpLink();
    await Promise.all(
      Array.from({ length: 20 }, (_value, index) => submitAnswer(String(1950 + index))),
    );
    const rows = await server.context.ownerDb
      .selectFrom("deliveries")
      .select(["wrong_answer_count", "link_status"])
      .where("document_id", "=", document.id)
      .execute();
    expect(rows).toEqual([{ wrong_answer_count: 5, link_status: "locked" }]);
  });

  test("a locked link refuses the correct answer, and a resend makes one that opens", async () => {
    const { account, document, submitAnswer } = await setUpLink();
    for (let index = 0; index < 5; index += 1) await submitAnswer("1989");
    await deliverDocument(account, document.id);
    expect((await submitAnswer("1990")).body).toContain("This link is locked");
    expect(
      (await submitLinkForm(server, getLatestLinkPath(server), { answer: "1990" })).status,
    ).toBe(200);
  });

  test("an oversized form gets a 413 page", async () => {
    const { submitAnswer } = await setUpLink();
    expect(await submitAnswer("1".repeat(20_000))).toMatchObject({
      status: 413,
      body: expect.stringContaining("<h1"),
    });
  });
});

describe("a link's lifetime", () => {
  test("it works for one year", async () => {
    server.setTime("2027-03-01T12:00:00Z");
    const { submitAnswer } = await setUpLink();
    server.setTime("2028-02-29T12:00:00Z");
    expect((await submitAnswer("1990")).status).toBe(200);
    server.setTime("2028-03-02T12:00:00Z");
    expect((await submitAnswer("1990")).status).toBe(410);
  });

  test("correcting the e-mail address revokes only the e-mailed link", async () => {
    const { account, patient, document, submitAnswer } = await setUpLink();
    await deliverDocument(account, document.id, ["sms"]);
    await account.patch(`/patients/${patient.id}`, {
      revision: patient.revision,
      email: "corrected@example.test",
    });
    expect((await submitAnswer("1990")).status).toBe(410);
    expect((await getPage(getLatestLinkPath(server, "sms"))).status).toBe(200);
  });

  test("after a cancellation it shows the professional's date, the issuer and what to do", async () => {
    server.setTime("2027-02-01T01:30:00Z");
    const { linkPath, submitAnswer, cancelDocument } = await setUpLink();
    await cancelDocument();
    for (const { body } of [await getPage(linkPath), await submitAnswer("1990")]) {
      expect(getVisibleText(body)).toBe(
        "Rubrica Cancelled on 31 January 2027 This document was issued by  Marta Lima . It was cancelled and is no longer valid. Do not use any copy that you saved or printed. Ask the clinic what to do next.",
      );
    }
  });

  test("an unknown link gets a 404 page in the browser's language", async () => {
    expect(await getPage("/d/unknown", { "accept-language": "pt-BR,pt;q=0.9" })).toMatchObject({
      status: 404,
      body: expect.stringContaining("Este link não funciona"),
    });
  });
});

describe("the patient's page", () => {
  test("it uses the document's language", async () => {
    const { linkPath, submitAnswer } = await setUpLink("email", {
      account: { document_language: "pt-BR" },
    });
    expect((await getPage(linkPath)).body).toContain("Ano de nascimento do paciente");
    expect((await submitAnswer("1990")).body).toContain("Assinado eletronicamente no Rubrica");
  });

  test("markup in a name, a title or a text stays text", async () => {
    const markup = `"}</style></title><script>x</script>`;
    const { submitAnswer } = await setUpLink("email", {
      patient: { name: markup },
      body: { type: "other", title: markup, bodyText: markup },
    });
    const { body } = await submitAnswer("1990");
    expect(body).toContain("&lt;script>");
    expect(body).not.toContain("<script");
    expect(body.match(/<\/style>/g)).toHaveLength(1);
  });

  test("it offers the PDF only once it is uploaded", async () => {
    const { account, document, submitAnswer } = await setUpLink();
    expect((await submitAnswer("1990")).body).not.toContain("Download PDF");
    await uploadPdf(account, document.id);
    expect((await submitAnswer("1990")).body).toContain("Download PDF");
  });

  test("the PDF download requires the correct answer", async () => {
    const { account, document, submitAnswer } = await setUpLink();
    await uploadPdf(account, document.id);
    expect((await submitAnswer("1989", "pdf")).status).toBe(403);
    expect((await submitAnswer("1990", "pdf")).body).toEqual(MINIMAL_PDF);
  });

  test("the PDF of a cancelled document is not served", async () => {
    const { account, document, submitAnswer, cancelDocument } = await setUpLink();
    await uploadPdf(account, document.id);
    await cancelDocument();
    expect((await submitAnswer("1990", "pdf")).body).toContain("Cancelled on");
  });
});

describe("the verification page", () => {
  test("it shows the issuer, type, date and initials, and changes no status", async () => {
    server.setTime("2027-02-01T01:30:00Z");
    const { document, getDocument } = await setUpLink("email", {
      patient: { name: "Álvaro da Conceição" },
    });
    const { body } = await getPage(`/verify/${document.verificationCode}`);
    expect(getVisibleText(body)).toMatch(
      /General document.*31 January 2027.*Á\. C\..*Marta Lima.*CRM-SP 123456/,
    );
    expect(body).not.toMatch(/Álvaro|Follow-up|two weeks/);
    expect((await getDocument()).status).toBe("sent");
  });

  test("it ignores letter case, spaces and hyphens in a code", async () => {
    const { document } = await setUpIssuedDocument(server);
    const typedCode = ` ${document.verificationCode!.toLowerCase().replace(/^.{4}/, "$& - ")} `;
    expect((await getPage(`/verify?code=${encodeURIComponent(typedCode)}`)).body).toContain(
      "Marta Lima",
    );
  });

  test("it shows a cancellation without its reason", async () => {
    const { document, cancelDocument } = await setUpLink();
    await cancelDocument();
    const { body } = await getPage(`/verify/${document.verificationCode}`);
    expect(body).toContain("Cancelled on");
    expect(body).not.toContain("Wrong patient");
  });

  test.each(["AAAAAAAA", "%00", "%25"])(
    "the unknown code %s gets a 404 with the form",
    async (code) => {
      expect(await getPage(`/verify/${code}`)).toMatchObject({
        status: 404,
        body: expect.stringContaining("No document has this code"),
      });
    },
  );

  test("one address gets 30 checks a minute", async () => {
    const client = createClient(server);
    const responses = await Promise.all(
      Array.from({ length: 35 }, () => client.request("GET", "/verify/AAAAAAAA")),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
  });
});

describe("every public page", () => {
  test("sends the privacy headers and a strict content security policy", async () => {
    const { linkPath, submitAnswer } = await setUpLink();
    const responses = await Promise.all([
      getPage(linkPath),
      submitAnswer("1990"),
      getPage("/verify"),
      getPage("/d/unknown"),
    ]);
    for (const { headers } of responses) {
      expect(headers).toMatchObject({
        "cache-control": "no-store",
        "referrer-policy": "no-referrer",
        "x-robots-tag": "noindex, nofollow",
        "content-security-policy": expect.stringMatching(/^default-src 'none'; style-src 'sha256-/),
      });
    }
  });

  test("keeps link tokens and codes out of the log", async () => {
    const { document, linkPath, submitAnswer } = await setUpLink();
    await submitAnswer("1990");
    await getPage(`/verify/${document.verificationCode}`);
    const log = server.logLines.join("");
    expect(log).toContain("/d/:token");
    expect(log).not.toContain(linkPath.slice("/d/".length));
    expect(log).not.toContain(document.verificationCode);
  });
});
