import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { Card } from "../../../components/primitives/Card";
import { useGetDrugRulesQuery } from "../api";
import { RuleList } from "./RuleList";
import { UncheckedNotices } from "./UncheckedNotices";

type Props = { drugName: string };

export function DrugRuleCards({ drugName }: Props): ReactElement {
  const { t } = useTranslation("decisionSupport");
  const query = useGetDrugRulesQuery(drugName);
  const drug = query.currentData;
  if (!drug) return <LoadStateCard subject={t("rules.subject")} query={query} />;

  return (
    <>
      <StaleDataNotice subject={t("rules.subject")} query={query} />
      {!drug.isFullyRecognised && <UncheckedNotices names={[drugName]} />}
      {drug.ingredients.map((ingredient) => (
        <Card key={ingredient.name} title={ingredient.name} subtitle={ingredient.classLabel}>
          <RuleList title={t("rules.allergies")} rules={ingredient.allergyRules} />
          <RuleList title={t("rules.interactions")} rules={ingredient.interactionRules} />
        </Card>
      ))}
    </>
  );
}
