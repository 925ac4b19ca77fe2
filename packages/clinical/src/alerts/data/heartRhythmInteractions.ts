import type { InteractionDefinition } from "./interactionDefinition";

export const HEART_RHYTHM_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["qtProlongingDrugs", "qtProlongingDrugs"],
    severity: "major",
    message: {
      en: "Both prolong the QT interval: risk of torsades de pointes. Avoid, or check the ECG and electrolytes.",
      "pt-BR":
        "Ambos prolongam o intervalo QT: risco de torsades de pointes. Evite a associação ou verifique o ECG e os eletrólitos.",
    },
  },
  {
    between: ["highestQtRiskDrugs", "otherQtProlongingDrugs"],
    severity: "major",
    message: {
      en: "Both prolong the QT interval: risk of torsades de pointes. Avoid, or check the ECG and electrolytes.",
      "pt-BR":
        "Ambos prolongam o intervalo QT: risco de torsades de pointes. Evite a associação ou verifique o ECG e os eletrólitos.",
    },
  },
  {
    between: ["qtProlongingDrugs, otherQtProlongingDrugs", "otherQtProlongingDrugs"],
    severity: "moderate",
    message: {
      en: "Both can prolong the QT interval. Consider an ECG if there are other risk factors.",
      "pt-BR":
        "Ambos podem prolongar o intervalo QT. Considere um ECG se houver outros fatores de risco.",
    },
  },
  {
    between: [
      "highestQtRiskDrugs",
      "thiazides, loopDiuretics, betaAgonists, systemicCorticosteroids",
    ],
    severity: "moderate",
    message: {
      en: "Low potassium or magnesium raises the risk of torsades de pointes. Check both.",
      "pt-BR":
        "Potássio ou magnésio baixo aumenta o risco de torsades de pointes. Verifique ambos.",
    },
  },
  {
    between: ["betaBlockers", "verapamil, diltiazem"],
    severity: "major",
    message: {
      en: "Risk of severe bradycardia, heart block and heart failure.",
      "pt-BR": "Risco de bradicardia grave, bloqueio cardíaco e insuficiência cardíaca.",
    },
  },
  {
    between: ["betaBlockers", "betaBlockers, digoxin, cholinesteraseInhibitors"],
    severity: "moderate",
    message: {
      en: "Both slow the heart. Monitor the pulse.",
      "pt-BR": "Ambos reduzem a frequência cardíaca. Monitore o pulso.",
    },
  },
  {
    between: ["antiarrhythmics", "verapamil, diltiazem, betaBlockers"],
    severity: "moderate",
    message: {
      en: "Risk of bradycardia and heart block. Monitor the pulse and ECG.",
      "pt-BR": "Risco de bradicardia e bloqueio cardíaco. Monitore o pulso e o ECG.",
    },
  },
  {
    between: ["betaBlockers, verapamil, diltiazem", "clonidine"],
    severity: "moderate",
    message: {
      en: "Risk of bradycardia, and of rebound hypertension if clonidine is stopped first.",
      "pt-BR":
        "Risco de bradicardia e, se a clonidina for suspensa primeiro, de hipertensão de rebote.",
    },
  },
  {
    between: ["verapamil", "diltiazem"],
    severity: "major",
    message: {
      en: "Risk of severe bradycardia, heart block and heart failure.",
      "pt-BR": "Risco de bradicardia grave, bloqueio cardíaco e insuficiência cardíaca.",
    },
  },
  {
    between: ["ivabradine", "betaBlockers, amiodarone, digoxin"],
    severity: "moderate",
    message: {
      en: "Both slow the heart. Monitor the pulse.",
      "pt-BR": "Ambos reduzem a frequência cardíaca. Monitore o pulso.",
    },
  },
  {
    between: ["highestQtRiskDrugs, haloperidol, methadone", "possibleQtRiskDrugs"],
    severity: "moderate",
    message: {
      en: "The QT interval may lengthen further. Check the ECG and electrolytes.",
      "pt-BR": "O intervalo QT pode se prolongar ainda mais. Verifique o ECG e os eletrólitos.",
    },
  },
  {
    between: ["qtProlongingDrugs", "possibleQtRiskDrugs"],
    severity: "minor",
    message: {
      en: "The QT interval may lengthen, mainly with heart disease, low potassium or high doses.",
      "pt-BR":
        "O intervalo QT pode se prolongar, principalmente com cardiopatia, potássio baixo ou doses altas.",
    },
  },
  {
    between: ["antiarrhythmics", "antiarrhythmics"],
    severity: "major",
    message: {
      en: "Two antiarrhythmics: risk of new arrhythmia and heart block. Combine only on specialist advice.",
      "pt-BR":
        "Dois antiarrítmicos: risco de nova arritmia e bloqueio cardíaco. Associe apenas com orientação de especialista.",
    },
  },
  {
    between: ["disopyramide, flecainide", "verapamil"],
    severity: "major",
    message: {
      en: "Both depress conduction and contraction: risk of heart block and heart failure.",
      "pt-BR":
        "Ambos deprimem a condução e a contratilidade: risco de bloqueio cardíaco e insuficiência cardíaca.",
    },
  },
  {
    between: ["cholinesteraseInhibitors", "verapamil, diltiazem, digoxin, amiodarone, ivabradine"],
    severity: "moderate",
    message: {
      en: "Both slow the heart. Monitor the pulse.",
      "pt-BR": "Ambos reduzem a frequência cardíaca. Monitore o pulso.",
    },
  },
  {
    between: ["digoxin", "calcium, calcitriol"],
    severity: "minor",
    message: {
      en: "High calcium makes digoxin toxicity more likely. Do not give calcium intravenously.",
      "pt-BR":
        "Com cálcio alto, há maior risco de intoxicação por digoxina. Não administre cálcio por via intravenosa.",
    },
  },
];
