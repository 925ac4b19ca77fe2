import type { InteractionDefinition } from "./interactionDefinition";

export const BLEEDING_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["anticoagulants", "nsaids, phenylbutazone"],
    severity: "major",
    message: "Risk of serious bleeding. For pain, prefer paracetamol.",
  },
  {
    between: ["anticoagulants", "anticoagulants"],
    severity: "major",
    message: "Two anticoagulants: risk of serious bleeding, unless this is a planned switch.",
  },
  {
    between: ["anticoagulants", "thienopyridines, ticagrelor, cilostazol, dipyridamole"],
    severity: "major",
    message: "Risk of serious bleeding. Combine only for a clear indication.",
  },
  {
    between: ["coumarins", "nitroimidazoles, sulfamethoxazole, sulfadiazine, chloramphenicol"],
    severity: "major",
    message:
      "The INR can rise sharply, with bleeding. Choose another antibiotic, or check the INR within 3 to 5 days.",
  },
  {
    between: ["coumarins", "clarithromycin, erythromycin, telithromycin, quinolones"],
    severity: "major",
    message: "The INR can rise, with bleeding. Check the INR within 3 to 5 days.",
  },
  {
    between: ["coumarins", "fluconazole, miconazole, voriconazole, ketoconazole, itraconazole"],
    severity: "major",
    message: "The INR can rise sharply, with bleeding. This includes miconazole as a gel or cream.",
  },
  {
    between: [
      "coumarins",
      "amiodarone, fibrates, tamoxifen, capecitabine, fluorouracil, testosterone",
    ],
    severity: "major",
    message:
      "The INR can rise sharply, with bleeding. Monitor the INR closely and adjust the dose.",
  },
  {
    between: ["coumarins", "enzymeInducers, vitamin k"],
    severity: "major",
    message: "The INR can fall or become unstable, with a risk of thrombosis. Monitor it closely.",
  },
  {
    between: [
      "coumarins",
      "azithromycin, tetracyclines, penicillins, cephalosporins, trimethoprim, isoniazid",
    ],
    severity: "moderate",
    message: "The INR may rise during the course. Consider an extra INR check.",
  },
  {
    between: [
      "coumarins",
      "tramadol, allopurinol, cimetidine, propafenone, leflunomide, orlistat, disulfiram",
    ],
    severity: "moderate",
    message: "The INR may rise. Check it after starting or stopping.",
  },
  {
    between: [
      "coumarins",
      "rosuvastatin, fluvastatin, glucosamine, methyl salicylate, bismuth subsalicylate, valproate",
    ],
    severity: "moderate",
    message: "The INR may rise. Check it after starting or stopping.",
  },
  {
    between: [
      "coumarins",
      "proteaseInhibitors, thionamides, thiopurines, griseofulvin, colestyramine",
    ],
    severity: "moderate",
    message: "The INR may change. Check it after starting or stopping.",
  },
  {
    between: ["coumarins", "systemicCorticosteroids"],
    severity: "moderate",
    message: "The INR may change, and gastrointestinal bleeding is more likely. Check the INR.",
  },
  {
    between: ["coumarins", "paracetamol, dipyrone"],
    severity: "minor",
    message: "Regular use for more than a few days can change the INR.",
  },
  {
    between: [
      "anticoagulants, antiplatelets, nsaids",
      "serotoninReuptakeInhibitors, ginkgo biloba",
    ],
    severity: "moderate",
    message: "Bleeding is more likely, mainly gastrointestinal. Consider gastric protection.",
  },
  {
    between: ["directAnticoagulants", "ketoconazole, itraconazole, posaconazole, voriconazole"],
    severity: "major",
    message:
      "The anticoagulant level rises, with a risk of serious bleeding. Avoid the combination.",
  },
  {
    between: ["directAnticoagulants", "proteaseInhibitors, cobicistat, dronedarone, ciclosporin"],
    severity: "major",
    message:
      "The anticoagulant level rises, with a risk of serious bleeding. Avoid, or adjust the dose as its label says.",
  },
  {
    between: [
      "directAnticoagulants",
      "clarithromycin, erythromycin, fluconazole, verapamil, diltiazem, amiodarone",
    ],
    severity: "moderate",
    message:
      "The anticoagulant level may rise, more so with poor kidney function. Watch for bleeding.",
  },
  {
    between: ["directAnticoagulants, ticagrelor", "enzymeInducers"],
    severity: "major",
    message: "The antithrombotic level falls, with a risk of thrombosis. Avoid the combination.",
  },
  {
    between: ["ticagrelor", "strongCyp3a4Inhibitors"],
    severity: "major",
    message: "The ticagrelor level rises, with a risk of bleeding. Avoid the combination.",
  },
  {
    between: ["clopidogrel", "cyp2c19Inhibitors"],
    severity: "moderate",
    message:
      "Clopidogrel is activated less and may protect less. For acid suppression, prefer pantoprazole.",
  },
  {
    between: ["thienopyridines, ticagrelor, cilostazol", "nsaids"],
    severity: "moderate",
    message: "Bleeding is more likely, mainly gastrointestinal. Consider gastric protection.",
  },
  {
    between: ["ketorolac", "nsaids"],
    severity: "major",
    message:
      "Ketorolac is contraindicated with other NSAIDs: risk of ulcer, bleeding and kidney injury.",
  },
  {
    between: ["nonAspirinNsaids", "nonAspirinNsaids"],
    severity: "moderate",
    message: "Two NSAIDs add risk of ulcer, bleeding and kidney injury, with no added benefit.",
  },
  {
    between: ["aspirin", "nonAspirinNsaids"],
    severity: "moderate",
    message: "Gastrointestinal bleeding is more likely, and aspirin may protect the heart less.",
  },
  {
    between: ["aspirin", "dipyrone"],
    severity: "moderate",
    message:
      "Dipyrone can block the antiplatelet effect. Give aspirin at least 30 minutes earlier.",
  },
  {
    between: ["nsaids", "systemicCorticosteroids"],
    severity: "moderate",
    message: "Ulcer and gastrointestinal bleeding are more likely. Consider gastric protection.",
  },
  {
    between: ["thienopyridines, ticagrelor", "thienopyridines"],
    severity: "major",
    message: "Two P2Y12 inhibitors: risk of serious bleeding, unless this is a planned switch.",
  },
  {
    between: ["coumarins", "levothyroxine"],
    severity: "minor",
    message: "The INR may change when the levothyroxine dose changes.",
  },
  {
    between: [
      "coumarins",
      "quinidine, quinine, posaconazole, dronedarone, zileuton, aminosalicylates",
    ],
    severity: "moderate",
    message: "The INR may rise. Check it after starting or stopping.",
  },
];
