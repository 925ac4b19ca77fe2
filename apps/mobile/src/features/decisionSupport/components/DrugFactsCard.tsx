import { joinParts } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useGetDrugFactsQuery } from "../api";

const NO_FACTS_TEXT = "No facts available";

type Props = { drugName: string };

export function DrugFactsCard({ drugName }: Props): ReactElement {
  const query = useGetDrugFactsQuery(drugName);
  const { currentData, isFetching } = query;
  const compounds = currentData?.compounds ?? [];
  return (
    <Card title="Ingredient facts" subtitle="From PubChem">
      <StaleDataNotice subject="the facts" query={query} />
      {compounds.length === 0 && <AppText>{isFetching ? "Loading facts…" : NO_FACTS_TEXT}</AppText>}
      {compounds.map(({ name, facts }) => (
        <View key={name}>
          <AppText variant="overline">{name}</AppText>
          {facts ? (
            <>
              <AppText selectable variant="bodyStrong">
                {joinParts([facts.formula, facts.weight && `${facts.weight} g/mol`])}
              </AppText>
              <AppText selectable variant="secondary">
                {joinParts([facts.iupacName, `PubChem CID ${facts.cid}`], "\n")}
              </AppText>
            </>
          ) : (
            <AppText>{NO_FACTS_TEXT}</AppText>
          )}
        </View>
      ))}
    </Card>
  );
}
