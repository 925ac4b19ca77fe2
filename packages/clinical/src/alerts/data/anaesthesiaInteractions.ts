import type { InteractionDefinition } from "./interactionDefinition";

export const ANAESTHESIA_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["vasoconstrictors", "nonSelectiveBetaBlockers"],
    severity: "major",
    message: {
      en: "Risk of severe hypertension with bradycardia. In local anaesthesia, use the least vasoconstrictor and aspirate. Never withhold epinephrine in anaphylaxis.",
      "pt-BR":
        "Risco de hipertensão grave com bradicardia. Na anestesia local, use o mínimo de vasoconstritor e aspire. Nunca deixe de usar epinefrina na anafilaxia.",
    },
  },
  {
    between: ["vasoconstrictors", "cocaine"],
    severity: "major",
    message: {
      en: "Risk of severe hypertension and arrhythmia.",
      "pt-BR": "Risco de hipertensão grave e arritmia.",
    },
  },
  {
    between: [
      "vasoconstrictors",
      "tricyclics, snris, stimulants, atomoxetine, entacapone, maois, ergotAlkaloids",
    ],
    severity: "moderate",
    message: {
      en: "Blood pressure and pulse may rise more than usual. In local anaesthesia, limit the vasoconstrictor and aspirate.",
      "pt-BR":
        "A pressão arterial e a frequência cardíaca podem subir mais que o habitual. Na anestesia local, limite o vasoconstritor e aspire.",
    },
  },
  {
    between: ["prilocaine, benzocaine", "dapsone, sulfonamides, phenazopyridine"],
    severity: "moderate",
    message: {
      en: "Risk of methaemoglobinaemia. Prefer another anaesthetic, or limit the dose.",
      "pt-BR": "Risco de metemoglobinemia. Prefira outro anestésico ou limite a dose.",
    },
  },
  {
    between: ["articaine", "nonSelectiveBetaBlockers, tricyclics, cocaine"],
    severity: "moderate",
    message: {
      en: "Articaine cartridges contain epinephrine, which can raise blood pressure sharply with this medicine. Use the least amount and aspirate.",
      "pt-BR":
        "Os tubetes de articaína contêm epinefrina, que pode elevar acentuadamente a pressão arterial com este medicamento. Use a menor quantidade possível e aspire.",
    },
  },
  {
    between: ["lidocaine, bupivacaine, ropivacaine", "antiarrhythmics"],
    severity: "minor",
    message: {
      en: "Effects on the heart add up with intravenous use or large doses. Usual local doses are not affected.",
      "pt-BR":
        "Os efeitos cardíacos se somam com uso intravenoso ou doses altas. As doses locais habituais não são afetadas.",
    },
  },
];
