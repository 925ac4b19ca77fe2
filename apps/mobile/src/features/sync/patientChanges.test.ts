import fc from "fast-check";
import { rebaseChanges } from "./patientChanges";

const BASE = {
  name: "Ana Teste",
  phone: null,
  allergies: [],
  noKnownAllergies: false,
  notes: "Asthma",
};

test("a stale edit sends only the fields that it changed", () => {
  const { changes } = rebaseChanges(
    BASE,
    { ...BASE, phone: "+5511987654321" },
    { ...BASE, name: "Ana Souza" },
  );

  expect(changes).toEqual({ phone: "+5511987654321" });
});

test("notes written on two devices are both kept", () => {
  const { changes } = rebaseChanges(
    BASE,
    { ...BASE, notes: "Smoker" },
    { ...BASE, notes: "Pregnant" },
  );

  expect(changes.notes).toBe("Pregnant\n\nSmoker");
});

const ALLERGIC = { ...BASE, allergies: ["penicillin", "latex"] };

test("a removed allergy stays removed when another device changed only the phone", () => {
  const result = rebaseChanges(
    ALLERGIC,
    { ...ALLERGIC, allergies: ["latex"] },
    { ...ALLERGIC, phone: "+5511987654321" },
  );

  expect(result).toEqual({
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

  expect(result).toEqual({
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
