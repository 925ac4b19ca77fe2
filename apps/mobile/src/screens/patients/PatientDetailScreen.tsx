import { useIsFocused, usePreventRemove } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import { getDisplayName } from "@rubrica/clinical/patients";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/buttons/Button";
import { IconButton } from "../../components/buttons/IconButton";
import { LoadStateCard } from "../../components/feedback/LoadStateCard";
import { HeroHeader } from "../../components/layout/HeroHeader";
import { Screen } from "../../components/layout/Screen";
import { Row } from "../../components/primitives/Row";
import { PatientRecord } from "../../features/history/components/PatientRecord";
import { SelectionActions } from "../../features/history/components/SelectionActions";
import { useEntrySelection } from "../../features/history/hooks/useEntrySelection";
import { usePatientOverview } from "../../features/history/hooks/usePatientOverview";
import { useTimelineSearch } from "../../features/history/hooks/useTimelineSearch";
import { useFollowMerge } from "../../features/patientMerge/hooks/useFollowMerge";
import { PatientMenu } from "../../features/patients/components/PatientMenu";
import { formatAgeAndSex, formatBirthDate } from "../../features/patients/patientLabels";
import { useLanguage } from "../../i18n/language";
import { useToday } from "../../store/hooks";
import type { MainScreenProps } from "../../types/navigation";

export function PatientDetailScreen({
  navigation,
  route,
}: MainScreenProps<"PatientDetail">): ReactElement {
  const { t } = useTranslation(["history", "common"]);
  const { patientId } = route.params;
  const language = useLanguage();
  const today = useToday();
  const { patient, overview, query } = usePatientOverview(patientId);
  useFollowMerge(patientId);
  const search = useTimelineSearch();
  const selection = useEntrySelection();
  const isSearchingOrSelecting = search.isOpen || selection.selectedEntries !== null;

  // Going back, by button or gesture, closes the search and then the selection before the screen.
  usePreventRemove(
    useIsFocused() && isSearchingOrSelecting,
    search.isOpen ? search.closeSearch : selection.endSelection,
  );

  // The ticks outlast going back from their letter, and are cleared once it is issued.
  const clearUsedSelection = useEffectEvent(() => {
    const wasIssued = navigation.getState().routes.at(-1)?.name === "SendDocuments";
    if (!wasIssued || selection.selectedEntries === null) return;
    selection.endSelection();
    search.closeSearch();
  });
  useEffect(() => navigation.addListener("state", () => clearUsedSelection()), [navigation]);

  const backButton = (
    <IconButton icon="chevron-back" label={t("common:actions.back")} onPress={navigation.goBack} />
  );

  if (!patient) {
    return (
      <Screen header={<HeroHeader title={t("patient.title")} leading={backButton} />}>
        <LoadStateCard subject={t("common:subjects.patient")} query={query} />
      </Screen>
    );
  }

  const footer = selection.selectedEntries ? (
    <SelectionActions
      patientId={patientId}
      entries={selection.selectedEntries}
      onCancel={selection.endSelection}
    />
  ) : (
    <Row>
      <Button
        variant="tinted"
        label={t("patient.addNote")}
        onPress={() => navigation.navigate("NoteForm", { patientId })}
      />
      <Button
        grow
        label={t("patient.newDocument")}
        onPress={() => navigation.navigate("DocumentWizard", { patientId })}
      />
    </Row>
  );

  return (
    <Screen
      disableScroll
      footer={footer}
      header={
        <HeroHeader
          title={getDisplayName(patient)}
          subtitle={joinParts([
            formatAgeAndSex(patient, today, language),
            formatBirthDate(patient.birthDate, language),
          ])}
          leading={backButton}
          trailing={
            !isSearchingOrSelecting && (
              <PatientMenu patient={patient} canDelete={!overview?.hasIssuedDocuments} />
            )
          }
        />
      }
    >
      <PatientRecord patient={patient} search={search} selection={selection} />
    </Screen>
  );
}
