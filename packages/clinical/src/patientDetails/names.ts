import { foldName } from "../patients";
import { createLiteralPattern, createWordPattern, foldCharacters, SPACE } from "./textPatterns";

const NAME_PARTICLES = ["da", "das", "de", "do", "dos", "e", "van", "von"];
const OPTIONAL_PARTICLE = `(?:(?:${NAME_PARTICLES.filter((word) => word !== "e").join("|")})${SPACE})?`;

/** Names that are also everyday words. Alone and in lower case, they are read as the word. */
const COMMON_WORDS = new Set(
  `bill black brown cook day green hall hope house long love low mark may mild park pat rose short
  small strong ward weeks white will young alta amparo boa branca branco campos clara costa cruz dias
  dores filha filho forte leite luz mar neta neto passos paz prazeres ramos rosa santa socorro vale`.split(
    /\s+/,
  ),
);

const RELATIVE = createWordPattern(`
  mother mum mom father dad parents? guardian carer caregiver wife husband partner son daughter sister
  brother grandmother grandfather aunt uncle mae pai genitora? responsavel(?:${SPACE}legal)? tutora?
  cuidadora? acompanhante espos[ao] marido filh[ao] irmao? avo ti[ao]`);

/** The words before a relative's name, as in "her mother, Carla" or "acompanhado por Rui". */
export const RELATIVE_INTRODUCTION_PATTERN = `(?:${RELATIVE}(?:${SPACE}(?:of|d[aeo]))?|accompanied${SPACE}by|acompanhad[ao]${SPACE}(?:por|pel[ao]|d[aeo]))[,:]?${SPACE}\\(?`;

/** For typed text: the capitalised words at its start, with any title before them. */
export const LEADING_NAME =
  /^(?:(?:Mrs?|Ms|Dr?|Dra|Sra?)\. ?)?\p{Lu}[\p{L}'’-]+(?: (?:d[aeo]s? )?\p{Lu}[\p{L}'’-]+){0,6}/u;

function listNameParts(name: string): string[] {
  return foldCharacters(name)
    .split(/[\s\-,.()"“”]+/)
    .filter((part) => part.length > 1 && !NAME_PARTICLES.includes(part));
}

export function hasSeveralNameParts(name: string): boolean {
  return listNameParts(name).length > 1;
}

/** Matches one part of `name`, or several in a row. "Strauss" is a part of "Strauß", and "Ávila" of "D'Ávila". */
export function createNamePartsPattern(name: string): string {
  const spellings = [name, foldName(name), name.replace(/['’]/g, " ")];
  const part = createLiteralPattern(spellings.flatMap(listNameParts));
  return part && `(?:${part})(?:(?:-|${SPACE})${OPTIONAL_PARTICLE}(?:${part}))*`;
}

/** Matches `fullName` and the word after it, which makes it a namesake's if it is capitalised. */
export function createLongerNamePattern(fullName: string): string {
  const name = createLiteralPattern([fullName]);
  return name && `${name}${SPACE}${OPTIONAL_PARTICLE}[a-z]+(?!:)`;
}

export function isCommonWord(typedText: string): boolean {
  return COMMON_WORDS.has(typedText);
}

export function containsPatientName(text: string, patientName: string): boolean {
  const words = foldCharacters(text).split(/[\s,.;:()-]+|'s\b/);
  return listNameParts(patientName).some((part) => words.includes(part));
}
