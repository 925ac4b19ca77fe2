import type { SigningCredential } from "@rubrica/clinical/accounts";
import type { MergePreview } from "@rubrica/clinical/patientMerge";
import { getDisplayName, type Patient } from "@rubrica/clinical/patients";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollView } from "react-native";
import { isRequestError } from "../../../api/errors";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import type { LoadQuery } from "../../../components/feedback/LoadStateCard";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { Screen } from "../../../components/layout/Screen";
import { AppText } from "../../../components/primitives/AppText";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useLanguage } from "../../../i18n/language";
import { useAppDispatch } from "../../../store/hooks";
import { SigningSheet } from "../../signing/components/SigningSheet";
import {
  addDefaultChoices,
  listComparedFields,
  toMergeChoices,
  type FieldChoices,
} from "../fieldChoices";
import { mergePatients } from "../mergeThunks";
import { MergeEffects } from "./MergeEffects";
import { MergeWarnings } from "./MergeWarnings";
import { RecordComparison } from "./RecordComparison";

type Props = {
  header: ReactNode;
  /** Out of date while `query` is fetching or has failed. */
  preview: MergePreview;
  query: LoadQuery;
  /** The record of the left column. */
  firstId: string;
  onChooseKept: (patientId: string) => void;
  onMerged: (kept: Patient) => void;
};

export function MergeReview({
  header,
  preview,
  query,
  firstId,
  onChooseKept,
  onMerged,
}: Props): ReactElement {
  const { t } = useTranslation(["patientMerge", "patients"]);
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const scrollRef = useRef<ScrollView>(null);
  const [ownChoices, setOwnChoices] = useState<FieldChoices>({});
  const [openSheet, setOpenSheet] = useState<"identity" | "pin" | null>(null);
  const [wasStale, setWasStale] = useState(false);

  const { kept, duplicate, identityConflicts } = preview;
  const records = kept.id === firstId ? [kept, duplicate] : [duplicate, kept];
  const choices = addDefaultChoices(preview, ownChoices);
  const fields = listComparedFields(records, language);
  const conflictingFields = fields.filter(({ name }) =>
    identityConflicts.some((conflict) => conflict === name),
  );
  const undecidedLabels = conflictingFields
    .filter(({ name }) => !(name in choices))
    .map(({ label }) => label);

  function reviewAgain(): void {
    setOpenSheet(null);
    setWasStale(true);
    query.refetch();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function submitMerge(credential: SigningCredential): Promise<void> {
    const request = {
      ...credential,
      keptId: kept.id,
      duplicateId: duplicate.id,
      choices: toMergeChoices(preview, choices),
      isSamePersonConfirmed: identityConflicts.length > 0,
      fingerprint: preview.fingerprint,
    };
    return dispatch(mergePatients(request)).then(
      (patient) => {
        setOpenSheet(null);
        onMerged(patient);
      },
      (error: unknown) => {
        if (!isRequestError(error) || error.code !== "stale_preview") throw error;
        reviewAgain();
      },
    );
  }

  function describeConflicts(): string {
    const descriptions = records.map((record, index) => {
      const lines = conflictingFields.map(({ label, texts }) => `${label}: ${texts[index]}`);
      return [getDisplayName(record), ...lines].join("\n");
    });
    return [...descriptions, t("identitySheet.warning")].join("\n\n");
  }

  const footer = (
    <>
      {undecidedLabels.length > 0 && (
        <AppText variant="label" color="warning" aria-live="polite">
          {t("patients:comparison.undecided", { labels: undecidedLabels.join(", ") })}
        </AppText>
      )}
      <Button
        label={t("title")}
        isLoading={query.isFetching}
        disabled={undecidedLabels.length > 0 || preview.refusal !== null || Boolean(query.error)}
        onPress={() => setOpenSheet(identityConflicts.length > 0 ? "identity" : "pin")}
      />
    </>
  );

  return (
    <Screen scrollRef={scrollRef} header={header} footer={footer}>
      <RequestErrorCard error={query.error} onRetry={query.refetch} />
      {wasStale && (
        <AlertCard
          tone="warning"
          title={t("compare.staleTitle")}
          message={t("compare.staleMessage")}
        />
      )}
      <MergeWarnings preview={preview} />
      <RecordComparison
        preview={preview}
        records={records}
        choices={choices}
        onChoose={(name, choice) => setOwnChoices({ ...ownChoices, [name]: choice })}
        onChooseKept={onChooseKept}
      />
      {!preview.refusal && <MergeEffects preview={preview} choices={choices} />}
      {openSheet === "identity" && (
        <ConfirmSheet
          isDestructive
          title={t("patients:duplicateTitle.nameAndBirthDate")}
          message={describeConflicts()}
          confirmLabel={t("identitySheet.confirm")}
          onConfirm={() => setOpenSheet("pin")}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "pin" && (
        <SigningSheet title={t("title")} onSign={submitMerge} onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}
