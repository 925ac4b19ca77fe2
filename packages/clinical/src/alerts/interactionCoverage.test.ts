import { describe, expect, it } from "vitest";
import { prepareDrugCheck, runDrugCheck } from "./checkDrugs";
import { listBundledRules } from "./interactionRules";

const RULES = listBundledRules();

function listAlerts(drugNames: string[]) {
  const items = drugNames.map((drugName) => ({ drugName }));
  return runDrugCheck(prepareDrugCheck({ items, allergyTags: [] }), RULES).alerts;
}

describe("interactions by mechanism", () => {
  it.each([
    ["bupropion", "sertraline", "moderate", /Seizures/],
    ["bupropion", "levofloxacin", "moderate", /seizure threshold/],
    ["bupropion", "clozapine", "major", /seizure threshold/],
    ["promethazine", "haloperidol", "moderate", /QT interval/],
    ["spiramycin", "sotalol", "major", /QT interval/],
    ["venlafaxine", "amiodarone", "moderate", /QT interval/],
    ["sertraline", "azithromycin", "minor", /QT interval/],
    ["St John's wort", "amitriptyline", "moderate", /Serotonin syndrome/],
    ["lisdexamfetamine", "venlafaxine", "moderate", /Serotonin syndrome/],
    ["potassium chloride", "trimethoprim", "major", /hyperkalaemia/],
    ["enoxaparin", "spironolactone", "moderate", /hyperkalaemia/],
    ["tranexamic acid", "estradiol", "major", /thrombosis/],
    ["tranexamic acid", "tamoxifen", "moderate", /thrombosis/],
    ["morphine", "mirtazapine", "moderate", /Sedation/],
    ["gemfibrozil", "fenofibrate", "major", /rhabdomyolysis/],
    ["eplerenone", "verapamil", "moderate", /CYP3A4/],
    ["carvedilol", "paroxetine", "moderate", /CYP2D6/],
    ["praziquantel", "rifampicin", "major", /Enzyme induction/],
    ["colchicine", "azithromycin", "moderate", /P-glycoprotein/],
    ["dofetilide", "cimetidine", "major", /dofetilide level/],
  ])("%s with %s is %s", (first, second, severity, mechanism) => {
    expect(listAlerts([first, second])).toMatchObject([
      { severity, message: { en: expect.stringMatching(mechanism) } },
    ]);
  });

  it.each([/Sedation/, /seizure threshold/])(
    "one alert for tramadol with quetiapine includes %s",
    (mechanism) => {
      expect(listAlerts(["tramadol", "quetiapine"])).toMatchObject([
        { message: { en: expect.stringMatching(mechanism) } },
      ]);
    },
  );

  it("lowers the severity for eye drops that are barely absorbed", () => {
    expect(listAlerts(["Vigamox colírio", "escitalopram"])).toMatchObject([{ severity: "minor" }]);
  });

  it("keeps the severity for timolol eye drops", () => {
    expect(listAlerts(["timolol eye drops", "verapamil"])).toMatchObject([{ severity: "major" }]);
  });

  it.each(["clopidogrel, omeprazole", "clopidogrel + omeprazole", "Plavix e Losec"])(
    "finds a moderate interaction within the item %j",
    (drugName) => {
      expect(listAlerts([drugName])).toMatchObject([{ severity: "moderate" }]);
    },
  );
});

describe("everyday regimens", () => {
  it.each([
    "losartan, hydrochlorothiazide, amlodipine, metformin, atorvastatin, aspirin",
    "amoxicillin, ibuprofen, dipyrone, chlorhexidine",
    "amoxicillin, metronidazole, paracetamol, lidocaine",
    "azithromycin, prednisolone, salbutamol, loratadine",
    "levothyroxine, omeprazole, sertraline, vitamin D",
    "metformin, gliclazide, dapagliflozin, enalapril, rosuvastatin",
    "nitrofurantoin, Buscopan Composto, Microvlar",
    "budesonide, formoterol, montelukast, desloratadine",
  ])("raises no alert for %s", (regimen) => {
    expect(listAlerts(regimen.split(", "))).toEqual([]);
  });

  it.each([
    "enalapril, carvedilol, spironolactone, furosemide, dapagliflozin",
    "aspirin, clopidogrel, atorvastatin, metoprolol, ramipril, pantoprazole",
    "escitalopram, bupropion, quetiapine, clonazepam",
    "amitriptyline, pregabalin, duloxetine, Dorflex",
    "dexamethasone, nimesulide, amoxicillin, Tylex",
    "apixaban, amiodarone, bisoprolol",
  ])("raises no major alert for %s", (regimen) => {
    expect(listAlerts(regimen.split(", ")).map(({ severity }) => severity)).not.toContain("major");
  });
});
