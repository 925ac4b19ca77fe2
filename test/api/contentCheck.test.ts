import type { Bundle, DocumentReference } from "@medplum/fhirtypes";
import type { ClinicalDocument } from "@rubrica/clinical/documents";
import { describe, expect, test } from "vitest";
import {
  deliverDocument,
  getLatestLinkPath,
  setUpIssuedDocument,
  submitLinkForm,
} from "../support/deliveries";
import { openStoredAccount, setUpUpgradedServer } from "../support/firstRelease";
import { buildPrescriptionBody, issueDocument, LETTER_BODY } from "../support/records";
import { createClient } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();

const PATIENT_NAME = "Álvaro da Conceição";
const REFERRAL_BODY = {
  type: "other",
  kind: "referral",
  fields: { specialty: "Cardiology", question: "Is a stress test indicated?" },
};

function getPage(path: string) {
  return createClient(server).request<string>("GET", path);
}

function getVisibleText(html: string) {
  return html.split("<body>")[1]!.replace(/(<[^>]+>)+/g, " ");
}

async function setUpAddress(body: object = LETTER_BODY, patient: object = {}) {
  server.setTime("2027-01-07T18:00:00Z");
  const records = await setUpIssuedDocument(server, {
    body,
    patient: { name: PATIENT_NAME, ...patient },
  });
  const { account, document } = records;
  const path = new URL(document.printout!.issuance!.verificationUrl).pathname;
  const submitAnswer = (answer: string) => submitLinkForm(server, path, { answer });
  return {
    ...records,
    path,
    key: path.split("/").at(-1)!,
    submitAnswer,
    submitWrongAnswers: (length: number) =>
      Promise.all(Array.from({ length }, () => submitAnswer("1971"))),
    cancelDocument: () => account.post(`/documents/${document.id}/cancel`, { reason: "Mistake" }),
  };
}

describe("the printed address", () => {
  test("holds the code and a key of 17 characters out of 31", async () => {
    const { document, path } = await setUpAddress();

    expect(path).toMatch(new RegExp(`^/verify/${document.verificationCode}/[2-9A-HJKMNP-Z]{17}$`));
  });

  test("names no patient until the birth year is given", async () => {
    const { path } = await setUpAddress();

    const { body } = await getPage(path);

    expect(body).toContain("year of birth");
    expect(body).not.toMatch(/Álvaro|two weeks/);
  });

  test("shows a prescription as signed, with the birth year", async () => {
    const { submitAnswer } = await setUpAddress(buildPrescriptionBody({ drugName: "Losartan" }));

    const { body } = await submitAnswer("1990");

    expect(getVisibleText(body)).toMatch(/This is what was signed.*Álvaro da Conceição.*Losartan/s);
  });

  test("accepts a key in lower case and a year with spaces", async () => {
    const { path } = await setUpAddress();

    const { body } = await submitLinkForm(server, path.toLowerCase(), { answer: " 1990 " });

    expect(body).toContain("two weeks");
  });

  test("opens from the code's form, also with the line break of a PDF", async () => {
    const { path } = await setUpAddress();
    const code = `rubrica.example${path.slice(0, -4)} ${path.slice(-4)}`;

    const { status, headers } = await getPage(`/verify?${new URLSearchParams({ code })}`);

    expect({ status, location: headers.location }).toEqual({ status: 303, location: path });
  });

  test.each(["/verify/CODE/KEY", "/verify/CODE/KEY/reply", "/d/token"])(
    "%s with a final slash redirects to itself",
    async (path) => {
      const { status, headers } = await getPage(`${path}/`);

      expect({ status, location: headers.location }).toEqual({ status: 308, location: path });
    },
  );

  test.each(["/verify/CODE/KEY/more", "/d/token/more", "/d"])("%s gets a page", async (path) => {
    const { status, body } = await getPage(path);

    expect(status).toBe(404);
    expect(getVisibleText(body)).toContain("This link does not work");
  });

  test("does not mark the document as viewed", async () => {
    const { account, document, submitAnswer } = await setUpAddress();
    await deliverDocument(account, document.id);

    await submitAnswer("1990");

    expect(await account.get(`/documents/${document.id}`)).toMatchObject({ status: "sent" });
  });

  test("takes the printed birth year and name after the patient's details change", async () => {
    const { account, patient, submitAnswer } = await setUpAddress();
    const changes = { revision: 1, name: "Outro Nome", birthDate: "1985-01-01" };
    await account.patch(`/patients/${patient.id}`, changes);

    expect((await submitAnswer("1985")).status).toBe(403);
    expect((await submitAnswer("1990")).body).toContain(PATIENT_NAME);
  });

  test("shows no content after a cancellation", async () => {
    const { cancelDocument, submitAnswer } = await setUpAddress();
    await cancelDocument();

    const { body } = await submitAnswer("1990");

    expect(body).toContain("Cancelled on");
    expect(body).not.toMatch(/Álvaro|two weeks|Mistake|<form/);
  });

  test("shows the content for a year, and then says that it has expired", async () => {
    const { submitAnswer } = await setUpAddress();

    server.setTime("2028-01-07T17:00:00Z");
    expect((await submitAnswer("1990")).body).toContain("two weeks");
    server.setTime("2028-01-07T19:00:00Z");
    const { body } = await submitAnswer("1990");

    expect(body).toContain("over a year old");
    expect(body).not.toMatch(/Álvaro|two weeks|<form/);
  });
});

describe("the key", () => {
  test("is not on the page of the code alone", async () => {
    const { document, key } = await setUpAddress(REFERRAL_BODY);

    expect((await getPage(`/verify/${document.verificationCode}`)).body).not.toContain(key);
  });

  test("of another document gets the page of the code alone, also with the birth year", async () => {
    const { key } = await setUpAddress();
    const { document } = await setUpAddress(REFERRAL_BODY);
    const codePath = `/verify/${document.verificationCode}`;

    const { body } = await getPage(codePath);

    expect((await getPage(`${codePath}/${key}`)).body).toBe(body);
    expect((await submitLinkForm(server, `${codePath}/${key}`, { answer: "1990" })).body).toBe(
      body,
    );
  });

  test.each(["", "%00", "-"])("“%s” opens no content", async (key) => {
    const { document } = await setUpAddress();

    const path = `/verify/${document.verificationCode}/${key}`;
    const { status, body } = await submitLinkForm(server, path, { answer: "1990" });

    expect(status).toBe(200);
    expect(body).not.toContain("two weeks");
  });

  test("is not in the FHIR copy, whose address ends at the code", async () => {
    const { account, patient, document, key } = await setUpAddress(REFERRAL_BODY);

    const { entry } = await account.get<Bundle<DocumentReference>>(`/patients/${patient.id}/fhir`);

    const { content } = entry!.find(({ resource }) => resource!.id === document.id)!.resource!;
    const text = Buffer.from(content[0]!.attachment.data!, "base64").toString();
    expect(text).toMatch(new RegExp(`/verify/${document.verificationCode}$`));
    expect(text).not.toMatch(new RegExp(`${key}|Reply online`));
  });

  test("finds nothing in a search", async () => {
    const { account, key } = await setUpAddress();

    expect(await account.get(`/documents?q=${key}`)).toMatchObject({ items: [] });
  });

  test("stays out of the log and of referrers", async () => {
    const { key, submitAnswer } = await setUpAddress();

    const { headers } = await submitAnswer("1990");

    expect(headers).toMatchObject({
      "referrer-policy": "no-referrer",
      "cache-control": "no-store",
    });
    expect(server.logLines.join("")).toContain("/verify/:code/:key");
    expect(server.logLines.join("")).not.toContain(key);
  });
});

describe("what an employer sees", () => {
  const FREE_TEXT = { title: "Secret title", bodyText: "Secret note", diagnosisConsent: true };
  const VISIT = { date: "2027-01-06", arrival: "09:15", departure: "10:30", diagnosis: "Secret" };
  const EXAMPLES = {
    certificate: {
      body: {
        type: "certificate",
        certificateDays: 3,
        certificateStart: "2027-01-07",
        icdCode: "J11.1",
        bodyText: "Secret note",
        diagnosisConsent: true,
      },
      expected:
        /Medical certificate.*Álvaro da Conceição.*3 .*days.*7 January 2027.*9 January 2027/,
    },
    attendance: {
      body: {
        type: "other",
        kind: "attendance",
        ...FREE_TEXT,
        fields: { ...VISIT, purpose: "Secret" },
      },
      expected: /Attendance declaration.*Álvaro da Conceição.*6 January 2027.*09:15.*10:30/,
    },
    companion: {
      body: {
        type: "other",
        kind: "companion",
        ...FREE_TEXT,
        fields: { ...VISIT, companion: "Rita Souza", relationship: "Secret" },
      },
      expected: /Companion declaration.*Álvaro da Conceição.*Rita Souza.*6 January 2027.*09:15/,
    },
    fitness: {
      body: {
        type: "other",
        kind: "fitness",
        ...FREE_TEXT,
        fields: {
          activity: "Secret",
          date: "2027-01-06",
          outcome: "restricted",
          restrictions: "Secret",
          validUntil: "2027-06-30",
          diagnosis: "Secret",
        },
      },
      expected: /Fitness statement.*6 January 2027.*Fit with restrictions.*30 June 2027/,
    },
  };

  test.each(Object.entries(EXAMPLES))(
    "of a %s is its name, dates and outcome, and no typed text",
    async (_name, { body, expected }) => {
      const { submitAnswer } = await setUpAddress(body, { taxId: "111.444.777-35" });

      const page = await submitAnswer("1990");

      expect(getVisibleText(page.body)).toMatch(expected);
      expect(page.body).not.toMatch(/Secret|J11|111\.444/);
    },
  );

  test("says that the rest of the document is not confirmed", async () => {
    const { submitAnswer } = await setUpAddress(EXAMPLES.fitness.body);

    expect((await submitAnswer("1990")).body).toContain("confirms only these details");
  });

  test("keeps a name as text", async () => {
    const { submitAnswer } = await setUpAddress(EXAMPLES.certificate.body, { name: "<b>Ana</b>" });

    expect((await submitAnswer("1990")).body).toContain("&lt;b>Ana");
  });
});

describe("wrong birth years", () => {
  test("are all counted when they arrive together, and five lock the content", async () => {
    const { submitAnswer, submitWrongAnswers } = await setUpAddress();

    const responses = await submitWrongAnswers(8);

    expect(responses.filter(({ status }) => status === 403)).toHaveLength(4);
    const { status, body } = await submitAnswer("1990");
    expect(status).toBe(429);
    expect(body).not.toContain("two weeks");
  });

  test("lock the content for 24 hours", async () => {
    const { submitAnswer, submitWrongAnswers } = await setUpAddress();
    await submitWrongAnswers(5);

    server.setTime("2027-01-08T17:59:00Z");
    expect((await submitAnswer("1990")).status).toBe(429);
    server.setTime("2027-01-08T18:01:00Z");
    expect((await submitAnswer("1990")).status).toBe(200);
  });

  test("are forgotten after the correct one", async () => {
    const { submitAnswer, submitWrongAnswers } = await setUpAddress();
    await submitWrongAnswers(4);
    await submitAnswer("1990");

    expect((await submitAnswer("1971")).body).toContain("Tries left: 4");
  });

  test("do not include a full date, which gets its own message", async () => {
    const { submitAnswer } = await setUpAddress();

    expect((await submitAnswer("01/01/1990")).body).toMatch(/year only.*Tries left: 5/);
  });

  test("leave the patient's link open", async () => {
    const { account, document, submitWrongAnswers } = await setUpAddress();
    await deliverDocument(account, document.id);
    await submitWrongAnswers(5);

    const linkPath = getLatestLinkPath(server, "email");

    expect((await submitLinkForm(server, linkPath, { answer: "1990" })).status).toBe(200);
  });

  test("on the patient's link leave the content open", async () => {
    const { account, document, submitAnswer } = await setUpAddress();
    await deliverDocument(account, document.id);
    const linkPath = getLatestLinkPath(server, "email");
    for (let count = 0; count < 5; count += 1)
      await submitLinkForm(server, linkPath, { answer: "1971" });

    expect((await submitAnswer("1990")).status).toBe(200);
  });
});

describe("Reply online", () => {
  test("prints on a referral, and its page links to the form with no question", async () => {
    const { document, path } = await setUpAddress(REFERRAL_BODY);

    expect(document.printout?.issuance?.replyPrompt?.title).toBe("Reply online");
    expect((await getPage(path)).body).toContain(`href="${path}/reply"`);
  });

  test("is not offered by a plain letter", async () => {
    const { document, path } = await setUpAddress();

    expect(document.printout?.issuance?.replyPrompt).toBeUndefined();
    expect((await getPage(path)).body).not.toContain("Reply online");
  });

  test("is not offered after a cancellation", async () => {
    const { path, cancelDocument } = await setUpAddress(REFERRAL_BODY);
    await cancelDocument();

    expect((await getPage(path)).body).not.toContain("Reply online");
  });

  test("is still offered after a correction", async () => {
    const { account, patient, document, path } = await setUpAddress(REFERRAL_BODY);
    await issueDocument(account, patient.id, { ...REFERRAL_BODY, replacesId: document.id });

    expect((await getPage(path)).body).toMatch(/Cancelled on.*Reply online/);
  });
});

describe("a document from the first release", () => {
  const upgradedServer = setUpUpgradedServer("sampleClinic");

  test("shows with any key what its code shows, which mentions no longer address", async () => {
    const account = await openStoredAccount(upgradedServer, "helena.prado@example.test");
    const { items } = await account.get<{ items: { id: string }[] }>("/documents?status=viewed");
    const { verificationCode } = await account.get<ClinicalDocument>(`/documents/${items[0]!.id}`);
    const guest = createClient(upgradedServer);

    const page = await guest.get(`/verify/${verificationCode}`);

    expect(await guest.get(`/verify/${verificationCode}/4TQ8WZ3NB6XH2RD9F`)).toBe(page);
    expect(page).toMatch(/issued in Rubrica/);
    expect(page).not.toMatch(/whole address/);
  });
});
