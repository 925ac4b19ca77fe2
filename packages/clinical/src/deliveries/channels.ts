import { formatPhone, type Language } from "../common";
import type { Channel, Delivery } from "./delivery";

export const MAX_RESENDS_PER_DAY = 5;
export const MAX_WRONG_ANSWER_COUNT = 5;

export const CHANNEL_LABELS: Record<Delivery["channel"], string> = {
  email: "E-mail",
  sms: "SMS",
  share: "Link",
};

const PROBLEM_MESSAGES = {
  missing_email: {
    en: "This patient has no e-mail address.",
    "pt-BR": "Este paciente não tem e-mail cadastrado.",
  },
  missing_phone: {
    en: "This patient has no phone number.",
    "pt-BR": "Este paciente não tem telefone cadastrado.",
  },
  sms_unavailable: {
    en: "SMS is unavailable: it has not been set up for your clinic.",
    "pt-BR": "O SMS está indisponível: não foi configurado para sua clínica.",
  },
};
export type ChannelProblem = keyof typeof PROBLEM_MESSAGES;

export function describeChannelProblem(problem: ChannelProblem, language: Language): string {
  return PROBLEM_MESSAGES[problem][language];
}

type Contacts = { email: string | null; phone: string | null };

export type ChannelTarget =
  | { channel: Channel; destination: string; problem: null }
  | { channel: Channel; destination: null; problem: ChannelProblem };

/** Where `channel` sends to, or why it cannot be used. */
export function resolveChannelTarget(
  channel: Channel,
  contacts: Contacts,
  isSmsAvailable: boolean,
): ChannelTarget {
  if (channel === "sms" && !isSmsAvailable) {
    return { channel, destination: null, problem: "sms_unavailable" };
  }
  const destination = channel === "email" ? contacts.email : contacts.phone;
  if (destination) return { channel, destination, problem: null };
  const problem = channel === "email" ? "missing_email" : "missing_phone";
  return { channel, destination: null, problem };
}

/** The usable part of the last choice, or else the first usable channel. */
export function getDefaultChannels(
  usableChannels: Channel[],
  lastChannels: Channel[] | null,
): Channel[] {
  const rememberedChannels = usableChannels.filter((channel) => lastChannels?.includes(channel));
  return rememberedChannels.length > 0 ? rememberedChannels : usableChannels.slice(0, 1);
}

/** What to remember after a send. A patient's only channel is no choice, but it ends a "none". */
export function getNextLastChannels(
  usableChannels: Channel[],
  sentChannels: Channel[],
  lastChannels: Channel[] | null,
): Channel[] | null {
  if (usableChannels.length > 1) return sentChannels;
  return lastChannels?.length ? lastChannels : null;
}

export function formatDestination(channel: Delivery["channel"], destination: string): string {
  return channel === "sms" ? formatPhone(destination) : destination;
}

/**
 * The deliveries of the latest send that the patient cannot open. `deliveries` is oldest first.
 * A shared link makes up for them only once it is opened, and is itself listed only when locked.
 */
export function listUnusableDeliveries(deliveries: Delivery[]): Delivery[] {
  const latestDelivery = deliveries.at(-1);
  if (latestDelivery?.channel === "share" && latestDelivery.linkStatus === "locked")
    return [latestDelivery];

  const sentDeliveries = deliveries.filter(({ channel }) => channel !== "share");
  const latestSendTime = sentDeliveries.at(-1)?.createdAt ?? "";
  const isSharedLinkOpened = deliveries.some(
    ({ channel, linkStatus, openedAt }) =>
      channel === "share" && linkStatus === "active" && openedAt && openedAt >= latestSendTime,
  );
  if (isSharedLinkOpened) return [];
  return sentDeliveries.filter(
    ({ createdAt, status, linkStatus }) =>
      createdAt === latestSendTime && (status === "failed" || linkStatus !== "active"),
  );
}
