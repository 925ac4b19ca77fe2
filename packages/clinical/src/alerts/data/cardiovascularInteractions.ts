import type { InteractionDefinition } from "./interactionDefinition";

export const CARDIOVASCULAR_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["pde5Inhibitors", "nitrates, nicorandil, riociguat"],
    severity: "major",
    message: "Risk of severe, possibly fatal hypotension. The combination is contraindicated.",
  },
  {
    between: ["riociguat", "nitrates, nicorandil"],
    severity: "major",
    message: "Risk of severe hypotension. The combination is contraindicated.",
  },
  {
    between: ["pde5Inhibitors", "alphaBlockers"],
    severity: "moderate",
    message: "Risk of postural hypotension. Start with the lowest dose.",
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
    between: ["nonSelectiveBetaBlockers", "betaAgonists, xanthines"],
    severity: "moderate",
    message: "The beta blocker opposes the bronchodilator and can cause severe bronchospasm.",
  },
  {
    between: ["nonSelectiveBetaBlockers", "insulins, sulfonylureas"],
    severity: "moderate",
    message: "The beta blocker can mask and prolong hypoglycaemia.",
  },
  {
    between: ["digoxin", "thiazides, loopDiuretics"],
    severity: "moderate",
    message: "Low potassium or magnesium makes digoxin toxicity more likely. Monitor both.",
  },
  {
    between: ["simvastatin, lovastatin", "strongCyp3a4Inhibitors, erythromycin, miconazole"],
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
    between: ["sympathomimetics", "sympathomimetics"],
    severity: "moderate",
    message: "Blood pressure and pulse may rise.",
  },
  {
    between: [
      "ergotamine, dihydroergotamine",
      "nonSelectiveBetaBlockers, sympathomimetics, decongestants",
    ],
    severity: "moderate",
    message: "Vasoconstriction adds up. Ask about cold or painful limbs.",
  },
  {
    between: ["simvastatin, lovastatin", "ticagrelor"],
    severity: "moderate",
    message: "The statin level may rise. Limit its dose.",
  },
  {
    between: ["fibrates", "fibrates"],
    severity: "major",
    message: "Two fibrates: risk of rhabdomyolysis, with no added benefit. Do not combine.",
  },
  {
    between: ["fibrates", "colchicine"],
    severity: "moderate",
    message: "Myopathy is more likely. Ask about muscle pain.",
  },
  {
    between: ["fibrates", "ezetimibe"],
    severity: "minor",
    message: "Gallstones are more likely.",
  },
  {
    between: ["aceInhibitors", "racecadotril, sirolimus"],
    severity: "moderate",
    message:
      "Angioedema is more likely. Tell the patient to seek help for swelling of the face or throat.",
  },
  {
    between: ["clonidine", "tricyclics, mirtazapine"],
    severity: "moderate",
    message:
      "The antidepressant opposes clonidine, and rebound hypertension is worse. Monitor blood pressure.",
  },
  {
    between: ["tizanidine", "clonidine, methyldopa, alphaBlockers, reninAngiotensinBlockers"],
    severity: "moderate",
    message: "Risk of postural hypotension. Start with the lowest dose.",
  },
  {
    between: ["sympathomimetics, decongestants, bupropion, snris", "decongestants"],
    severity: "minor",
    message: "Blood pressure may rise, mainly with more than the usual dose of the decongestant.",
  },
];
