import { describe, expect, it } from "vitest";
import { languageSchema } from "../common";
import { resolveAllergyTag } from "./allergyTags";
import { CLASS_MEMBERS, DRUG_GROUPS } from "./data/drugGroups";
import {
  CLASS_NAMES_BY_ID,
  getDrugList,
  getSubjectLabel,
  listSubjectIds,
  splitCommaList,
} from "./drugList";
import { resolveDrug } from "./resolveDrug";

const { ingredientsById, namesByKey } = getDrugList();
const ingredients = [...ingredientsById.values()];
const memberships = [
  ...Object.entries(CLASS_MEMBERS),
  ...Object.entries(DRUG_GROUPS).map(([id, group]) => [id, group.members] as const),
].flatMap(([classId, members]) =>
  splitCommaList(members).map((memberId) => ({ classId, memberId })),
);

describe("the bundled drug list", () => {
  it("has at least 400 ingredients", () => {
    expect(ingredients.length).toBeGreaterThanOrEqual(400);
  });

  it("resolves every listed name to its own ingredients", () => {
    for (const { name, ingredients: expected } of namesByKey.values()) {
      expect(resolveDrug(name).ingredients, name).toEqual(expected);
    }
  });

  it.each([
    ["warfarin", "Varfarina"],
    ["aspirin", "Ácido acetilsalicílico"],
    ["paracetamol", "Paracetamol"],
    ["tramadol", "Tramadol"],
    ["nsaids", "AINEs"],
    ["coumarins", "Antagonistas da vitamina K"],
  ])("labels %s in Portuguese as %s", (subjectId, expected) => {
    expect(getSubjectLabel(subjectId, "pt-BR")).toBe(expected);
  });

  it.each(languageSchema.options)("reads each class's %s label as an allergy to it", (language) => {
    for (const classId of CLASS_NAMES_BY_ID.keys()) {
      expect(resolveAllergyTag(getSubjectLabel(classId, language)!).classIds).toEqual([classId]);
    }
  });

  it("uses no id for both an ingredient and a class", () => {
    const classIds = [...CLASS_NAMES_BY_ID.keys(), ...Object.keys(DRUG_GROUPS)];
    expect(classIds.filter((id) => ingredientsById.has(id))).toEqual([]);
  });

  it("lists only known ids as members", () => {
    expect(memberships.filter(({ memberId }) => !getSubjectLabel(memberId, "en"))).toEqual([]);
  });

  it("puts every ingredient of a member class in the enclosing class", () => {
    for (const { classId, memberId } of memberships) {
      const members = ingredients.filter((ingredient) =>
        listSubjectIds(ingredient).includes(memberId),
      );
      expect(members.filter((member) => !member.classes.includes(classId))).toEqual([]);
    }
  });

  it("keeps aspirin as the only NSAID outside the non-aspirin group", () => {
    const outsiders = ingredients.filter(
      ({ classes }) => classes.includes("nsaids") && !classes.includes("nonAspirinNsaids"),
    );
    expect(outsiders.map(({ id }) => id)).toEqual(["aspirin"]);
  });
});
