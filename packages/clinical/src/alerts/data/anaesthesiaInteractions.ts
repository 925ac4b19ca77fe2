import type { InteractionDefinition } from "./interactionDefinition";

export const ANAESTHESIA_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["vasoconstrictors", "nonSelectiveBetaBlockers"],
    severity: "major",
    message:
      "Risk of severe hypertension with bradycardia. In local anaesthesia, use the least vasoconstrictor and aspirate. Never withhold epinephrine in anaphylaxis.",
  },
  {
    between: ["vasoconstrictors", "cocaine"],
    severity: "major",
    message: "Risk of severe hypertension and arrhythmia.",
  },
  {
    between: [
      "vasoconstrictors",
      "tricyclics, snris, stimulants, atomoxetine, entacapone, maois, ergotAlkaloids",
    ],
    severity: "moderate",
    message:
      "Blood pressure and pulse may rise more than usual. In local anaesthesia, limit the vasoconstrictor and aspirate.",
  },
  {
    between: ["prilocaine, benzocaine", "dapsone, sulfonamides, phenazopyridine"],
    severity: "moderate",
    message: "Risk of methaemoglobinaemia. Prefer another anaesthetic, or limit the dose.",
  },
  {
    between: ["articaine", "nonSelectiveBetaBlockers, tricyclics, cocaine"],
    severity: "moderate",
    message:
      "Articaine cartridges contain epinephrine, which can raise blood pressure sharply with this medicine. Use the least amount and aspirate.",
  },
  {
    between: ["lidocaine, bupivacaine, ropivacaine", "antiarrhythmics"],
    severity: "minor",
    message:
      "Effects on the heart add up with intravenous use or large doses. Usual local doses are not affected.",
  },
];
