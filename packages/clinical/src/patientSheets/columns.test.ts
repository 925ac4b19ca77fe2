import { expect, test } from "vitest";
import { checkGrid, checkRecords, listRowErrors } from "../../../../test/support/worksheets";
import { languageSchema } from "../common";
import { IMPORT_FIELD_LABELS, importFieldSchema } from "../patientImport";
import { matchHeading } from "./headings";

const HEADER = ["Nome", "Nascimento", "Sexo"];
const ANA = ["Ana Souza", "25/03/1985", "F"];

function listFields(grid: string[][], options = {}) {
  return checkGrid(grid, options).columns.map(({ field }) => field);
}

test.each(languageSchema.options)("every %s label is its field's heading", (language) => {
  const fields = importFieldSchema.options;
  const matches = fields.map((field) => matchHeading(IMPORT_FIELD_LABELS[field][language])?.field);
  expect(matches).toEqual(fields);
});

test.each([
  ["NOME DO PACIENTE", "name"],
  ["Patient's name", "name"],
  ["Paciente", "name"],
  ["dateOfBirth", "birthDate"],
  ["dt_nascimento", "birthDate"],
  ["D.O.B.", "birthDate"],
  ["Data de nascimento (dd/mm/aaaa) *", "birthDate"],
  ["Sexo (M/F)", "sex"],
  ["C.P.F.", "taxId"],
  ["Telefone 2", "phone"],
  ["Celular (com DDD)", "phone"],
  ["WhatsApp", "phone"],
  ["Alergia a látex?", "allergies"],
  ["Alergia (sim/não)", "allergies"],
  ["Allergies (yes/no)", "allergies"],
  ["Alerg.", "allergies"],
  ["Allergen", "allergies"],
  ["Hipersensibilidade", "allergies"],
  ["Reações adversas", "allergies"],
  ["Sensitivities", "allergies"],
  ["Medical alerts", "notes"],
  ["Nome da criança", "name"],
])("%j is the column of %s", (heading, expectedField) => {
  expect(matchHeading(heading)?.field).toBe(expectedField);
});

test.each([
  "Nome da mãe",
  "Nome (mãe)",
  "CPF do responsável",
  "Telefone de emergência",
  "Data de cadastro",
  "Local de nascimento",
  "Alergista",
  "No known allergies",
  "Allergy review date",
  "Allergy severity",
  "allergy_severity_level",
  "Gravidade da alergia",
  "Grau da alergia alimentar (leve/grave)",
  "Patient ID",
  "Resolved conditions",
  "Condições resolvidas",
  "Nº",
  "",
])("%j is not recognised", (heading) => {
  expect(matchHeading(heading)).toBeUndefined();
});

test("sex is preferred to gender", () => {
  expect(
    listFields([
      ["Gender", ...HEADER],
      ["Woman", ...ANA],
    ]),
  ).toEqual([null, "name", "birthDate", "sex"]);
});

test("a chosen column replaces the recognised one", () => {
  const grid = [
    [...HEADER, "Apelido"],
    [...ANA, "Aninha"],
  ];
  expect(listFields(grid, { columnFields: { 3: "name" } })).toEqual([
    null,
    "birthDate",
    "sex",
    "name",
  ]);
});

test("a column can be left out", () => {
  const { rows } = checkRecords([{ Notes: "Private" }], { columnFields: { 3: null } });
  expect(rows[0]?.patient?.notes).toBeNull();
});

test("a column shows three different values", () => {
  const { columns } = checkRecords(["a", "-", "a", "b", "c", "d"].map((City) => ({ City })));
  expect(columns[3]).toEqual({ index: 3, heading: "City", field: null, samples: ["a", "b", "c"] });
});

test.each([
  ["Ana", "Souza", "Ana Souza"],
  ["Ana Souza", "Souza", "Ana Souza"],
  ["Min", "Na", "Min Na"],
  ["Ana", "-", "Ana"],
])("the name %j beside the surname %j is %j", (Name, Surname, expectedName) => {
  expect(checkRecords([{ Name, Surname }]).rows[0]?.patient?.name).toBe(expectedName);
});

test("a missing column is named before the date order is asked", () => {
  const { question } = checkGrid([
    ["Nome", "Nascimento"],
    ["Ana", "03/04/1985"],
  ]);
  expect(question).toMatchObject({ code: "missing_columns", fields: ["sex"] });
});

test("a first name without a surname is a missing name", () => {
  const { question } = checkGrid([["First name", "DOB", "Sex"], ANA]);
  expect(question).toMatchObject({ fields: ["name"] });
});

test("a file with no header keeps its first patient", () => {
  const { rows } = checkGrid([ANA, ANA], { columnFields: { 0: "name", 1: "birthDate", 2: "sex" } });
  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([1, 2]);
});

test("unknown headings below a title are still the header", () => {
  const { columns } = checkGrid([["Clínica"], ["Quem", "Quando", "Tipo"], ANA]);
  expect(columns.map(({ heading }) => heading)).toEqual(["Quem", "Quando", "Tipo"]);
});

test("a title, blank rows, a repeated header and a total keep the row numbers", () => {
  const grid = [
    ["Nome:", "Dra. Lia"],
    [],
    HEADER,
    ANA,
    ["-", "", "-"],
    HEADER,
    ANA,
    ["Total", "2"],
  ];
  expect(checkGrid(grid).rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 7]);
});

test("a header of two rows takes the headings of both", () => {
  const grid = [[...HEADER, "Dados", ""], ["", "", "", "Celular", "E-mail"], ANA];
  expect(listFields(grid)).toEqual(["name", "birthDate", "sex", "phone", "email"]);
});

test("an invalid row names every cause", () => {
  expect(listRowErrors(checkGrid([HEADER, ["-", "25/03/1985", "2"]]))).toEqual([
    "Full name: the cell is empty. Sex: “2”. Write female, male or other.",
  ]);
});
