import type { InteractionDefinition } from "./interactionDefinition";

export const POTASSIUM_INTERACTIONS: InteractionDefinition[] = [
  {
    between: [
      "potassium, potassiumSparingDiuretics",
      "potassiumSparingDiuretics, trimethoprim, tacrolimus, ciclosporin",
    ],
    severity: "major",
    message: {
      en: "Risk of severe hyperkalaemia. Avoid, or monitor potassium closely.",
      "pt-BR": "Risco de hipercalemia grave. Evite a associação ou monitore o potássio de perto.",
    },
  },
  {
    between: ["reninAngiotensinBlockers", "potassium, trimethoprim"],
    severity: "major",
    message: {
      en: "Risk of severe hyperkalaemia, above all in older people and kidney disease. Check potassium within a week.",
      "pt-BR":
        "Risco de hipercalemia grave, sobretudo em idosos e na doença renal. Verifique o potássio em até uma semana.",
    },
  },
  {
    between: ["reninAngiotensinBlockers", "reninAngiotensinBlockers"],
    severity: "major",
    message: {
      en: "Double renin-angiotensin blockade: risk of hyperkalaemia, hypotension and kidney injury.",
      "pt-BR":
        "Duplo bloqueio do sistema renina-angiotensina: risco de hipercalemia, hipotensão e lesão renal.",
    },
  },
  {
    between: ["potassiumRaisingDrugs", "potassiumRaisingDrugs"],
    severity: "moderate",
    message: {
      en: "Risk of hyperkalaemia. Monitor potassium and kidney function.",
      "pt-BR": "Risco de hipercalemia. Monitore o potássio e a função renal.",
    },
  },
  {
    between: ["potassium", "nonAspirinNsaids"],
    severity: "moderate",
    message: {
      en: "Risk of hyperkalaemia. Monitor potassium and kidney function.",
      "pt-BR": "Risco de hipercalemia. Monitore o potássio e a função renal.",
    },
  },
  {
    between: ["potassium", "antimuscarinicDrugs"],
    severity: "moderate",
    message: {
      en: "A slower gut lets potassium tablets cause ulcers. Prefer a liquid form of potassium.",
      "pt-BR":
        "Com o trânsito intestinal mais lento, comprimidos de potássio podem causar úlceras. Prefira potássio em forma líquida.",
    },
  },
];
