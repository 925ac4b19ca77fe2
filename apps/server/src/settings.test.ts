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

test("forwarded addresses are not trusted by default", () => {
  expect(readSettings(REQUIRED_SETTINGS).trustProxy).toBe(false);
});
