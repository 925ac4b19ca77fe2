import { foldText, type Language } from "@rubrica/clinical/common";
import { CURRENT_NAMES, OTHER_CITIES, PORTUGUESE_NAMES } from "./timeZonePlaces";

/** `otherCity` is the city that matched, when the zone's own name did not. */
export type TimeZoneMatch = { timeZone: string; otherCity?: string };

export function getCurrentZoneName(timeZone: string): string {
  return CURRENT_NAMES[timeZone] ?? timeZone;
}

export function formatPlace(englishName: string, language: Language): string {
  return language === "en" ? englishName : (PORTUGUESE_NAMES[englishName] ?? englishName);
}

/** "America/Sao_Paulo" becomes "Sao Paulo, America" or "São Paulo, América". */
export function formatTimeZone(timeZone: string, language: Language): string {
  const places = getCurrentZoneName(timeZone).replace(/_/g, " ").split("/").reverse();
  return places.map((place) => formatPlace(place, language)).join(", ");
}

function listZoneNames(timeZone: string): string[] {
  const formerNames = Object.keys(CURRENT_NAMES).filter((name) => CURRENT_NAMES[name] === timeZone);
  return [
    formatTimeZone(timeZone, "en"),
    formatTimeZone(timeZone, "pt-BR"),
    timeZone,
    ...formerNames,
  ];
}

/** Matches either language. Keeps the order, and lists each zone once under its current name. */
export function searchTimeZones(timeZones: string[], searchText: string): TimeZoneMatch[] {
  const foldedSearchText = foldText(searchText.trim());

  function isMatch(name: string): boolean {
    return foldText(name).includes(foldedSearchText);
  }

  return [...new Set(timeZones.map(getCurrentZoneName))].flatMap((timeZone) => {
    if (listZoneNames(timeZone).some(isMatch)) return [{ timeZone }];
    const otherCity = OTHER_CITIES[timeZone]
      ?.split(", ")
      .find((city) => isMatch(city) || isMatch(formatPlace(city, "pt-BR")));
    return otherCity ? [{ timeZone, otherCity }] : [];
  });
}
