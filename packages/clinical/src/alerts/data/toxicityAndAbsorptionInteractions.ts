import type { InteractionDefinition } from "./interactionDefinition";

export const TOXICITY_AND_ABSORPTION_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["methotrexate", "trimethoprim, sulfamethoxazole"],
    severity: "major",
    message: {
      en: "Risk of fatal bone marrow suppression. Do not combine.",
      "pt-BR": "Risco de mielossupressão fatal. Não associe.",
    },
  },
  {
    between: ["methotrexate", "nsaids, pyrazolones, probenecid"],
    severity: "major",
    message: {
      en: "Methotrexate toxicity is more likely, above all at high doses or in kidney disease. Monitor blood count and creatinine.",
      "pt-BR":
        "Maior risco de toxicidade do metotrexato, sobretudo em doses altas ou na doença renal. Monitore o hemograma e a creatinina.",
    },
  },
  {
    between: ["methotrexate", "penicillins, ciprofloxacin, tetracyclines, protonPumpInhibitors"],
    severity: "moderate",
    message: {
      en: "Methotrexate may be cleared more slowly. Watch for mouth ulcers and check the blood count.",
      "pt-BR":
        "O metotrexato pode ser eliminado mais lentamente. Observe se há úlceras orais e verifique o hemograma.",
    },
  },
  {
    between: ["methotrexate", "acitretin, leflunomide"],
    severity: "major",
    message: {
      en: "Risk of liver injury. Combine only with close monitoring.",
      "pt-BR": "Risco de lesão hepática. Associe apenas com monitoramento rigoroso.",
    },
  },
  {
    between: ["methotrexate", "nitrous oxide"],
    severity: "major",
    message: {
      en: "Nitrous oxide increases methotrexate toxicity. Avoid the combination.",
      "pt-BR": "O óxido nitroso aumenta a toxicidade do metotrexato. Evite a associação.",
    },
  },
  {
    between: ["thiopurines", "allopurinol, febuxostat"],
    severity: "major",
    message: {
      en: "The thiopurine accumulates, with a risk of fatal bone marrow suppression. Avoid, or seek specialist advice on the dose.",
      "pt-BR":
        "A tiopurina se acumula, com risco de mielossupressão fatal. Evite a associação ou consulte um especialista sobre a dose.",
    },
  },
  {
    between: ["thiopurines", "trimethoprim, aminosalicylates"],
    severity: "moderate",
    message: {
      en: "Bone marrow suppression is more likely. Monitor the blood count.",
      "pt-BR": "Maior risco de mielossupressão. Monitore o hemograma.",
    },
  },
  {
    between: ["capecitabine, fluorouracil", "metronidazole"],
    severity: "major",
    message: {
      en: "Fluorouracil, which is also the active form of capecitabine, is cleared more slowly, with a risk of severe toxicity.",
      "pt-BR":
        "A fluoruracila, que é também a forma ativa da capecitabina, é eliminada mais lentamente, com risco de toxicidade grave.",
    },
  },
  {
    between: [
      "ciclosporin, tacrolimus, tenofovir",
      "nonAspirinNsaids, aminoglycosides, vancomycin, tenofovir, sirolimus, zoledronic acid",
    ],
    severity: "moderate",
    message: {
      en: "Kidney injury is more likely. Monitor creatinine.",
      "pt-BR": "Maior risco de lesão renal. Monitore a creatinina.",
    },
  },
  {
    between: [
      "gentamicin, amikacin, tobramycin",
      "loopDiuretics, vancomycin, gentamicin, amikacin, tobramycin",
    ],
    severity: "moderate",
    message: {
      en: "With systemic use, kidney injury and hearing loss are more likely.",
      "pt-BR": "Com uso sistêmico, há maior risco de lesão renal e perda auditiva.",
    },
  },
  {
    between: ["quinolones", "systemicCorticosteroids"],
    severity: "moderate",
    message: {
      en: "Tendon rupture is more likely, above all after the age of 60.",
      "pt-BR": "Maior risco de ruptura de tendão, sobretudo após os 60 anos.",
    },
  },
  {
    between: ["quinolones", "nonAspirinNsaids"],
    severity: "minor",
    message: {
      en: "Seizures are slightly more likely, mainly in people with epilepsy.",
      "pt-BR": "Risco um pouco maior de convulsões, principalmente em pessoas com epilepsia.",
    },
  },
  {
    between: ["quinolones, tetracyclines, dolutegravir", "chelatingCations"],
    severity: "moderate",
    message: {
      en: "Absorption falls, and treatment may fail. Give the anti-infective 2 hours before or 6 hours after.",
      "pt-BR":
        "A absorção cai, e o tratamento pode falhar. Administre o anti-infeccioso 2 horas antes ou 6 horas depois.",
    },
  },
  {
    between: ["levothyroxine", "chelatingCations, colestyramine, orlistat"],
    severity: "moderate",
    message: {
      en: "Less levothyroxine is absorbed. Leave 4 hours between them.",
      "pt-BR": "A absorção de levotiroxina diminui. Aguarde 4 horas entre um e outro.",
    },
  },
  {
    between: ["alendronate, risedronate, ibandronate", "chelatingCations"],
    severity: "minor",
    message: {
      en: "The bisphosphonate is not absorbed if they are taken together. Give it fasting, at least an hour earlier.",
      "pt-BR":
        "O bisfosfonato não é absorvido se forem tomados juntos. Administre-o em jejum, pelo menos uma hora antes.",
    },
  },
  {
    between: ["levodopa, methyldopa", "iron"],
    severity: "moderate",
    message: {
      en: "Iron lowers the other medicine's absorption. Leave at least 2 hours between them.",
      "pt-BR":
        "O ferro reduz a absorção do outro medicamento. Aguarde pelo menos 2 horas entre um e outro.",
    },
  },
  {
    between: ["atazanavir, nelfinavir", "protonPumpInhibitors"],
    severity: "major",
    message: {
      en: "Much less of the antiviral is absorbed, with a risk of treatment failure. Avoid the combination.",
      "pt-BR":
        "A absorção do antiviral diminui muito, com risco de falha terapêutica. Evite a associação.",
    },
  },
  {
    between: [
      "atazanavir, itraconazole, ketoconazole, posaconazole",
      "protonPumpInhibitors, h2Blockers, antacids",
    ],
    severity: "moderate",
    message: {
      en: "Less stomach acid lowers absorption, and treatment may fail.",
      "pt-BR": "A menor acidez gástrica reduz a absorção, e o tratamento pode falhar.",
    },
  },
  {
    between: ["statins", "statins"],
    severity: "moderate",
    message: {
      en: "Two statins add risk of myopathy, with no added benefit.",
      "pt-BR": "Duas estatinas aumentam o risco de miopatia, sem benefício adicional.",
    },
  },
  {
    between: ["sulfonylureas", "sulfonylureas"],
    severity: "moderate",
    message: {
      en: "Two sulfonylureas add risk of hypoglycaemia, with no added benefit.",
      "pt-BR": "Duas sulfonilureias aumentam o risco de hipoglicemia, sem benefício adicional.",
    },
  },
  {
    between: ["thiazides", "thiazides"],
    severity: "moderate",
    message: {
      en: "Two thiazides add risk of low sodium and potassium, with no added benefit.",
      "pt-BR":
        "Dois tiazídicos aumentam o risco de hiponatremia e hipocalemia, sem benefício adicional.",
    },
  },
  {
    between: ["protonPumpInhibitors", "protonPumpInhibitors"],
    severity: "minor",
    message: {
      en: "Two proton pump inhibitors give no added benefit.",
      "pt-BR": "Dois inibidores da bomba de prótons não trazem benefício adicional.",
    },
  },
  {
    between: ["ciclosporin", "tacrolimus"],
    severity: "major",
    message: {
      en: "Risk of kidney injury. Do not combine.",
      "pt-BR": "Risco de lesão renal. Não associe.",
    },
  },
  {
    between: ["acetazolamide", "topiramate, aspirin"],
    severity: "moderate",
    message: {
      en: "Risk of metabolic acidosis, mainly at high doses.",
      "pt-BR": "Risco de acidose metabólica, principalmente em doses altas.",
    },
  },
  {
    between: ["allopurinol", "amoxicillin, ampicillin, aceInhibitors"],
    severity: "minor",
    message: {
      en: "Rash and hypersensitivity are more likely.",
      "pt-BR": "Maior risco de erupção cutânea e hipersensibilidade.",
    },
  },
  {
    between: ["isotretinoin, acitretin", "tetracyclines"],
    severity: "major",
    message: {
      en: "Risk of intracranial hypertension. Avoid the combination.",
      "pt-BR": "Risco de hipertensão intracraniana. Evite a associação.",
    },
  },
  {
    between: ["isotretinoin, acitretin", "vitamin a, isotretinoin, acitretin"],
    severity: "major",
    message: {
      en: "Risk of vitamin A toxicity. Avoid the combination.",
      "pt-BR": "Risco de intoxicação por vitamina A. Evite a associação.",
    },
  },
  {
    between: ["tretinoin, vitamin a", "tetracyclines, tretinoin, isotretinoin, acitretin"],
    severity: "moderate",
    message: {
      en: "With oral tretinoin or high doses of vitamin A, there is a risk of intracranial hypertension.",
      "pt-BR":
        "Com tretinoína oral ou doses altas de vitamina A, há risco de hipertensão intracraniana.",
    },
  },
  {
    between: ["thiopurines", "thiopurines"],
    severity: "major",
    message: {
      en: "Azathioprine becomes mercaptopurine: risk of fatal bone marrow suppression. Do not combine.",
      "pt-BR":
        "A azatioprina se converte em mercaptopurina: risco de mielossupressão fatal. Não associe.",
    },
  },
  {
    between: ["marrowSuppressants", "marrowSuppressants"],
    severity: "moderate",
    message: {
      en: "Bone marrow suppression is more likely. Monitor the blood count.",
      "pt-BR": "Maior risco de mielossupressão. Monitore o hemograma.",
    },
  },
  {
    between: ["ciclosporin, mycophenolate", "orlistat, colestyramine"],
    severity: "moderate",
    message: {
      en: "Less of the immunosuppressant is absorbed. Check its level.",
      "pt-BR": "A absorção do imunossupressor diminui. Verifique o nível sérico.",
    },
  },
];
