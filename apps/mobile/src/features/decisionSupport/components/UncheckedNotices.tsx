import type { ReactElement } from "react";
import { AlertCard } from "../../../components/feedback/AlertCard";

type Props = {
  /** Unrecognised drug names and allergy tags. */
  names: string[];
  /** Tells which of `names` are allergies. */
  allergyTags?: string[];
};

function quoteNames(names: string[]): string {
  return names.map((name) => `“${name}”`).join(", ");
}

export function UncheckedNotices({ names, allergyTags = [] }: Props): ReactElement {
  const allergies = names.filter((name) => allergyTags.includes(name));
  const drugs = names.filter((name) => !allergyTags.includes(name));
  return (
    <>
      {allergies.length > 0 && (
        <AlertCard
          tone="warning"
          title="Allergy not checked"
          message={`Rubrica does not fully recognise ${quoteNames(allergies)}. Compare it with each medicine yourself.`}
        />
      )}
      {drugs.length > 0 && (
        <AlertCard
          tone="warning"
          title="Not checked"
          message={`Rubrica does not fully recognise ${quoteNames(drugs)}. Check for allergies and interactions yourself.`}
        />
      )}
    </>
  );
}
