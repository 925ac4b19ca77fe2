import type { HistoryEntry } from "@rubrica/clinical/history";
import { useState, type ReactElement } from "react";
import { IconButton } from "../../../components/buttons/IconButton";
import type { ChoiceOption } from "../../../components/fields/ChoiceChips";
import { SearchField } from "../../../components/fields/SearchField";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { useIsOffline } from "../../../store/hooks";
import { ActiveFilterChips } from "../../documents/components/ActiveFilterChips";
import {
  DOCUMENT_TYPE_OPTIONS,
  DocumentFilterSheet,
} from "../../documents/components/DocumentFilterSheet";
import type { TimelineSearch } from "../hooks/useTimelineSearch";

const TYPE_OPTIONS: ChoiceOption<HistoryEntry["type"]>[] = [
  ...DOCUMENT_TYPE_OPTIONS,
  { value: "note", label: "Note" },
  { value: "allergy", label: "Allergy change" },
  { value: "medicine", label: "Medicine change" },
];

type Props = {
  search: TimelineSearch;
  /** Undefined hides the button. */
  onStartSelection?: () => void;
};

export function TimelineToolbar({ search, onStartSelection }: Props): ReactElement {
  const isOffline = useIsOffline();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { sheetFilters, applySheetFilters } = search;
  return (
    <>
      <Row>
        <SearchField
          grow
          label="Search history"
          value={search.text}
          onChangeText={search.setText}
          onFocus={search.openSearch}
        />
        <IconButton
          icon="options-outline"
          label="Filter history"
          onPress={() => setIsSheetOpen(true)}
        />
        {onStartSelection && (
          <IconButton icon="checkbox-outline" label="Select entries" onPress={onStartSelection} />
        )}
      </Row>
      {Object.values(sheetFilters).some(Boolean) && (
        <ActiveFilterChips
          filters={sheetFilters}
          typeOptions={TYPE_OPTIONS}
          onChange={applySheetFilters}
        />
      )}
      {isOffline && search.filters && (
        <AppText variant="secondary" color="warning">
          While you are offline, only the entries saved on this phone are searched.
        </AppText>
      )}
      {isSheetOpen && (
        <DocumentFilterSheet
          filters={sheetFilters}
          typeOptions={TYPE_OPTIONS}
          onApply={applySheetFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
