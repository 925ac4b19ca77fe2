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
  const changes = rebaseChanges(
    BASE,
    { ...BASE, phone: "+5511987654321" },
    { ...BASE, name: "Ana Souza" },
  );

  expect(changes).toEqual({ phone: "+5511987654321" });
});

test("notes written on two devices are both kept", () => {
  const changes = rebaseChanges(BASE, { ...BASE, notes: "Smoker" }, { ...BASE, notes: "Pregnant" });

  expect(changes.notes).toBe("Pregnant\n\nSmoker");
});

test("a stale edit erases no allergy and keeps those that it added", () => {
  const tags = fc.subarray(["penicillin", "latex", "dipyrone", "sulfa"]);
  fc.assert(
    fc.property(tags, tags, tags, (baseTags, editedTags, latestTags) => {
      const latest = { ...BASE, allergies: latestTags };
      const edited = { ...BASE, allergies: editedTags, noKnownAllergies: editedTags.length === 0 };

      const merged = {
        ...latest,
        ...rebaseChanges({ ...BASE, allergies: baseTags }, edited, latest),
      };

      const addedTags = editedTags.filter((tag) => !baseTags.includes(tag));
      expect(new Set(merged.allergies)).toEqual(new Set([...latestTags, ...addedTags]));
    }),
  );
});
