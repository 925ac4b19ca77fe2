import type { CatalogRow } from "./catalogRow";

// prettier-ignore
export const SYMPTOMS_AND_VISITS: CatalogRow[] = [
  ["R51", { en: "Headache", "pt-BR": "Cefaleia, dor de cabeça" }, "frequent"],
  ["R50.9", { en: "Fever", "pt-BR": "Febre" }],
  ["R05", { en: "Cough", "pt-BR": "Tosse" }],
  ["R06.0", { en: "Shortness of breath, dyspnoea, dyspnea", "pt-BR": "Falta de ar, dispneia" }],
  ["R07.4", { en: "Chest pain", "pt-BR": "Dor no peito, dor torácica" }],
  ["R00.2", { en: "Palpitations", "pt-BR": "Palpitação" }],
  ["R10.4", { en: "Abdominal pain, stomach ache", "pt-BR": "Dor abdominal, dor de barriga" }],
  ["R11", { en: "Nausea or vomiting", "pt-BR": "Náusea ou vômito, enjoo" }],
  ["R42", { en: "Dizziness, vertigo", "pt-BR": "Tontura, vertigem" }],
  ["R55", { en: "Fainting, syncope", "pt-BR": "Desmaio, síncope" }],
  ["R53", { en: "Fatigue, tiredness, malaise", "pt-BR": "Fadiga, cansaço, mal-estar, astenia" }],
  ["R52.2", { en: "Chronic pain", "pt-BR": "Dor crônica" }],
  ["M79.1", { en: "Muscle pain, myalgia", "pt-BR": "Dor muscular, mialgia" }],
  ["M25.5", { en: "Joint pain, arthralgia", "pt-BR": "Artralgia, dor nas juntas" }],
  ["R04.0", { en: "Nosebleed, epistaxis", "pt-BR": "Sangramento nasal, epistaxe" }],
  ["R13", { en: "Difficulty swallowing, dysphagia", "pt-BR": "Disfagia, dificuldade para engolir" }],
  ["Z00.0", { en: "Check-up, general examination", "pt-BR": "Check-up, consulta de rotina" }],
  ["Z00.1", { en: "Well-child visit", "pt-BR": "Puericultura" }],
  ["Z54.0", { en: "Recovery after surgery, post-operative", "pt-BR": "Pós-operatório, recuperação de cirurgia" }],
  ["Z76.3", { en: "Accompanying a patient, companion", "pt-BR": "Acompanhante de paciente" }],
];
