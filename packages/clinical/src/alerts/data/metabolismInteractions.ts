import type { InteractionDefinition } from "./interactionDefinition";

export const METABOLISM_INTERACTIONS: InteractionDefinition[] = [
  {
    between: [
      "carbamazepine, phenytoin",
      "fluoxetine, fluvoxamine, cimetidine, metronidazole, ciprofloxacin",
    ],
    severity: "moderate",
    message: {
      en: "The antiepileptic level may change. Watch for dizziness and ataxia.",
      "pt-BR": "O nível do antiepiléptico pode se alterar. Observe se há tontura e ataxia.",
    },
  },
  {
    between: [
      "phenytoin",
      "fluconazole, miconazole, voriconazole, amiodarone, isoniazid, sulfamethoxazole",
    ],
    severity: "major",
    message: {
      en: "The phenytoin level rises, with a risk of toxicity. Check the level.",
      "pt-BR": "O nível de fenitoína aumenta, com risco de toxicidade. Verifique o nível sérico.",
    },
  },
  {
    between: ["budesonide, fluticasone, triamcinolone", "ritonavir, cobicistat"],
    severity: "major",
    message: {
      en: "Risk of Cushing's syndrome and adrenal suppression, even with inhaled or nasal use.",
      "pt-BR":
        "Risco de síndrome de Cushing e supressão adrenal, mesmo com uso inalatório ou nasal.",
    },
  },
  {
    between: ["tizanidine", "cyp1a2Inhibitors"],
    severity: "major",
    message: {
      en: "The tizanidine level rises: risk of severe hypotension and sedation. Do not combine.",
      "pt-BR": "O nível de tizanidina aumenta: risco de hipotensão grave e sedação. Não associe.",
    },
  },
  {
    between: [
      "tizanidine",
      "norfloxacin, cimetidine, ethinylestradiol, verapamil, famotidine, aciclovir",
    ],
    severity: "moderate",
    message: {
      en: "The tizanidine level may rise, with hypotension and sedation.",
      "pt-BR": "O nível de tizanidina pode aumentar, com hipotensão e sedação.",
    },
  },
  {
    between: ["ramelteon", "cyp1a2Inhibitors"],
    severity: "major",
    message: {
      en: "The ramelteon level can rise sharply. Avoid the combination.",
      "pt-BR": "O nível de ramelteona pode aumentar acentuadamente. Evite a associação.",
    },
  },
  {
    between: ["agomelatine, duloxetine, clozapine", "ciprofloxacin, fluvoxamine"],
    severity: "major",
    message: {
      en: "Blocked CYP1A2 metabolism can raise levels several times over. Avoid the combination.",
      "pt-BR":
        "A inibição do metabolismo pelo CYP1A2 pode aumentar os níveis em várias vezes. Evite a associação.",
    },
  },
  {
    between: [
      "xanthines",
      "cyp1a2Inhibitors, norfloxacin, erythromycin, clarithromycin, cimetidine",
    ],
    severity: "major",
    message: {
      en: "The theophylline level rises: risk of seizures and arrhythmia. Avoid, or check the level.",
      "pt-BR":
        "O nível de teofilina aumenta: risco de convulsões e arritmia. Evite a associação ou verifique o nível sérico.",
    },
  },
  {
    between: ["tamoxifen", "cyp2d6Inhibitors"],
    severity: "major",
    message: {
      en: "Tamoxifen is activated less and may protect less against recurrence. Choose another medicine.",
      "pt-BR":
        "O tamoxifeno é menos ativado e pode proteger menos contra a recidiva. Escolha outro medicamento.",
    },
  },
  {
    between: ["thioridazine, pimozide, mesoridazine", "cyp2d6Inhibitors, fluvoxamine, sertraline"],
    severity: "major",
    message: {
      en: "The antipsychotic level rises, with a risk of serious arrhythmia. Do not combine.",
      "pt-BR": "O nível do antipsicótico aumenta, com risco de arritmia grave. Não associe.",
    },
  },
  {
    between: ["cyp2d6Substrates", "cyp2d6Inhibitors, ritonavir, mirabegron, cimetidine"],
    severity: "moderate",
    message: {
      en: "Blocked CYP2D6 metabolism raises levels. A lower dose may be needed.",
      "pt-BR":
        "A inibição do metabolismo pelo CYP2D6 aumenta os níveis. Pode ser necessário reduzir a dose.",
    },
  },
  {
    between: [
      "sulfonylureas",
      "miconazole, fluconazole, voriconazole, sulfamethoxazole, clarithromycin",
    ],
    severity: "major",
    message: {
      en: "Risk of severe hypoglycaemia. Choose another medicine, or monitor glucose closely.",
      "pt-BR":
        "Risco de hipoglicemia grave. Escolha outro medicamento ou monitore a glicemia de perto.",
    },
  },
  {
    between: ["repaglinide", "gemfibrozil, clopidogrel"],
    severity: "major",
    message: {
      en: "The repaglinide level rises, with a risk of severe hypoglycaemia. Avoid the combination.",
      "pt-BR":
        "O nível de repaglinida aumenta, com risco de hipoglicemia grave. Evite a associação.",
    },
  },
  {
    between: ["sulfonylureas, insulins", "quinolones"],
    severity: "moderate",
    message: {
      en: "Blood glucose can fall or rise sharply. Monitor it during the course.",
      "pt-BR": "A glicemia pode cair ou subir acentuadamente. Monitore-a durante o tratamento.",
    },
  },
  {
    between: ["sulfonylureas, insulins", "glp1Agonists"],
    severity: "moderate",
    message: {
      en: "Hypoglycaemia is more likely. Consider a lower dose of the insulin or sulfonylurea.",
      "pt-BR":
        "Maior risco de hipoglicemia. Considere reduzir a dose da insulina ou da sulfonilureia.",
    },
  },
  {
    between: ["flecainide, propafenone", "proteaseInhibitors, cobicistat"],
    severity: "major",
    message: {
      en: "Slower clearance raises the risk of serious arrhythmia. Do not combine.",
      "pt-BR": "A eliminação mais lenta aumenta o risco de arritmia grave. Não associe.",
    },
  },
  {
    between: [
      "diazepam, clobazam",
      "fluconazole, voriconazole, fluvoxamine, ritonavir, cimetidine",
    ],
    severity: "moderate",
    message: {
      en: "Sedation may be deeper and last longer. Lower the dose.",
      "pt-BR": "A sedação pode ser mais profunda e mais prolongada. Reduza a dose.",
    },
  },
  {
    between: ["citalopram, escitalopram", "cyp2c19Inhibitors"],
    severity: "moderate",
    message: {
      en: "The antidepressant level rises, which can prolong the QT interval. Limit its dose.",
      "pt-BR":
        "O nível do antidepressivo aumenta, o que pode prolongar o intervalo QT. Limite a dose do antidepressivo.",
    },
  },
  {
    between: ["olanzapine, melatonin, ropinirole, rasagiline", "fluvoxamine, ciprofloxacin"],
    severity: "moderate",
    message: {
      en: "Blocked CYP1A2 metabolism raises levels, with more sedation.",
      "pt-BR": "A inibição do metabolismo pelo CYP1A2 aumenta os níveis, com mais sedação.",
    },
  },
  {
    between: ["celecoxib", "fluconazole"],
    severity: "moderate",
    message: {
      en: "The celecoxib level doubles. Use its lowest dose.",
      "pt-BR": "O nível de celecoxibe dobra. Use a menor dose de celecoxibe.",
    },
  },
  {
    between: ["phenytoin", "trimethoprim, disulfiram, capecitabine, fluorouracil"],
    severity: "moderate",
    message: {
      en: "The phenytoin level may rise. Watch for dizziness and ataxia.",
      "pt-BR": "O nível de fenitoína pode aumentar. Observe se há tontura e ataxia.",
    },
  },
  {
    between: ["ergotAlkaloids", "macrolides, ciclosporin, efavirenz"],
    severity: "moderate",
    message: {
      en: "The ergot level may rise. Ask about cold or painful limbs.",
      "pt-BR":
        "O nível do derivado do ergot pode aumentar. Pergunte sobre extremidades frias ou dolorosas.",
    },
  },
  {
    between: ["cisapride, terfenadine, astemizole", "fluvoxamine"],
    severity: "major",
    message: {
      en: "Slower clearance raises the risk of serious arrhythmia. Do not combine.",
      "pt-BR": "A eliminação mais lenta aumenta o risco de arritmia grave. Não associe.",
    },
  },
  {
    between: ["cilostazol, phenytoin", "cyp2c19Inhibitors"],
    severity: "moderate",
    message: {
      en: "Blocked CYP2C19 metabolism raises levels. A lower dose may be needed.",
      "pt-BR":
        "A inibição do metabolismo pelo CYP2C19 aumenta os níveis. Pode ser necessário reduzir a dose.",
    },
  },
  {
    between: [
      "xanthines",
      "allopurinol, febuxostat, disulfiram, ethinylestradiol, fluconazole, verapamil, diltiazem, isoniazid",
    ],
    severity: "moderate",
    message: {
      en: "The theophylline level may rise. Watch for nausea, tremor and palpitations.",
      "pt-BR": "O nível de teofilina pode aumentar. Observe se há náusea, tremor e palpitações.",
    },
  },
  {
    between: ["sulfonylureas, pioglitazone", "gemfibrozil"],
    severity: "moderate",
    message: {
      en: "The diabetes medicine is cleared more slowly. Monitor glucose, and consider a lower dose.",
      "pt-BR":
        "O antidiabético é eliminado mais lentamente. Monitore a glicemia e considere reduzir a dose.",
    },
  },
];
