import type { Language } from "@rubrica/clinical/common";
import type { DocumentListItem, DocumentStatus } from "@rubrica/clinical/documents";
import { getFixedT } from "i18next";
import type { ReactElement } from "react";
import { useLanguage } from "../../i18n/language";
import { Badge, type BadgeProps } from "../primitives/Badge";

/** Sent and Viewed are close in hue, so they also differ in icon and fill. */
const STATUS_STYLES: Record<DocumentStatus, Omit<BadgeProps, "label">> = {
  draft: { tone: "warning" },
  issued: { tone: "neutral" },
  sent: { tone: "primary", icon: "paper-plane-outline" },
  viewed: { tone: "success", icon: "eye", isSolid: true },
  cancelled: { tone: "danger" },
};

export function getStatusAppearance(status: DocumentStatus, language: Language): BadgeProps {
  return { label: getFixedT(language, "common")(`status.${status}`), ...STATUS_STYLES[status] };
}

/** The badge of a document's row in any list. A problem with its send replaces its status. */
export function getRowBadge(
  { status, sendProblem }: Pick<DocumentListItem, "status" | "sendProblem">,
  language: Language,
): BadgeProps {
  if (!sendProblem) return getStatusAppearance(status, language);
  const label = getFixedT(language, "common")(`sendProblem.${sendProblem}`);
  return { label, tone: "danger", isSolid: true };
}

type Props = { status: DocumentStatus };

export function StatusBadge({ status }: Props): ReactElement {
  return <Badge {...getStatusAppearance(status, useLanguage())} />;
}
