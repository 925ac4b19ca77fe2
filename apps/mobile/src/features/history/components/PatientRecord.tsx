import type { Patient } from "@rubrica/clinical/patients";
import type { FlashListRef, ListRenderItemInfo } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StateCard } from "../../../components/feedback/StateCard";
import { Segments } from "../../../components/fields/Segments";
import { PagedList } from "../../../components/lists/PagedList";
import { useFirstPaintRowLimit } from "../../../components/lists/useFirstPaintRowLimit";
import { useLanguage } from "../../../i18n/language";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { spacing } from "../../../theme";
import type { EntrySelection } from "../hooks/useEntrySelection";
import { useSegmentOptions, type Segment } from "../hooks/useSegmentOptions";
import { useTimeline } from "../hooks/useTimeline";
import type { TimelineSearch } from "../hooks/useTimelineSearch";
import { buildTimelineRows, type TimelineRow } from "../timelineRows";
import { MonthHeading } from "./MonthHeading";
import { PatientSummary } from "./PatientSummary";
import { SegmentPanel } from "./SegmentPanel";
import { TimelineEntryRow } from "./TimelineEntryRow";
import { TimelineToolbar } from "./TimelineToolbar";

type Props = {
  patient: Patient;
  search: TimelineSearch;
  selection: EntrySelection;
};

/** One virtualised list: the summary is its header, and the chosen segment its content. */
export function PatientRecord({ patient, search, selection }: Props): ReactElement {
  const { t } = useTranslation("history");
  const language = useLanguage();
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [segment, setSegment] = useState<Segment>("timeline");
  const [seriesKey, setSeriesKey] = useState<string | null>(null);
  const summaryHeightRef = useRef(0);
  const isLocalOnly = useIsLocalOnlyPatient(patient.id);
  const { entries, query } = useTimeline(patient.id, search.filters);
  const { selectedEntries, toggleEntry, startSelection, deselectVoidEntries } = selection;
  const searchText = search.filters?.q;
  const showsTimeline = segment === "timeline" || search.isOpen;
  const entryLimit = useFirstPaintRowLimit(listRef);
  const listedEntries = showsTimeline ? entries.slice(0, entryLimit) : [];
  const { rows, headingIndices } = buildTimelineRows(listedEntries, language);
  const segmentOptions = useSegmentOptions(patient.id);

  useEffect(() => deselectVoidEntries(entries), [entries, deselectVoidEntries]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.isOpen]);

  function showSegment(chosenSegment: Segment): void {
    setSegment(chosenSegment);
    // The list is tall enough to scroll only after the panel is laid out.
    requestAnimationFrame(() =>
      listRef.current?.scrollToOffset({
        offset: summaryHeightRef.current + spacing.lg,
        animated: true,
      }),
    );
  }

  function showSeries(chosenKey: string): void {
    setSeriesKey(chosenKey);
    showSegment("results");
  }

  function renderRow({ item, target }: ListRenderItemInfo<TimelineRow>): ReactElement {
    return item.type === "month" ? (
      <MonthHeading label={item.label} isPinned={target === "StickyHeader"} />
    ) : (
      <TimelineEntryRow
        patientId={patient.id}
        isPatientDeceased={patient.deathDate !== null}
        entry={item.entry}
        isFirstOfDay={item.isFirstOfDay}
        isLastOfDay={item.isLastOfDay}
        searchText={searchText}
        isSelected={selectedEntries?.some(({ id }) => id === item.id)}
        onToggle={toggleEntry}
      />
    );
  }

  const emptyState = search.filters ? (
    <StateCard
      icon="search-outline"
      title={t("timeline.noMatchTitle")}
      message={t("timeline.noMatchMessage")}
    />
  ) : (
    <StateCard
      icon="time-outline"
      title={t("timeline.emptyTitle")}
      message={t("timeline.emptyMessage")}
    />
  );

  // Apart from `header`, so that choosing a segment does not render it again.
  const summary = (
    <View
      style={styles.section}
      onLayout={(event) => {
        summaryHeightRef.current = event.nativeEvent.layout.height;
      }}
    >
      <PatientSummary
        patient={patient}
        onShowMedicines={() => showSegment("medicines")}
        onShowValue={showSeries}
        onShowDrafts={() => search.applySheetFilters({ status: "draft" })}
      />
    </View>
  );

  const header = (
    <View style={[styles.section, styles.header]}>
      {!search.isOpen && (
        <>
          {summary}
          <Segments options={segmentOptions} value={segment} onChange={showSegment} />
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
      subject={t("timeline.subject")}
      data={rows}
      stickyHeaderIndices={headingIndices}
      getItemType={(row) => row.type}
      ItemSeparatorComponent={null}
      renderItem={renderRow}
      emptyState={emptyState}
      ListHeaderComponent={header}
      {...(entries.length > entryLimit && { ListEmptyComponent: null, onEndReached: undefined })}
      {...(!showsTimeline && {
        ListEmptyComponent: (
          <SegmentPanel
            segment={segment}
            patient={patient}
            seriesKey={seriesKey}
            onSeriesChange={showSeries}
          />
        ),
        onEndReached: undefined,
      })}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { paddingBottom: spacing.sm },
});
