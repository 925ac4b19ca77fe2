import { buildPatientFields } from "../../../../../test/support/people";
import { applyChoices, comparePatients, type Choices } from "./patientComparison";

const PATIENT = buildPatientFields();

function mergeRecords(localFields: object, existingFields: object, choices: Choices = {}) {
  const local = { ...PATIENT, ...localFields };
  const existing = { ...PATIENT, ...existingFields };
  const details = comparePatients(local, existing, choices, "en");
  return {
    undecidedNames: details.filter(({ choice }) => !choice).map(({ name }) => name),
    fields: applyChoices(local, existing, details),
  };
}

test("a detail that only one record has is kept without a question", () => {
  const result = mergeRecords({ phone: "+5511987654321" }, { email: "ana@example.test" });

  expect(result).toEqual({
    undecidedNames: [],
    fields: { ...PATIENT, phone: "+5511987654321", email: "ana@example.test" },
  });
});

test("both records' allergies and notes are kept by default", () => {
  const { fields } = mergeRecords(
    { allergies: ["Latex", "sulfa"], notes: "Smoker" },
    { allergies: ["latex"], notes: "Asthma" },
  );

  expect(fields).toMatchObject({ allergies: ["latex", "sulfa"], notes: "Asthma\n\nSmoker" });
});

test.each([
  ["email", { email: "new@example.test" }, { email: "old@example.test" }],
  ["birthDate", { birthDate: "2021-04-01" }, {}],
  ["allergies", { noKnownAllergies: true }, { allergies: ["latex"] }],
])("a contradiction in %s has no default", (name, localFields, existingFields) => {
  expect(mergeRecords(localFields, existingFields).undecidedNames).toEqual([name]);
});

test("a tax ID with other punctuation is no difference", () => {
  const result = mergeRecords({ taxId: "11144477735" }, { taxId: "111.444.777-35" });

  expect(result).toMatchObject({ undecidedNames: [], fields: { taxId: "111.444.777-35" } });
});

test("each choice takes its own record's value", () => {
  const { fields } = mergeRecords(
    { name: "ana teste", email: "new@example.test" },
    { email: "old@example.test" },
    { name: "existing", email: "local" },
  );

  expect(fields).toMatchObject({ name: "Ana Teste", email: "new@example.test" });
});

test("a chosen guardian comes with their own relationship", () => {
  const { fields } = mergeRecords(
    { guardianName: "Rita" },
    { guardianName: "Rui", guardianRelationship: "Father" },
    { guardianName: "local" },
  );

  expect(fields).toMatchObject({ guardianName: "Rita", guardianRelationship: null });
});
