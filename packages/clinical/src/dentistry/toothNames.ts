import { isPrimaryTooth, type Language, type Localized } from "../common";

const PERMANENT_NAMES: Localized[] = [
  { en: "central incisor", "pt-BR": "Incisivo central" },
  { en: "lateral incisor", "pt-BR": "Incisivo lateral" },
  { en: "canine", "pt-BR": "Canino" },
  { en: "first premolar", "pt-BR": "Primeiro pré-molar" },
  { en: "second premolar", "pt-BR": "Segundo pré-molar" },
  { en: "first molar", "pt-BR": "Primeiro molar" },
  { en: "second molar", "pt-BR": "Segundo molar" },
  { en: "third molar", "pt-BR": "Terceiro molar" },
];

const PRIMARY_NAMES: Localized[] = [
  { en: "primary central incisor", "pt-BR": "Incisivo central decíduo" },
  { en: "primary lateral incisor", "pt-BR": "Incisivo lateral decíduo" },
  { en: "primary canine", "pt-BR": "Canino decíduo" },
  { en: "first primary molar", "pt-BR": "Primeiro molar decíduo" },
  { en: "second primary molar", "pt-BR": "Segundo molar decíduo" },
];

/** Quadrants 1–4, and likewise 5–8. */
const QUADRANT_NAMES: Localized[] = [
  { en: "Upper right", "pt-BR": "superior direito" },
  { en: "Upper left", "pt-BR": "superior esquerdo" },
  { en: "Lower left", "pt-BR": "inferior esquerdo" },
  { en: "Lower right", "pt-BR": "inferior direito" },
];

/** "Lower left first molar" for "36". */
export function formatToothName(tooth: string, language: Language): string {
  const names = isPrimaryTooth(tooth) ? PRIMARY_NAMES : PERMANENT_NAMES;
  const name = names[Number(tooth[1]) - 1];
  const quadrant = QUADRANT_NAMES[(Number(tooth[0]) - 1) % QUADRANT_NAMES.length];
  if (!name || !quadrant) throw new Error(`Expected an FDI number as tooth, got "${tooth}"`);
  const fullName: Localized = {
    en: `${quadrant.en} ${name.en}`,
    "pt-BR": `${name["pt-BR"]} ${quadrant["pt-BR"]}`,
  };
  return fullName[language];
}
