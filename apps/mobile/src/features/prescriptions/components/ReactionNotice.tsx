import { formatShortDate, joinParts } from "@rubrica/clinical/common";
import { formatMedicineName, type Course } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { AlertCard } from "../../../components/AlertCard";

function describeReaction(course: Course): string {
  const date = formatShortDate(course.endDate ?? course.startDate);
  return joinParts([`${formatMedicineName(course)} was stopped on ${date}`, course.stopNote], ": ");
}

type Props = { reactions: Course[] };

/** Recalls adverse reactions, which raise no alert unless they were also recorded as allergies. */
export function ReactionNotice({ reactions }: Props): ReactElement | null {
  if (reactions.length === 0) return null;
  return (
    <AlertCard
      tone="warning"
      title="Earlier adverse reaction"
      message={reactions.map(describeReaction).join("\n")}
    />
  );
}
