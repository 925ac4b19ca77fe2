import type { InteractionDefinition } from "./interactionDefinition";

export const CARDIOVASCULAR_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["pde5Inhibitors", "nitrates, nicorandil, riociguat"],
    severity: "major",
    message: {
      en: "Risk of severe, possibly fatal hypotension. The combination is contraindicated.",
      "pt-BR": "Risco de hipotensão grave, potencialmente fatal. A associação é contraindicada.",
    },
  },
  {
    between: ["riociguat", "nitrates, nicorandil"],
    severity: "major",
    message: {
      en: "Risk of severe hypotension. The combination is contraindicated.",
      "pt-BR": "Risco de hipotensão grave. A associação é contraindicada.",
    },
  },
  {
    between: ["pde5Inhibitors", "alphaBlockers"],
    severity: "moderate",
    message: {
      en: "Risk of postural hypotension. Start with the lowest dose.",
      "pt-BR": "Risco de hipotensão postural. Comece com a menor dose.",
    },
  },
  {
    between: ["sacubitril", "aceInhibitors"],
    severity: "major",
    message: {
      en: "Risk of angioedema. Leave 36 hours between the last dose of one and the first of the other.",
      "pt-BR":
        "Risco de angioedema. Aguarde 36 horas entre a última dose de um e a primeira do outro.",
    },
  },
  {
    between: ["nonAspirinNsaids", "reninAngiotensinBlockers, diuretics"],
    severity: "moderate",
    message: {
      en: "Risk of kidney injury and higher blood pressure, greatest when a diuretic and a renin-angiotensin blocker are both taken.",
      "pt-BR":
        "Risco de lesão renal e de aumento da pressão arterial, maior com o uso conjunto de diurético e bloqueador do sistema renina-angiotensina.",
    },
  },
  {
    between: ["nonSelectiveBetaBlockers", "betaAgonists, xanthines"],
    severity: "moderate",
    message: {
      en: "The beta blocker opposes the bronchodilator and can cause severe bronchospasm.",
      "pt-BR": "O betabloqueador antagoniza o broncodilatador e pode causar broncoespasmo grave.",
    },
  },
  {
    between: ["nonSelectiveBetaBlockers", "insulins, sulfonylureas"],
    severity: "moderate",
    message: {
      en: "The beta blocker can mask and prolong hypoglycaemia.",
      "pt-BR": "O betabloqueador pode mascarar e prolongar a hipoglicemia.",
    },
  },
  {
    between: ["digoxin", "thiazides, loopDiuretics"],
    severity: "moderate",
    message: {
      en: "Low potassium or magnesium makes digoxin toxicity more likely. Monitor both.",
      "pt-BR":
        "Com potássio ou magnésio baixo, há maior risco de intoxicação por digoxina. Monitore ambos.",
    },
  },
  {
    between: ["simvastatin, lovastatin", "strongCyp3a4Inhibitors, erythromycin, miconazole"],
    severity: "major",
    message: {
      en: "The statin level rises sharply: risk of rhabdomyolysis. Pause the statin, or choose another medicine.",
      "pt-BR":
        "O nível da estatina aumenta acentuadamente: risco de rabdomiólise. Suspenda temporariamente a estatina ou escolha outro medicamento.",
    },
  },
  {
    between: [
      "simvastatin, lovastatin",
      "amiodarone, dronedarone, diltiazem, verapamil, fluconazole",
    ],
    severity: "major",
    message: {
      en: "The statin level rises: risk of rhabdomyolysis. Limit its dose, or use another statin.",
      "pt-BR":
        "O nível da estatina aumenta: risco de rabdomiólise. Limite a dose da estatina ou use outra estatina.",
    },
  },
  {
    between: ["simvastatin", "amlodipine, levamlodipine"],
    severity: "minor",
    message: {
      en: "The simvastatin level rises. Its label limits the dose to 20 mg a day.",
      "pt-BR":
        "O nível de sinvastatina aumenta. A bula limita a dose de sinvastatina a 20 mg por dia.",
    },
  },
  {
    between: ["atorvastatin", "strongCyp3a4Inhibitors"],
    severity: "major",
    message: {
      en: "The statin level rises: risk of rhabdomyolysis. Pause the statin, or limit its dose.",
      "pt-BR":
        "O nível da estatina aumenta: risco de rabdomiólise. Suspenda temporariamente a estatina ou limite sua dose.",
    },
  },
  {
    between: ["atorvastatin", "moderateCyp3a4Inhibitors"],
    severity: "moderate",
    message: {
      en: "The statin level may rise. Ask about muscle pain.",
      "pt-BR": "O nível da estatina pode aumentar. Pergunte sobre dor muscular.",
    },
  },
  {
    between: ["statins", "gemfibrozil, ciclosporin, fusidic acid"],
    severity: "major",
    message: {
      en: "Risk of rhabdomyolysis. Avoid the combination.",
      "pt-BR": "Risco de rabdomiólise. Evite a associação.",
    },
  },
  {
    between: ["statins", "fenofibrate, ciprofibrate, bezafibrate, colchicine"],
    severity: "moderate",
    message: {
      en: "Myopathy is more likely. Ask about muscle pain.",
      "pt-BR": "Maior risco de miopatia. Pergunte sobre dor muscular.",
    },
  },
  {
    between: ["ergotAlkaloids", "triptans"],
    severity: "major",
    message: {
      en: "Risk of prolonged vasospasm. Leave at least 24 hours between them.",
      "pt-BR": "Risco de vasoespasmo prolongado. Aguarde pelo menos 24 horas entre um e outro.",
    },
  },
  {
    between: ["triptans", "triptans"],
    severity: "major",
    message: {
      en: "Risk of prolonged vasospasm. Leave at least 24 hours between them.",
      "pt-BR": "Risco de vasoespasmo prolongado. Aguarde pelo menos 24 horas entre um e outro.",
    },
  },
  {
    between: ["betaBlockers", "nonAspirinNsaids"],
    severity: "minor",
    message: {
      en: "Regular NSAID use can raise blood pressure.",
      "pt-BR": "O uso regular de AINE pode elevar a pressão arterial.",
    },
  },
  {
    between: ["alphaBlockers", "alphaBlockers"],
    severity: "moderate",
    message: {
      en: "Two alpha blockers: risk of postural hypotension and fainting.",
      "pt-BR": "Dois alfabloqueadores: risco de hipotensão postural e síncope.",
    },
  },
  {
    between: ["pde5Inhibitors", "pde5Inhibitors"],
    severity: "moderate",
    message: {
      en: "Two PDE5 inhibitors: risk of hypotension and priapism.",
      "pt-BR": "Dois inibidores da PDE5: risco de hipotensão e priapismo.",
    },
  },
  {
    between: ["sympathomimetics", "sympathomimetics"],
    severity: "moderate",
    message: {
      en: "Blood pressure and pulse may rise.",
      "pt-BR": "A pressão arterial e a frequência cardíaca podem subir.",
    },
  },
  {
    between: [
      "ergotamine, dihydroergotamine",
      "nonSelectiveBetaBlockers, sympathomimetics, decongestants",
    ],
    severity: "moderate",
    message: {
      en: "Vasoconstriction adds up. Ask about cold or painful limbs.",
      "pt-BR":
        "Os efeitos vasoconstritores se somam. Pergunte sobre extremidades frias ou dolorosas.",
    },
  },
  {
    between: ["simvastatin, lovastatin", "ticagrelor"],
    severity: "moderate",
    message: {
      en: "The statin level may rise. Limit its dose.",
      "pt-BR": "O nível da estatina pode aumentar. Limite a dose da estatina.",
    },
  },
  {
    between: ["fibrates", "fibrates"],
    severity: "major",
    message: {
      en: "Two fibrates: risk of rhabdomyolysis, with no added benefit. Do not combine.",
      "pt-BR": "Dois fibratos: risco de rabdomiólise, sem benefício adicional. Não associe.",
    },
  },
  {
    between: ["fibrates", "colchicine"],
    severity: "moderate",
    message: {
      en: "Myopathy is more likely. Ask about muscle pain.",
      "pt-BR": "Maior risco de miopatia. Pergunte sobre dor muscular.",
    },
  },
  {
    between: ["fibrates", "ezetimibe"],
    severity: "minor",
    message: {
      en: "Gallstones are more likely.",
      "pt-BR": "Maior risco de cálculos biliares.",
    },
  },
  {
    between: ["aceInhibitors", "racecadotril, sirolimus"],
    severity: "moderate",
    message: {
      en: "Angioedema is more likely. Tell the patient to seek help for swelling of the face or throat.",
      "pt-BR":
        "Maior risco de angioedema. Oriente o paciente a procurar atendimento se houver inchaço no rosto ou na garganta.",
    },
  },
  {
    between: ["clonidine", "tricyclics, mirtazapine"],
    severity: "moderate",
    message: {
      en: "The antidepressant opposes clonidine, and rebound hypertension is worse. Monitor blood pressure.",
      "pt-BR":
        "O antidepressivo antagoniza a clonidina, e a hipertensão de rebote é mais intensa. Monitore a pressão arterial.",
    },
  },
  {
    between: ["tizanidine", "clonidine, methyldopa, alphaBlockers, reninAngiotensinBlockers"],
    severity: "moderate",
    message: {
      en: "Risk of postural hypotension. Start with the lowest dose.",
      "pt-BR": "Risco de hipotensão postural. Comece com a menor dose.",
    },
  },
  {
    between: ["sympathomimetics, decongestants, bupropion, snris", "decongestants"],
    severity: "minor",
    message: {
      en: "Blood pressure may rise, mainly with more than the usual dose of the decongestant.",
      "pt-BR":
        "A pressão arterial pode subir, principalmente com dose do descongestionante acima da habitual.",
    },
  },
];
