import type { DrugClass } from "./drugClasses";

// Members are comma-separated ids of ingredients, or of classes and groups completed further up.

/** Members of a class that are listed under another main class. */
export const CLASS_MEMBERS: Partial<Record<DrugClass, string>> = {
  sulfonamides: "sulfasalazine",
  salicylates: "aspirin, aminosalicylates, bismuth subsalicylate",
  ergotAlkaloids: "cabergoline",
  iodineCompounds: "amiodarone",
  betaLactams: "penicillins, cephalosporins, carbapenems",
  antibiotics: `betaLactams, macrolides, quinolones, tetracyclines, sulfonamides, aminoglycosides,
    lincosamides, nitroimidazoles, rifamycins`,
  antifungals: "azoles",
  antivirals: "guanosineAntivirals, proteaseInhibitors",
  antiparasitics: "benzimidazoles, aminoquinolines",
  analgesics: "nsaids, pyrazolones, opioids",
  localAnaesthetics: "amideAnaesthetics, esterAnaesthetics",
  anticoagulants: "heparins",
  antiplatelets: "thienopyridines, aspirin",
  antiarrhythmics: "sotalol",
  calciumChannelBlockers: "dihydropyridines",
  diuretics: "thiazides, loopDiuretics, potassiumSparingDiuretics",
  antidiabetics: "sulfonylureas, gliptins, gliflozins, glp1Agonists, insulins",
  antidepressants:
    "ssris, snris, tricyclics, tranylcypromine, phenelzine, isocarboxazid, moclobemide",
  maois: "linezolid, procarbazine",
  antiepileptics: "barbiturates, gabapentinoids",
  antipsychotics: "chlorpromazine, levomepromazine, thioridazine, mesoridazine, prochlorperazine",
  antihistamines: "piperazineAntihistamines, promethazine, cinnarizine",
};

/** Ingredients that share a property on which a rule depends. */
export const DRUG_GROUPS: Record<string, { label: string; members: string }> = {
  coumarins: { label: "vitamin K antagonists", members: "warfarin, phenprocoumon, acenocoumarol" },
  directAnticoagulants: {
    label: "direct oral anticoagulants",
    members: "rivaroxaban, apixaban, edoxaban, dabigatran",
  },
  nonAspirinNsaids: {
    label: "NSAIDs other than aspirin",
    members: `ibuprofen, naproxen, diclofenac, aceclofenac, ketoprofen, ketorolac, nimesulide,
      meloxicam, piroxicam, tenoxicam, indometacin, mefenamic acid, etodolac, loxoprofen,
      flurbiprofen, nabumetone, celecoxib, etoricoxib, phenylbutazone, clonixin, dexketoprofen,
      sulindac`,
  },
  reninAngiotensinBlockers: {
    label: "renin-angiotensin blockers",
    members: "aceInhibitors, arbs, aliskiren",
  },
  nonSelectiveBetaBlockers: {
    label: "non-selective beta blockers",
    members: "propranolol, nadolol, carvedilol, labetalol, pindolol, sotalol, timolol",
  },
  strongCyp3a4Inhibitors: {
    label: "strong CYP3A4 inhibitors",
    members: `clarithromycin, telithromycin, itraconazole, ketoconazole, posaconazole, voriconazole,
      proteaseInhibitors, cobicistat, nefazodone`,
  },
  moderateCyp3a4Inhibitors: {
    label: "moderate CYP3A4 inhibitors",
    members: "erythromycin, fluconazole, miconazole, diltiazem, verapamil, dronedarone, aprepitant",
  },
  cyp1a2Inhibitors: {
    label: "CYP1A2 inhibitors",
    members: `ciprofloxacin, fluvoxamine, amiodarone, mexiletine, propafenone, ticlopidine,
      zileuton`,
  },
  cyp2d6Inhibitors: {
    label: "CYP2D6 inhibitors",
    members: "fluoxetine, paroxetine, bupropion, duloxetine, quinidine, terbinafine",
  },
  enzymeInducers: {
    label: "liver enzyme inducers",
    members: `rifamycins, carbamazepine, phenytoin, barbiturates, st john's wort, bosentan,
      efavirenz`,
  },
  qtProlongingDrugs: {
    label: "medicines with a known risk of torsades de pointes",
    members: `amiodarone, anagrelide, arsenic trioxide, astemizole, azithromycin, bepridil,
      chloroquine, chlorpromazine, cisapride, citalopram, clarithromycin, cocaine, disopyramide,
      dofetilide, domperidone, dronedarone, droperidol, erythromycin, escitalopram, flecainide,
      halofantrine, haloperidol, hydroxychloroquine, ibutilide, levomepromazine, levomethadyl,
      mesoridazine, methadone, moxifloxacin, ondansetron, pentamidine, pimozide, probucol,
      procainamide, quinidine, sevoflurane, sotalol, sparfloxacin, sulpiride, terfenadine,
      thioridazine, vandetanib, ziprasidone`,
  },
  otherQtProlongingDrugs: {
    label: "other medicines that can prolong the QT interval",
    members: `ciprofloxacin, levofloxacin, norfloxacin, ofloxacin, fluconazole, voriconazole,
      telithromycin, quinine, quetiapine, risperidone, clozapine, tricyclics, hydroxyzine,
      donepezil, cilostazol, propafenone`,
  },
  serotoninReuptakeInhibitors: {
    label: "serotonin reuptake inhibitors",
    members: "ssris, snris, vortioxetine, sibutramine",
  },
  serotonergicOpioids: {
    label: "serotonergic opioids",
    members: "tramadol, tapentadol, pethidine, methadone, fentanyl, dextromethorphan",
  },
  sedatives: {
    label: "benzodiazepines and similar sedatives",
    members: "benzodiazepines, barbiturates, zolpidem, zopiclone, eszopiclone",
  },
  otherSedatingDrugs: {
    label: "other sedating medicines",
    members: `carisoprodol, cyclobenzaprine, tizanidine, baclofen, methocarbamol, orphenadrine,
      phenothiazines, quetiapine, olanzapine, clozapine, hydroxyzine, diphenhydramine,
      dimenhydrinate, nitrous oxide`,
  },
  systemicCorticosteroids: {
    label: "systemic corticosteroids",
    members: `prednisone, prednisolone, methylprednisolone, dexamethasone, betamethasone,
      deflazacort, hydrocortisone`,
  },
  hormonalContraceptives: {
    label: "hormonal contraceptives",
    members: `hormonal contraceptive, ethinylestradiol, levonorgestrel, desogestrel, etonogestrel,
      gestodene, drospirenone, dienogest, norethisterone, norgestimate, chlormadinone`,
  },
  chelatingCations: {
    label: "antacids and mineral supplements",
    members: "iron, calcium, magnesium, zinc, aluminium hydroxide, magnesium hydroxide, sucralfate",
  },
  poorlyAbsorbedThroughSkin: {
    label: "little absorbed when applied to the skin",
    members: `nonAspirinNsaids, ketoconazole, erythromycin, metronidazole, terbinafine, tetracyclines,
      aminoglycosides, corticosteroids, tacrolimus, retinoids, fusidic acid`,
  },
};
