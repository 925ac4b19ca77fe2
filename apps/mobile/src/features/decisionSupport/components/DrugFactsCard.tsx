import { joinParts, type Language } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { StaleDataNotice } from "../../../components/feedback/StaleDataNotice";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { useGetDrugFactsQuery } from "../api";

/** `weight` stays text, so that it keeps PubChem's significant digits. */
function formatWeight(weight: string, language: Language): string {
  return language === "pt-BR" ? weight.replace(".", ",") : weight;
}

type Props = { drugName: string };

export function DrugFactsCard({ drugName }: Props): ReactElement {
  const { t } = useTranslation("decisionSupport");
  const language = useLanguage();
  const query = useGetDrugFactsQuery(drugName);
  const { currentData, isFetching } = query;
  const compounds = currentData?.compounds ?? [];
  const hasFailed = !currentData && !isFetching && query.error !== undefined;
  return (
    <Card title={t("facts.title")} subtitle={t("facts.source")}>
      <StaleDataNotice subject={t("facts.subject")} query={query} />
      {hasFailed && <RequestErrorCard error={query.error} onRetry={query.refetch} />}
      {compounds.length === 0 && !hasFailed && (
        <AppText>{isFetching ? t("facts.loading") : t("facts.none")}</AppText>
      )}
      {compounds.map(({ name, facts }) => (
        <View key={name}>
          <AppText variant="overline">{name}</AppText>
          {facts ? (
            <>
              <AppText selectable variant="bodyStrong">
                {joinParts([
                  facts.formula,
                  facts.weight &&
                    t("facts.weight", { weight: formatWeight(facts.weight, language) }),
                ])}
              </AppText>
              <AppText selectable variant="secondary">
                {joinParts([facts.iupacName, t("facts.compoundId", { cid: facts.cid })], "\n")}
              </AppText>
            </>
          ) : (
            <AppText>{t("facts.none")}</AppText>
          )}
        </View>
      ))}
    </Card>
  );
}
