import {
  findPhoneNumbersInText,
  parsePhoneNumberFromString,
  type CountryCode,
} from "libphonenumber-js/max";
import {
  emailSchema,
  INVALID_PHONE_MESSAGE,
  MAX_FIELD_LENGTH,
  normalizePhone,
  type Localized,
} from "../common";
import { isRoundedNumber, removeZeroDecimals } from "./cells";
import {
  formatCellWarning,
  readText,
  ROUNDED_NUMBER_CAUSE,
  type OptionalReading,
  type Reading,
} from "./readings";

type Candidate = { text: string; reading: Reading<string> };
export type PhoneContext = { phoneRegion: string; areaCode: string };

const PHONE_SEPARATOR = /[/;,|\n]| (?:ou|or|e|and) /i;
// "(0xx11)" leaves room for a Brazilian carrier's code.
const CARRIER_PLACEHOLDER = /\b0 ?xx ?/gi;
/** A number with more digits has its area code already. */
const MAX_LOCAL_DIGIT_COUNT = 9;
/** Enough for four numbers. The search for a number tries each group. */
const MAX_DIGIT_GROUP_COUNT = 20;

const SECOND_CONTACT_CAUSE: Localized = {
  en: "A record holds only one.",
  "pt-BR": "O cadastro guarda apenas um.",
};

/** Keeps the first valid one of `candidates`, and warns of every other. */
function chooseContact(
  field: "email" | "phone",
  candidates: Candidate[],
): OptionalReading<string | null> {
  const value = candidates.find(({ reading }) => reading.value)?.reading.value ?? null;
  const warnings = candidates
    .filter(({ reading }) => reading.value !== value)
    .map(({ text, reading }) =>
      formatCellWarning(field, text, reading.cause ?? SECOND_CONTACT_CAUSE),
    );
  return { value, warnings };
}

/** Splits "a@example.com; b@example.com". A space inside one address must not shorten it. */
function splitEmails(text: string): string[] {
  if (text.length > MAX_FIELD_LENGTH) return [text];
  const addresses = text
    .replace(/^[^<@]*<([^>]*)>$|^mailto:/i, "$1")
    .split(/[\s;,/|]+(?:(?:ou|or|e|and) )?/)
    .filter(Boolean);
  return addresses.every((address) => address.includes("@")) ? addresses : [text];
}

export function readEmails(texts: string[]): OptionalReading<string | null> {
  const candidates = texts
    .flatMap(splitEmails)
    .map((text) => ({ text, reading: readText(text, emailSchema) }));
  return chooseContact("email", candidates);
}

function readPhone(text: string, { phoneRegion, areaCode }: PhoneContext): Candidate {
  const isLocal = text.replace(/\D/g, "").length <= MAX_LOCAL_DIGIT_COUNT;
  const value = normalizePhone(isLocal && areaCode ? `${areaCode} ${text}` : text, phoneRegion);
  return { text, reading: value ? { value } : { cause: INVALID_PHONE_MESSAGE } };
}

function listPhoneCandidates(cellText: string, context: PhoneContext): Candidate[] {
  const text = removeZeroDecimals(cellText).replace(CARRIER_PLACEHOLDER, "");
  if (text.length > MAX_FIELD_LENGTH || text.split(/\d+/).length > MAX_DIGIT_GROUP_COUNT) {
    return [{ text, reading: { cause: INVALID_PHONE_MESSAGE } }];
  }
  if (isRoundedNumber(text)) return [{ text, reading: { cause: ROUNDED_NUMBER_CAUSE } }];

  const candidates = text
    .split(PHONE_SEPARATOR)
    .filter((part) => /\d/.test(part))
    .map((part) => readPhone(part.trim(), context));
  if (candidates.some(({ reading }) => reading.value)) return candidates;

  // The separator was part of the number, as in "11/98765-4321", or it was only a space.
  const matches = findPhoneNumbersInText(text, context.phoneRegion as CountryCode);
  if (matches.length === 0) return [readPhone(text, context)];
  return matches.map(({ number, startsAt, endsAt }) => ({
    text: text.slice(startsAt, endsAt),
    reading: { value: number.number },
  }));
}

function isMobile({ reading }: Candidate): boolean {
  return parsePhoneNumberFromString(reading.value ?? "")?.getType() === "MOBILE";
}

/** Prefers a mobile number, as messages go to it. */
export function readPhones(texts: string[], context: PhoneContext): OptionalReading<string | null> {
  const candidates = texts
    .flatMap((text) => listPhoneCandidates(text, context))
    .sort((first, second) => Number(isMobile(second)) - Number(isMobile(first)));
  return chooseContact("phone", candidates);
}
