import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { getDrugList } from "./drugList";
import { findIngredientBySynonyms, listLookupNames, resolveDrug } from "./resolveDrug";
import { normalizeRoute } from "./routes";
import { suggestDrugNames } from "./suggestDrugNames";

function resolveIds(text: string) {
  const { ingredients, isFullyRecognised } = resolveDrug(text);
  return { ids: ingredients.map(({ id }) => id), isFullyRecognised };
}

describe("resolveDrug", () => {
  it.each([
    ["  AMOXICILINA Tri-Hidratada 250mg/5mL suspensão oral", ["amoxicillin"]],
    ["amoxicilina500mg 8/8h", ["amoxicillin"]],
    ["Advil™ 400", ["ibuprofen"]],
    ["Puran® T4 50 µg", ["levothyroxine"]],
    ["losartan potassium", ["losartan"]],
    ["atorvastatin calcium Teva", ["atorvastatin"]],
    ["potassium 600 mg", ["potassium"]],
    ["losartan + potassium", ["losartan", "potassium"]],
    ["carbonato de lítio", ["lithium"]],
    ["sulfato ferroso", ["iron"]],
    ["nitrato de miconazol", ["miconazole"]],
    ["St. John’s Wort", ["st john's wort"]],
    ["Penicillin V", ["phenoxymethylpenicillin"]],
    ["amoxicilina + clavulanato de potássio 875/125", ["amoxicillin", "clavulanic acid"]],
    ["SMX-TMP", ["sulfamethoxazole", "trimethoprim"]],
    ["Tylenol #3", ["paracetamol", "codeine"]],
    ["Tylenol 325 mg", ["paracetamol"]],
    ["Buscopan Composto", ["dipyrone", "hyoscine"]],
    ["articaína 4% 1:100.000", ["articaine", "epinephrine"]],
    ["lidocaine 2% 1:100,000", ["lidocaine", "epinephrine"]],
    ["lidocaine without epinephrine", ["lidocaine"]],
    ["mepivacaína 3% sem vasoconstritor", ["mepivacaine"]],
    ["metformina 500 mg ação prolongada", ["metformin"]],
    ["nimesulida dispersível", ["nimesulide"]],
    ["insulina glargina 100 UI/ml caneta preenchida", ["insulin glargine"]],
    ["estradiol adesivo transdérmico", ["estradiol"]],
    ["fentanil 25 mcg/h adesivo transdérmico", ["fentanyl"]],
    ["rivastigmine 4.6 mg/24 h patches", ["rivastigmine"]],
    ["salbutamol 100 mcg/dose inalador", ["salbutamol"]],
    ["omeprazole gastro-resistant hard capsules", ["omeprazole"]],
  ])("resolves %s", (text, ids) => {
    expect(resolveIds(text)).toEqual({ ids, isFullyRecognised: true });
  });

  it.each(["amoxicilin", "statin", "sulfate", "500 mg", "constructor", "Betadine", "阿莫西林", ""])(
    "does not recognise “%s”",
    (text) => {
      expect(resolveIds(text)).toEqual({ ids: [], isFullyRecognised: false });
    },
  );

  it.each([
    "paracetamol + zorbamine",
    "paracetamol zorbamine",
    "Tylenol PM",
    "Tylenol H",
    "paracetamol + silver nitrate",
  ])("recognises only a part of %s", (text) => {
    expect(resolveIds(text)).toEqual({ ids: ["paracetamol"], isFullyRecognised: false });
  });

  it.each([
    "amoxicilina 875/125",
    "losartan 50/12,5 mg",
    "paracetamol500mg + 30mg",
    "amoxicillin 400 mg/5 ml + 57 mg/5 ml",
  ])("does not fully recognise %j, which has a strength for an unnamed ingredient", (text) => {
    expect(resolveDrug(text).isFullyRecognised).toBe(false);
  });

  it.each([
    "Clavulin 875/125",
    "amoxicillin + clavulanate 875 mg + 125 mg",
    "amoxicilina 250mg/5ml",
    "ibuprofeno 600 mg 8/8h",
    "vitamin B12 + folic acid 1 mg + 5 mg",
    "lidocaine 2% + epinephrine 1:100,000",
  ])("fully recognises %j, which has an ingredient for each strength", (text) => {
    expect(resolveDrug(text).isFullyRecognised).toBe(true);
  });

  it("resolves an unlisted name through an external synonym, but not fully", () => {
    const drug = resolveDrug("Nuprin 200 mg", new Map([["nuprin", "ibuprofen"]]));
    expect(drug).toMatchObject({ ingredients: [{ id: "ibuprofen" }], isFullyRecognised: false });
  });

  it("ignores letter case, Unicode form and a strength after any listed name", () => {
    const names = [...getDrugList().namesByKey.values()].map(({ name }) => name);
    fc.assert(
      fc.property(
        fc.constantFrom(...names),
        fc.integer({ min: 5, max: 1000 }),
        (name, strength) => {
          const typedName = ` ${name.toUpperCase().normalize("NFD")}  ${strength}mg `;
          expect(resolveIds(typedName)).toEqual(resolveIds(name));
        },
      ),
    );
  });
});

describe("listLookupNames", () => {
  it("omits the strength and the text after it", () => {
    expect(listLookupNames("Nuprin 200 mg for Ana Teste")).toEqual(["nuprin"]);
  });

  it("omits free text beside a listed name", () => {
    expect(listLookupNames("Ibuprofen for Ana Teste")).toEqual([]);
  });

  it("omits free text after a comma", () => {
    expect(listLookupNames("Ibuprofen 400 mg, Ana Teste")).toEqual([]);
  });

  it("includes an unlisted component of a combination", () => {
    expect(listLookupNames("codeine + Datril")).toEqual(["datril"]);
  });
});

describe("findIngredientBySynonyms", () => {
  it("takes the first synonym that is a listed name", () => {
    expect(findIngredientBySynonyms(["15687-27-1", "IBUPROFEN", "aspirin"])?.id).toBe("ibuprofen");
  });

  it("rejects a related compound", () => {
    expect(findIngredientBySynonyms(["Ibuprofen impurity B"])).toBeUndefined();
  });
});

describe("suggestDrugNames", () => {
  it("puts generic names before brands", () => {
    expect(suggestDrugNames("AMOXI", "en")).toEqual(["Amoxicillin", "Amoxicilina", "Amoxil"]);
  });

  it.each([
    ["amoxi", ["Amoxicilina", "Amoxicillin", "Amoxil"]],
    ["metamiz", ["Metamizol", "Metamizole"]],
    ["warfar", ["Warfarina", "Warfarin"]],
  ])("leads with Portuguese for %j in a Portuguese document", (text, expected) => {
    expect(suggestDrugNames(text, "pt-BR")).toEqual(expected);
  });

  it("ignores accents", () => {
    expect(suggestDrugNames("acido fol", "en")).toEqual(["Ácido fólico"]);
  });

  it("suggests nothing for a complete name", () => {
    expect(suggestDrugNames("ibuprofen", "en")).toEqual([]);
  });

  it("suggests the longer products of a complete brand", () => {
    expect(suggestDrugNames("Buscopan", "en")).toEqual(["Buscopan Composto"]);
  });
});

describe("normalizeRoute", () => {
  it.each([
    ["V.O.", "oral"],
    ["Via Oral", "oral"],
    ["by mouth", "oral"],
    ["", "oral"],
    ["Uso tópico", "topical"],
    ["Intra-articular", "intra-articular"],
  ])("reads “%s” as %s", (text, expected) => {
    expect(normalizeRoute(text)).toBe(expected);
  });
});
