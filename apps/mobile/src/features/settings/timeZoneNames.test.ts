import { formatTimeZone, searchTimeZones } from "./timeZoneNames";
import { OTHER_CITIES, PORTUGUESE_NAMES } from "./timeZonePlaces";

const TIME_ZONES = Intl.supportedValuesOf("timeZone");

test.each([
  ["Brasília", "America/Sao_Paulo"],
  [" brasilia ", "America/Sao_Paulo"],
  ["São Paulo", "America/Sao_Paulo"],
  ["Kolkata", "Asia/Kolkata"],
  ["Calcutta", "Asia/Kolkata"],
  ["KYIV", "Europe/Kyiv"],
  ["Kiev", "Europe/Kyiv"],
  ["Lisboa", "Europe/Lisbon"],
  ["nova york", "America/New_York"],
  ["Pequim", "Asia/Shanghai"],
])("%j finds %s", (searchText, timeZone) => {
  expect(searchTimeZones(TIME_ZONES, searchText)).toMatchObject([{ timeZone }]);
});

test.each([
  ["en", "Sao Paulo, America"],
  ["pt-BR", "São Paulo, América"],
] as const)("in %s, a zone reads %j", (language, expectedName) => {
  expect(formatTimeZone("America/Sao_Paulo", language)).toBe(expectedName);
});

test("every Portuguese name is that of a listed place", () => {
  const zoneNames = TIME_ZONES.map((timeZone) => formatTimeZone(timeZone, "en"));
  const places = [...zoneNames, ...Object.values(OTHER_CITIES)].flatMap((names) =>
    names.split(", "),
  );
  expect(Object.keys(PORTUGUESE_NAMES).filter((name) => !places.includes(name))).toEqual([]);
});

test("a zone given under both of its names is listed once", () => {
  expect(searchTimeZones(["Asia/Kolkata", "Asia/Calcutta"], "")).toHaveLength(1);
});

test("every listed name denotes the zone that it replaces", () => {
  const resolvedNames = searchTimeZones(TIME_ZONES, "").map(
    ({ timeZone }) => new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone,
  );
  expect(resolvedNames).toEqual(TIME_ZONES);
});
