import { joinParts, pickLocalized } from "../../common";
import { getDisplayName } from "../../patients";
import { createFieldsBlock, createListBlock, createTextBlock } from "../blocks";
import { defineKind } from "../definition";
import {
  createAllergiesBlock,
  createDiagnosisBlock,
  createMedicinesBlock,
  createNotesBlock,
} from "./sharedBlocks";
import { createHistoryFields, DIAGNOSIS_FIELD } from "./sharedFields";

const WORDING = {
  en: {
    formatOpening: (name: string) =>
      `To whom it may concern,\n${name} is under my care and will be travelling as follows.`,
    destination: "Destination",
    departureDate: "Departure",
    returnDate: "Return",
    devices: "Devices and supplies",
    personalUse:
      "The items listed above are for the patient's own treatment and need to stay with the patient throughout the journey.",
    formatDeparture: (date: string) => `Leaves ${date}`,
    formatReturn: (date: string) => `Returns ${date}`,
  },
  "pt-BR": {
    formatOpening: (name: string) =>
      `A quem possa interessar,\nDeclaro que ${name} está sob meus cuidados e realizará a viagem a seguir.`,
    destination: "Destino",
    departureDate: "Ida",
    returnDate: "Volta",
    devices: "Dispositivos e insumos",
    personalUse:
      "Os itens relacionados acima destinam-se a tratamento próprio e devem permanecer com o(a) paciente durante toda a viagem.",
    formatDeparture: (date: string) => `Ida em ${date}`,
    formatReturn: (date: string) => `Volta em ${date}`,
  },
};

export const travelLetter = defineKind({
  label: { en: "Travel letter", "pt-BR": "Declaração para viagem" },
  description: {
    en: "Medicines and devices for a journey",
    "pt-BR": "Medicamentos e dispositivos a levar",
  },
  professions: ["doctor"],
  getThirdPartyLabel: () => "letter",
  cards: [
    {
      title: { en: "Journey", "pt-BR": "Viagem" },
      fields: [
        {
          key: "destination",
          type: "line",
          label: pickLocalized(WORDING, "destination"),
          scope: "patient",
          inputKind: "name",
          requiredMessage: { en: "Enter the destination.", "pt-BR": "Informe o destino." },
        },
        {
          key: "departureDate",
          type: "date",
          label: pickLocalized(WORDING, "departureDate"),
          scope: "document",
        },
        {
          key: "returnDate",
          type: "date",
          label: pickLocalized(WORDING, "returnDate"),
          scope: "document",
          limit: "notPast",
          notBeforeKey: "departureDate",
        },
      ],
    },
    {
      title: { en: "What the patient carries", "pt-BR": "O que o paciente leva" },
      fields: [
        ...createHistoryFields({ isTickedByDefault: true, hasAmounts: true }),
        {
          key: "devices",
          type: "list",
          label: pickLocalized(WORDING, "devices"),
          placeholder: {
            en: "Insulin pump, needles, CPAP",
            "pt-BR": "Bomba de insulina, agulhas, CPAP",
          },
          scope: "narrative",
        },
        DIAGNOSIS_FIELD,
      ],
    },
  ],
  extractFacts: ({ printed }) => ({ subject: printed.destination }),
  summaryKeys: ["departureDate", "returnDate"],
  formatSummary: ({ facts, printed: { departureDate, returnDate }, language }) =>
    joinParts([
      departureDate && WORDING[language].formatDeparture(departureDate),
      returnDate && WORDING[language].formatReturn(returnDate),
      facts.text,
    ]),
  buildBlocks({ printed, language }, { patient }) {
    const wording = WORDING[language];
    return [
      createTextBlock(null, wording.formatOpening(getDisplayName(patient))),
      createFieldsBlock([
        [wording.destination, printed.destination],
        [wording.departureDate, printed.departureDate],
        [wording.returnDate, printed.returnDate],
      ]),
      createMedicinesBlock(printed.medicines, language),
      createListBlock(wording.devices, printed.devices),
      printed.medicines || printed.devices ? createTextBlock(null, wording.personalUse) : null,
      createAllergiesBlock(printed.allergies, language),
      createDiagnosisBlock(printed.diagnosis, language),
      createNotesBlock(printed.bodyText, language),
    ];
  },
});
