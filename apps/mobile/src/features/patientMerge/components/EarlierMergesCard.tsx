import { useNavigation } from "@react-navigation/native";
import { getDisplayName } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { formatTimestamp } from "../../../utils/zonedTime";
import { useListPatientMergesQuery } from "../api";

type Props = { patientId: string };

export function EarlierMergesCard({ patientId }: Props): ReactElement | null {
  const { t } = useTranslation("patientMerge");
  const navigation = useNavigation<MainNavigation>();
  const language = useLanguage();
  const { utcOffsetMinutes } = useProfessional();
  const { currentData, error, refetch } = useListPatientMergesQuery(patientId);
  const merges = currentData?.items ?? [];
  const [latestMerge] = merges;

  if (!latestMerge) return <RequestErrorCard error={error} onRetry={refetch} />;
  return (
    <Card title={t("earlier.title")}>
      {merges.map(({ id, duplicate, mergedAt }) => (
        <View key={id}>
          <AppText variant="bodyStrong">{getDisplayName(duplicate)}</AppText>
          <AppText variant="secondary">
            {formatTimestamp(mergedAt, utcOffsetMinutes, language)}
          </AppText>
        </View>
      ))}
      <Button
        compact
        variant="outlined"
        icon="arrow-undo-outline"
        label={merges.length > 1 ? t("earlier.undoLatest") : t("undo.title")}
        onPress={() => navigation.navigate("UndoMerge", { patientId, mergeId: latestMerge.id })}
      />
    </Card>
  );
}
