import { useNavigation } from "@react-navigation/native";
import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StateCard } from "../../../components/feedback/StateCard";
import { PagedList } from "../../../components/lists/PagedList";
import { AppText } from "../../../components/primitives/AppText";
import { useUnsyncedItems } from "../../../store/outboxHooks";
import { spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { PatientRow } from "../../patients/components/PatientRow";
import { usePatientSearch } from "../../patients/hooks/usePatientSearch";
import { useLikelyDuplicates } from "../hooks/useLikelyDuplicates";
import { EarlierMergesCard } from "./EarlierMergesCard";

type Props = { patient: Patient; searchText: string; archived: boolean };

/** The records that `patient` can be merged with. The likely ones lead until a search begins. */
export function DuplicateList({ patient, searchText, archived }: Props): ReactElement {
  const { t } = useTranslation(["patientMerge", "patients"]);
  const navigation = useNavigation<MainNavigation>();
  const { patients, query } = usePatientSearch(searchText, archived);
  const localOnlyItems = useUnsyncedItems("patient").filter((item) => item.baseRevision === null);
  const likelyDuplicates = useLikelyDuplicates(patient);

  const isFiltered = searchText.trim() !== "" || archived;
  const suggestions = isFiltered ? [] : likelyDuplicates;
  const hiddenIds = [patient, ...suggestions, ...localOnlyItems].map(({ id }) => id);
  const otherPatients = patients.filter(({ id }) => !hiddenIds.includes(id));

  function renderRow(other: Patient): ReactElement {
    const params = { keptId: patient.id, duplicateId: other.id };
    return (
      <PatientRow
        patient={other}
        searchText={searchText}
        onPress={() => navigation.navigate("MergePatients", params)}
      />
    );
  }

  function renderHeading(title: string): ReactElement {
    return (
      <AppText variant="overline" role="heading">
        {title}
      </AppText>
    );
  }

  const header = (
    <View style={styles.header}>
      <EarlierMergesCard patientId={patient.id} />
      {suggestions.length > 0 && renderHeading(t("choose.likely"))}
      {suggestions.map((other) => (
        <View key={other.id}>{renderRow(other)}</View>
      ))}
      {otherPatients.length > 0 &&
        renderHeading(suggestions.length > 0 ? t("choose.others") : t("choose.prompt"))}
    </View>
  );

  const emptyState = (
    <StateCard
      icon="search-outline"
      title={t("choose.emptyTitle")}
      message={t("choose.emptyMessage")}
    />
  );

  return (
    <PagedList
      query={query}
      subject={t("patients:list.subject")}
      data={otherPatients}
      ListHeaderComponent={isFiltered ? null : header}
      emptyState={suggestions.length > 0 ? <View /> : emptyState}
      renderItem={({ item }) => renderRow(item)}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, paddingBottom: spacing.sm } });
