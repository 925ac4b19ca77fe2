import type { Localized } from "../../common";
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
export const DRUG_GROUPS: Record<string, { label: Localized; members: string }> = {
  coumarins: {
    label: { en: "vitamin K antagonists", "pt-BR": "antagonistas da vitamina K" },
    members: "warfarin, phenprocoumon, acenocoumarol",
  },
  directAnticoagulants: {
    label: { en: "direct oral anticoagulants", "pt-BR": "anticoagulantes orais diretos" },
    members: "rivaroxaban, apixaban, edoxaban, dabigatran",
  },
  nonAspirinNsaids: {
    label: { en: "NSAIDs other than aspirin", "pt-BR": "AINEs exceto ácido acetilsalicílico" },
    members: `ibuprofen, naproxen, diclofenac, aceclofenac, ketoprofen, ketorolac, nimesulide,
      meloxicam, piroxicam, tenoxicam, indometacin, mefenamic acid, etodolac, loxoprofen,
      flurbiprofen, nabumetone, celecoxib, etoricoxib, phenylbutazone, clonixin, dexketoprofen,
      sulindac`,
  },
  reninAngiotensinBlockers: {
    label: {
      en: "renin-angiotensin blockers",
      "pt-BR": "bloqueadores do sistema renina-angiotensina",
    },
    members: "aceInhibitors, arbs, aliskiren",
  },
  nonSelectiveBetaBlockers: {
    label: { en: "non-selective beta blockers", "pt-BR": "betabloqueadores não seletivos" },
    members: "propranolol, nadolol, carvedilol, labetalol, pindolol, sotalol, timolol",
  },
  strongCyp3a4Inhibitors: {
    label: { en: "strong CYP3A4 inhibitors", "pt-BR": "inibidores potentes do CYP3A4" },
    members: `clarithromycin, telithromycin, itraconazole, ketoconazole, posaconazole, voriconazole,
      proteaseInhibitors, cobicistat, nefazodone`,
  },
  moderateCyp3a4Inhibitors: {
    label: { en: "moderate CYP3A4 inhibitors", "pt-BR": "inibidores moderados do CYP3A4" },
    members: "erythromycin, fluconazole, miconazole, diltiazem, verapamil, dronedarone, aprepitant",
  },
  cyp1a2Inhibitors: {
    label: { en: "CYP1A2 inhibitors", "pt-BR": "inibidores do CYP1A2" },
    members: `ciprofloxacin, fluvoxamine, amiodarone, mexiletine, propafenone, ticlopidine,
      zileuton`,
  },
  cyp2d6Inhibitors: {
    label: { en: "CYP2D6 inhibitors", "pt-BR": "inibidores do CYP2D6" },
    members: "fluoxetine, paroxetine, bupropion, duloxetine, quinidine, terbinafine",
  },
  enzymeInducers: {
    label: { en: "liver enzyme inducers", "pt-BR": "indutores de enzimas hepáticas" },
    members: `rifamycins, carbamazepine, phenytoin, barbiturates, st john's wort, bosentan,
      efavirenz`,
  },
  qtProlongingDrugs: {
    label: {
      en: "medicines with a known risk of torsades de pointes",
      "pt-BR": "medicamentos com risco conhecido de torsades de pointes",
    },
    members: `amiodarone, anagrelide, arsenic trioxide, astemizole, azithromycin, bepridil,
      chloroquine, chlorpromazine, cisapride, citalopram, clarithromycin, cocaine, disopyramide,
      dofetilide, domperidone, dronedarone, droperidol, erythromycin, escitalopram, flecainide,
      halofantrine, haloperidol, hydroxychloroquine, ibutilide, levomepromazine, levomethadyl,
      mesoridazine, methadone, moxifloxacin, ondansetron, pentamidine, pimozide, probucol,
      procainamide, quinidine, sevoflurane, sotalol, sparfloxacin, sulpiride, terfenadine,
      thioridazine, vandetanib, ziprasidone`,
  },
  otherQtProlongingDrugs: {
    label: {
      en: "other medicines that can prolong the QT interval",
      "pt-BR": "outros medicamentos que podem prolongar o intervalo QT",
    },
    members: `ciprofloxacin, levofloxacin, norfloxacin, ofloxacin, fluconazole, voriconazole,
      posaconazole, itraconazole, ketoconazole, telithromycin, spiramycin, saquinavir, lopinavir,
      efavirenz, quinine, quetiapine, risperidone, paliperidone, clozapine, promethazine,
      prochlorperazine, tricyclics, trazodone, hydroxyzine, donepezil, cilostazol, propafenone,
      vardenafil`,
  },
  serotoninReuptakeInhibitors: {
    label: {
      en: "serotonin reuptake inhibitors",
      "pt-BR": "inibidores da recaptação de serotonina",
    },
    members: "ssris, snris, vortioxetine, sibutramine",
  },
  serotonergicOpioids: {
    label: { en: "serotonergic opioids", "pt-BR": "opioides serotoninérgicos" },
    members: "tramadol, tapentadol, pethidine, methadone, fentanyl, dextromethorphan",
  },
  sedatives: {
    label: {
      en: "benzodiazepines and similar sedatives",
      "pt-BR": "benzodiazepínicos e sedativos semelhantes",
    },
    members: "benzodiazepines, barbiturates, zolpidem, zopiclone, eszopiclone",
  },
  otherSedatingDrugs: {
    label: { en: "other sedating medicines", "pt-BR": "outros medicamentos sedativos" },
    members: `carisoprodol, cyclobenzaprine, tizanidine, baclofen, methocarbamol, orphenadrine,
      phenothiazines, antipsychotics, tricyclics, mirtazapine, trazodone, clonidine, hydroxyzine,
      diphenhydramine, dimenhydrinate, meclizine, chlorphenamine, dexchlorpheniramine,
      brompheniramine, carbinoxamine, cyproheptadine, cinnarizine, flunarizine,
      generalAnaesthetics`,
  },
  systemicCorticosteroids: {
    label: { en: "systemic corticosteroids", "pt-BR": "corticoides sistêmicos" },
    members: `prednisone, prednisolone, methylprednisolone, dexamethasone, betamethasone,
      deflazacort, hydrocortisone`,
  },
  hormonalContraceptives: {
    label: { en: "hormonal contraceptives", "pt-BR": "anticoncepcionais hormonais" },
    members: `hormonal contraceptive, ethinylestradiol, levonorgestrel, desogestrel, etonogestrel,
      gestodene, drospirenone, dienogest, norethisterone, norgestimate, chlormadinone`,
  },
  chelatingCations: {
    label: { en: "antacids and mineral supplements", "pt-BR": "antiácidos e suplementos minerais" },
    members: "iron, calcium, magnesium, zinc, aluminium hydroxide, magnesium hydroxide, sucralfate",
  },
  highestQtRiskDrugs: {
    label: {
      en: "medicines with the highest risk of torsades de pointes",
      "pt-BR": "medicamentos com o maior risco de torsades de pointes",
    },
    members: `amiodarone, sotalol, dofetilide, dronedarone, ibutilide, quinidine, disopyramide,
      procainamide, bepridil, pimozide, thioridazine, mesoridazine, droperidol, ziprasidone,
      cisapride, halofantrine, levomethadyl, sparfloxacin, arsenic trioxide, vandetanib`,
  },
  xanthines: {
    label: { en: "theophylline and aminophylline", "pt-BR": "teofilina e aminofilina" },
    members: "theophylline, aminophylline",
  },
  amphetamines: {
    label: { en: "amphetamines", "pt-BR": "anfetaminas" },
    members: `amphetamine, dextroamphetamine, lisdexamfetamine, methamphetamine, benzphetamine,
      diethylpropion, phendimetrazine, phentermine`,
  },
  systemicOestrogens: {
    label: { en: "systemic oestrogens", "pt-BR": "estrogênios sistêmicos" },
    members: "ethinylestradiol, estradiol, conjugated estrogens",
  },
  thrombogenicDrugs: {
    label: {
      en: "medicines that raise the risk of thrombosis",
      "pt-BR": "medicamentos que aumentam o risco de trombose",
    },
    members: "systemicOestrogens, tibolone, raloxifene, tamoxifen, testosterone",
  },
  potassiumRaisingDrugs: {
    label: { en: "medicines that raise potassium", "pt-BR": "medicamentos que elevam o potássio" },
    members: `potassium, potassium iodide, potassiumSparingDiuretics, reninAngiotensinBlockers,
      trimethoprim, pentamidine, ciclosporin, tacrolimus, drospirenone, heparins`,
  },
  cyp2c19Inhibitors: {
    label: { en: "CYP2C19 inhibitors", "pt-BR": "inibidores do CYP2C19" },
    members: `omeprazole, esomeprazole, cimetidine, fluconazole, voriconazole, fluvoxamine,
      fluoxetine, moclobemide, ticlopidine`,
  },
  cyp2d6Substrates: {
    label: { en: "medicines cleared by CYP2D6", "pt-BR": "medicamentos metabolizados pelo CYP2D6" },
    members: `metoprolol, carvedilol, nebivolol, propranolol, atomoxetine, risperidone,
      aripiprazole, haloperidol, tricyclics, vortioxetine, flecainide, propafenone, mexiletine,
      dextromethorphan, metoclopramide, clozapine`,
  },
  sensitiveCyp3a4Substrates: {
    label: {
      en: "medicines cleared mainly by CYP3A4",
      "pt-BR": "medicamentos metabolizados principalmente pelo CYP3A4",
    },
    members: `quetiapine, lurasidone, eplerenone, finerenone, alfuzosin, pde5Inhibitors,
      eletriptan, felodipine, nifedipine, lercanidipine, ticagrelor, cilostazol, ivabradine,
      dronedarone, simvastatin, lovastatin, midazolam, triazolam, alprazolam, buspirone,
      aprepitant, methylprednisolone`,
  },
  cyp3a4Substrates: {
    label: { en: "medicines cleared by CYP3A4", "pt-BR": "medicamentos metabolizados pelo CYP3A4" },
    members: `sensitiveCyp3a4Substrates, calciumChannelBlockers, atorvastatin, trazodone,
      nefazodone, aripiprazole, haloperidol, zolpidem, zopiclone, eszopiclone, diazepam, tramadol,
      buprenorphine, fentanyl, oxycodone, hydrocodone, methadone, levomethadyl, loperamide,
      solifenacin, tolterodine, oxybutynin, saxagliptin, repaglinide, sibutramine, quinine,
      rifabutin, bosentan, riociguat, clarithromycin, voriconazole, proteaseInhibitors,
      tamsulosin`,
  },
  pGlycoproteinInhibitors: {
    label: { en: "P-glycoprotein inhibitors", "pt-BR": "inibidores da glicoproteína P" },
    members: `amiodarone, dronedarone, quinidine, propafenone, verapamil, ticagrelor, macrolides,
      itraconazole, ketoconazole, posaconazole, proteaseInhibitors, cobicistat, ciclosporin,
      tacrolimus`,
  },
  pGlycoproteinSubstrates: {
    label: {
      en: "medicines cleared by P-glycoprotein",
      "pt-BR": "medicamentos eliminados pela glicoproteína P",
    },
    members: `digoxin, dabigatran, edoxaban, colchicine, aliskiren, sirolimus, tacrolimus,
      ciclosporin`,
  },
  otherSerotonergicDrugs: {
    label: { en: "other serotonergic medicines", "pt-BR": "outros medicamentos serotoninérgicos" },
    members: `serotonergicOpioids, tricyclics, trazodone, nefazodone, buspirone, lithium,
      cyclobenzaprine, st john's wort`,
  },
  sympathomimetics: {
    label: { en: "systemic sympathomimetics", "pt-BR": "simpatomiméticos sistêmicos" },
    members: "stimulants, sibutramine, atomoxetine, pseudoephedrine, ephedrine, isometheptene",
  },
  benzamideAntiemetics: {
    label: { en: "benzamide antiemetics", "pt-BR": "antieméticos benzamídicos" },
    members: "metoclopramide, bromopride",
  },
  zDrugs: {
    label: { en: "Z-drug hypnotics", "pt-BR": "hipnóticos Z" },
    members: "zolpidem, zopiclone, eszopiclone",
  },
  reductaseInhibitors: {
    label: { en: "5-alpha-reductase inhibitors", "pt-BR": "inibidores da 5-alfa-redutase" },
    members: "finasteride, dutasteride",
  },
  aromataseInhibitors: {
    label: { en: "aromatase inhibitors", "pt-BR": "inibidores da aromatase" },
    members: "anastrozole, letrozole",
  },
  prostaglandinEyeDrops: {
    label: { en: "prostaglandin eye drops", "pt-BR": "colírios de prostaglandina" },
    members: "latanoprost, bimatoprost",
  },
  dopamineBlockers: {
    label: { en: "dopamine blockers", "pt-BR": "bloqueadores da dopamina" },
    members: "antipsychotics, promethazine, metoclopramide, bromopride, cinnarizine, flunarizine",
  },
  antimuscarinicDrugs: {
    label: {
      en: "medicines with strong antimuscarinic effects",
      "pt-BR": "medicamentos com forte efeito antimuscarínico",
    },
    members: `atropine, oxybutynin, solifenacin, tolterodine, biperiden, tricyclics,
      cyclobenzaprine, orphenadrine, phenothiazines, clozapine, diphenhydramine, dimenhydrinate,
      hydroxyzine, cyproheptadine`,
  },
  marrowSuppressants: {
    label: {
      en: "medicines that can suppress the bone marrow",
      "pt-BR": "medicamentos que podem causar mielossupressão",
    },
    members: `clozapine, methotrexate, thiopurines, leflunomide, mycophenolate, thionamides,
      capecitabine, fluorouracil, irinotecan, procarbazine, linezolid, chloramphenicol,
      ticlopidine`,
  },
  seizureThresholdDrugs: {
    label: {
      en: "medicines that lower the seizure threshold",
      "pt-BR": "medicamentos que reduzem o limiar convulsivo",
    },
    members: `bupropion, tramadol, pethidine, tapentadol, methadone, tricyclics, cyclobenzaprine,
      antipsychotics, promethazine, lithium, stimulants, atomoxetine, xanthines, quinolones,
      carbapenems, aminoquinolines, isoniazid, cholinesteraseInhibitors, baclofen, varenicline`,
  },
  possibleQtRiskDrugs: {
    label: {
      en: "medicines with a possible risk of QT prolongation",
      "pt-BR": "medicamentos com possível risco de prolongamento do QT",
    },
    members: `fluoxetine, sertraline, paroxetine, venlafaxine, mirtazapine, olanzapine,
      aripiprazole, lurasidone, lithium, atomoxetine, galantamine, tramadol, buprenorphine,
      tizanidine, alfuzosin, solifenacin, tolterodine, mirabegron, ivabradine, loperamide,
      metoclopramide, famotidine, diphenhydramine, metronidazole, atazanavir, nelfinavir,
      ritonavir, tacrolimus, tamoxifen, propofol`,
  },
  poorlyAbsorbedLocally: {
    label: {
      en: "little absorbed from the skin, eye or ear",
      "pt-BR": "pouco absorvidos pela pele, pelo olho ou pelo ouvido",
    },
    members: `nonAspirinNsaids, ketoconazole, erythromycin, metronidazole, terbinafine,
      tetracyclines, aminoglycosides, quinolones, chloramphenicol, aciclovir, corticosteroids,
      tacrolimus, retinoids, fusidic acid, promethazine, dexchlorpheniramine`,
  },
};
