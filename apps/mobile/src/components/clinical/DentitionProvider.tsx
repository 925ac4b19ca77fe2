import { isYoungerThan, type CalendarDate } from "@rubrica/clinical/common";
import { createContext, type ReactElement, type ReactNode } from "react";

export type Dentition = "adult" | "child";

/** Most children have lost their last primary tooth by this age. */
const ADULT_DENTITION_AGE = 12;

export const DentitionContext = createContext<Dentition>("adult");

type Props = { birthDate: CalendarDate; today: CalendarDate; children: ReactNode };

/** Makes each tooth chart below it open on the teeth of a patient with `birthDate`. */
export function DentitionProvider({ birthDate, today, children }: Props): ReactElement {
  const isChild = isYoungerThan(ADULT_DENTITION_AGE, birthDate, today);
  return <DentitionContext value={isChild ? "child" : "adult"}>{children}</DentitionContext>;
}
