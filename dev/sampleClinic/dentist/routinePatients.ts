import { AMOXICILLIN, createExamRequest, createPrescription, PARACETAMOL } from "../bodies";
import type { SampleRecord } from "../samplePatient";
import { createDentalPlan } from "./bodies";

export const ROUTINE_RECORDS: SampleRecord[] = [
  {
    patient: { name: "Antônio Ferraz Guedes", birthDate: "1963-01-29", sex: "male" },
    visits: [
      {
        daysAgo: 9,
        text: "Gums bleed on brushing. Pockets of 5 to 6 mm around the molars, with heavy calculus.",
        conditions: [
          { name: "Chronic periodontitis", icdCode: "K05.3" },
          { name: "Type 2 diabetes", icdCode: "E11.9", since: "2016" },
        ],
        values: { "blood-pressure": "138/84", hba1c: "7.9" },
        missingTeeth: ["18", "27", "28", "38", "48"],
        documents: [
          createDentalPlan([
            { teeth: "16, 17, 26", procedure: "Root planing", fee: "540" },
            { teeth: "36, 37, 46, 47", procedure: "Root planing", fee: "720" },
            { teeth: "", procedure: "Periodontal review", fee: "150" },
          ]),
        ],
      },
    ],
  },
  {
    patient: { name: "Clara Rezende Viana", birthDate: "2019-09-12", sex: "female" },
    visits: [
      {
        daysAgo: 47,
        teeth: ["75"],
        text: "First visit, with her mother. Occlusal caries in 75, with no pain.",
        values: { weight: "22.5" },
      },
      { daysAgo: 40, category: "procedure", teeth: ["75"], text: "Glass ionomer restoration." },
      { daysAgo: 33, category: "procedure", teeth: ["36", "46"], text: "Fissure sealants." },
    ],
  },
  {
    patient: { name: "Dalva Peixoto Ramos", birthDate: "1951-05-05", sex: "female" },
    visits: [
      {
        daysAgo: 18,
        text: "Her lower partial denture rubs. She took alendronate for six years, so avoid extractions where possible. Eased the flange.",
        conditions: [{ name: "Osteoporosis", icdCode: "M81.9", since: "2017" }],
        missingTeeth: ["35", "36", "37", "38", "45", "46", "47", "48"],
      },
    ],
  },
  {
    patient: { name: "Eduardo Sampaio Braga", birthDate: "1985-04-02", sex: "male" },
    visits: [
      {
        daysAgo: 64,
        text: "Wakes with a sore jaw. Wear facets on the canines and tender masseters. Impressions taken.",
        conditions: [{ name: "Bruxism", icdCode: "F45.8", since: "2022" }],
        values: { pain: "6" },
      },
      { daysAgo: 55, category: "procedure", text: "Occlusal splint fitted and adjusted." },
      { daysAgo: 13, text: "Wears the splint every night.", values: { pain: "1" } },
    ],
  },
  {
    patient: { name: "Fernanda Queiroz Maia", birthDate: "1992-02-19", sex: "female" },
    visits: [
      {
        daysAgo: 27,
        text: "Swollen, bleeding gums, with no pockets. Scaled, and showed her how to floss.",
        conditions: [{ name: "Gingivitis", icdCode: "K05.1" }],
      },
    ],
  },
  {
    patient: { name: "Gustavo Arruda Melo", birthDate: "2011-10-08", sex: "male" },
    visits: [
      {
        daysAgo: 92,
        category: "procedure",
        teeth: ["11"],
        text: "Fell from a skateboard. Enamel and dentine fracture, with no pulp exposure. Built up in composite.",
      },
      { daysAgo: 30, teeth: ["11"], text: "Responds to cold, with no change of colour." },
    ],
  },
  {
    patient: { name: "Heloísa Cardim Souto", birthDate: "1974-12-01", sex: "female" },
    visits: [
      {
        daysAgo: 6,
        teeth: ["46"],
        text: "Lost 46 ten years ago, and would like an implant. The ridge looks wide enough.",
        conditions: [{ name: "Hypothyroidism", icdCode: "E03.9", since: "2012-03" }],
        missingTeeth: ["46"],
        documents: [
          createExamRequest("Implant planning", "Cone-beam CT of the mandible"),
          createDentalPlan([
            { teeth: "46", procedure: "Implant", fee: "2800" },
            { teeth: "46", procedure: "Ceramic crown", fee: "1900" },
          ]),
        ],
      },
    ],
  },
  {
    patient: { name: "Lucas Figueira Rangel", birthDate: "2004-06-23", sex: "male" },
    visits: [
      {
        daysAgo: 2,
        teeth: ["48"],
        text: "Pericoronitis of 48, with fever and limited opening. Irrigated. Extract once it settles.",
        conditions: [{ name: "Impacted tooth", icdCode: "K01.1" }],
        values: { temperature: "38.1", pain: "7" },
        documents: [createPrescription(AMOXICILLIN, PARACETAMOL)],
      },
    ],
  },
  {
    patient: { name: "Nádia Salgado Porto", birthDate: "1983-08-16", sex: "female" },
    visits: [
      { daysAgo: 230, category: "procedure", teeth: ["24"], text: "Composite restoration." },
      { daysAgo: 45, text: "Six-month check. No new caries. Scaled and polished." },
    ],
  },
  { patient: { name: "Vítor Camargo Assis", birthDate: "1999-11-04", sex: "male" }, visits: [] },
];
