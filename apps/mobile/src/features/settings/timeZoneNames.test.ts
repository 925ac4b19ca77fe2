import { searchTimeZones } from "./timeZoneNames";

const TIME_ZONES = Intl.supportedValuesOf("timeZone");

test.each([
  ["Brasília", "America/Sao_Paulo"],
  [" brasilia ", "America/Sao_Paulo"],
  ["São Paulo", "America/Sao_Paulo"],
  ["Kolkata", "Asia/Kolkata"],
  ["Calcutta", "Asia/Kolkata"],
  ["KYIV", "Europe/Kyiv"],
  ["Kiev", "Europe/Kyiv"],
])("%j finds %s", (searchText, timeZone) => {
  expect(searchTimeZones(TIME_ZONES, searchText)).toMatchObject([{ timeZone }]);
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
