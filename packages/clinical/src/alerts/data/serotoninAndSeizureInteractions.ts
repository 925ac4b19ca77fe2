import type { InteractionDefinition } from "./interactionDefinition";

export const SEROTONIN_AND_SEIZURE_INTERACTIONS: InteractionDefinition[] = [
  {
    between: [
      "maois",
      "serotoninReuptakeInhibitors, tricyclics, nefazodone, trazodone, mirtazapine",
    ],
    severity: "major",
    message: {
      en: "Risk of fatal serotonin syndrome. Do not combine; leave 14 days between them, or 5 weeks after fluoxetine.",
      "pt-BR":
        "Risco de síndrome serotoninérgica fatal. Não associe; aguarde 14 dias entre um e outro, ou 5 semanas após a fluoxetina.",
    },
  },
  {
    between: [
      "maois",
      "serotonergicOpioids, triptans, cyclobenzaprine, st john's wort, carbamazepine",
    ],
    severity: "major",
    message: {
      en: "Risk of serotonin syndrome. Avoid during the MAO inhibitor and for 14 days after it.",
      "pt-BR":
        "Risco de síndrome serotoninérgica. Evite durante o uso do inibidor da MAO e por 14 dias após sua suspensão.",
    },
  },
  {
    between: ["maois", "maois"],
    severity: "major",
    message: {
      en: "Two MAO inhibitors: risk of hypertensive crisis and serotonin syndrome.",
      "pt-BR": "Dois inibidores da MAO: risco de crise hipertensiva e síndrome serotoninérgica.",
    },
  },
  {
    between: ["serotoninReuptakeInhibitors, tricyclics", "tramadol, pethidine"],
    severity: "major",
    message: {
      en: "Risk of serotonin syndrome and seizures. Prefer another analgesic.",
      "pt-BR": "Risco de síndrome serotoninérgica e convulsões. Prefira outro analgésico.",
    },
  },
  {
    between: ["serotoninReuptakeInhibitors", "serotoninReuptakeInhibitors, st john's wort"],
    severity: "major",
    message: {
      en: "Risk of serotonin syndrome. Avoid, unless this is a planned switch.",
      "pt-BR": "Risco de síndrome serotoninérgica. Evite a associação, salvo em troca planejada.",
    },
  },
  {
    between: [
      "serotoninReuptakeInhibitors",
      "otherSerotonergicDrugs, triptans, ergotAlkaloids, amphetamines",
    ],
    severity: "moderate",
    message: {
      en: "Serotonin syndrome is possible. Tell the patient about agitation, tremor and fever.",
      "pt-BR":
        "Pode ocorrer síndrome serotoninérgica. Oriente o paciente sobre agitação, tremor e febre.",
    },
  },
  {
    between: ["tramadol", "triptans, mirtazapine"],
    severity: "moderate",
    message: {
      en: "Serotonin syndrome and seizures are possible.",
      "pt-BR": "Podem ocorrer síndrome serotoninérgica e convulsões.",
    },
  },
  {
    between: ["bupropion", "tramadol, pethidine, tapentadol"],
    severity: "major",
    message: {
      en: "Both lower the seizure threshold. Prefer another analgesic.",
      "pt-BR": "Ambos reduzem o limiar convulsivo. Prefira outro analgésico.",
    },
  },
  {
    between: ["tramadol", "ondansetron"],
    severity: "minor",
    message: {
      en: "Tramadol may relieve pain less, and serotonin syndrome has been reported.",
      "pt-BR": "O tramadol pode aliviar menos a dor, e há relatos de síndrome serotoninérgica.",
    },
  },
  {
    between: ["serotoninReuptakeInhibitors", "mirtazapine"],
    severity: "minor",
    message: {
      en: "Often combined on purpose. Serotonin syndrome is rare but possible.",
      "pt-BR":
        "Associação muitas vezes intencional. A síndrome serotoninérgica é rara, mas possível.",
    },
  },
  {
    between: ["otherSerotonergicDrugs", "otherSerotonergicDrugs, amphetamines"],
    severity: "moderate",
    message: {
      en: "Serotonin syndrome is possible. Tell the patient about agitation, tremor and fever.",
      "pt-BR":
        "Pode ocorrer síndrome serotoninérgica. Oriente o paciente sobre agitação, tremor e febre.",
    },
  },
  {
    between: ["maois", "lithium, ergotAlkaloids, oxcarbazepine, ondansetron"],
    severity: "moderate",
    message: {
      en: "Serotonin syndrome is possible. Tell the patient about agitation, tremor and fever.",
      "pt-BR":
        "Pode ocorrer síndrome serotoninérgica. Oriente o paciente sobre agitação, tremor e febre.",
    },
  },
  {
    between: ["serotoninReuptakeInhibitors, tramadol", "metoclopramide, bromopride"],
    severity: "minor",
    message: {
      en: "Extrapyramidal reactions and serotonin syndrome have been reported.",
      "pt-BR": "Há relatos de reações extrapiramidais e síndrome serotoninérgica.",
    },
  },
  {
    between: [
      "triptans, oxycodone, hydrocodone",
      "otherSerotonergicDrugs, serotoninReuptakeInhibitors",
    ],
    severity: "minor",
    message: {
      en: "Often combined on purpose. Serotonin syndrome is rare but possible.",
      "pt-BR":
        "Associação muitas vezes intencional. A síndrome serotoninérgica é rara, mas possível.",
    },
  },
  {
    between: ["bupropion", "clozapine, chlorpromazine, clomipramine, xanthines"],
    severity: "major",
    message: {
      en: "Both lower the seizure threshold markedly. Choose another medicine, or use the lowest doses.",
      "pt-BR":
        "Ambos reduzem acentuadamente o limiar convulsivo. Escolha outro medicamento ou use as menores doses.",
    },
  },
  {
    between: ["bupropion", "serotoninReuptakeInhibitors, trazodone, nefazodone, mirtazapine"],
    severity: "moderate",
    message: {
      en: "Seizures are more likely, and bupropion can raise the other medicine's level. Raise doses slowly, and avoid in epilepsy.",
      "pt-BR":
        "Há maior risco de convulsões, e a bupropiona pode aumentar o nível do outro medicamento. Aumente as doses lentamente e evite a associação na epilepsia.",
    },
  },
  {
    between: ["bupropion, tramadol, pethidine, clozapine, xanthines", "seizureThresholdDrugs"],
    severity: "moderate",
    message: {
      en: "Both lower the seizure threshold. Use low doses, and avoid in epilepsy.",
      "pt-BR":
        "Ambos reduzem o limiar convulsivo. Use doses baixas e evite a associação na epilepsia.",
    },
  },
  {
    between: ["bupropion", "systemicCorticosteroids"],
    severity: "moderate",
    message: {
      en: "Both lower the seizure threshold. Use low doses, and avoid in epilepsy.",
      "pt-BR":
        "Ambos reduzem o limiar convulsivo. Use doses baixas e evite a associação na epilepsia.",
    },
  },
];
