import type { InteractionDefinition } from "./interactionDefinition";

export const NERVOUS_SYSTEM_INTERACTIONS: InteractionDefinition[] = [
  {
    between: [
      "maois",
      "stimulants, atomoxetine, decongestants, isometheptene, bupropion, buspirone",
    ],
    severity: "major",
    message: {
      en: "Risk of hypertensive crisis. Avoid during the MAO inhibitor and for 14 days after it.",
      "pt-BR":
        "Risco de crise hipertensiva. Evite durante o uso do inibidor da MAO e por 14 dias após sua suspensão.",
    },
  },
  {
    between: ["tranylcypromine, phenelzine, isocarboxazid", "levodopa, entacapone, methyldopa"],
    severity: "major",
    message: {
      en: "Risk of hypertensive crisis. Avoid during the MAO inhibitor and for 14 days after it.",
      "pt-BR":
        "Risco de crise hipertensiva. Evite durante o uso do inibidor da MAO e por 14 dias após sua suspensão.",
    },
  },
  {
    between: ["maois", "opioids"],
    severity: "moderate",
    message: {
      en: "The opioid's effects may be stronger. Use small doses and monitor closely.",
      "pt-BR":
        "Os efeitos do opioide podem ser mais intensos. Use doses baixas e monitore de perto.",
    },
  },
  {
    between: ["opioids", "sedatives, gabapentinoids"],
    severity: "major",
    message: {
      en: "Risk of deep sedation and fatal respiratory depression. Avoid, or use the lowest doses for the shortest time.",
      "pt-BR":
        "Risco de sedação profunda e depressão respiratória fatal. Evite a associação ou use as menores doses pelo menor tempo.",
    },
  },
  {
    between: ["opioids", "opioids, otherSedatingDrugs"],
    severity: "moderate",
    message: {
      en: "Sedation and respiratory depression add up. Use the lowest doses.",
      "pt-BR": "Efeito aditivo de sedação e depressão respiratória. Use as menores doses.",
    },
  },
  {
    between: ["sedatives", "sedatives, gabapentinoids, otherSedatingDrugs"],
    severity: "moderate",
    message: {
      en: "Sedation adds up, with a risk of falls and impaired driving.",
      "pt-BR": "Efeito aditivo de sedação, com risco de quedas e de prejuízo ao dirigir.",
    },
  },
  {
    between: ["opioids", "naltrexone"],
    severity: "major",
    message: {
      en: "Naltrexone blocks the opioid and can bring on withdrawal.",
      "pt-BR": "A naltrexona bloqueia o opioide e pode precipitar abstinência.",
    },
  },
  {
    between: ["codeine", "cyp2d6Inhibitors"],
    severity: "moderate",
    message: {
      en: "Less codeine is converted to morphine, so it may not relieve pain.",
      "pt-BR": "A codeína é menos convertida em morfina e pode não aliviar a dor.",
    },
  },
  {
    between: ["lithium", "nonAspirinNsaids, thiazides, loopDiuretics, aceInhibitors, arbs"],
    severity: "major",
    message: {
      en: "The lithium level rises, with a risk of toxicity. Avoid, or check the level within a week.",
      "pt-BR":
        "O nível de lítio aumenta, com risco de toxicidade. Evite a associação ou verifique a litemia em até uma semana.",
    },
  },
  {
    between: ["lithium", "nitroimidazoles, tetracyclines, potassiumSparingDiuretics, topiramate"],
    severity: "moderate",
    message: {
      en: "The lithium level may rise. Check it, and watch for tremor and confusion.",
      "pt-BR":
        "O nível de lítio pode aumentar. Verifique a litemia e observe se há tremor e confusão.",
    },
  },
  {
    between: [
      "lithium",
      "carbamazepine, phenytoin, antipsychotics, verapamil, diltiazem, methyldopa",
    ],
    severity: "moderate",
    message: {
      en: "Neurotoxicity is possible, even at a normal lithium level.",
      "pt-BR": "Pode ocorrer neurotoxicidade, mesmo com nível normal de lítio.",
    },
  },
  {
    between: ["valproate", "lamotrigine"],
    severity: "major",
    message: {
      en: "The lamotrigine level doubles, with a risk of severe rash. Use the lower dose schedule.",
      "pt-BR":
        "O nível de lamotrigina dobra, com risco de erupção cutânea grave. Use o esquema de doses reduzidas.",
    },
  },
  {
    between: ["valproate", "carbapenems"],
    severity: "major",
    message: {
      en: "The valproate level falls quickly, with a risk of seizures. Avoid the combination.",
      "pt-BR": "O nível de valproato cai rapidamente, com risco de convulsões. Evite a associação.",
    },
  },
  {
    between: ["valproate", "aspirin, topiramate, barbiturates, phenytoin, carbamazepine"],
    severity: "moderate",
    message: {
      en: "Levels and toxicity of either medicine may change. Monitor closely.",
      "pt-BR":
        "Os níveis e a toxicidade de qualquer um dos medicamentos podem se alterar. Monitore de perto.",
    },
  },
  {
    between: ["lamotrigine", "ethinylestradiol, enzymeInducers"],
    severity: "moderate",
    message: {
      en: "The lamotrigine level falls, with a risk of seizures. Its dose may need to change.",
      "pt-BR":
        "O nível de lamotrigina cai, com risco de convulsões. Pode ser necessário ajustar a dose de lamotrigina.",
    },
  },
  {
    between: ["clozapine", "carbamazepine, dipyrone"],
    severity: "major",
    message: {
      en: "Both can cause agranulocytosis. Avoid the combination.",
      "pt-BR": "Ambos podem causar agranulocitose. Evite a associação.",
    },
  },
  {
    between: ["metoclopramide, bromopride", "antipsychotics, promethazine"],
    severity: "major",
    message: {
      en: "Risk of extrapyramidal reactions and neuroleptic malignant syndrome. Avoid the combination.",
      "pt-BR":
        "Risco de reações extrapiramidais e síndrome neuroléptica maligna. Evite a associação.",
    },
  },
  {
    between: ["dopamineBlockers", "dopamineBlockers"],
    severity: "moderate",
    message: {
      en: "Both block dopamine, so extrapyramidal reactions are more likely.",
      "pt-BR": "Ambos bloqueiam a dopamina, por isso há maior risco de reações extrapiramidais.",
    },
  },
  {
    between: ["dopaminergics", "dopamineBlockers"],
    severity: "moderate",
    message: {
      en: "The two oppose each other, and parkinsonism may worsen.",
      "pt-BR": "Os dois se antagonizam, e o parkinsonismo pode piorar.",
    },
  },
  {
    between: ["cholinesteraseInhibitors", "antimuscarinics, antimuscarinicDrugs"],
    severity: "moderate",
    message: {
      en: "The two oppose each other, and confusion may worsen.",
      "pt-BR": "Os dois se antagonizam, e a confusão mental pode piorar.",
    },
  },
  {
    between: ["disulfiram", "nitroimidazoles"],
    severity: "major",
    message: {
      en: "Risk of psychosis and confusion. Leave 14 days after disulfiram.",
      "pt-BR": "Risco de psicose e confusão mental. Aguarde 14 dias após o dissulfiram.",
    },
  },
  {
    between: ["antimuscarinicDrugs", "antimuscarinicDrugs"],
    severity: "moderate",
    message: {
      en: "Antimuscarinic effects add up: confusion, constipation and urinary retention.",
      "pt-BR":
        "Os efeitos antimuscarínicos se somam: confusão mental, constipação e retenção urinária.",
    },
  },
  {
    between: ["gabapentinoids", "gabapentinoids"],
    severity: "moderate",
    message: {
      en: "Sedation adds up, with a risk of falls and impaired driving.",
      "pt-BR": "Efeito aditivo de sedação, com risco de quedas e de prejuízo ao dirigir.",
    },
  },
  {
    between: ["otherSedatingDrugs", "otherSedatingDrugs, gabapentinoids"],
    severity: "minor",
    message: {
      en: "Drowsiness adds up. Warn about driving, and about falls in older people.",
      "pt-BR":
        "Efeito aditivo de sonolência. Alerte sobre a direção de veículos e, em idosos, sobre quedas.",
    },
  },
  {
    between: ["buprenorphine", "opioids"],
    severity: "moderate",
    message: {
      en: "Buprenorphine can block the other opioid or bring on withdrawal.",
      "pt-BR": "A buprenorfina pode bloquear o outro opioide ou precipitar abstinência.",
    },
  },
  {
    between: ["maois", "metoclopramide, brimonidine, modafinil, methyldopa, betaAgonists"],
    severity: "moderate",
    message: {
      en: "Blood pressure may rise sharply. Monitor it.",
      "pt-BR": "A pressão arterial pode subir acentuadamente. Monitore-a.",
    },
  },
  {
    between: ["linezolid, procarbazine, moclobemide, methylene blue", "levodopa, entacapone"],
    severity: "moderate",
    message: {
      en: "Blood pressure may rise sharply. Monitor it.",
      "pt-BR": "A pressão arterial pode subir acentuadamente. Monitore-a.",
    },
  },
  {
    between: ["hyoscine", "antimuscarinicDrugs"],
    severity: "minor",
    message: {
      en: "Dry mouth, constipation and urinary retention are more likely.",
      "pt-BR": "Maior risco de boca seca, constipação e retenção urinária.",
    },
  },
];
