import { getDisplayName } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AlertCard } from "../../components/feedback/AlertCard";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { StaleDataNotice } from "../../components/feedback/StaleDataNotice";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { AnsweredRequestRow } from "../../features/answers/components/AnsweredRequestRow";
import { useGetValuesEntryQuery } from "../../features/measurements/api";
import { ValuesCard } from "../../features/measurements/components/ValuesCard";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { buildValuesEntry } from "../../features/sync/kinds/measurement";
import { useLanguage } from "../../i18n/language";
import { useUnsyncedItems } from "../../store/outboxHooks";
import type { MainScreenProps } from "../../types/navigation";

export function ValuesDetailScreen({ route }: MainScreenProps<"ValuesDetail">): ReactElement {
  const { t } = useTranslation("measurements");
  const language = useLanguage();
  const { patientId, entryId } = route.params;
  const { patient } = usePatient(patientId);
  const item = useUnsyncedItems("measurement").find(({ id }) => id === entryId);
  const query = useGetValuesEntryQuery({ patientId, entryId }, { skip: item !== undefined });
  const entry = item ? buildValuesEntry(item, item.content.date, language) : query.currentData;

  return (
    <Screen
      header={
        <ScreenHeader title={t("detail.title")} subtitle={patient && getDisplayName(patient)} />
      }
    >
      <StaleDataNotice subject={t("detail.subject")} query={query} />
      {entry ? (
        <ValuesCard patientId={patientId} entry={entry} canStrike={!item} />
      ) : (
        <LoadStateCard subject={t("detail.subject")} query={query} />
      )}
      <AnsweredRequestRow entry={entry} />
      {item && (
        <AlertCard
          tone="neutral"
          title={t("detail.unsyncedTitle")}
          message={t("detail.unsyncedMessage")}
        />
      )}
    </Screen>
  );
}
