import { describe, expect, test } from "vitest";
import { getDefaultChannels, getNextLastChannels, listUnusableDeliveries } from "./channels";
import type { Delivery } from "./delivery";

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

describe("getNextLastChannels", () => {
  test("remembers a choice between channels", () => {
    expect(getNextLastChannels(["email", "sms"], ["sms"], ["email"])).toEqual(["sms"]);
  });

  test("keeps the last choice after a send on a patient's only channel", () => {
    expect(getNextLastChannels(["sms"], ["sms"], ["email"])).toEqual(["email"]);
  });

  test("forgets a choice not to send after a send on a patient's only channel", () => {
    expect(getNextLastChannels(["sms"], ["sms"], [])).toBeNull();
  });
});

describe("listUnusableDeliveries", () => {
  const failedEmail: Delivery = {
    id: "email",
    documentId: "document",
    documentCount: 1,
    channel: "email",
    destination: "ana@example.test",
    status: "failed",
    failureReason: "refused",
    error: "550",
    linkStatus: "active",
    createdAt: "2027-01-07T10:00:00.000Z",
    openedAt: null,
  };
  const sharedLink: Delivery = {
    ...failedEmail,
    id: "share",
    channel: "share",
    destination: "",
    status: "shared",
    failureReason: null,
    error: null,
    createdAt: "2027-01-07T11:00:00.000Z",
  };

  test("keeps a failure after a link is shared", () => {
    expect(listUnusableDeliveries([failedEmail, sharedLink])).toEqual([failedEmail]);
  });

  test("drops a failure once the shared link is opened", () => {
    const openedLink = { ...sharedLink, openedAt: "2027-01-07T12:00:00.000Z" };
    expect(listUnusableDeliveries([failedEmail, openedLink])).toEqual([]);
  });

  test("leaves out a revoked shared link", () => {
    expect(listUnusableDeliveries([{ ...sharedLink, linkStatus: "revoked" }])).toEqual([]);
  });

  test("lists a locked shared link", () => {
    const lockedLink: Delivery = { ...sharedLink, linkStatus: "locked" };
    expect(listUnusableDeliveries([lockedLink])).toEqual([lockedLink]);
  });
});
