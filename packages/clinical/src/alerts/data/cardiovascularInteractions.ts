import type { InteractionDefinition } from "./interactionDefinition";

export const CARDIOVASCULAR_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["pde5Inhibitors", "nitrates, nicorandil, riociguat"],
    severity: "major",
    message: "Risk of severe, possibly fatal hypotension. The combination is contraindicated.",
  },
  {
    between: ["riociguat", "nitrates"],
    severity: "major",
    message: "Risk of severe hypotension. The combination is contraindicated.",
  },
  {
    between: ["pde5Inhibitors", "alphaBlockers"],
    severity: "moderate",
    message: "Risk of postural hypotension. Start with the lowest dose.",
  },
  {
    between: ["qtProlongingDrugs", "qtProlongingDrugs"],
    severity: "major",
    message:
      "Both prolong the QT interval: risk of torsades de pointes. Avoid, or check the ECG and electrolytes.",
  },
  {
    between: [
      "amiodarone, sotalol, dofetilide, dronedarone, quinidine, disopyramide, pimozide, thioridazine",
      "otherQtProlongingDrugs",
    ],
    severity: "major",
    message:
      "Both prolong the QT interval: risk of torsades de pointes. Avoid, or check the ECG and electrolytes.",
  },
  {
    between: ["qtProlongingDrugs", "otherQtProlongingDrugs"],
    severity: "moderate",
    message: "Both can prolong the QT interval. Consider an ECG if there are other risk factors.",
  },
  {
    between: ["sotalol, dofetilide", "thiazides, loopDiuretics"],
    severity: "moderate",
    message: "Low potassium or magnesium raises the risk of torsades de pointes. Check both.",
  },
  {
    between: ["potassium", "potassiumSparingDiuretics"],
    severity: "major",
    message: "Risk of severe hyperkalaemia. Avoid, or monitor potassium closely.",
  },
  {
    between: [
      "potassiumSparingDiuretics",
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
    between: [
      "reninAngiotensinBlockers",
      "potassiumSparingDiuretics, drospirenone, tacrolimus, ciclosporin",
    ],
    severity: "moderate",
    message: "Risk of hyperkalaemia. Monitor potassium and kidney function.",
  },
  {
    between: ["drospirenone", "potassiumSparingDiuretics, potassium"],
    severity: "moderate",
    message: "Risk of hyperkalaemia. Check potassium in the first cycle.",
  },
  {
    between: ["reninAngiotensinBlockers", "reninAngiotensinBlockers"],
    severity: "major",
    message:
      "Double renin-angiotensin blockade: risk of hyperkalaemia, hypotension and kidney injury.",
  },
  {
    between: ["sacubitril", "aceInhibitors"],
    severity: "major",
    message:
      "Risk of angioedema. Leave 36 hours between the last dose of one and the first of the other.",
  },
  {
    between: ["nonAspirinNsaids", "reninAngiotensinBlockers, diuretics"],
    severity: "moderate",
    message:
      "Risk of kidney injury and higher blood pressure, greatest when a diuretic and a renin-angiotensin blocker are both taken.",
  },
  {
    between: ["betaBlockers", "verapamil, diltiazem"],
    severity: "major",
    message: "Risk of severe bradycardia, heart block and heart failure.",
  },
  {
    between: [
      "betaBlockers",
      "betaBlockers, amiodarone, dronedarone, digoxin, cholinesteraseInhibitors",
    ],
    severity: "moderate",
    message: "Both slow the heart. Monitor the pulse.",
  },
  {
    between: ["amiodarone", "verapamil, diltiazem"],
    severity: "moderate",
    message: "Risk of bradycardia and heart block. Monitor the pulse and ECG.",
  },
  {
    between: ["betaBlockers", "clonidine"],
    severity: "moderate",
    message: "Risk of bradycardia, and of rebound hypertension if clonidine is stopped first.",
  },
  {
    between: ["nonSelectiveBetaBlockers", "betaAgonists"],
    severity: "moderate",
    message: "The beta blocker opposes the bronchodilator and can cause severe bronchospasm.",
  },
  {
    between: ["nonSelectiveBetaBlockers", "insulins, sulfonylureas"],
    severity: "moderate",
    message: "The beta blocker can mask and prolong hypoglycaemia.",
  },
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
    between: ["digoxin", "azithromycin, diltiazem, spironolactone, trimethoprim, nonAspirinNsaids"],
    severity: "moderate",
    message: "The digoxin level may rise. Watch for nausea and bradycardia.",
  },
  {
    between: ["digoxin", "thiazides, loopDiuretics"],
    severity: "moderate",
    message: "Low potassium or magnesium makes digoxin toxicity more likely. Monitor both.",
  },
  {
    between: [
      "simvastatin, lovastatin",
      "strongCyp3a4Inhibitors, erythromycin, miconazole, ciclosporin",
    ],
    severity: "major",
    message:
      "The statin level rises sharply: risk of rhabdomyolysis. Pause the statin, or choose another medicine.",
  },
  {
    between: [
      "simvastatin, lovastatin",
      "amiodarone, dronedarone, diltiazem, verapamil, fluconazole",
    ],
    severity: "major",
    message:
      "The statin level rises: risk of rhabdomyolysis. Limit its dose, or use another statin.",
  },
  {
    between: ["simvastatin", "amlodipine, levamlodipine"],
    severity: "minor",
    message: "The simvastatin level rises. Its label limits the dose to 20 mg a day.",
  },
  {
    between: ["atorvastatin", "strongCyp3a4Inhibitors"],
    severity: "major",
    message: "The statin level rises: risk of rhabdomyolysis. Pause the statin, or limit its dose.",
  },
  {
    between: ["atorvastatin", "moderateCyp3a4Inhibitors"],
    severity: "moderate",
    message: "The statin level may rise. Ask about muscle pain.",
  },
  {
    between: ["pravastatin, pitavastatin", "clarithromycin, erythromycin"],
    severity: "moderate",
    message: "The statin level may rise. Limit its dose.",
  },
  {
    between: ["rosuvastatin", "proteaseInhibitors"],
    severity: "moderate",
    message: "The statin level may rise. Limit its dose.",
  },
  {
    between: ["statins", "gemfibrozil, ciclosporin, fusidic acid"],
    severity: "major",
    message: "Risk of rhabdomyolysis. Avoid the combination.",
  },
  {
    between: ["statins", "fenofibrate, ciprofibrate, bezafibrate, colchicine"],
    severity: "moderate",
    message: "Myopathy is more likely. Ask about muscle pain.",
  },
  {
    between: ["ergotAlkaloids", "triptans"],
    severity: "major",
    message: "Risk of prolonged vasospasm. Leave at least 24 hours between them.",
  },
  {
    between: ["triptans", "triptans"],
    severity: "major",
    message: "Risk of prolonged vasospasm. Leave at least 24 hours between them.",
  },
  {
    between: ["fluconazole, voriconazole", "ciprofloxacin, levofloxacin, quetiapine, tricyclics"],
    severity: "moderate",
    message: "Both can prolong the QT interval. Consider an ECG if there are other risk factors.",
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
    between: ["betaBlockers", "nonAspirinNsaids"],
    severity: "minor",
    message: "Regular NSAID use can raise blood pressure.",
  },
  {
    between: ["alphaBlockers", "alphaBlockers"],
    severity: "moderate",
    message: "Two alpha blockers: risk of postural hypotension and fainting.",
  },
  {
    between: ["pde5Inhibitors", "pde5Inhibitors"],
    severity: "moderate",
    message: "Two PDE5 inhibitors: risk of hypotension and priapism.",
  },
  {
    between: ["stimulants, sibutramine", "stimulants, pseudoephedrine, ephedrine"],
    severity: "moderate",
    message: "Blood pressure and pulse may rise.",
  },
  {
    between: [
      "ergotamine, dihydroergotamine",
      "nonSelectiveBetaBlockers, pseudoephedrine, isometheptene",
    ],
    severity: "moderate",
    message: "Vasoconstriction adds up. Ask about cold or painful limbs.",
  },
  {
    between: ["simvastatin, lovastatin", "ticagrelor"],
    severity: "moderate",
    message: "The statin level may rise. Limit its dose.",
  },
];
