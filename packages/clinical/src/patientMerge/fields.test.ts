import fc from "fast-check";
import { expect, test } from "vitest";
import { findAllergyChange, normalizeAllergies, type PatientFields } from "../patients";
import {
  combinePatientFields,
  listDifferingFields,
  listIdentityConflicts,
  mergeFieldNameSchema,
  type MergeChoices,
} from "./fields";
import { listEditedFields, restoreKeptFields } from "./restoredFields";

const PATIENT: PatientFields = {
  name: "Ana Souza",
  socialName: null,
  birthDate: "1990-01-01",
  sex: "female",
  taxId: null,
  email: null,
  phone: null,
  guardianName: null,
  guardianRelationship: null,
  allergies: [],
  noKnownAllergies: false,
  notes: null,
  archived: false,
};

const fieldsArbitrary = fc
  .record({
    name: fc.constantFrom("Ana Souza", "Ana de Souza"),
    socialName: fc.constantFrom(null, "Bia"),
    birthDate: fc.constantFrom("1990-01-01", "1991-01-01"),
    taxId: fc.constantFrom(null, "111.444.777-35", "11144477735", "529.982.247-25"),
    email: fc.constantFrom(null, "ana@example.com", "souza@example.com"),
    guardianName: fc.constantFrom(null, "Rita", "Rui"),
    allergies: fc.subarray(["Latex", "latex", "Dipirona", "Penicillin"]),
    noKnownAllergies: fc.boolean(),
    notes: fc.constantFrom(null, "First", "Second"),
    archived: fc.boolean(),
  })
  .map((fields): PatientFields => ({ ...PATIENT, ...fields, ...normalizeAllergies(fields) }));

const choicesArbitrary = fc.dictionary(
  fc.constantFrom(...mergeFieldNameSchema.options),
  fc.constantFrom("kept", "duplicate"),
) as fc.Arbitrary<MergeChoices>;

const snapshotArbitrary = fc
  .tuple(fieldsArbitrary, fieldsArbitrary, choicesArbitrary)
  .map(([kept, duplicate, choices]) => {
    const merged = combinePatientFields({ kept, duplicate }, choices);
    return { kept, duplicate, merged };
  });

test("no choice loses an allergy of either record", () => {
  fc.assert(
    fc.property(snapshotArbitrary, ({ kept, duplicate, merged }) => {
      expect(findAllergyChange(kept, merged)?.removed ?? []).toEqual([]);
      expect(findAllergyChange(duplicate, merged)?.removed ?? []).toEqual([]);
    }),
  );
});

test("an undo with no later edit restores the kept record's fields", () => {
  fc.assert(
    fc.property(snapshotArbitrary, (snapshot) => {
      expect(restoreKeptFields(snapshot, snapshot.merged)).toEqual(snapshot.kept);
    }),
  );
});

test("two spellings of one tax ID do not differ", () => {
  const kept = { ...PATIENT, taxId: "111.444.777-35" };

  expect(listDifferingFields({ kept, duplicate: { ...kept, taxId: "11144477735" } })).toEqual([]);
});

test("a tax ID that only one record has takes no second confirmation", () => {
  const duplicate = { ...PATIENT, taxId: "111.444.777-35" };

  expect(listIdentityConflicts({ kept: PATIENT, duplicate })).toEqual([]);
});

test("a guardian is chosen with their relationship", () => {
  const kept = { ...PATIENT, guardianName: "Rita", guardianRelationship: "Mother" };
  const duplicate = { ...PATIENT, guardianName: "Rui" };

  expect(combinePatientFields({ kept, duplicate }, { guardian: "duplicate" })).toEqual(duplicate);
});

test("the duplicate's tax ID goes back, even if it was typed into the kept record since", () => {
  const duplicate = { ...PATIENT, taxId: "111.444.777-35" };
  const snapshot = { kept: PATIENT, duplicate, merged: PATIENT };

  expect(listEditedFields(snapshot, duplicate)).toEqual([]);
  expect(restoreKeptFields(snapshot, duplicate).taxId).toBeNull();
});

test("a line of the notes that was edited since the merge stays whole", () => {
  const kept = { ...PATIENT, notes: "Prefers mornings." };
  const duplicate = { ...PATIENT, notes: "Uses a wheelchair." };
  const snapshot = { kept, duplicate, merged: combinePatientFields({ kept, duplicate }, {}) };
  const notes = "Prefers evenings.\n\nUses a wheelchair. Needs the ramp.";

  expect(restoreKeptFields(snapshot, { ...snapshot.merged, notes }).notes).toBe(notes);
});
