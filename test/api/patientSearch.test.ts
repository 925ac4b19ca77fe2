import { matchesPatientSearch, parsePatientSearch, type Patient } from "@rubrica/clinical/patients";
import fc from "fast-check";
import { beforeAll, expect, test } from "vitest";
import type { TestAccount } from "../support/apiClient";
import { listAllItems } from "../support/pages";
import { createPatient } from "../support/records";
import { createAccount } from "../support/testAccounts";
import { setUpTestServer } from "../support/testServer";

const server = setUpTestServer();
let account: TestAccount;

beforeAll(async () => {
  account = await createAccount(server);
  await Promise.all(
    [
      { name: "Zélia Dias", taxId: "52998224725" },
      { name: "João Conceição", taxId: "111.444.777-35" },
      { name: "Álvaro Reis" },
      { name: "Łukasz Đặng" },
      { name: "bruna D’Ávila" },
      { name: "Maria Lima" },
      { name: "Maria Lima" },
      { name: "Maria Lima" },
      { name: "João Antigo", archived: true },
    ].map((fields) => createPatient(account, fields)),
  );
});

function listPatients(parameters: Record<string, string> = {}) {
  return listAllItems<Patient>(account, `/patients?${new URLSearchParams(parameters)}`);
}

async function listNames(parameters?: Record<string, string>) {
  return (await listPatients(parameters)).map((patient) => patient.name);
}

test("patients sort alphabetically, ignoring accents and letter case", async () => {
  expect([...new Set(await listNames())]).toEqual([
    "Álvaro Reis",
    "bruna D’Ávila",
    "João Conceição",
    "Łukasz Đặng",
    "Maria Lima",
    "Zélia Dias",
  ]);
});

test.each([
  ["joao", "João Conceição"],
  ["CONCEIÇÃO", "João Conceição"],
  ["conceicao", "João Conceição"],
  [" Conceição,  João ", "João Conceição"],
  ["d'avila", "bruna D’Ávila"],
  ["davila", "bruna D’Ávila"],
  ["lukasz dang", "Łukasz Đặng"],
  ["11144477735", "João Conceição"],
  ["111.444", "João Conceição"],
  ["529.982.247-25", "Zélia Dias"],
])("searching %j finds %s", async (q, expectedName) => {
  expect(await listNames({ q })).toEqual([expectedName]);
});

test.each(["%", "_", "\\", "joao reis"])("searching %j finds nobody", async (q) => {
  expect(await listNames({ q })).toEqual([]);
});

test("archived patients are listed only behind the filter", async () => {
  expect(await listNames({ archived: "true" })).toEqual(["João Antigo"]);
});

test.each([1, 2, 3, 7])("pages of %i list each patient once, namesakes included", async (limit) => {
  expect(await listPatients({ limit: String(limit) })).toEqual(await listPatients());
});

test("the phone's offline search agrees with the server's", async () => {
  const patients = await listPatients();
  const fragments = fc.constantFrom("a", "Ã", "li", "jo", "’", " ", ".", "-", "%", "_", "4", "77");

  await fc.assert(
    fc.asyncProperty(fc.string({ unit: fragments, maxLength: 4 }), async (q) => {
      const search = parsePatientSearch(q);
      const expected = patients.filter((patient) => matchesPatientSearch(patient, search));
      expect(await listPatients({ q })).toEqual(expected);
    }),
  );
});

test("a malformed cursor is refused", async () => {
  expect((await account.request("GET", "/patients?cursor=AAAA")).status).toBe(422);
});

async function listMatches(storedName: string, enteredName: string): Promise<Patient[]> {
  const otherAccount = await createAccount(server);
  const { birthDate } = await createPatient(otherAccount, { name: storedName });
  const parameters = new URLSearchParams({ name: enteredName, birthDate });
  return listAllItems<Patient>(otherAccount, `/patients/matches?${parameters}`);
}

test.each([
  ["José da Silva", "José Silva"],
  ["José Silva", "José da Silva"],
  ["Jose de Souza", "José Carlos Souza"],
  ["José Carlos Souza", "José de Souza"],
])("%s is a possible duplicate of %s with the same birth date", async (enteredName, storedName) => {
  expect(await listMatches(storedName, enteredName)).toMatchObject([{ name: storedName }]);
});

test("twins who differ in a given name are not possible duplicates", async () => {
  expect(await listMatches("Maria Clara da Silva", "Maria Luísa da Silva")).toEqual([]);
});
