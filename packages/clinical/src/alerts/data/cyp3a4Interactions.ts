import type { InteractionDefinition } from "./interactionDefinition";

export const CYP3A4_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["ergotAlkaloids", "strongCyp3a4Inhibitors, moderateCyp3a4Inhibitors"],
    severity: "major",
    message: {
      en: "The ergot level rises, with a risk of limb or brain ischaemia. Do not combine.",
      "pt-BR":
        "O nível do derivado do ergot aumenta, com risco de isquemia de membros ou cerebral. Não associe.",
    },
  },
  {
    between: [
      "irinotecan",
      "strongCyp3a4Inhibitors, moderateCyp3a4Inhibitors, amiodarone, cimetidine",
    ],
    severity: "major",
    message: {
      en: "Irinotecan exposure rises: risk of severe neutropenia and diarrhoea.",
      "pt-BR": "A exposição ao irinotecano aumenta: risco de neutropenia e diarreia graves.",
    },
  },
  {
    between: ["colchicine", "strongCyp3a4Inhibitors, moderateCyp3a4Inhibitors, ciclosporin"],
    severity: "major",
    message: {
      en: "The colchicine level rises, and toxicity can be fatal. Avoid, or lower its dose.",
      "pt-BR":
        "O nível de colchicina aumenta, e a toxicidade pode ser fatal. Evite a associação ou reduza a dose de colchicina.",
    },
  },
  {
    between: ["carbamazepine", "strongCyp3a4Inhibitors, moderateCyp3a4Inhibitors, isoniazid"],
    severity: "major",
    message: {
      en: "The carbamazepine level rises, with a risk of toxicity. Choose another medicine, or check the level.",
      "pt-BR":
        "O nível de carbamazepina aumenta, com risco de toxicidade. Escolha outro medicamento ou verifique o nível sérico.",
    },
  },
  {
    between: ["midazolam, triazolam, alprazolam", "strongCyp3a4Inhibitors"],
    severity: "major",
    message: {
      en: "Sedation can be deep and prolonged. Avoid the combination.",
      "pt-BR": "A sedação pode ser profunda e prolongada. Evite a associação.",
    },
  },
  {
    between: [
      "fentanyl, oxycodone, hydrocodone, methadone",
      "strongCyp3a4Inhibitors, moderateCyp3a4Inhibitors",
    ],
    severity: "major",
    message: {
      en: "The opioid level rises, with a risk of respiratory depression.",
      "pt-BR": "O nível do opioide aumenta, com risco de depressão respiratória.",
    },
  },
  {
    between: [
      "pimozide, cisapride, domperidone, terfenadine, astemizole, ivabradine",
      "strongCyp3a4Inhibitors, moderateCyp3a4Inhibitors",
    ],
    severity: "major",
    message: {
      en: "Slower clearance raises the risk of serious arrhythmia. Do not combine.",
      "pt-BR": "A eliminação mais lenta aumenta o risco de arritmia grave. Não associe.",
    },
  },
  {
    between: [
      "amiodarone, dronedarone, quinidine, disopyramide, salmeterol, dofetilide, bepridil, halofantrine, levomethadyl",
      "strongCyp3a4Inhibitors",
    ],
    severity: "major",
    message: {
      en: "Slower clearance raises the risk of serious arrhythmia. Avoid the combination.",
      "pt-BR": "A eliminação mais lenta aumenta o risco de arritmia grave. Evite a associação.",
    },
  },
  {
    between: [
      "quetiapine, lurasidone, eplerenone, finerenone, alfuzosin, avanafil, vardenafil, eletriptan, lercanidipine",
      "strongCyp3a4Inhibitors",
    ],
    severity: "major",
    message: {
      en: "Blocked CYP3A4 metabolism can raise levels several times over. Avoid the combination.",
      "pt-BR":
        "A inibição do metabolismo pelo CYP3A4 pode aumentar os níveis em várias vezes. Evite a associação.",
    },
  },
  {
    between: [
      "budesonide, fluticasone, dexamethasone, prednisone, prednisolone, deflazacort",
      "strongCyp3a4Inhibitors",
    ],
    severity: "moderate",
    message: {
      en: "The corticosteroid level rises. Watch for its systemic effects.",
      "pt-BR": "O nível do corticoide aumenta. Observe se há efeitos sistêmicos.",
    },
  },
  {
    between: [
      "ciclosporin, tacrolimus, sirolimus",
      "strongCyp3a4Inhibitors, moderateCyp3a4Inhibitors",
    ],
    severity: "major",
    message: {
      en: "The immunosuppressant level rises, with a risk of kidney injury. Check the level.",
      "pt-BR":
        "O nível do imunossupressor aumenta, com risco de lesão renal. Verifique o nível sérico.",
    },
  },
  {
    between: ["cyp3a4Substrates", "strongCyp3a4Inhibitors"],
    severity: "moderate",
    message: {
      en: "Blocked CYP3A4 metabolism makes the other medicine's effects stronger and longer. A lower dose may be needed.",
      "pt-BR":
        "A inibição do metabolismo pelo CYP3A4 intensifica e prolonga os efeitos do outro medicamento. Pode ser necessário reduzir a dose.",
    },
  },
  {
    between: ["sensitiveCyp3a4Substrates", "moderateCyp3a4Inhibitors"],
    severity: "moderate",
    message: {
      en: "Blocked CYP3A4 metabolism makes the other medicine's effects stronger and longer. A lower dose may be needed.",
      "pt-BR":
        "A inibição do metabolismo pelo CYP3A4 intensifica e prolonga os efeitos do outro medicamento. Pode ser necessário reduzir a dose.",
    },
  },
  {
    between: ["calciumChannelBlockers, tamsulosin", "erythromycin"],
    severity: "moderate",
    message: {
      en: "Blocked CYP3A4 metabolism makes the other medicine's effects stronger and longer. A lower dose may be needed.",
      "pt-BR":
        "A inibição do metabolismo pelo CYP3A4 intensifica e prolonga os efeitos do outro medicamento. Pode ser necessário reduzir a dose.",
    },
  },
];
