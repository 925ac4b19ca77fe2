import { expect, test } from "vitest";
import { readSettings } from "./settings";

const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://localhost/rubrica",
  PUBLIC_URL: "https://rubrica.example/",
  APP_SECRET: "x".repeat(32),
  SMTP_URL: "smtp://127.0.0.1:2525",
  MAIL_FROM: "no-reply@rubrica.example",
};

test.each(Object.keys(REQUIRED_SETTINGS))("a missing %s is named", (name) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, [name]: "" })).toThrow(`${name} is not set`);
});

test("PUBLIC_URL loses its trailing slash", () => {
  expect(readSettings(REQUIRED_SETTINGS).publicUrl).toBe("https://rubrica.example");
});

test.each([
  "https://clinic.example/rubrica",
  "https://clinic.example/rubrica/",
  "https://clinic.example?app=rubrica",
  "https://clinic.example/#rubrica",
  "https://user:password@clinic.example",
])("PUBLIC_URL %s is refused", (url) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, PUBLIC_URL: url })).toThrow(
    /PUBLIC_URL is invalid .*no path/,
  );
});

test.each(["UK", "ZZ", "Brazil"])("PHONE_REGION %s is refused", (region) => {
  expect(() => readSettings({ ...REQUIRED_SETTINGS, PHONE_REGION: region })).toThrow(
    "PHONE_REGION is invalid",
  );
});

test("PHONE_REGION is taken in any letter case", () => {
  expect(readSettings({ ...REQUIRED_SETTINGS, PHONE_REGION: "pt " }).phoneRegion).toBe("PT");
});
