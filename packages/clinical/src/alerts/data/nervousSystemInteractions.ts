import type { InteractionDefinition } from "./interactionDefinition";

export const NERVOUS_SYSTEM_INTERACTIONS: InteractionDefinition[] = [
  {
    between: [
      "maois",
      "stimulants, atomoxetine, decongestants, isometheptene, bupropion, buspirone",
    ],
    severity: "major",
    message:
      "Risk of hypertensive crisis. Avoid during the MAO inhibitor and for 14 days after it.",
  },
  {
    between: ["tranylcypromine, phenelzine, isocarboxazid", "levodopa, entacapone, methyldopa"],
    severity: "major",
    message:
      "Risk of hypertensive crisis. Avoid during the MAO inhibitor and for 14 days after it.",
  },
  {
    between: ["maois", "opioids"],
    severity: "moderate",
    message: "The opioid's effects may be stronger. Use small doses and monitor closely.",
  },
  {
    between: ["opioids", "sedatives, gabapentinoids"],
    severity: "major",
    message:
      "Risk of deep sedation and fatal respiratory depression. Avoid, or use the lowest doses for the shortest time.",
  },
  {
    between: ["opioids", "opioids, otherSedatingDrugs"],
    severity: "moderate",
    message: "Sedation and respiratory depression add up. Use the lowest doses.",
  },
  {
    between: ["sedatives", "sedatives, gabapentinoids, otherSedatingDrugs"],
    severity: "moderate",
    message: "Sedation adds up, with a risk of falls and impaired driving.",
  },
  {
    between: ["opioids", "naltrexone"],
    severity: "major",
    message: "Naltrexone blocks the opioid and can bring on withdrawal.",
  },
  {
    between: ["codeine", "cyp2d6Inhibitors"],
    severity: "moderate",
    message: "Less codeine is converted to morphine, so it may not relieve pain.",
  },
  {
    between: ["lithium", "nonAspirinNsaids, thiazides, loopDiuretics, aceInhibitors, arbs"],
    severity: "major",
    message:
      "The lithium level rises, with a risk of toxicity. Avoid, or check the level within a week.",
  },
  {
    between: ["lithium", "nitroimidazoles, tetracyclines, potassiumSparingDiuretics, topiramate"],
    severity: "moderate",
    message: "The lithium level may rise. Check it, and watch for tremor and confusion.",
  },
  {
    between: [
      "lithium",
      "carbamazepine, phenytoin, antipsychotics, verapamil, diltiazem, methyldopa",
    ],
    severity: "moderate",
    message: "Neurotoxicity is possible, even at a normal lithium level.",
  },
  {
    between: ["valproate", "lamotrigine"],
    severity: "major",
    message:
      "The lamotrigine level doubles, with a risk of severe rash. Use the lower dose schedule.",
  },
  {
    between: ["valproate", "carbapenems"],
    severity: "major",
    message: "The valproate level falls quickly, with a risk of seizures. Avoid the combination.",
  },
  {
    between: ["valproate", "aspirin, topiramate, barbiturates, phenytoin, carbamazepine"],
    severity: "moderate",
    message: "Levels and toxicity of either medicine may change. Monitor closely.",
  },
  {
    between: ["lamotrigine", "ethinylestradiol, enzymeInducers"],
    severity: "moderate",
    message: "The lamotrigine level falls, with a risk of seizures. Its dose may need to change.",
  },
  {
    between: ["clozapine", "carbamazepine, dipyrone"],
    severity: "major",
    message: "Both can cause agranulocytosis. Avoid the combination.",
  },
  {
    between: ["metoclopramide, bromopride", "antipsychotics, promethazine"],
    severity: "major",
    message:
      "Risk of extrapyramidal reactions and neuroleptic malignant syndrome. Avoid the combination.",
  },
  {
    between: ["dopamineBlockers", "dopamineBlockers"],
    severity: "moderate",
    message: "Both block dopamine, so extrapyramidal reactions are more likely.",
  },
  {
    between: ["dopaminergics", "dopamineBlockers"],
    severity: "moderate",
    message: "The two oppose each other, and parkinsonism may worsen.",
  },
  {
    between: ["cholinesteraseInhibitors", "antimuscarinics, antimuscarinicDrugs"],
    severity: "moderate",
    message: "The two oppose each other, and confusion may worsen.",
  },
  {
    between: ["disulfiram", "nitroimidazoles"],
    severity: "major",
    message: "Risk of psychosis and confusion. Leave 14 days after disulfiram.",
  },
  {
    between: ["antimuscarinicDrugs", "antimuscarinicDrugs"],
    severity: "moderate",
    message: "Antimuscarinic effects add up: confusion, constipation and urinary retention.",
  },
  {
    between: ["gabapentinoids", "gabapentinoids"],
    severity: "moderate",
    message: "Sedation adds up, with a risk of falls and impaired driving.",
  },
  {
    between: ["otherSedatingDrugs", "otherSedatingDrugs, gabapentinoids"],
    severity: "minor",
    message: "Drowsiness adds up. Warn about driving, and about falls in older people.",
  },
  {
    between: ["buprenorphine", "opioids"],
    severity: "moderate",
    message: "Buprenorphine can block the other opioid or bring on withdrawal.",
  },
  {
    between: ["maois", "metoclopramide, brimonidine, modafinil, methyldopa, betaAgonists"],
    severity: "moderate",
    message: "Blood pressure may rise sharply. Monitor it.",
  },
  {
    between: ["linezolid, procarbazine, moclobemide, methylene blue", "levodopa, entacapone"],
    severity: "moderate",
    message: "Blood pressure may rise sharply. Monitor it.",
  },
  {
    between: ["hyoscine", "antimuscarinicDrugs"],
    severity: "minor",
    message: "Dry mouth, constipation and urinary retention are more likely.",
  },
];
