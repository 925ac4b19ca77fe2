import type { PatientOverview } from "@rubrica/clinical/history";
import type { Patient } from "@rubrica/clinical/patients";
import type { FlashListRef, ListRenderItem } from "@shopify/flash-list";
import { memo, useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { StateCard } from "../../../components/feedback/StateCard";
import { Segments } from "../../../components/fields/Segments";
import { PagedList } from "../../../components/lists/PagedList";
import { spacing } from "../../../theme";
import { MedicinesPanel } from "../../medicines/components/MedicinesPanel";
import { useIsLocalOnlyPatient } from "../../patients/hooks/useLocalPatient";
import type { EntrySelection } from "../hooks/useEntrySelection";
import { useTimeline } from "../hooks/useTimeline";
import type { TimelineSearch } from "../hooks/useTimelineSearch";
import { buildTimelineRows, type TimelineRow } from "../timelineRows";
import { MonthHeading } from "./MonthHeading";
import { PatientSummary } from "./PatientSummary";
import { TimelineEntryRow } from "./TimelineEntryRow";
import { TimelineToolbar } from "./TimelineToolbar";

const MemoizedPatientSummary = memo(PatientSummary);

const SEGMENTS = [
  { value: "timeline", label: "Timeline" },
  { value: "medicines", label: "Medicines" },
] as const;

const EMPTY_HISTORY = (
  <StateCard
    icon="time-outline"
    title="No history yet"
    message="Documents, notes and changes of treatment appear here."
  />
);

const NO_MATCHES = (
  <StateCard
    icon="search-outline"
    title="No matching entries"
    message="Search for a drug, exam, title, tooth or code, or change the filters."
  />
);

type Props = {
  patient: Patient;
  overview: PatientOverview | undefined;
  search: TimelineSearch;
  selection: EntrySelection;
};

/** One virtualised list: the summary is its header, and the chosen segment its content. */
export function PatientRecord({ patient, overview, search, selection }: Props): ReactElement {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [segment, setSegment] = useState<"timeline" | "medicines">("timeline");
  const summaryHeightRef = useRef(0);
  const isLocalOnly = useIsLocalOnlyPatient(patient.id);
  const { entries, query } = useTimeline(patient.id, search.filters);
  const { selectedEntries, toggleEntry, startSelection, deselectVoidEntries } = selection;
  const searchText = search.filters?.q;
  const showsTimeline = segment === "timeline" || search.isOpen;
  const { rows, headingIndices } = useMemo(
    () => buildTimelineRows(showsTimeline ? entries : []),
    [showsTimeline, entries],
  );

  useEffect(() => deselectVoidEntries(entries), [entries, deselectVoidEntries]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.isOpen]);

  const showMedicines = useCallback(() => {
    setSegment("medicines");
    // The list is tall enough to scroll only after the panel is laid out.
    requestAnimationFrame(() =>
      listRef.current?.scrollToOffset({
        offset: summaryHeightRef.current + spacing.lg,
        animated: true,
      }),
    );
  }, []);

  const { applySheetFilters } = search;
  const showDrafts = useCallback(() => applySheetFilters({ status: "draft" }), [applySheetFilters]);

  const renderRow = useCallback<ListRenderItem<TimelineRow>>(
    ({ item, target }) =>
      item.type === "month" ? (
        <MonthHeading label={item.label} isPinned={target === "StickyHeader"} />
      ) : (
        <TimelineEntryRow
          patientId={patient.id}
          entry={item}
          searchText={searchText}
          isSelected={selectedEntries?.some(({ id }) => id === item.id)}
          onToggle={toggleEntry}
        />
      ),
    [patient.id, searchText, selectedEntries, toggleEntry],
  );

  const header = (
    <View style={[styles.section, styles.header]}>
      {!search.isOpen && (
        <>
          <View
            style={styles.section}
            onLayout={(event) => {
              summaryHeightRef.current = event.nativeEvent.layout.height;
            }}
          >
            <MemoizedPatientSummary
              patient={patient}
              overview={overview}
              onShowMedicines={showMedicines}
              onShowDrafts={showDrafts}
            />
          </View>
          {!isLocalOnly && <Segments options={SEGMENTS} value={segment} onChange={setSegment} />}
        </>
      )}
      {(search.isOpen || rows.length > 0) && (
        <TimelineToolbar
          search={search}
          onStartSelection={selectedEntries || isLocalOnly ? undefined : startSelection}
        />
      )}
    </View>
  );

  return (
    <PagedList
      ref={listRef}
      query={query}
      subject="the history"
      data={rows}
      stickyHeaderIndices={headingIndices}
      getItemType={(row) => (row.type === "month" ? "month" : "entry")}
      renderItem={renderRow}
      emptyState={search.filters ? NO_MATCHES : EMPTY_HISTORY}
      ListHeaderComponent={header}
      {...(!showsTimeline && {
        ListEmptyComponent: <MedicinesPanel patient={patient} />,
        onEndReached: undefined,
      })}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { paddingBottom: spacing.sm },
});
