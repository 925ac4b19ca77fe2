import type { InteractionDefinition } from "./interactionDefinition";

export const TRANSPORTER_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["digoxin", "amiodarone, dronedarone, quinidine, propafenone, verapamil, ciclosporin"],
    severity: "major",
    message: {
      en: "The digoxin level rises, with a risk of toxicity. Lower its dose and check the level.",
      "pt-BR":
        "O nível de digoxina aumenta, com risco de toxicidade. Reduza a dose de digoxina e verifique o nível sérico.",
    },
  },
  {
    between: [
      "digoxin",
      "clarithromycin, erythromycin, telithromycin, itraconazole, ketoconazole, ritonavir",
    ],
    severity: "major",
    message: {
      en: "The digoxin level rises, with a risk of toxicity. Choose another medicine, or check the level.",
      "pt-BR":
        "O nível de digoxina aumenta, com risco de toxicidade. Escolha outro medicamento ou verifique o nível sérico.",
    },
  },
  {
    between: ["digoxin", "diltiazem, spironolactone, trimethoprim, nonAspirinNsaids"],
    severity: "moderate",
    message: {
      en: "The digoxin level may rise. Watch for nausea and bradycardia.",
      "pt-BR": "O nível de digoxina pode aumentar. Observe se há náusea e bradicardia.",
    },
  },
  {
    between: ["metformin", "cimetidine, dolutegravir"],
    severity: "moderate",
    message: {
      en: "The metformin level rises. A lower dose may be needed.",
      "pt-BR": "O nível de metformina aumenta. Pode ser necessário reduzir a dose.",
    },
  },
  {
    between: ["pravastatin, pitavastatin", "clarithromycin, erythromycin"],
    severity: "moderate",
    message: {
      en: "The statin level may rise. Limit its dose.",
      "pt-BR": "O nível da estatina pode aumentar. Limite a dose da estatina.",
    },
  },
  {
    between: [
      "rosuvastatin, pravastatin, pitavastatin",
      "proteaseInhibitors, cobicistat, leflunomide",
    ],
    severity: "moderate",
    message: {
      en: "The statin level may rise. Limit its dose.",
      "pt-BR": "O nível da estatina pode aumentar. Limite a dose da estatina.",
    },
  },
  {
    between: ["pGlycoproteinSubstrates", "pGlycoproteinInhibitors"],
    severity: "moderate",
    message: {
      en: "Blocked P-glycoprotein transport raises levels, more so with poor kidney function. Watch for toxicity.",
      "pt-BR":
        "A inibição do transporte pela glicoproteína P aumenta os níveis, sobretudo com função renal comprometida. Observe sinais de toxicidade.",
    },
  },
  {
    between: ["aliskiren", "ciclosporin, itraconazole, quinidine"],
    severity: "major",
    message: {
      en: "The aliskiren level rises several times over. Avoid the combination.",
      "pt-BR": "O nível de alisquireno aumenta em várias vezes. Evite a associação.",
    },
  },
  {
    between: [
      "dofetilide",
      "cimetidine, trimethoprim, dolutegravir, verapamil, prochlorperazine, thiazides",
    ],
    severity: "major",
    message: {
      en: "The dofetilide level rises: risk of torsades de pointes. Do not combine.",
      "pt-BR": "O nível de dofetilida aumenta: risco de torsades de pointes. Não associe.",
    },
  },
  {
    between: ["procainamide", "cimetidine, trimethoprim"],
    severity: "moderate",
    message: {
      en: "The kidneys clear procainamide more slowly. Monitor the ECG.",
      "pt-BR": "Os rins eliminam a procainamida mais lentamente. Monitore o ECG.",
    },
  },
  {
    between: ["probenecid", "ketorolac"],
    severity: "major",
    message: {
      en: "The ketorolac level triples: risk of bleeding and kidney injury. Do not combine.",
      "pt-BR": "O nível de cetorolaco triplica: risco de sangramento e lesão renal. Não associe.",
    },
  },
  {
    between: ["bosentan", "glibenclamide"],
    severity: "major",
    message: {
      en: "Both block bile salt export: risk of liver injury. Do not combine.",
      "pt-BR": "Ambos bloqueiam a excreção de sais biliares: risco de lesão hepática. Não associe.",
    },
  },
  {
    between: ["repaglinide", "ciclosporin, trimethoprim"],
    severity: "moderate",
    message: {
      en: "The diabetes medicine is cleared more slowly. Monitor glucose, and consider a lower dose.",
      "pt-BR":
        "O antidiabético é eliminado mais lentamente. Monitore a glicemia e considere reduzir a dose.",
    },
  },
];
