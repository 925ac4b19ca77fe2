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
      posaconazole, itraconazole, ketoconazole, telithromycin, spiramycin, saquinavir, lopinavir,
      efavirenz, quinine, quetiapine, risperidone, paliperidone, clozapine, promethazine,
      prochlorperazine, tricyclics, trazodone, hydroxyzine, donepezil, cilostazol, propafenone,
      vardenafil`,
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
      phenothiazines, antipsychotics, tricyclics, mirtazapine, trazodone, clonidine, hydroxyzine,
      diphenhydramine, dimenhydrinate, meclizine, chlorphenamine, dexchlorpheniramine,
      brompheniramine, carbinoxamine, cyproheptadine, cinnarizine, flunarizine,
      generalAnaesthetics`,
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
  highestQtRiskDrugs: {
    label: "medicines with the highest risk of torsades de pointes",
    members: `amiodarone, sotalol, dofetilide, dronedarone, ibutilide, quinidine, disopyramide,
      procainamide, bepridil, pimozide, thioridazine, mesoridazine, droperidol, ziprasidone,
      cisapride, halofantrine, levomethadyl, sparfloxacin, arsenic trioxide, vandetanib`,
  },
  xanthines: {
    label: "theophylline and aminophylline",
    members: "theophylline, aminophylline",
  },
  amphetamines: {
    label: "amphetamines",
    members: `amphetamine, dextroamphetamine, lisdexamfetamine, methamphetamine, benzphetamine,
      diethylpropion, phendimetrazine, phentermine`,
  },
  systemicOestrogens: {
    label: "systemic oestrogens",
    members: "ethinylestradiol, estradiol, conjugated estrogens",
  },
  thrombogenicDrugs: {
    label: "medicines that raise the risk of thrombosis",
    members: "systemicOestrogens, tibolone, raloxifene, tamoxifen, testosterone",
  },
  potassiumRaisingDrugs: {
    label: "medicines that raise potassium",
    members: `potassium, potassium iodide, potassiumSparingDiuretics, reninAngiotensinBlockers,
      trimethoprim, pentamidine, ciclosporin, tacrolimus, drospirenone, heparins`,
  },
  cyp2c19Inhibitors: {
    label: "CYP2C19 inhibitors",
    members: `omeprazole, esomeprazole, cimetidine, fluconazole, voriconazole, fluvoxamine,
      fluoxetine, moclobemide, ticlopidine`,
  },
  cyp2d6Substrates: {
    label: "medicines cleared by CYP2D6",
    members: `metoprolol, carvedilol, nebivolol, propranolol, atomoxetine, risperidone,
      aripiprazole, haloperidol, tricyclics, vortioxetine, flecainide, propafenone, mexiletine,
      dextromethorphan, metoclopramide, clozapine`,
  },
  sensitiveCyp3a4Substrates: {
    label: "medicines cleared mainly by CYP3A4",
    members: `quetiapine, lurasidone, eplerenone, finerenone, alfuzosin, pde5Inhibitors,
      eletriptan, felodipine, nifedipine, lercanidipine, ticagrelor, cilostazol, ivabradine,
      dronedarone, simvastatin, lovastatin, midazolam, triazolam, alprazolam, buspirone,
      aprepitant, methylprednisolone`,
  },
  cyp3a4Substrates: {
    label: "medicines cleared by CYP3A4",
    members: `sensitiveCyp3a4Substrates, calciumChannelBlockers, atorvastatin, trazodone,
      nefazodone, aripiprazole, haloperidol, zolpidem, zopiclone, eszopiclone, diazepam, tramadol,
      buprenorphine, fentanyl, oxycodone, hydrocodone, methadone, levomethadyl, loperamide,
      solifenacin, tolterodine, oxybutynin, saxagliptin, repaglinide, sibutramine, quinine,
      rifabutin, bosentan, riociguat, clarithromycin, voriconazole, proteaseInhibitors,
      tamsulosin`,
  },
  pGlycoproteinInhibitors: {
    label: "P-glycoprotein inhibitors",
    members: `amiodarone, dronedarone, quinidine, propafenone, verapamil, ticagrelor, macrolides,
      itraconazole, ketoconazole, posaconazole, proteaseInhibitors, cobicistat, ciclosporin,
      tacrolimus`,
  },
  pGlycoproteinSubstrates: {
    label: "medicines cleared by P-glycoprotein",
    members: `digoxin, dabigatran, edoxaban, colchicine, aliskiren, sirolimus, tacrolimus,
      ciclosporin`,
  },
  otherSerotonergicDrugs: {
    label: "other serotonergic medicines",
    members: `serotonergicOpioids, tricyclics, trazodone, nefazodone, buspirone, lithium,
      cyclobenzaprine, st john's wort`,
  },
  sympathomimetics: {
    label: "systemic sympathomimetics",
    members: "stimulants, sibutramine, atomoxetine, pseudoephedrine, ephedrine, isometheptene",
  },
  benzamideAntiemetics: { label: "benzamide antiemetics", members: "metoclopramide, bromopride" },
  zDrugs: { label: "Z-drug hypnotics", members: "zolpidem, zopiclone, eszopiclone" },
  reductaseInhibitors: {
    label: "5-alpha-reductase inhibitors",
    members: "finasteride, dutasteride",
  },
  aromataseInhibitors: { label: "aromatase inhibitors", members: "anastrozole, letrozole" },
  prostaglandinEyeDrops: { label: "prostaglandin eye drops", members: "latanoprost, bimatoprost" },
  dopamineBlockers: {
    label: "dopamine blockers",
    members: "antipsychotics, promethazine, metoclopramide, bromopride, cinnarizine, flunarizine",
  },
  antimuscarinicDrugs: {
    label: "medicines with strong antimuscarinic effects",
    members: `atropine, oxybutynin, solifenacin, tolterodine, biperiden, tricyclics,
      cyclobenzaprine, orphenadrine, phenothiazines, clozapine, diphenhydramine, dimenhydrinate,
      hydroxyzine, cyproheptadine`,
  },
  marrowSuppressants: {
    label: "medicines that can suppress the bone marrow",
    members: `clozapine, methotrexate, thiopurines, leflunomide, mycophenolate, thionamides,
      capecitabine, fluorouracil, irinotecan, procarbazine, linezolid, chloramphenicol,
      ticlopidine`,
  },
  seizureThresholdDrugs: {
    label: "medicines that lower the seizure threshold",
    members: `bupropion, tramadol, pethidine, tapentadol, methadone, tricyclics, cyclobenzaprine,
      antipsychotics, promethazine, lithium, stimulants, atomoxetine, xanthines, quinolones,
      carbapenems, aminoquinolines, isoniazid, cholinesteraseInhibitors, baclofen, varenicline`,
  },
  possibleQtRiskDrugs: {
    label: "medicines with a possible risk of QT prolongation",
    members: `fluoxetine, sertraline, paroxetine, venlafaxine, mirtazapine, olanzapine,
      aripiprazole, lurasidone, lithium, atomoxetine, galantamine, tramadol, buprenorphine,
      tizanidine, alfuzosin, solifenacin, tolterodine, mirabegron, ivabradine, loperamide,
      metoclopramide, famotidine, diphenhydramine, metronidazole, atazanavir, nelfinavir,
      ritonavir, tacrolimus, tamoxifen, propofol`,
  },
  poorlyAbsorbedLocally: {
    label: "little absorbed from the skin, eye or ear",
    members: `nonAspirinNsaids, ketoconazole, erythromycin, metronidazole, terbinafine,
      tetracyclines, aminoglycosides, quinolones, chloramphenicol, aciclovir, corticosteroids,
      tacrolimus, retinoids, fusidic acid, promethazine, dexchlorpheniramine`,
  },
};
