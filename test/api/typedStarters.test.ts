import type { Language } from "@rubrica/clinical/common";
import { createReplacementBody, type DocumentBody } from "@rubrica/clinical/documents";
import type { HistoryPage } from "@rubrica/clinical/history";
import { listStarterTemplates } from "@rubrica/clinical/templates";
import { beforeEach, describe, expect, test } from "vitest";
import { buildCertificateBody, getPreview } from "../support/documentRequests";
import { findEnglishWords } from "../support/findEnglishWords";
import { createDraft, issueDocument } from "../support/records";
import { setUpAccount, setUpPatient } from "../support/setUpRecords";
import { answerBlanks } from "../support/starterAnswers";
import { createTemplate } from "../support/templateRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);

const TODAY = "2027-01-10";

beforeEach(() => server.setTime(`${TODAY}T15:00:00Z`));

function getStarterBody(starterId: string, language: Language = "en"): DocumentBody {
  const starter = listStarterTemplates(language).find(({ id }) => id === starterId);
  if (!starter) throw new Error(`No starter template has the id ${starterId}`);
  return starter.body;
}

function fillBody(body: DocumentBody, blankValues: Record<string, string> = {}): DocumentBody {
  return { ...body, blankValues: { ...answerBlanks(body, TODAY), ...blankValues } };
}

async function listIssueErrors(body: object): Promise<string[]> {
  const draft = await createDraft(account, patient.id, body);
  return (await getPreview(account, draft.id)).issueErrors;
}

test.each(["surgical-risk", "social-security-report", "medicine-at-school"])(
  "the starter %s prints no English in Portuguese",
  async (starterId) => {
    await account.patch("/me", { documentLanguage: "pt-BR" });
    const body = getStarterBody(starterId, "pt-BR");

    const { printout } = await issueDocument(account, patient.id, fillBody(body));

    const options = body.blanks?.flatMap((blank) => blank.options ?? []) ?? [];
    const texts =
      printout?.blocks.flatMap((block) =>
        block.type === "text" ? [block.title, block.text] : [],
      ) ?? [];
    expect(texts).not.toHaveLength(0);
    expect(findEnglishWords([...options, ...texts].join("\n"))).toEqual([]);
  },
);

describe("the social-security report", () => {
  const report = getStarterBody("social-security-report");

  test("prints the last day of its leave", async () => {
    const body = fillBody(report, { "Days of leave": "60", "First day of leave": "5/1/2027" });

    const { printout } = await issueDocument(account, patient.id, body);

    expect(printout?.blocks.at(-1)).toMatchObject({
      text: expect.stringContaining(
        "Days of leave: 60\nFirst day: 5 January 2027\nLast day: 5 March 2027",
      ),
    });
  });

  test.each([
    [{ "Days of leave": "365", "First day of leave": "2026-12-11" }, []],
    [{ "Days of leave": "366" }, ["Days of leave must be between 1 and 365."]],
    [{ "Days of leave": "" }, ["Fill in the blank “Days of leave”."]],
    [{ "First day of leave": "2026-12-10" }, ["Leave cannot start more than 30 days in the past."]],
    [
      { "First day of leave": "2028-01-11" },
      ["Leave must start within a year. Check the year of this date."],
    ],
  ])("as an own template, with %j, has the errors %j", async (blankValues, expectedErrors) => {
    const { body } = await createTemplate(account, { body: report });

    expect(await listIssueErrors(fillBody(body, blankValues))).toEqual(expectedErrors);
  });

  describe("with leave from 5 to 14 January", () => {
    const body = fillBody(report, { "Days of leave": "10 dias", "First day of leave": "5/1/2027" });

    async function listNotices(draftBody: object, signedWith: string[] = []): Promise<unknown[]> {
      const draft = await createDraft(account, patient.id, draftBody);
      return (await getPreview(account, draft.id, signedWith)).notices;
    }

    test("counts in the patient's recent leave, once for a day that a certificate shares", async () => {
      await issueDocument(account, patient.id, body);
      await issueDocument(account, patient.id, buildCertificateBody("2027-01-04"));

      const { overview } = await account.get<HistoryPage>(
        `/patients/${patient.id}/history?includeOverview=true`,
      );

      expect(overview?.leaveDayCount).toBe(7);
    });

    test("is named in the notice of a certificate that overlaps it", async () => {
      const { verificationCode } = await issueDocument(account, patient.id, body);

      expect(await listNotices(buildCertificateBody("2027-01-14"))).toEqual([
        {
          title: "This leave overlaps that of an earlier document",
          message: `Document ${verificationCode} already covers 5 Jan 2027 to 14 Jan 2027.`,
        },
      ]);
    });

    test("gets a notice of an earlier certificate", async () => {
      await issueDocument(account, patient.id, buildCertificateBody("2027-01-03"));

      expect(await listNotices(body)).toMatchObject([
        { title: "This leave overlaps an earlier certificate" },
      ]);
    });

    test("is compared with a certificate that is signed with it", async () => {
      const { id } = await createDraft(account, patient.id, body);

      expect(await listNotices(buildCertificateBody(TODAY), [id])).toMatchObject([
        { title: "This leave overlaps that of another document" },
      ]);
    });

    test("gives its own correction no notice", async () => {
      const original = await issueDocument(account, patient.id, body);

      expect(await listNotices({ ...body, replacesId: original.id })).toEqual([]);
    });
  });

  test("keeps its first day in a correction 60 days later", async () => {
    const original = await issueDocument(account, patient.id, fillBody(report));
    server.setTime("2027-03-11T15:00:00Z");

    const correction = { ...createReplacementBody(original), replacesId: original.id };

    expect(await listIssueErrors(correction)).toEqual([]);
  });
});
