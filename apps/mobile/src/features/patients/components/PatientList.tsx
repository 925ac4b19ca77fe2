import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { StateCard } from "../../../components/feedback/StateCard";
import { PagedList } from "../../../components/lists/PagedList";
import { useIsOffline } from "../../../store/hooks";
import { usePatientSearch } from "../hooks/usePatientSearch";
import { PatientRow } from "./PatientRow";

type Props = {
  searchText: string;
  archived: boolean;
  onSelect: (patient: Patient) => void;
  onAdd: () => void;
  onShowArchived: () => void;
};

export function PatientList({
  searchText,
  archived,
  onSelect,
  onAdd,
  onShowArchived,
}: Props): ReactElement {
  const isOffline = useIsOffline();
  const { patients, query } = usePatientSearch(searchText, archived);

  function renderEmptyState(): ReactElement {
    if (searchText.trim()) {
      return (
        <StateCard
          icon="search-outline"
          title="No patients found"
          message={
            isOffline
              ? "While you are offline, only patients saved on this phone are searched."
              : "Try part of the name, or the tax ID."
          }
          action={archived ? undefined : { label: "Search archived", onPress: onShowArchived }}
        />
      );
    }
    if (archived) {
      return (
        <StateCard
          icon="archive-outline"
          title="No archived patients"
          message="Patients you archive appear here, with their history."
        />
      );
    }
    return (
      <StateCard
        icon="people-outline"
        title="No patients yet"
        message="A name, birth date and sex are enough to start."
        action={{ label: "Add your first patient", onPress: onAdd }}
      />
    );
  }

  return (
    <PagedList
      query={query}
      subject="patients"
      data={patients}
      emptyState={renderEmptyState()}
      renderItem={({ item }) => <PatientRow patient={item} onPress={() => onSelect(item)} />}
    />
  );
}
