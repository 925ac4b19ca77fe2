import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { getDrugList, getSubjectLabel } from "../drugs";
import { DIRECTED_CROSS_REACTIONS } from "./allergyAlerts";
import type { DrugInput } from "./checkedDrug";
import { prepareDrugCheck, runDrugCheck } from "./checkDrugs";
import { listBundledRules } from "./interactionRules";

const RULES = listBundledRules();
const LISTED_NAMES = [...getDrugList().namesByKey.values()].map(({ name }) => name);

function checkDrugs(drugs: (string | DrugInput)[], allergyTags: string[] = []) {
  const items = drugs.map((drug) => (typeof drug === "string" ? { drugName: drug } : drug));
  return runDrugCheck(prepareDrugCheck({ items, allergyTags }), RULES);
}

function listSeverities(...drugs: (string | DrugInput)[]) {
  return checkDrugs(drugs).alerts.map((alert) => alert.severity);
}

describe("interactions", () => {
  it.each([
    ["Marevan 5 mg", "Flagyl 400 mg"],
    ["varfarina", "Daktarin Gel Oral"],
    ["varfarina", "AAS"],
    ["warfarin", "Bactrim"],
    ["rivaroxaban", "ketoconazole"],
    ["Sinvastatina 20mg", "Klaricid"],
    ["ezetimiba + sinvastatina", "cetoconazol"],
    ["metotrexato", "sulfametoxazol + trimetoprima"],
    ["fluoxetine", "tranylcypromine"],
    ["sildenafil", "isosorbide dinitrate"],
    ["Zyloric", "azatioprina"],
    ["Tegretol", "eritromicina"],
    ["Roacutan", "doxiciclina"],
    ["lithium", "ibuprofen"],
    ["Tylex", "Rivotril"],
    ["spironolactone", "cloreto de potássio"],
    ["Yasmin", "rifampicin"],
    ["colchicine", "clarithromycin"],
    ["Xarelto", "Paxlovid"],
  ])("raises a major alert for %s with %s", (first, second) => {
    expect(listSeverities(first, second)).toEqual(["major"]);
  });

  it("does not name atazanavir in the alert that nelfinavir shares with it", () => {
    const [alert] = checkDrugs(["nelfinavir", "omeprazole"]).alerts;
    expect(Object.values(alert!.message).join(" ")).not.toContain("atazanavir");
  });

  it.each([
    ["sotalol", "haloperidol"],
    ["irinotecan", "cimetidine"],
    ["lovastatin", "verapamil"],
    ["ramelteon", "fluvoxamine"],
    ["tizanidine", "ciprofloxacin"],
    ["amitriptyline", "selegiline"],
    ["pseudoephedrine", "phenelzine"],
    ["darunavir", "hipérico"],
    ["ergotamine", "ritonavir"],
    ["atazanavir", "omeprazole"],
    ["febuxostat", "mercaptopurine"],
    ["venlafaxine", "procarbazine"],
    ["pethidine", "isocarboxazid"],
    ["sumatriptan", "moclobemide"],
    ["tranylcypromine", "procarbazine"],
  ])("raises a major alert for the high-priority pair %s with %s", (first, second) => {
    expect(listSeverities(first, second)).toEqual(["major"]);
  });

  it.each([
    ["warfarin", "ciprofloxacin"],
    ["Mepiadre", "nadolol"],
    ["metotrexato", "amoxicilina"],
    ["tramadol", "sertralina"],
    ["citalopram", "azitromicina"],
    ["tamoxifeno", "paroxetina"],
    ["losartan", "nimesulida"],
    ["clopidogrel", "omeprazole"],
    ["ibuprofen", "naproxen"],
  ])("raises an alert for %s with %s", (first, second) => {
    expect(listSeverities(first, second)).toHaveLength(1);
  });

  it.each([
    ["amoxicillin", "paracetamol"],
    ["paracetamol", "ibuprofeno"],
    ["nystatin", "clarithromycin"],
    ["nitrato de miconazol creme", "Monocordil"],
    ["metformina", "sinvastatina"],
    ["losartan potassium", "hydrochlorothiazide"],
    ["losartan", "AAS"],
    ["amoxicillin", "metronidazole"],
    ["amoxicillin", "Yasmin"],
    ["amoxicillin", "ibuprofen"],
    ["dipirona", "ibuprofeno"],
    ["atorvastatin calcium", "levothyroxine"],
    ["clopidogrel", "pantoprazole"],
    ["Mepiadre", "atenolol"],
  ])("raises no alert for %s with %s", (first, second) => {
    expect(checkDrugs([first, second])).toEqual({ alerts: [], unchecked: [] });
  });

  it("lowers the severity for a drug that the skin barely absorbs", () => {
    expect(listSeverities("cetoconazol xampu", "simvastatin")).toEqual(["minor"]);
  });

  it("reads skin use from the route", () => {
    expect(listSeverities({ drugName: "diclofenac", route: "Tópica" }, "warfarin")).toEqual([
      "minor",
    ]);
  });

  it("keeps the severity for miconazole cream with warfarin", () => {
    expect(listSeverities("miconazole cream", "warfarin")).toEqual(["major"]);
  });

  it("checks an ingredient typed in the strength", () => {
    const cartridge = { drugName: "Lidocaine", strength: "2% + epinephrine 1:100,000" };
    expect(listSeverities(cartridge, "propranolol")).toEqual(["major"]);
  });

  it("checks two medicines typed as one item", () => {
    expect(listSeverities("sildenafil + Monocordil")).toEqual(["major"]);
  });

  it("raises no alert for any listed product on its own", () => {
    const combinations = [...getDrugList().namesByKey.values()].filter(
      ({ ingredients }) => ingredients.length > 1,
    );
    expect(combinations.filter(({ name }) => listSeverities(name).length > 0)).toEqual([]);
  });

  it("refers only to known ids", () => {
    const ids = [
      ...RULES.flatMap((rule) => [rule.ingredientA, rule.ingredientB]),
      ...DIRECTED_CROSS_REACTIONS.flatMap((reaction) => reaction.drugIds),
    ];
    expect(ids.filter((id) => !getSubjectLabel(id, "en"))).toEqual([]);
  });
});

describe("duplicates", () => {
  it("reports an ingredient that two products share", () => {
    expect(checkDrugs(["Tylex", "paracetamol"]).alerts).toMatchObject([
      {
        kind: "duplicate",
        itemIndexes: [0, 1],
        message: {
          en: expect.stringContaining("both contain paracetamol"),
          "pt-BR": expect.stringContaining("ambos contêm paracetamol"),
        },
      },
    ]);
  });

  it("reports an unlisted name that appears twice", () => {
    expect(checkDrugs(["Zorbamine", "zorbamine"]).alerts).toMatchObject([{ kind: "duplicate" }]);
  });
});

describe("the report", () => {
  const drugListArbitrary = fc.array(fc.constantFrom(...LISTED_NAMES), {
    minLength: 2,
    maxLength: 20,
  });

  it("lists unrecognised drugs and tags as typed", () => {
    const { unchecked } = checkDrugs(["Losartan + Zorbamine", "metformin"], ["Penicilin", "sulfa"]);
    expect(unchecked).toEqual(["Losartan + Zorbamine", "Penicilin"]);
  });

  it("still checks the recognised part of a combination", () => {
    expect(listSeverities("ibuprofen + zorbamine", "warfarin")).toEqual(["major"]);
  });

  it("skips a blank item without shifting the indexes", () => {
    expect(checkDrugs(["", "warfarin", "AAS"])).toMatchObject({
      alerts: [{ itemIndexes: [1, 2] }],
      unchecked: [],
    });
  });

  it("puts the most severe alert first", () => {
    expect(listSeverities("paracetamol", "warfarin", "amoxicillin", "AAS")).toEqual([
      "major",
      "moderate",
      "minor",
    ]);
  });

  it("has the same severities in any order of the drugs", () => {
    fc.assert(
      fc.property(drugListArbitrary, (names) => {
        expect(listSeverities(...names.toReversed())).toEqual(listSeverities(...names));
      }),
    );
  });

  it("gives each alert a distinct id", () => {
    fc.assert(
      fc.property(drugListArbitrary, (names) => {
        const ids = checkDrugs(names, names).alerts.map((alert) => alert.id);
        expect(new Set(ids).size).toBe(ids.length);
      }),
    );
  });
});

it.each(["500 mg + 30 mg", "500 mg + codiene 30 mg"])(
  "paracetamol with the strength %j is unchecked",
  (strength) => {
    expect(checkDrugs([{ drugName: "Paracetamol", strength }]).unchecked).toEqual(["Paracetamol"]);
  },
);

it.each([
  ["dipirona", "Buscopan comp.", "major"],
  ["codeine", "Tylenol #2", "major"],
  ["Plasil", "bromoprida", "moderate"],
])("an allergy to %j with %j raises a %s alert", (tag, drugName, severity) => {
  expect(checkDrugs([drugName], [tag]).alerts).toMatchObject([{ severity }]);
});
