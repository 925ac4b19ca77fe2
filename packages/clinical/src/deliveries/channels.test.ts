import { describe, expect, test } from "vitest";
import { getDefaultChannels } from "./channels";

describe("getDefaultChannels", () => {
  test("selects the first usable channel before any choice", () => {
    expect(getDefaultChannels(["email", "sms"], null)).toEqual(["email"]);
  });

  test("repeats the last choice", () => {
    expect(getDefaultChannels(["email", "sms"], ["email", "sms"])).toEqual(["email", "sms"]);
  });

  test("falls back when this patient lacks the last channel", () => {
    expect(getDefaultChannels(["sms"], ["email"])).toEqual(["sms"]);
  });

  test("selects nothing for a patient without contacts", () => {
    expect(getDefaultChannels([], ["email"])).toEqual([]);
  });
});
