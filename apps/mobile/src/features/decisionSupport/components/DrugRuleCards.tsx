import type { ReactElement } from "react";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { Card } from "../../../components/primitives/Card";
import { useGetDrugRulesQuery } from "../api";
import { RuleList } from "./RuleList";
import { UncheckedNotices } from "./UncheckedNotices";

type Props = { drugName: string };

export function DrugRuleCards({ drugName }: Props): ReactElement {
  const query = useGetDrugRulesQuery(drugName);
  const drug = query.currentData;
  if (!drug) return <LoadStateCard subject="the rules" query={query} />;

  return (
    <>
      <StaleDataNotice subject="the rules" query={query} />
      {!drug.isFullyRecognised && <UncheckedNotices names={[drugName]} />}
      {drug.ingredients.map((ingredient) => (
        <Card key={ingredient.name} title={ingredient.name} subtitle={ingredient.classLabel}>
          <RuleList title="Allergies that alert" rules={ingredient.allergyRules} />
          <RuleList title="Interactions" rules={ingredient.interactionRules} />
        </Card>
      ))}
    </>
  );
}
