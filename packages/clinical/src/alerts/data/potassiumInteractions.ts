import type { InteractionDefinition } from "./interactionDefinition";

export const POTASSIUM_INTERACTIONS: InteractionDefinition[] = [
  {
    between: [
      "potassium, potassiumSparingDiuretics",
      "potassiumSparingDiuretics, trimethoprim, tacrolimus, ciclosporin",
    ],
    severity: "major",
    message: "Risk of severe hyperkalaemia. Avoid, or monitor potassium closely.",
  },
  {
    between: ["reninAngiotensinBlockers", "potassium, trimethoprim"],
    severity: "major",
    message:
      "Risk of severe hyperkalaemia, above all in older people and kidney disease. Check potassium within a week.",
  },
  {
    between: ["reninAngiotensinBlockers", "reninAngiotensinBlockers"],
    severity: "major",
    message:
      "Double renin-angiotensin blockade: risk of hyperkalaemia, hypotension and kidney injury.",
  },
  {
    between: ["potassiumRaisingDrugs", "potassiumRaisingDrugs"],
    severity: "moderate",
    message: "Risk of hyperkalaemia. Monitor potassium and kidney function.",
  },
  {
    between: ["potassium", "nonAspirinNsaids"],
    severity: "moderate",
    message: "Risk of hyperkalaemia. Monitor potassium and kidney function.",
  },
  {
    between: ["potassium", "antimuscarinicDrugs"],
    severity: "moderate",
    message: "A slower gut lets potassium tablets cause ulcers. Prefer a liquid form of potassium.",
  },
];
