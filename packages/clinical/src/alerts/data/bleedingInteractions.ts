import type { InteractionDefinition } from "./interactionDefinition";

export const BLEEDING_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["anticoagulants", "nsaids, phenylbutazone"],
    severity: "major",
    message: {
      en: "Risk of serious bleeding. For pain, prefer paracetamol.",
      "pt-BR": "Risco de sangramento grave. Para dor, prefira paracetamol.",
    },
  },
  {
    between: ["anticoagulants", "anticoagulants"],
    severity: "major",
    message: {
      en: "Two anticoagulants: risk of serious bleeding, unless this is a planned switch.",
      "pt-BR": "Dois anticoagulantes: risco de sangramento grave, salvo em troca planejada.",
    },
  },
  {
    between: ["anticoagulants", "thienopyridines, ticagrelor, cilostazol, dipyridamole"],
    severity: "major",
    message: {
      en: "Risk of serious bleeding. Combine only for a clear indication.",
      "pt-BR": "Risco de sangramento grave. Associe apenas com indicação clara.",
    },
  },
  {
    between: ["coumarins", "nitroimidazoles, sulfamethoxazole, sulfadiazine, chloramphenicol"],
    severity: "major",
    message: {
      en: "The INR can rise sharply, with bleeding. Choose another antibiotic, or check the INR within 3 to 5 days.",
      "pt-BR":
        "O INR pode aumentar acentuadamente, com sangramento. Escolha outro antibiótico ou verifique o INR em 3 a 5 dias.",
    },
  },
  {
    between: ["coumarins", "clarithromycin, erythromycin, telithromycin, quinolones"],
    severity: "major",
    message: {
      en: "The INR can rise, with bleeding. Check the INR within 3 to 5 days.",
      "pt-BR": "O INR pode aumentar, com sangramento. Verifique o INR em 3 a 5 dias.",
    },
  },
  {
    between: ["coumarins", "fluconazole, miconazole, voriconazole, ketoconazole, itraconazole"],
    severity: "major",
    message: {
      en: "The INR can rise sharply, with bleeding. This includes miconazole as a gel or cream.",
      "pt-BR":
        "O INR pode aumentar acentuadamente, com sangramento. Isso inclui miconazol em gel ou creme.",
    },
  },
  {
    between: [
      "coumarins",
      "amiodarone, fibrates, tamoxifen, capecitabine, fluorouracil, testosterone",
    ],
    severity: "major",
    message: {
      en: "The INR can rise sharply, with bleeding. Monitor the INR closely and adjust the dose.",
      "pt-BR":
        "O INR pode aumentar acentuadamente, com sangramento. Monitore o INR de perto e ajuste a dose.",
    },
  },
  {
    between: ["coumarins", "enzymeInducers, vitamin k"],
    severity: "major",
    message: {
      en: "The INR can fall or become unstable, with a risk of thrombosis. Monitor it closely.",
      "pt-BR": "O INR pode cair ou ficar instável, com risco de trombose. Monitore-o de perto.",
    },
  },
  {
    between: [
      "coumarins",
      "azithromycin, tetracyclines, penicillins, cephalosporins, trimethoprim, isoniazid",
    ],
    severity: "moderate",
    message: {
      en: "The INR may rise during the course. Consider an extra INR check.",
      "pt-BR": "O INR pode aumentar durante o tratamento. Considere uma dosagem adicional do INR.",
    },
  },
  {
    between: [
      "coumarins",
      "tramadol, allopurinol, cimetidine, propafenone, leflunomide, orlistat, disulfiram",
    ],
    severity: "moderate",
    message: {
      en: "The INR may rise. Check it after starting or stopping.",
      "pt-BR": "O INR pode aumentar. Verifique-o após iniciar ou suspender.",
    },
  },
  {
    between: [
      "coumarins",
      "rosuvastatin, fluvastatin, glucosamine, methyl salicylate, bismuth subsalicylate, valproate",
    ],
    severity: "moderate",
    message: {
      en: "The INR may rise. Check it after starting or stopping.",
      "pt-BR": "O INR pode aumentar. Verifique-o após iniciar ou suspender.",
    },
  },
  {
    between: [
      "coumarins",
      "proteaseInhibitors, thionamides, thiopurines, griseofulvin, colestyramine",
    ],
    severity: "moderate",
    message: {
      en: "The INR may change. Check it after starting or stopping.",
      "pt-BR": "O INR pode se alterar. Verifique-o após iniciar ou suspender.",
    },
  },
  {
    between: ["coumarins", "systemicCorticosteroids"],
    severity: "moderate",
    message: {
      en: "The INR may change, and gastrointestinal bleeding is more likely. Check the INR.",
      "pt-BR":
        "O INR pode se alterar, e há maior risco de sangramento gastrointestinal. Verifique o INR.",
    },
  },
  {
    between: ["coumarins", "paracetamol, dipyrone"],
    severity: "minor",
    message: {
      en: "Regular use for more than a few days can change the INR.",
      "pt-BR": "O uso regular por mais de alguns dias pode alterar o INR.",
    },
  },
  {
    between: [
      "anticoagulants, antiplatelets, nsaids",
      "serotoninReuptakeInhibitors, ginkgo biloba",
    ],
    severity: "moderate",
    message: {
      en: "Bleeding is more likely, mainly gastrointestinal. Consider gastric protection.",
      "pt-BR":
        "Maior risco de sangramento, principalmente gastrointestinal. Considere proteção gástrica.",
    },
  },
  {
    between: ["directAnticoagulants", "ketoconazole, itraconazole, posaconazole, voriconazole"],
    severity: "major",
    message: {
      en: "The anticoagulant level rises, with a risk of serious bleeding. Avoid the combination.",
      "pt-BR":
        "O nível do anticoagulante aumenta, com risco de sangramento grave. Evite a associação.",
    },
  },
  {
    between: ["directAnticoagulants", "proteaseInhibitors, cobicistat, dronedarone, ciclosporin"],
    severity: "major",
    message: {
      en: "The anticoagulant level rises, with a risk of serious bleeding. Avoid, or adjust the dose as its label says.",
      "pt-BR":
        "O nível do anticoagulante aumenta, com risco de sangramento grave. Evite a associação ou ajuste a dose conforme a bula do anticoagulante.",
    },
  },
  {
    between: [
      "directAnticoagulants",
      "clarithromycin, erythromycin, fluconazole, verapamil, diltiazem, amiodarone",
    ],
    severity: "moderate",
    message: {
      en: "The anticoagulant level may rise, more so with poor kidney function. Watch for bleeding.",
      "pt-BR":
        "O nível do anticoagulante pode aumentar, sobretudo com função renal comprometida. Observe sinais de sangramento.",
    },
  },
  {
    between: ["directAnticoagulants, ticagrelor", "enzymeInducers"],
    severity: "major",
    message: {
      en: "The antithrombotic level falls, with a risk of thrombosis. Avoid the combination.",
      "pt-BR": "O nível do antitrombótico cai, com risco de trombose. Evite a associação.",
    },
  },
  {
    between: ["ticagrelor", "strongCyp3a4Inhibitors"],
    severity: "major",
    message: {
      en: "The ticagrelor level rises, with a risk of bleeding. Avoid the combination.",
      "pt-BR": "O nível de ticagrelor aumenta, com risco de sangramento. Evite a associação.",
    },
  },
  {
    between: ["clopidogrel", "cyp2c19Inhibitors"],
    severity: "moderate",
    message: {
      en: "Clopidogrel is activated less and may protect less. For acid suppression, prefer pantoprazole.",
      "pt-BR":
        "O clopidogrel é menos ativado e pode proteger menos. Para supressão ácida, prefira pantoprazol.",
    },
  },
  {
    between: ["thienopyridines, ticagrelor, cilostazol", "nsaids"],
    severity: "moderate",
    message: {
      en: "Bleeding is more likely, mainly gastrointestinal. Consider gastric protection.",
      "pt-BR":
        "Maior risco de sangramento, principalmente gastrointestinal. Considere proteção gástrica.",
    },
  },
  {
    between: ["ketorolac", "nsaids"],
    severity: "major",
    message: {
      en: "Ketorolac is contraindicated with other NSAIDs: risk of ulcer, bleeding and kidney injury.",
      "pt-BR":
        "O cetorolaco é contraindicado com outros AINEs: risco de úlcera, sangramento e lesão renal.",
    },
  },
  {
    between: ["nonAspirinNsaids", "nonAspirinNsaids"],
    severity: "moderate",
    message: {
      en: "Two NSAIDs add risk of ulcer, bleeding and kidney injury, with no added benefit.",
      "pt-BR":
        "Dois AINEs aumentam o risco de úlcera, sangramento e lesão renal, sem benefício adicional.",
    },
  },
  {
    between: ["aspirin", "nonAspirinNsaids"],
    severity: "moderate",
    message: {
      en: "Gastrointestinal bleeding is more likely, and aspirin may protect the heart less.",
      "pt-BR":
        "Há maior risco de sangramento gastrointestinal, e o ácido acetilsalicílico pode proteger menos o coração.",
    },
  },
  {
    between: ["aspirin", "dipyrone"],
    severity: "moderate",
    message: {
      en: "Dipyrone can block the antiplatelet effect. Give aspirin at least 30 minutes earlier.",
      "pt-BR":
        "A dipirona pode bloquear o efeito antiplaquetário. Administre o ácido acetilsalicílico pelo menos 30 minutos antes.",
    },
  },
  {
    between: ["nsaids", "systemicCorticosteroids"],
    severity: "moderate",
    message: {
      en: "Ulcer and gastrointestinal bleeding are more likely. Consider gastric protection.",
      "pt-BR": "Maior risco de úlcera e sangramento gastrointestinal. Considere proteção gástrica.",
    },
  },
  {
    between: ["thienopyridines, ticagrelor", "thienopyridines"],
    severity: "major",
    message: {
      en: "Two P2Y12 inhibitors: risk of serious bleeding, unless this is a planned switch.",
      "pt-BR": "Dois inibidores de P2Y12: risco de sangramento grave, salvo em troca planejada.",
    },
  },
  {
    between: ["coumarins", "levothyroxine"],
    severity: "minor",
    message: {
      en: "The INR may change when the levothyroxine dose changes.",
      "pt-BR": "O INR pode se alterar quando a dose de levotiroxina muda.",
    },
  },
  {
    between: [
      "coumarins",
      "quinidine, quinine, posaconazole, dronedarone, zileuton, aminosalicylates",
    ],
    severity: "moderate",
    message: {
      en: "The INR may rise. Check it after starting or stopping.",
      "pt-BR": "O INR pode aumentar. Verifique-o após iniciar ou suspender.",
    },
  },
];
