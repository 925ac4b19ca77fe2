import type { Patient } from "@rubrica/clinical/patients";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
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
  /** A second way out of the empty state. */
  emptyAction?: { label: string; onPress: () => void };
};

export function PatientList({
  searchText,
  archived,
  onSelect,
  onAdd,
  onShowArchived,
  emptyAction,
}: Props): ReactElement {
  const { t } = useTranslation("patients");
  const isOffline = useIsOffline();
  const { patients, query } = usePatientSearch(searchText, archived);

  function renderEmptyState(): ReactElement {
    if (searchText.trim()) {
      return (
        <StateCard
          icon="search-outline"
          title={t("list.noMatchTitle")}
          message={isOffline ? t("list.offlineSearchHint") : t("list.searchHint")}
          action={
            archived ? undefined : { label: t("list.searchArchived"), onPress: onShowArchived }
          }
        />
      );
    }
    if (archived) {
      return (
        <StateCard
          icon="archive-outline"
          title={t("list.noArchivedTitle")}
          message={t("list.noArchivedMessage")}
        />
      );
    }
    return (
      <StateCard
        icon="people-outline"
        title={t("list.emptyTitle")}
        message={t("list.emptyMessage")}
        action={{ label: t("list.addFirst"), onPress: onAdd }}
        secondaryAction={emptyAction}
      />
    );
  }

  return (
    <PagedList
      query={query}
      subject={t("list.subject")}
      data={patients}
      emptyState={renderEmptyState()}
      renderItem={({ item }) => (
        <PatientRow patient={item} searchText={searchText} onPress={() => onSelect(item)} />
      )}
    />
  );
}
