import { foldText } from "@rubrica/clinical/common";

/** `Intl` lists these zones under the names that IANA has since replaced. */
const CURRENT_NAMES: Record<string, string> = {
  "Africa/Asmera": "Africa/Asmara",
  "America/Buenos_Aires": "America/Argentina/Buenos_Aires",
  "America/Catamarca": "America/Argentina/Catamarca",
  "America/Coral_Harbour": "America/Atikokan",
  "America/Cordoba": "America/Argentina/Cordoba",
  "America/Godthab": "America/Nuuk",
  "America/Indianapolis": "America/Indiana/Indianapolis",
  "America/Jujuy": "America/Argentina/Jujuy",
  "America/Louisville": "America/Kentucky/Louisville",
  "America/Mendoza": "America/Argentina/Mendoza",
  "Asia/Calcutta": "Asia/Kolkata",
  "Asia/Katmandu": "Asia/Kathmandu",
  "Asia/Rangoon": "Asia/Yangon",
  "Asia/Saigon": "Asia/Ho_Chi_Minh",
  "Atlantic/Faeroe": "Atlantic/Faroe",
  "Europe/Kiev": "Europe/Kyiv",
  "Pacific/Enderbury": "Pacific/Kanton",
  "Pacific/Ponape": "Pacific/Pohnpei",
  "Pacific/Truk": "Pacific/Chuuk",
};

/** Capitals and large cities that no zone is named after. */
const OTHER_CITIES: Record<string, string> = {
  "Africa/Casablanca": "Rabat",
  "Africa/Johannesburg": "Cape Town, Pretoria",
  "Africa/Lagos": "Abuja",
  "America/Araguaina": "Palmas",
  "America/Bahia": "Salvador",
  "America/Belem": "Macapá",
  "America/Chicago": "Dallas, Houston",
  "America/Fortaleza": "João Pessoa, Natal, São Luís, Teresina",
  "America/Guayaquil": "Quito",
  "America/Los_Angeles": "San Francisco, Seattle",
  "America/Maceio": "Aracaju",
  "America/New_York": "Boston, Miami, Washington",
  "America/Sao_Paulo":
    "Belo Horizonte, Brasília, Curitiba, Florianópolis, Goiânia, Porto Alegre, Rio de Janeiro, Vitória",
  "America/Toronto": "Montreal, Ottawa",
  "Asia/Bangkok": "Hanoi",
  "Asia/Dubai": "Abu Dhabi",
  "Asia/Karachi": "Islamabad, Lahore",
  "Asia/Kolkata": "Bengaluru, Chennai, Mumbai, New Delhi",
  "Asia/Shanghai": "Beijing",
  "Atlantic/Cape_Verde": "Praia",
  "Australia/Sydney": "Canberra",
  "Europe/Istanbul": "Ankara",
  "Europe/Lisbon": "Lisboa, Porto",
  "Europe/Madrid": "Barcelona",
  "Europe/Zurich": "Bern, Geneva",
  "Pacific/Auckland": "Wellington",
};

/** `otherCity` is the city that matched, when the zone's own name did not. */
export type TimeZoneMatch = { timeZone: string; otherCity?: string };

export function getCurrentZoneName(timeZone: string): string {
  return CURRENT_NAMES[timeZone] ?? timeZone;
}

/** "America/Sao_Paulo" becomes "Sao Paulo, America". */
export function formatTimeZone(timeZone: string): string {
  return getCurrentZoneName(timeZone).replace(/_/g, " ").split("/").reverse().join(", ");
}

function listZoneNames(timeZone: string): string[] {
  const formerNames = Object.keys(CURRENT_NAMES).filter((name) => CURRENT_NAMES[name] === timeZone);
  return [formatTimeZone(timeZone), timeZone, ...formerNames];
}

/** Keeps the order of `timeZones`, and lists each zone once under its current name. */
export function searchTimeZones(timeZones: string[], searchText: string): TimeZoneMatch[] {
  const foldedSearchText = foldText(searchText.trim());

  function isMatch(name: string): boolean {
    return foldText(name).includes(foldedSearchText);
  }

  return [...new Set(timeZones.map(getCurrentZoneName))].flatMap((timeZone) => {
    if (listZoneNames(timeZone).some(isMatch)) return [{ timeZone }];
    const otherCity = OTHER_CITIES[timeZone]?.split(", ").find(isMatch);
    return otherCity ? [{ timeZone, otherCity }] : [];
  });
}
