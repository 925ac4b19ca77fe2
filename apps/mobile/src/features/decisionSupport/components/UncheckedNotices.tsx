import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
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
  const { t } = useTranslation("decisionSupport");
  const allergies = names.filter((name) => allergyTags.includes(name));
  const drugs = names.filter((name) => !allergyTags.includes(name));
  return (
    <>
      {allergies.length > 0 && (
        <AlertCard
          tone="warning"
          title={t("unchecked.allergyTitle")}
          message={t("unchecked.allergyMessage", { names: quoteNames(allergies) })}
        />
      )}
      {drugs.length > 0 && (
        <AlertCard
          tone="warning"
          title={t("unchecked.drugTitle")}
          message={t("unchecked.drugMessage", { names: quoteNames(drugs) })}
        />
      )}
    </>
  );
}
