import type { InteractionDefinition } from "./interactionDefinition";

export const SEROTONIN_AND_SEIZURE_INTERACTIONS: InteractionDefinition[] = [
  {
    between: [
      "maois",
      "serotoninReuptakeInhibitors, tricyclics, nefazodone, trazodone, mirtazapine",
    ],
    severity: "major",
    message:
      "Risk of fatal serotonin syndrome. Do not combine; leave 14 days between them, or 5 weeks after fluoxetine.",
  },
  {
    between: [
      "maois",
      "serotonergicOpioids, triptans, cyclobenzaprine, st john's wort, carbamazepine",
    ],
    severity: "major",
    message: "Risk of serotonin syndrome. Avoid during the MAO inhibitor and for 14 days after it.",
  },
  {
    between: ["maois", "maois"],
    severity: "major",
    message: "Two MAO inhibitors: risk of hypertensive crisis and serotonin syndrome.",
  },
  {
    between: ["serotoninReuptakeInhibitors, tricyclics", "tramadol, pethidine"],
    severity: "major",
    message: "Risk of serotonin syndrome and seizures. Prefer another analgesic.",
  },
  {
    between: ["serotoninReuptakeInhibitors", "serotoninReuptakeInhibitors, st john's wort"],
    severity: "major",
    message: "Risk of serotonin syndrome. Avoid, unless this is a planned switch.",
  },
  {
    between: [
      "serotoninReuptakeInhibitors",
      "otherSerotonergicDrugs, triptans, ergotAlkaloids, amphetamines",
    ],
    severity: "moderate",
    message: "Serotonin syndrome is possible. Tell the patient about agitation, tremor and fever.",
  },
  {
    between: ["tramadol", "triptans, mirtazapine"],
    severity: "moderate",
    message: "Serotonin syndrome and seizures are possible.",
  },
  {
    between: ["bupropion", "tramadol, pethidine, tapentadol"],
    severity: "major",
    message: "Both lower the seizure threshold. Prefer another analgesic.",
  },
  {
    between: ["tramadol", "ondansetron"],
    severity: "minor",
    message: "Tramadol may relieve pain less, and serotonin syndrome has been reported.",
  },
  {
    between: ["serotoninReuptakeInhibitors", "mirtazapine"],
    severity: "minor",
    message: "Often combined on purpose. Serotonin syndrome is rare but possible.",
  },
  {
    between: ["otherSerotonergicDrugs", "otherSerotonergicDrugs, amphetamines"],
    severity: "moderate",
    message: "Serotonin syndrome is possible. Tell the patient about agitation, tremor and fever.",
  },
  {
    between: ["maois", "lithium, ergotAlkaloids, oxcarbazepine, ondansetron"],
    severity: "moderate",
    message: "Serotonin syndrome is possible. Tell the patient about agitation, tremor and fever.",
  },
  {
    between: ["serotoninReuptakeInhibitors, tramadol", "metoclopramide, bromopride"],
    severity: "minor",
    message: "Extrapyramidal reactions and serotonin syndrome have been reported.",
  },
  {
    between: [
      "triptans, oxycodone, hydrocodone",
      "otherSerotonergicDrugs, serotoninReuptakeInhibitors",
    ],
    severity: "minor",
    message: "Often combined on purpose. Serotonin syndrome is rare but possible.",
  },
  {
    between: ["bupropion", "clozapine, chlorpromazine, clomipramine, xanthines"],
    severity: "major",
    message:
      "Both lower the seizure threshold markedly. Choose another medicine, or use the lowest doses.",
  },
  {
    between: ["bupropion", "serotoninReuptakeInhibitors, trazodone, nefazodone, mirtazapine"],
    severity: "moderate",
    message:
      "Seizures are more likely, and bupropion can raise the other medicine's level. Raise doses slowly, and avoid in epilepsy.",
  },
  {
    between: ["bupropion, tramadol, pethidine, clozapine, xanthines", "seizureThresholdDrugs"],
    severity: "moderate",
    message: "Both lower the seizure threshold. Use low doses, and avoid in epilepsy.",
  },
  {
    between: ["bupropion", "systemicCorticosteroids"],
    severity: "moderate",
    message: "Both lower the seizure threshold. Use low doses, and avoid in epilepsy.",
  },
];
