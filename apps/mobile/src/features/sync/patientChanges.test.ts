import fc from "fast-check";
import { rebaseChanges } from "./patientChanges";

const BASE = {
  name: "Ana Teste",
  phone: null,
  allergies: [],
  noKnownAllergies: false,
  notes: "Asthma",
};

test("a social name that another device recorded is not overwritten", () => {
  const base = { ...BASE, socialName: null };

  const result = rebaseChanges(
    base,
    { ...base, socialName: "Téo" },
    { ...base, socialName: "Rui" },
  );

  expect(result.keptFieldNames).toEqual(["socialName"]);
});

test("a stale edit sends only the fields that it changed", () => {
  const { changes } = rebaseChanges(
    BASE,
    { ...BASE, phone: "+5511987654321" },
    { ...BASE, name: "Ana Souza" },
  );

  expect(changes).toEqual({ phone: "+5511987654321" });
});

test.each([
  { edited: "Smoker", latest: "Pregnant", expected: "Pregnant\n\nSmoker" },
  { edited: "pregnant", latest: "not pregnant", expected: "not pregnant\n\npregnant" },
  { edited: "Ex-smoker", latest: "smoker", expected: "smoker\n\nEx-smoker" },
  { edited: "Asthma\nSmoker", latest: "Asthma\nGout", expected: "Asthma\nGout\n\nSmoker" },
  {
    edited: "Asthma as a child",
    latest: "Asthma\nGout",
    expected: "Asthma\nGout\n\nAsthma as a child",
  },
  { edited: "Asthma\nSmoker", latest: "Gout\n\nSmoker", expected: "Gout\n\nSmoker" },
  { edited: null, latest: "Asthma\nGout", expected: "Asthma\nGout" },
])("notes changed to $edited here and $latest elsewhere are merged", (example) => {
  const result = rebaseChanges(
    BASE,
    { ...BASE, notes: example.edited },
    { ...BASE, notes: example.latest },
  );

  expect(result).toMatchObject({ changes: { notes: example.expected }, hasMergedNotes: true });
});

test("a field that another device changed too keeps that device's value", () => {
  const { changes, keptFieldNames } = rebaseChanges(
    BASE,
    { ...BASE, name: "Ana Lima", phone: "+5511987654321" },
    { ...BASE, name: "Ana Souza" },
  );

  expect(changes).toEqual({ phone: "+5511987654321" });
  expect(keptFieldNames).toEqual(["name"]);
});

test("the same change on two devices is no conflict", () => {
  const edited = { ...BASE, name: "Ana Lima", notes: "Smoker" };

  expect(rebaseChanges(BASE, edited, edited)).toMatchObject({
    keptFieldNames: [],
    hasMergedNotes: false,
  });
});

test("a new value replaces one that another device removed", () => {
  const base = { ...BASE, phone: "+5511911112222" };

  const { changes } = rebaseChanges(base, { ...base, phone: "+5511987654321" }, BASE);

  expect(changes).toEqual({ phone: "+5511987654321" });
});

const ALLERGIC = { ...BASE, allergies: ["penicillin", "latex"] };

test("a removed allergy stays removed when another device changed only the phone", () => {
  const result = rebaseChanges(
    ALLERGIC,
    { ...ALLERGIC, allergies: ["latex"] },
    { ...ALLERGIC, phone: "+5511987654321" },
  );

  expect(result).toMatchObject({
    changes: { allergies: ["latex"], noKnownAllergies: false },
    keptAllergies: [],
  });
});

test.each([
  {
    conflict: "reworded it",
    edited: { allergies: ["latex"] },
    latestTags: ["Penicillin (anaphylaxis)", "latex"],
    reenteredTags: [],
    expectedTags: ["Penicillin (anaphylaxis)", "latex"],
    expectedKept: ["Penicillin (anaphylaxis)"],
  },
  {
    conflict: "recorded it again",
    edited: { allergies: ["latex"] },
    latestTags: ["latex", "penicillin"],
    reenteredTags: ["penicillin"],
    expectedTags: ["latex", "penicillin"],
    expectedKept: ["penicillin"],
  },
  {
    conflict: "added it before the edit stated none known",
    edited: { allergies: [], noKnownAllergies: true },
    latestTags: ["penicillin", "latex", "sulfa"],
    reenteredTags: [],
    expectedTags: ["sulfa"],
    expectedKept: ["sulfa"],
  },
])("an allergy is kept and reported when another device $conflict", (example) => {
  const result = rebaseChanges(
    ALLERGIC,
    { ...ALLERGIC, ...example.edited },
    { ...ALLERGIC, allergies: example.latestTags },
    example.reenteredTags,
  );

  expect(result).toMatchObject({
    changes: { allergies: example.expectedTags, noKnownAllergies: false },
    keptAllergies: example.expectedKept,
  });
});

test("a merge holds what either side added, and what neither side removed", () => {
  const allTags = ["penicillin", "latex", "dipyrone", "sulfa"];
  const tags = fc.subarray(allTags);
  fc.assert(
    fc.property(tags, tags, tags, (baseTags, editedTags, latestTags) => {
      const latest = { ...BASE, allergies: latestTags };
      const edited = { ...BASE, allergies: editedTags, noKnownAllergies: editedTags.length === 0 };

      const { changes } = rebaseChanges({ ...BASE, allergies: baseTags }, edited, latest);

      const expectedTags = allTags.filter((tag) =>
        baseTags.includes(tag)
          ? editedTags.includes(tag) && latestTags.includes(tag)
          : editedTags.includes(tag) || latestTags.includes(tag),
      );
      expect(new Set({ ...latest, ...changes }.allergies)).toEqual(new Set(expectedTags));
    }),
  );
});

describe("a guardian", () => {
  const NONE = { guardianName: null, guardianRelationship: null };
  const MOTHER = { guardianName: "Rita", guardianRelationship: "Mother" };
  const GUARDIANS = [
    NONE,
    MOTHER,
    { guardianName: "Rita", guardianRelationship: null },
    { guardianName: "Rita", guardianRelationship: "Aunt" },
    { guardianName: "Rui", guardianRelationship: "Mother" },
    { guardianName: "Rui", guardianRelationship: "Father" },
    { guardianName: "Rui", guardianRelationship: null },
  ];
  const recordArbitrary = fc.constantFrom(...GUARDIANS).map((fields) => ({ ...BASE, ...fields }));

  test("that another device named stays, with no relationship of this device's guardian", () => {
    const latest = { ...BASE, guardianName: "Rui", guardianRelationship: null };

    expect(rebaseChanges({ ...BASE, ...NONE }, { ...BASE, ...MOTHER }, latest)).toEqual({
      changes: {},
      keptFieldNames: ["guardianName", "guardianRelationship"],
      keptAllergies: [],
      hasMergedNotes: false,
    });
  });

  test("ends as one that a device entered, and an edit that is dropped is reported", () => {
    const property = fc.property(
      recordArbitrary,
      recordArbitrary,
      recordArbitrary,
      (base, edited, latest) => {
        const { changes, keptFieldNames } = rebaseChanges(base, edited, latest);
        const merged = { ...latest, ...changes };

        expect([edited, latest]).toContainEqual(merged);
        const isEditDropped =
          edited.guardianName !== base.guardianName && merged.guardianName !== edited.guardianName;
        if (isEditDropped) expect(keptFieldNames).toContain("guardianName");
      },
    );
    fc.assert(property, { numRuns: 1000 });
  });
});
