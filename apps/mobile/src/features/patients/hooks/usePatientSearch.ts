import { MAX_FIELD_LENGTH } from "@rubrica/clinical/common";
import {
  foldPatientNames,
  matchesPatientSearch,
  parsePatientSearch,
  type Patient,
} from "@rubrica/clinical/patients";
import { useRemainingPages } from "../../../api/useRemainingPages";
import type { PagedQuery } from "../../../components/lists/PagedList";
import { useAppSelector, useIsOffline, useProfessional } from "../../../store/hooks";
import { selectKeptPatientIds } from "../../../store/mergedPatients";
import { useUnsyncedItems } from "../../../store/outboxHooks";
import { mergeRows } from "../../../utils/mergeRows";
import { useListPatientsInfiniteQuery, useListRecentPatientsQuery } from "../api";
import { toUnsyncedPatient } from "../localPatients";

type PatientSearchResult = {
  patients: Patient[];
  query: PagedQuery;
};

function toQueryText(searchText: string): string {
  return searchText.trim().slice(0, MAX_FIELD_LENGTH);
}

function sortByName(patients: Patient[]): Patient[] {
  return patients
    .map((patient) => ({ patient, sortKey: foldPatientNames(patient) }))
    .sort((first, second) => first.sortKey.localeCompare(second.sortKey))
    .map(({ patient }) => patient);
}

/** One copy of each patient: the unsynced edit, else the newest revision. */
function mergePatients(listed: Patient[], recent: Patient[], unsynced: Patient[]): Patient[] {
  const changes = [...recent, ...unsynced].map((row) => ({ id: row.id, row }));
  return mergeRows(listed, changes, {
    chooseRow: (listedRow, row) =>
      row && (unsynced.includes(row) || row.revision > listedRow.revision) ? row : listedRow,
    sortRows: sortByName,
  });
}

/** Server results plus unsynced patients. Offline, it searches the cached and recently opened ones. */
export function usePatientSearch(searchText: string, archived = false): PatientSearchResult {
  const isOffline = useIsOffline();
  const professionalId = useProfessional().id;
  const keptPatientIds = useAppSelector(selectKeptPatientIds);
  // An unsynced edit must not bring a merged duplicate back into the list.
  const unsyncedItems = useUnsyncedItems("patient").filter(({ id }) => !(id in keptPatientIds));
  const queryText = toQueryText(searchText);
  const query = useListPatientsInfiniteQuery({ q: isOffline ? "" : queryText, archived });
  const recentPatients = useListRecentPatientsQuery(undefined, { skip: !isOffline }).currentData;

  const { currentData } = query;
  useRemainingPages(query, isOffline && queryText !== "");

  const listedPatients = currentData?.pages.flatMap((page) => page.items) ?? [];
  const unsyncedPatients = unsyncedItems.map((item) =>
    toUnsyncedPatient(
      item,
      professionalId,
      listedPatients.find(({ id }) => id === item.id),
    ),
  );
  // Reusing `queryText` from above the hooks would keep the React Compiler from memoising the merge.
  const search = parsePatientSearch(toQueryText(searchText));
  const patients =
    isOffline || unsyncedPatients.length > 0
      ? mergePatients(listedPatients, recentPatients ?? [], unsyncedPatients).filter(
          (patient) => patient.archived === archived && matchesPatientSearch(patient, search),
        )
      : listedPatients;

  // Offline, reaching the end of the cached pages is expected, and the banner already explains it.
  return { patients, query: isOffline && currentData ? { ...query, error: undefined } : query };
}
