import type { InteractionDefinition } from "./interactionDefinition";

export const HEART_RHYTHM_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["qtProlongingDrugs", "qtProlongingDrugs"],
    severity: "major",
    message:
      "Both prolong the QT interval: risk of torsades de pointes. Avoid, or check the ECG and electrolytes.",
  },
  {
    between: ["highestQtRiskDrugs", "otherQtProlongingDrugs"],
    severity: "major",
    message:
      "Both prolong the QT interval: risk of torsades de pointes. Avoid, or check the ECG and electrolytes.",
  },
  {
    between: ["qtProlongingDrugs, otherQtProlongingDrugs", "otherQtProlongingDrugs"],
    severity: "moderate",
    message: "Both can prolong the QT interval. Consider an ECG if there are other risk factors.",
  },
  {
    between: [
      "highestQtRiskDrugs",
      "thiazides, loopDiuretics, betaAgonists, systemicCorticosteroids",
    ],
    severity: "moderate",
    message: "Low potassium or magnesium raises the risk of torsades de pointes. Check both.",
  },
  {
    between: ["betaBlockers", "verapamil, diltiazem"],
    severity: "major",
    message: "Risk of severe bradycardia, heart block and heart failure.",
  },
  {
    between: ["betaBlockers", "betaBlockers, digoxin, cholinesteraseInhibitors"],
    severity: "moderate",
    message: "Both slow the heart. Monitor the pulse.",
  },
  {
    between: ["antiarrhythmics", "verapamil, diltiazem, betaBlockers"],
    severity: "moderate",
    message: "Risk of bradycardia and heart block. Monitor the pulse and ECG.",
  },
  {
    between: ["betaBlockers, verapamil, diltiazem", "clonidine"],
    severity: "moderate",
    message: "Risk of bradycardia, and of rebound hypertension if clonidine is stopped first.",
  },
  {
    between: ["verapamil", "diltiazem"],
    severity: "major",
    message: "Risk of severe bradycardia, heart block and heart failure.",
  },
  {
    between: ["ivabradine", "betaBlockers, amiodarone, digoxin"],
    severity: "moderate",
    message: "Both slow the heart. Monitor the pulse.",
  },
  {
    between: ["highestQtRiskDrugs, haloperidol, methadone", "possibleQtRiskDrugs"],
    severity: "moderate",
    message: "The QT interval may lengthen further. Check the ECG and electrolytes.",
  },
  {
    between: ["qtProlongingDrugs", "possibleQtRiskDrugs"],
    severity: "minor",
    message:
      "The QT interval may lengthen, mainly with heart disease, low potassium or high doses.",
  },
  {
    between: ["antiarrhythmics", "antiarrhythmics"],
    severity: "major",
    message:
      "Two antiarrhythmics: risk of new arrhythmia and heart block. Combine only on specialist advice.",
  },
  {
    between: ["disopyramide, flecainide", "verapamil"],
    severity: "major",
    message: "Both depress conduction and contraction: risk of heart block and heart failure.",
  },
  {
    between: ["cholinesteraseInhibitors", "verapamil, diltiazem, digoxin, amiodarone, ivabradine"],
    severity: "moderate",
    message: "Both slow the heart. Monitor the pulse.",
  },
  {
    between: ["digoxin", "calcium, calcitriol"],
    severity: "minor",
    message: "High calcium makes digoxin toxicity more likely. Do not give calcium intravenously.",
  },
];
