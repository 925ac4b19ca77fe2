import { describe, expect, it } from "vitest";
import { getDrugList, resolveAllergyTag } from "../drugs";
import { findAllergyAlerts } from "./allergyAlerts";

describe("findAllergyAlerts", () => {
  it.each([
    ["penicillin", "amoxicillin"],
    ["penicillin", "amoxicilina tri-hidratada"],
    ["penicilina", "amoxicilina500mg"],
    ["penicillin", "Augmentin"],
    ["Benzetacil", "Amoxil"],
    ["beta-lactâmicos", "amoxicilina"],
    ["dipyrone", "metamizole sodium"],
    ["Novalgina", "Neosaldina"],
    ["fenilbutazona", "dipirona"],
    ["AINE", "diclofenaco potássico 50 mg"],
    ["acetaminophen", "Tylex 30 mg"],
    ["sulfonamidas", "sulfadiazina de prata"],
    ["lignocaine", "cloridrato de lidocaína 2% + epinefrina 1:100.000"],
    ["quinolonas", "Cipro"],
    ["AAS, dipirona e sulfa", "Bactrim F"],
    ["macrolide antibiotics", "azitromicina"],
    ["antibióticos", "cefalexina"],
    ["IECA (tosse)", "enalapril"],
    ["anestésico geral", "propofol"],
    ["inibidor da bomba de prótons", "omeprazol"],
    ["bloqueador dos canais de cálcio", "anlodipino"],
    ["morphine", "codeine"],
    ["zorbamine (rash)", "Zorbamine 10 mg"],
    ["latex / zorbamine", "paracetamol + zorbamine"],
    ["silver", "silver sulfadiazine"],
  ])("raises a major alert for the tag %s and %s", (tag, drugName) => {
    expect(findAllergyAlerts([drugName], [tag])).toMatchObject([{ severity: "major" }]);
  });

  it.each([
    ["amoxicilina", "Keflex 500 mg"],
    ["penicillin", "cefoxitin"],
    ["dipirona", "ibuprofeno"],
    ["aspirin", "meloxicam"],
    ["carbamazepine", "phenytoin"],
    ["sulfitos", "Mepiadre"],
    ["cephalosporins", "amoxicillin"],
  ])("reports a cross-reaction of the tag %s with %s", (tag, drugName) => {
    expect(findAllergyAlerts([drugName], [tag])).toHaveLength(1);
  });

  it.each([
    ["penicilina", "doxiciclina"],
    ["sulfa", "ferrous sulfate"],
    ["sulfites", "sulfamethoxazole"],
    ["procaine", "lidocaine"],
    ["codeína", "Tylenol"],
    ["estatina", "nistatina"],
    ["camarão", "amoxicilina"],
    ["macrolide antibiotics", "amoxicillin"],
    ["morphine sulfate", "ferrous sulfate"],
    ["diclofenac potassium", "potassium chloride"],
    ["nitrato de miconazol", "Monocordil"],
    ["zorbamine sodium", "quelbital sodium"],
    ["ácido acetilsalicílico", "ácido fólico"],
    ["aspirin", "paracetamol"],
  ])("raises no alert for the tag %s and %s", (tag, drugName) => {
    expect(findAllergyAlerts([drugName], [tag])).toEqual([]);
  });

  it("raises a major alert for every ingredient against its own name", () => {
    const ingredients = [...getDrugList().ingredientsById.values()];
    for (const name of ingredients.flatMap((ingredient) => Object.values(ingredient.name))) {
      expect(findAllergyAlerts([name], [name]), name).toMatchObject([{ severity: "major" }]);
    }
  });

  it("names the ingredient behind a brand", () => {
    expect(findAllergyAlerts(["Tylenol", "Clavulin"], ["penicillin"])).toMatchObject([
      {
        itemIndexes: [1],
        message: {
          en: "Recorded allergy: penicillin. Clavulin (amoxicillin) is in the same class: Penicillins.",
          "pt-BR":
            "Alergia registrada: penicillin. Clavulin (amoxicilina) é da mesma classe: Penicilinas.",
        },
      },
    ]);
  });

  it("gives another id when the drug changes", () => {
    const [amoxicillinAlert] = findAllergyAlerts(["amoxicillin"], ["penicillin"]);
    const [ampicillinAlert] = findAllergyAlerts(["ampicillin"], ["penicillin"]);
    expect(amoxicillinAlert!.id).not.toBe(ampicillinAlert!.id);
  });
});

describe("resolveAllergyTag", () => {
  it.each([
    "Alergia à penicilina (urticária)",
    "sulfa drugs",
    "AAS e dipirona",
    "Amoxil 250mg/5ml",
  ])("recognises %s", (tag) => {
    expect(resolveAllergyTag(tag).isFullyRecognised).toBe(true);
  });

  it.each(["penicilin", "camarão", "penicillin, latex", "penicillin, silver", "rash", "???"])(
    "does not recognise all of %s",
    (tag) => {
      expect(resolveAllergyTag(tag).isFullyRecognised).toBe(false);
    },
  );
});
