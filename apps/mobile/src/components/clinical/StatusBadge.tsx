import type { Language } from "@rubrica/clinical/common";
import type { DocumentStatus } from "@rubrica/clinical/documents";
import { getFixedT } from "i18next";
import type { ReactElement } from "react";
import { useLanguage } from "../../i18n/language";
import type { Tone } from "../../theme";
import { Badge } from "../primitives/Badge";

const STATUS_TONES: Record<DocumentStatus, Tone> = {
  draft: "warning",
  issued: "neutral",
  sent: "primary",
  viewed: "success",
  cancelled: "danger",
};

export function getStatusAppearance(
  status: DocumentStatus,
  language: Language,
): { label: string; tone: Tone } {
  return { label: getFixedT(language, "common")(`status.${status}`), tone: STATUS_TONES[status] };
}

type Props = { status: DocumentStatus };

export function StatusBadge({ status }: Props): ReactElement {
  return <Badge {...getStatusAppearance(status, useLanguage())} />;
}
