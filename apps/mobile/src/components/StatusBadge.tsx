import type { DocumentStatus } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import type { Tone } from "../theme";
import { Badge } from "./Badge";

export const STATUS_APPEARANCE: Record<DocumentStatus, { label: string; tone: Tone }> = {
  draft: { label: "Draft", tone: "warning" },
  issued: { label: "Issued", tone: "neutral" },
  sent: { label: "Sent", tone: "primary" },
  viewed: { label: "Viewed", tone: "success" },
  cancelled: { label: "Cancelled", tone: "danger" },
};

type Props = { status: DocumentStatus };

export function StatusBadge({ status }: Props): ReactElement {
  return <Badge {...STATUS_APPEARANCE[status]} />;
}
