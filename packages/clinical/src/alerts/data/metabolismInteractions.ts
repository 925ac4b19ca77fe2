import type { InteractionDefinition } from "./interactionDefinition";

export const METABOLISM_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["ergotAlkaloids", "strongCyp3a4Inhibitors, moderateCyp3a4Inhibitors"],
    severity: "major",
    message: "The ergot level rises, with a risk of limb or brain ischaemia. Do not combine.",
  },
  {
    between: [
      "irinotecan",
      "strongCyp3a4Inhibitors, moderateCyp3a4Inhibitors, amiodarone, cimetidine",
    ],
    severity: "major",
    message: "Irinotecan exposure rises: risk of severe neutropenia and diarrhoea.",
  },
  {
    between: ["colchicine", "strongCyp3a4Inhibitors, moderateCyp3a4Inhibitors, ciclosporin"],
    severity: "major",
    message: "The colchicine level rises, and toxicity can be fatal. Avoid, or lower its dose.",
  },
  {
    between: ["carbamazepine", "strongCyp3a4Inhibitors, moderateCyp3a4Inhibitors, isoniazid"],
    severity: "major",
    message:
      "The carbamazepine level rises, with a risk of toxicity. Choose another medicine, or check the level.",
  },
  {
    between: [
      "carbamazepine, phenytoin",
      "fluoxetine, fluvoxamine, cimetidine, metronidazole, ciprofloxacin",
    ],
    severity: "moderate",
    message: "The antiepileptic level may change. Watch for dizziness and ataxia.",
  },
  {
    between: [
      "phenytoin",
      "fluconazole, miconazole, voriconazole, amiodarone, isoniazid, sulfamethoxazole",
    ],
    severity: "major",
    message: "The phenytoin level rises, with a risk of toxicity. Check the level.",
  },
  {
    between: ["midazolam, triazolam, alprazolam", "strongCyp3a4Inhibitors"],
    severity: "major",
    message: "Sedation can be deep and prolonged. Avoid the combination.",
  },
  {
    between: [
      "fentanyl, oxycodone, hydrocodone, methadone",
      "strongCyp3a4Inhibitors, moderateCyp3a4Inhibitors",
    ],
    severity: "major",
    message: "The opioid level rises, with a risk of respiratory depression.",
  },
  {
    between: [
      "pimozide, cisapride, domperidone, terfenadine, astemizole, ivabradine",
      "strongCyp3a4Inhibitors, moderateCyp3a4Inhibitors",
    ],
    severity: "major",
    message: "Slower clearance raises the risk of serious arrhythmia. Do not combine.",
  },
  {
    between: [
      "amiodarone, dronedarone, quinidine, disopyramide, salmeterol, dofetilide, bepridil, halofantrine, levomethadyl",
      "strongCyp3a4Inhibitors",
    ],
    severity: "major",
    message: "Slower clearance raises the risk of serious arrhythmia. Avoid the combination.",
  },
  {
    between: [
      "quetiapine, lurasidone, eplerenone, finerenone, alfuzosin, avanafil, vardenafil, eletriptan, lercanidipine",
      "strongCyp3a4Inhibitors",
    ],
    severity: "major",
    message:
      "Blocked CYP3A4 metabolism can raise levels several times over. Avoid the combination.",
  },
  {
    between: ["budesonide, fluticasone, triamcinolone", "ritonavir, cobicistat"],
    severity: "major",
    message: "Risk of Cushing's syndrome and adrenal suppression, even with inhaled or nasal use.",
  },
  {
    between: [
      "budesonide, fluticasone, dexamethasone, prednisone, prednisolone, deflazacort",
      "strongCyp3a4Inhibitors",
    ],
    severity: "moderate",
    message: "The corticosteroid level rises. Watch for its systemic effects.",
  },
  {
    between: [
      "ciclosporin, tacrolimus, sirolimus",
      "strongCyp3a4Inhibitors, moderateCyp3a4Inhibitors",
    ],
    severity: "major",
    message: "The immunosuppressant level rises, with a risk of kidney injury. Check the level.",
  },
  {
    between: ["tizanidine", "cyp1a2Inhibitors"],
    severity: "major",
    message: "The tizanidine level rises: risk of severe hypotension and sedation. Do not combine.",
  },
  {
    between: [
      "tizanidine",
      "norfloxacin, cimetidine, ethinylestradiol, verapamil, famotidine, aciclovir",
    ],
    severity: "moderate",
    message: "The tizanidine level may rise, with hypotension and sedation.",
  },
  {
    between: ["ramelteon", "cyp1a2Inhibitors"],
    severity: "major",
    message: "The ramelteon level can rise sharply. Avoid the combination.",
  },
  {
    between: ["agomelatine, duloxetine, clozapine", "ciprofloxacin, fluvoxamine"],
    severity: "major",
    message:
      "Blocked CYP1A2 metabolism can raise levels several times over. Avoid the combination.",
  },
  {
    between: [
      "xanthines",
      "cyp1a2Inhibitors, norfloxacin, erythromycin, clarithromycin, cimetidine",
    ],
    severity: "major",
    message:
      "The theophylline level rises: risk of seizures and arrhythmia. Avoid, or check the level.",
  },
  {
    between: ["tamoxifen", "cyp2d6Inhibitors"],
    severity: "major",
    message:
      "Tamoxifen is activated less and may protect less against recurrence. Choose another medicine.",
  },
  {
    between: ["thioridazine, pimozide, mesoridazine", "cyp2d6Inhibitors, fluvoxamine, sertraline"],
    severity: "major",
    message: "The antipsychotic level rises, with a risk of serious arrhythmia. Do not combine.",
  },
  {
    between: ["cyp2d6Substrates", "cyp2d6Inhibitors, ritonavir, mirabegron, cimetidine"],
    severity: "moderate",
    message: "Blocked CYP2D6 metabolism raises levels. A lower dose may be needed.",
  },
  {
    between: [
      "sulfonylureas",
      "miconazole, fluconazole, voriconazole, sulfamethoxazole, clarithromycin",
    ],
    severity: "major",
    message: "Risk of severe hypoglycaemia. Choose another medicine, or monitor glucose closely.",
  },
  {
    between: ["repaglinide", "gemfibrozil, clopidogrel"],
    severity: "major",
    message:
      "The repaglinide level rises, with a risk of severe hypoglycaemia. Avoid the combination.",
  },
  {
    between: ["sulfonylureas, insulins", "quinolones"],
    severity: "moderate",
    message: "Blood glucose can fall or rise sharply. Monitor it during the course.",
  },
  {
    between: ["sulfonylureas, insulins", "glp1Agonists"],
    severity: "moderate",
    message: "Hypoglycaemia is more likely. Consider a lower dose of the insulin or sulfonylurea.",
  },
  {
    between: ["flecainide, propafenone", "proteaseInhibitors, cobicistat"],
    severity: "major",
    message: "Slower clearance raises the risk of serious arrhythmia. Do not combine.",
  },
  {
    between: ["cyp3a4Substrates", "strongCyp3a4Inhibitors"],
    severity: "moderate",
    message:
      "Blocked CYP3A4 metabolism makes the other medicine's effects stronger and longer. A lower dose may be needed.",
  },
  {
    between: [
      "diazepam, clobazam",
      "fluconazole, voriconazole, fluvoxamine, ritonavir, cimetidine",
    ],
    severity: "moderate",
    message: "Sedation may be deeper and last longer. Lower the dose.",
  },
  {
    between: ["citalopram, escitalopram", "cyp2c19Inhibitors"],
    severity: "moderate",
    message: "The antidepressant level rises, which can prolong the QT interval. Limit its dose.",
  },
  {
    between: ["olanzapine, melatonin, ropinirole, rasagiline", "fluvoxamine, ciprofloxacin"],
    severity: "moderate",
    message: "Blocked CYP1A2 metabolism raises levels, with more sedation.",
  },
  {
    between: ["celecoxib", "fluconazole"],
    severity: "moderate",
    message: "The celecoxib level doubles. Use its lowest dose.",
  },
  {
    between: ["phenytoin", "trimethoprim, disulfiram, capecitabine, fluorouracil"],
    severity: "moderate",
    message: "The phenytoin level may rise. Watch for dizziness and ataxia.",
  },
  {
    between: ["ergotAlkaloids", "macrolides, ciclosporin, efavirenz"],
    severity: "moderate",
    message: "The ergot level may rise. Ask about cold or painful limbs.",
  },
  {
    between: ["sensitiveCyp3a4Substrates", "moderateCyp3a4Inhibitors"],
    severity: "moderate",
    message:
      "Blocked CYP3A4 metabolism makes the other medicine's effects stronger and longer. A lower dose may be needed.",
  },
  {
    between: ["cisapride, terfenadine, astemizole", "fluvoxamine"],
    severity: "major",
    message: "Slower clearance raises the risk of serious arrhythmia. Do not combine.",
  },
  {
    between: ["cilostazol, phenytoin", "cyp2c19Inhibitors"],
    severity: "moderate",
    message: "Blocked CYP2C19 metabolism raises levels. A lower dose may be needed.",
  },
  {
    between: [
      "xanthines",
      "allopurinol, febuxostat, disulfiram, ethinylestradiol, fluconazole, verapamil, diltiazem, isoniazid",
    ],
    severity: "moderate",
    message: "The theophylline level may rise. Watch for nausea, tremor and palpitations.",
  },
  {
    between: ["sulfonylureas, pioglitazone", "gemfibrozil"],
    severity: "moderate",
    message:
      "The diabetes medicine is cleared more slowly. Monitor glucose, and consider a lower dose.",
  },
  {
    between: ["calciumChannelBlockers, tamsulosin", "erythromycin"],
    severity: "moderate",
    message:
      "Blocked CYP3A4 metabolism makes the other medicine's effects stronger and longer. A lower dose may be needed.",
  },
];
