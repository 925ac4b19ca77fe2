import { randomUUID } from "node:crypto";
import type { Bundle } from "@medplum/fhirtypes";
import type { ErrorBody, Page } from "@rubrica/clinical/common";
import type { Condition } from "@rubrica/clinical/conditions";
import { buildTreatmentLines, type HistoryPage } from "@rubrica/clinical/history";
import type { MedicineList } from "@rubrica/clinical/medicines";
import { beforeEach, describe, expect, test } from "vitest";
import { addAcceptLanguage } from "../support/apiClient";
import { createCondition, getConditionUrl, updateCondition } from "../support/conditionRecords";
import { createPatient } from "../support/records";
import { createBeforeEach, setUpAccount, setUpPatient } from "../support/setUpRecords";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
const account = setUpAccount(server);
const patient = setUpPatient(account);

beforeEach(() => server.setTime("2027-01-31T10:00:00-03:00"));

function listConditions(queryString = "") {
  return account.get<Page<Condition>>(`/patients/${patient.id}/conditions?${queryString}`);
}

function getHistory(queryString = "") {
  return account.get<HistoryPage>(`/patients/${patient.id}/history?${queryString}`);
}

function requestCreation(fields: object, patientId = patient.id) {
  const body = { id: randomUUID(), name: "Asthma", ...fields };
  return account.request<ErrorBody>("POST", `/patients/${patientId}/conditions`, body);
}

async function quoteWholeTimeline() {
  const medicines = await account.get<MedicineList>(`/patients/${patient.id}/medications`);
  return buildTreatmentLines((await getHistory()).items, medicines, "en");
}

test("a condition is stored from the code and date as they are typed", async () => {
  const { id } = await createCondition(account, patient.id, {
    name: " Type 2  diabetes ",
    icdCode: "e11,9",
    since: "03/2012",
  });

  expect((await listConditions()).items).toEqual([
    {
      id,
      patientId: patient.id,
      revision: 1,
      name: "Type 2 diabetes",
      kind: "condition",
      icdCode: "E11.9",
      since: "2012-03",
      status: "active",
      isPrivate: false,
    },
  ]);
});

test.each([
  { name: " " },
  { icdCode: "diabetes" },
  { since: "03/12" },
  { since: "2027-02" },
  { since: "1989" },
  { status: "cured" },
  { date: "2027-02-01" },
])("%j is refused by its field", async (fields) => {
  const { status, body } = await requestCreation(fields);

  expect([status, Object.keys(body.fields ?? {})]).toEqual([422, Object.keys(fields)]);
});

test("concurrent retries of a create record once", async () => {
  const id = randomUUID();

  await Promise.all([1, 2, 3].map(() => createCondition(account, patient.id, { id })));

  expect((await getHistory()).items).toMatchObject([{ type: "condition", conditionId: id }]);
});

test("the id of another patient's condition is a 409", async () => {
  const { id } = await createCondition(account, patient.id);

  expect((await requestCreation({ id }, (await createPatient(account)).id)).status).toBe(409);
});

test("pages list each condition once, in order of entry", async () => {
  for (const [index, name] of ["Asthma", "Gout", "Acne"].entries()) {
    await createCondition(account, patient.id, { name, writtenAt: `2027-01-30T12:0${index}:00Z` });
  }

  const firstPage = await listConditions("limit=2");
  const lastPage = await listConditions(`limit=2&cursor=${firstPage.nextCursor}`);

  expect([firstPage, lastPage]).toMatchObject([
    { items: [{ name: "Asthma" }, { name: "Gout" }] },
    { items: [{ name: "Acne" }], nextCursor: null },
  ]);
});

test("a condition written offline is dated by the professional's day of writing", async () => {
  await createCondition(account, patient.id, { writtenAt: "2027-01-29T01:00:00Z" });

  expect((await getHistory()).items).toMatchObject([{ date: "2027-01-28" }]);
});

test("a condition from an earlier visit is dated by that visit", async () => {
  await createCondition(account, patient.id, { date: "2026-12-03" });

  expect((await getHistory()).items).toMatchObject([{ date: "2026-12-03" }]);
});

describe("a stored condition", () => {
  const condition = createBeforeEach(() =>
    createCondition(account, patient.id, { name: "Syphilis", icdCode: "A53.9", since: "2012" }),
  );

  test("is in the overview", async () => {
    expect((await getHistory("includeOverview=true")).overview?.conditions).toEqual([condition]);
  });

  test("has each change on the timeline", async () => {
    const changes = [
      { since: "2013", icdCode: null },
      { status: "resolved" },
      { status: "active" },
      { isPrivate: true },
    ];
    for (const [index, change] of changes.entries()) {
      server.setTime(`2027-01-31T11:0${index}:00-03:00`);
      await updateCondition(account, { ...condition, revision: index + 1 }, change);
    }

    expect((await getHistory()).items.map(({ label, summary }) => `${label}: ${summary}`)).toEqual([
      "Condition marked private: Syphilis · since 2013",
      "Condition active again: Syphilis · since 2013",
      "Condition resolved: Syphilis · since 2013",
      "Condition edited: Syphilis · since 2013 · Before: Syphilis (A53.9), since 2012",
      "Condition added: Syphilis · A53.9 · since 2012",
    ]);
  });

  test("is worded in the reader's language", async () => {
    const reader = addAcceptLanguage(account, "pt-BR");

    expect(await reader.get(`/patients/${patient.id}/history`)).toMatchObject({
      items: [{ label: "Condição incluída", summary: "Syphilis · A53.9 · desde 2012" }],
    });
  });

  test.each(["q=syph", "q=a53.9", "q=A539", "q=condicao", "type=condition"])(
    "is found by %s",
    async (queryString) => {
      expect((await getHistory(queryString)).items).toHaveLength(1);
    },
  );

  test("gets no revision from a request that changes nothing", async () => {
    expect(await updateCondition(account, condition, { since: " 2012" })).toEqual(condition);
  });

  test("keeps the fields that an edit omits", async () => {
    const storedFields = { kind: "procedure", status: "resolved", isPrivate: true };
    const stored = await updateCondition(account, condition, storedFields);

    expect(await updateCondition(account, stored, { name: "Lues" })).toEqual({
      ...stored,
      name: "Lues",
      revision: 3,
    });
  });

  test("refuses a stale revision", async () => {
    await updateCondition(account, condition, { isPrivate: true });

    const body = { revision: 1, isPrivate: false };
    expect(await account.request("PATCH", getConditionUrl(condition), body)).toMatchObject({
      status: 409,
      body: { code: "stale_revision" },
    });
  });

  test("is quoted in a letter with its year alone", async () => {
    expect(await quoteWholeTimeline()).toEqual([
      "31 January 2027 – Condition added: Syphilis (A53.9), since 2012",
    ]);
  });

  test("is not quoted through an older entry once it is private", async () => {
    await updateCondition(account, condition, { isPrivate: true });

    expect(await quoteWholeTimeline()).toEqual([]);
  });

  test("does not reveal its private name through a later rename", async () => {
    const privateCondition = await updateCondition(account, condition, { isPrivate: true });
    await updateCondition(account, privateCondition, { name: "Rash", isPrivate: false });

    expect(await quoteWholeTimeline()).toEqual([]);
  });

  describe("that was removed", () => {
    beforeEach(async () => {
      await account.delete(getConditionUrl(condition));
    });

    test("leaves the list", async () => {
      expect((await listConditions()).items).toEqual([]);
    });

    test("is not quoted in a letter", async () => {
      expect(await quoteWholeTimeline()).toEqual([]);
    });

    test("leaves the PDF export", async () => {
      const source = await account.get(`/patients/${patient.id}/export`);

      expect(JSON.stringify(source)).not.toMatch(/Syphilis|A53\.9/);
    });

    test("leaves only withdrawn entries in FHIR", async () => {
      const { entry = [] } = await account.get<Bundle>(`/patients/${patient.id}/fhir`);
      const withdrawnEntry = {
        status: "entered-in-error",
        content: [{ attachment: { data: btoa("Entry withdrawn") } }],
      };

      expect(entry.map(({ resource }) => resource)).toMatchObject([
        { resourceType: "Patient" },
        { resourceType: "Practitioner" },
        withdrawnEntry,
        withdrawnEntry,
      ]);
    });

    test("gets no second entry from a retry", async () => {
      await account.delete(getConditionUrl(condition));

      expect((await getHistory()).items).toHaveLength(2);
    });

    test("is not brought back by a late retry of its create", async () => {
      expect((await requestCreation({ id: condition.id })).status).toBe(409);
    });
  });
});
