import type { InteractionDefinition } from "./interactionDefinition";

export const TOXICITY_AND_ABSORPTION_INTERACTIONS: InteractionDefinition[] = [
  {
    between: ["methotrexate", "trimethoprim, sulfamethoxazole"],
    severity: "major",
    message: "Risk of fatal bone marrow suppression. Do not combine.",
  },
  {
    between: ["methotrexate", "nsaids, pyrazolones, probenecid"],
    severity: "major",
    message:
      "Methotrexate toxicity is more likely, above all at high doses or in kidney disease. Monitor blood count and creatinine.",
  },
  {
    between: ["methotrexate", "penicillins, ciprofloxacin, tetracyclines, protonPumpInhibitors"],
    severity: "moderate",
    message:
      "Methotrexate may be cleared more slowly. Watch for mouth ulcers and check the blood count.",
  },
  {
    between: ["methotrexate", "acitretin, leflunomide"],
    severity: "major",
    message: "Risk of liver injury. Combine only with close monitoring.",
  },
  {
    between: ["methotrexate", "nitrous oxide"],
    severity: "major",
    message: "Nitrous oxide increases methotrexate toxicity. Avoid the combination.",
  },
  {
    between: ["thiopurines", "allopurinol, febuxostat"],
    severity: "major",
    message:
      "The thiopurine accumulates, with a risk of fatal bone marrow suppression. Avoid, or seek specialist advice on the dose.",
  },
  {
    between: ["thiopurines", "trimethoprim, aminosalicylates"],
    severity: "moderate",
    message: "Bone marrow suppression is more likely. Monitor the blood count.",
  },
  {
    between: ["capecitabine, fluorouracil", "metronidazole"],
    severity: "major",
    message: "Fluorouracil is cleared more slowly, with a risk of severe toxicity.",
  },
  {
    between: [
      "ciclosporin, tacrolimus, tenofovir",
      "nonAspirinNsaids, aminoglycosides, vancomycin, tenofovir, sirolimus, zoledronic acid",
    ],
    severity: "moderate",
    message: "Kidney injury is more likely. Monitor creatinine.",
  },
  {
    between: [
      "gentamicin, amikacin, tobramycin",
      "loopDiuretics, vancomycin, gentamicin, amikacin, tobramycin",
    ],
    severity: "moderate",
    message: "With systemic use, kidney injury and hearing loss are more likely.",
  },
  {
    between: ["quinolones", "systemicCorticosteroids"],
    severity: "moderate",
    message: "Tendon rupture is more likely, above all after the age of 60.",
  },
  {
    between: ["quinolones", "nonAspirinNsaids"],
    severity: "minor",
    message: "Seizures are slightly more likely, mainly in people with epilepsy.",
  },
  {
    between: ["quinolones, tetracyclines, dolutegravir", "chelatingCations"],
    severity: "moderate",
    message:
      "Absorption falls, and treatment may fail. Give the anti-infective 2 hours before or 6 hours after.",
  },
  {
    between: ["levothyroxine", "chelatingCations, colestyramine, orlistat"],
    severity: "moderate",
    message: "Less levothyroxine is absorbed. Leave 4 hours between them.",
  },
  {
    between: ["alendronate, risedronate, ibandronate", "chelatingCations"],
    severity: "minor",
    message:
      "The bisphosphonate is not absorbed if they are taken together. Give it fasting, at least an hour earlier.",
  },
  {
    between: ["levodopa, methyldopa", "iron"],
    severity: "moderate",
    message: "Iron lowers the other medicine's absorption. Leave at least 2 hours between them.",
  },
  {
    between: ["atazanavir, nelfinavir", "protonPumpInhibitors"],
    severity: "major",
    message:
      "Much less atazanavir is absorbed, with a risk of treatment failure. Avoid the combination.",
  },
  {
    between: [
      "atazanavir, itraconazole, ketoconazole, posaconazole",
      "protonPumpInhibitors, h2Blockers, antacids",
    ],
    severity: "moderate",
    message: "Less stomach acid lowers absorption, and treatment may fail.",
  },
  {
    between: ["statins", "statins"],
    severity: "moderate",
    message: "Two statins add risk of myopathy, with no added benefit.",
  },
  {
    between: ["sulfonylureas", "sulfonylureas"],
    severity: "moderate",
    message: "Two sulfonylureas add risk of hypoglycaemia, with no added benefit.",
  },
  {
    between: ["thiazides", "thiazides"],
    severity: "moderate",
    message: "Two thiazides add risk of low sodium and potassium, with no added benefit.",
  },
  {
    between: ["protonPumpInhibitors", "protonPumpInhibitors"],
    severity: "minor",
    message: "Two proton pump inhibitors give no added benefit.",
  },
  {
    between: ["ciclosporin", "tacrolimus"],
    severity: "major",
    message: "Risk of kidney injury. Do not combine.",
  },
  {
    between: ["acetazolamide", "topiramate, aspirin"],
    severity: "moderate",
    message: "Risk of metabolic acidosis, mainly at high doses.",
  },
  {
    between: ["allopurinol", "amoxicillin, ampicillin, aceInhibitors"],
    severity: "minor",
    message: "Rash and hypersensitivity are more likely.",
  },
  {
    between: ["isotretinoin, acitretin", "tetracyclines"],
    severity: "major",
    message: "Risk of intracranial hypertension. Avoid the combination.",
  },
  {
    between: ["isotretinoin, acitretin", "vitamin a, isotretinoin, acitretin"],
    severity: "major",
    message: "Risk of vitamin A toxicity. Avoid the combination.",
  },
  {
    between: ["tretinoin, vitamin a", "tetracyclines, tretinoin, isotretinoin, acitretin"],
    severity: "moderate",
    message:
      "With oral tretinoin or high doses of vitamin A, there is a risk of intracranial hypertension.",
  },
  {
    between: ["thiopurines", "thiopurines"],
    severity: "major",
    message:
      "Azathioprine becomes mercaptopurine: risk of fatal bone marrow suppression. Do not combine.",
  },
  {
    between: ["marrowSuppressants", "marrowSuppressants"],
    severity: "moderate",
    message: "Bone marrow suppression is more likely. Monitor the blood count.",
  },
  {
    between: ["ciclosporin, mycophenolate", "orlistat, colestyramine"],
    severity: "moderate",
    message: "Less of the immunosuppressant is absorbed. Check its level.",
  },
];
