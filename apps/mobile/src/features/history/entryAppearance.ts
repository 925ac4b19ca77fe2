import type { Language } from "@rubrica/clinical/common";
import {
  buildExcerpt,
  describeAmendment,
  isDocumentEntry,
  isEnteredInError,
  isPrivateEntry,
  isVoidEntry,
  matchesTextSearch,
  parseTextSearch,
  type ExcerptPart,
  type HistoryEntry,
} from "@rubrica/clinical/history";
import { getFixedT } from "i18next";
import { getRowBadge } from "../../components/clinical/StatusBadge";
import type { BadgeProps } from "../../components/primitives/Badge";
import type { IconName } from "../../components/primitives/Icon";
import type { Tone } from "../../theme";

type EntryIcon = { icon: IconName; tone: Tone };

const ENTRY_ICONS = {
  prescription: { icon: "medkit-outline", tone: "primary" },
  exam: { icon: "flask-outline", tone: "primary" },
  certificate: { icon: "ribbon-outline", tone: "primary" },
  other: { icon: "document-text-outline", tone: "primary" },
  visit: { icon: "clipboard-outline", tone: "neutral" },
  call: { icon: "call-outline", tone: "neutral" },
  procedure: { icon: "bandage-outline", tone: "neutral" },
  answer: { icon: "return-down-back-outline", tone: "neutral" },
  condition: { icon: "fitness-outline", tone: "neutral" },
  measurement: { icon: "pulse-outline", tone: "neutral" },
  allergy: { icon: "alert-circle-outline", tone: "danger" },
  stopped: { icon: "stop-circle-outline", tone: "warning" },
  resumed: { icon: "arrow-undo-outline", tone: "neutral" },
  reaction: { icon: "alert-circle-outline", tone: "warning" },
  "reaction-removed": { icon: "arrow-undo-outline", tone: "neutral" },
  outside: { icon: "medkit-outline", tone: "neutral" },
  past: { icon: "time-outline", tone: "neutral" },
  removed: { icon: "remove-circle-outline", tone: "neutral" },
  attachment: { icon: "attach-outline", tone: "neutral" },
  reply: { icon: "chatbubble-ellipses-outline", tone: "neutral" },
  tooth: { icon: "close-circle-outline", tone: "neutral" },
  plan: { icon: "archive-outline", tone: "neutral" },
  death: { icon: "flower-outline", tone: "neutral" },
  unknown: { icon: "ellipse-outline", tone: "neutral" },
} satisfies Record<string, EntryIcon>;

export function getEntryIcon(entry: HistoryEntry): EntryIcon {
  if (entry.type === "note") return ENTRY_ICONS[entry.category];
  return ENTRY_ICONS[entry.type === "medicine" ? entry.action : entry.type];
}

export function getEntryBadge(entry: HistoryEntry, language: Language): BadgeProps | null {
  if (isDocumentEntry(entry)) return getRowBadge(entry, language);
  if (isPrivateEntry(entry)) {
    return { label: getFixedT(language, "conditions")("fields.private"), tone: "warning" };
  }
  if (entry.type === "reply" && !isVoidEntry(entry)) {
    return { label: getFixedT(language, "replies")("sender.unconfirmed"), tone: "warning" };
  }
  return ["note", "reply", "death"].includes(entry.type) && isVoidEntry(entry)
    ? { label: getFixedT(language, "history")("timeline.inError"), tone: "danger" }
    : null;
}

function buildLabelledExcerpt(label: string, text: string, searchText: string): ExcerptPart[] {
  return [{ text: `${label}: `, isHit: false }, ...buildExcerpt(text, searchText)];
}

/**
 * What happened to the entry later: its cancellation, or a note's latest amendment. An earlier
 * addendum that matches `searchText` comes first, unless the note was entered in error.
 */
export function buildRemarkExcerpt(
  entry: HistoryEntry,
  language: Language,
  searchText = "",
): ExcerptPart[] {
  const t = getFixedT(language, "history");
  if (isDocumentEntry(entry) && entry.cancelReason) {
    return buildLabelledExcerpt(t("remarks.cancellation"), entry.cancelReason, searchText);
  }
  if (entry.type === "condition" && isVoidEntry(entry)) {
    return buildExcerpt(getFixedT(language, "conditions")("removal.remark"));
  }
  if (entry.type === "reply" && isVoidEntry(entry)) {
    return buildExcerpt(getFixedT(language, "replies")("notices.struckRemark"));
  }
  if (entry.type !== "note") return [];

  const matchingAddendum =
    searchText && !isEnteredInError(entry)
      ? entry.amendments.find(({ text }) => matchesTextSearch(text, parseTextSearch(searchText)))
      : undefined;
  const amendment = matchingAddendum ?? entry.amendments.at(-1);
  if (!amendment) return [];
  const text = describeAmendment(amendment, language);
  return buildLabelledExcerpt(t(`remarks.${amendment.kind}`), text, searchText);
}
