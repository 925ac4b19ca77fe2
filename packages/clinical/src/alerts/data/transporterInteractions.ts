import type { InteractionDefinition } from "./interactionDefinition";

export const TRANSPORTER_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["digoxin", "amiodarone, dronedarone, quinidine, propafenone, verapamil, ciclosporin"],
    severity: "major",
    message:
      "The digoxin level rises, with a risk of toxicity. Lower its dose and check the level.",
  },
  {
    between: [
      "digoxin",
      "clarithromycin, erythromycin, telithromycin, itraconazole, ketoconazole, ritonavir",
    ],
    severity: "major",
    message:
      "The digoxin level rises, with a risk of toxicity. Choose another medicine, or check the level.",
  },
  {
    between: ["digoxin", "diltiazem, spironolactone, trimethoprim, nonAspirinNsaids"],
    severity: "moderate",
    message: "The digoxin level may rise. Watch for nausea and bradycardia.",
  },
  {
    between: ["metformin", "cimetidine, dolutegravir"],
    severity: "moderate",
    message: "The metformin level rises. A lower dose may be needed.",
  },
  {
    between: ["pravastatin, pitavastatin", "clarithromycin, erythromycin"],
    severity: "moderate",
    message: "The statin level may rise. Limit its dose.",
  },
  {
    between: [
      "rosuvastatin, pravastatin, pitavastatin",
      "proteaseInhibitors, cobicistat, leflunomide",
    ],
    severity: "moderate",
    message: "The statin level may rise. Limit its dose.",
  },
  {
    between: ["pGlycoproteinSubstrates", "pGlycoproteinInhibitors"],
    severity: "moderate",
    message:
      "Blocked P-glycoprotein transport raises levels, more so with poor kidney function. Watch for toxicity.",
  },
  {
    between: ["aliskiren", "ciclosporin, itraconazole, quinidine"],
    severity: "major",
    message: "The aliskiren level rises several times over. Avoid the combination.",
  },
  {
    between: [
      "dofetilide",
      "cimetidine, trimethoprim, dolutegravir, verapamil, prochlorperazine, thiazides",
    ],
    severity: "major",
    message: "The dofetilide level rises: risk of torsades de pointes. Do not combine.",
  },
  {
    between: ["procainamide", "cimetidine, trimethoprim"],
    severity: "moderate",
    message: "The kidneys clear procainamide more slowly. Monitor the ECG.",
  },
  {
    between: ["probenecid", "ketorolac"],
    severity: "major",
    message: "The ketorolac level triples: risk of bleeding and kidney injury. Do not combine.",
  },
  {
    between: ["bosentan", "glibenclamide"],
    severity: "major",
    message: "Both block bile salt export: risk of liver injury. Do not combine.",
  },
  {
    between: ["repaglinide", "ciclosporin, trimethoprim"],
    severity: "moderate",
    message:
      "The diabetes medicine is cleared more slowly. Monitor glucose, and consider a lower dose.",
  },
];
