import type { Language } from "@rubrica/clinical/common";
import type { DocumentType } from "@rubrica/clinical/documents";
import { EVENT_DEFINITIONS, EVENT_TYPES, type EventType } from "@rubrica/clinical/history";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../../components/buttons/IconButton";
import type { ChoiceOption } from "../../../components/fields/ChoiceChips";
import { SearchField } from "../../../components/fields/SearchField";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { useIsOffline, useProfessional } from "../../../store/hooks";
import { ActiveFilterChips } from "../../documents/components/ActiveFilterChips";
import {
  DocumentFilterSheet,
  listDocumentTypeOptions,
} from "../../documents/components/DocumentFilterSheet";
import type { TimelineSearch } from "../hooks/useTimelineSearch";

/** A death is one entry, whose date the summary already gives. */
const FILTERABLE_EVENT_TYPES = EVENT_TYPES.filter((type) => type !== "death");
const DENTAL_EVENT_TYPES: EventType[] = ["tooth", "plan"];

function listTypeOptions(
  language: Language,
  isDentist: boolean,
): ChoiceOption<DocumentType | EventType>[] {
  return [
    ...listDocumentTypeOptions(language),
    ...FILTERABLE_EVENT_TYPES.filter((type) => isDentist || !DENTAL_EVENT_TYPES.includes(type)).map(
      (value) => ({
        value,
        label: EVENT_DEFINITIONS[value].filterLabel[language],
      }),
    ),
  ];
}

type Props = {
  search: TimelineSearch;
  /** Undefined hides the button. */
  onStartSelection?: () => void;
};

export function TimelineToolbar({ search, onStartSelection }: Props): ReactElement {
  const { t } = useTranslation("history");
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { profession } = useProfessional();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { sheetFilters, applySheetFilters } = search;
  const typeOptions = listTypeOptions(language, profession === "dentist");
  return (
    <>
      <Row>
        <SearchField
          grow
          label={t("toolbar.search")}
          placeholder={t("toolbar.searchPlaceholder")}
          value={search.text}
          onChangeText={search.setText}
          onFocus={search.openSearch}
        />
        <IconButton
          icon="options-outline"
          label={t("toolbar.filter")}
          onPress={() => setIsSheetOpen(true)}
        />
        {onStartSelection && (
          <IconButton
            icon="checkbox-outline"
            label={t("toolbar.select")}
            onPress={onStartSelection}
          />
        )}
      </Row>
      {Object.values(sheetFilters).some(Boolean) && (
        <ActiveFilterChips
          filters={sheetFilters}
          typeOptions={typeOptions}
          onChange={applySheetFilters}
        />
      )}
      {isOffline && search.filters && (
        <AppText variant="secondary" color="warning">
          {t("toolbar.offline")}
        </AppText>
      )}
      {isSheetOpen && (
        <DocumentFilterSheet
          filters={sheetFilters}
          typeOptions={typeOptions}
          onApply={applySheetFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
