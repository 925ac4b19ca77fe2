import {
  hasTreatmentLine,
  listTreatmentOptions,
  toggleTreatmentLine,
  type HistoryEntry,
  type TreatmentOption,
} from "@rubrica/clinical/history";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/buttons/Button";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { Checkbox } from "../../../components/fields/Checkbox";
import { FieldFrame } from "../../../components/fields/FieldFrame";
import { AppText } from "../../../components/primitives/AppText";
import { Sheet } from "../../../components/sheets/Sheet";
import { useProfessional } from "../../../store/hooks";
import { useIsLocalOnlyPatient } from "../../../store/outboxHooks";
import { mergeDatedRows } from "../../../utils/mergeRows";
import { useCompleteMedicines } from "../../medicines/hooks/useMedicines";
import { useRowChanges } from "../../sync/hooks/useRowChanges";
import { useListProcedureNotesInfiniteQuery } from "../api";

const SOURCES: TreatmentOption["source"][] = ["medicines", "procedures"];
/** For each source. Smaller than a page of notes, so that one more page always fills it. */
const OPTION_COUNT_STEP = 15;

type Props = { patientId: string; text: string; onChangeText: (text: string) => void };

function TreatmentSheet({
  patientId,
  text,
  onChangeText,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation(["editors", "common"]);
  const { documentLanguage } = useProfessional();
  const [maxOptionCount, setMaxOptionCount] = useState(OPTION_COUNT_STEP);
  const isLocalOnly = useIsLocalOnlyPatient(patientId);
  const { list: medicines, query: medicinesQuery } = useCompleteMedicines(patientId);
  const notesQuery = useListProcedureNotesInfiniteQuery(patientId, { skip: isLocalOnly });
  const pages = notesQuery.currentData?.pages ?? [];
  const notes = mergeDatedRows<HistoryEntry>(
    pages.flatMap((page) => page.items),
    useRowChanges(pages[0]?.loadedAt, patientId),
  );

  const options = listTreatmentOptions(notes, medicines, documentLanguage);
  const groups = SOURCES.map((source) => ({
    source,
    newestFirst: options.filter((option) => option.source === source).reverse(),
  })).filter(({ newestFirst }) => newestFirst.length > 0);
  const hasOlderOptions =
    notesQuery.hasNextPage || groups.some(({ newestFirst }) => newestFirst.length > maxOptionCount);
  const queries = isLocalOnly ? [] : [medicinesQuery, notesQuery];
  const isLoading = queries.some(({ isFetching }) => isFetching);
  const failedQuery = isLoading ? undefined : queries.find(({ error }) => error);

  function showOlderOptions(): void {
    setMaxOptionCount(maxOptionCount + OPTION_COUNT_STEP);
    if (notesQuery.hasNextPage) void notesQuery.fetchNextPage();
  }

  return (
    <Sheet
      title={t("treatments.pick")}
      subtitle={isLoading ? t("treatments.loading") : t("treatments.subtitle")}
      onClose={onClose}
    >
      {groups.map(({ source, newestFirst }) => (
        <FieldFrame key={source} label={t(`treatments.${source}`)}>
          {newestFirst.slice(0, maxOptionCount).map((option) => (
            <Checkbox
              key={option.text}
              label={option.description}
              hint={option.dateText}
              isChecked={hasTreatmentLine(text, option)}
              onChange={() => onChangeText(toggleTreatmentLine(text, option, options))}
            />
          ))}
        </FieldFrame>
      ))}
      {failedQuery && <RequestErrorCard error={failedQuery.error} onRetry={failedQuery.refetch} />}
      {options.length === 0 && !isLoading && !failedQuery && !hasOlderOptions && (
        <AppText variant="secondary">{t("treatments.empty")}</AppText>
      )}
      {hasOlderOptions && (
        <Button variant="link" label={t("treatments.showOlder")} onPress={showOlderOptions} />
      )}
      <Button label={t("common:actions.done")} onPress={onClose} />
    </Sheet>
  );
}

/** Adds dated lines from the history to `text`, where they can be edited like any other. */
export function TreatmentPicker(props: Props): ReactElement {
  const { t } = useTranslation("editors");
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant="tinted"
        icon="time-outline"
        label={t("treatments.pick")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TreatmentSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
