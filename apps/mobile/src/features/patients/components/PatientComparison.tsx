import { useNavigation } from "@react-navigation/native";
import { formatLongDate, joinParts } from "@rubrica/clinical/common";
import { findAllergyChange, getDisplayName, type Patient } from "@rubrica/clinical/patients";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { Button } from "../../../components/buttons/Button";
import { AlertCard } from "../../../components/feedback/AlertCard";
import { showToast } from "../../../components/feedback/Toast";
import { Screen } from "../../../components/layout/Screen";
import { AppText } from "../../../components/primitives/AppText";
import { Card } from "../../../components/primitives/Card";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useLanguage } from "../../../i18n/language";
import { useAppDispatch, useAppSelector, useToday } from "../../../store/hooks";
import type { PatientItem } from "../../../store/outboxItems";
import type { MainNavigation } from "../../../types/navigation";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { getOutboxKindDefinition } from "../../sync/kinds";
import { moveIntoPatient, selectPatientWork } from "../../sync/patientWork";
import {
  applyChoices,
  comparePatients,
  type Choice,
  type Choices,
  type ComparedDetail,
} from "../patientComparison";
import { formatAgeAndSex } from "../patientLabels";
import { ComparedDetailRow } from "./ComparedDetailRow";
import { ComparisonHeadings } from "./ComparisonHeadings";
import { StalePatientNotice } from "./StalePatientNotice";

type Props = { header: ReactNode; item: PatientItem; existing: Patient };

export function PatientComparison({ header, item, existing }: Props): ReactElement {
  const { t } = useTranslation(["patients", "common"]);
  const navigation = useNavigation<MainNavigation>();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const today = useToday();
  const work = useAppSelector((state) => selectPatientWork(state, item.id), shallowEqual);
  const [choices, setChoices] = useState<Choices>({});
  const [isConfirming, setIsConfirming] = useState(false);

  const local = item.content;
  const details = comparePatients(local, existing, choices, language);
  const fields = applyChoices(local, existing, details);
  const undecidedLabels = details.filter(({ choice }) => !choice).map(({ label }) => label);
  const workTitles = work.map(
    (item) => getOutboxKindDefinition(item.kind).describeItem(item, language).title,
  );
  const identityWarning =
    (local.birthDate !== existing.birthDate || local.sex !== existing.sex) &&
    [local, existing]
      .map((patient) => `${getDisplayName(patient)}: ${formatAgeAndSex(patient, today, language)}`)
      .join("\n");

  const move = useRetryableTask<void>(async () => {
    await dispatch(moveIntoPatient(item, existing, fields));
    setIsConfirming(false);
    showToast(t("moveSheet.done", { name: getDisplayName(fields) }));
    navigation.popTo("UnsyncedWork");
  });

  function describeMove(): string {
    const changedLabels = details
      .filter(({ isDifferent, choice }) => isDifferent && choice !== "existing")
      .map(({ label }) => label);
    const removedAllergies = findAllergyChange(existing, fields)?.removed ?? [];
    return joinParts(
      [
        identityWarning
          ? `${t("comparison.identityWarning")}.\n${identityWarning}`
          : formatAgeAndSex(existing, today, language),
        workTitles.length > 0 && [t("moveSheet.movedWork"), ...workTitles].join("\n"),
        changedLabels.length > 0 && t("moveSheet.changes", { labels: changedLabels.join(", ") }),
        removedAllergies.length > 0 &&
          t("moveSheet.removesAllergies", { allergies: removedAllergies.join(", ") }),
        existing.deathDate
          ? t("deathNotice.title", { date: formatLongDate(existing.deathDate, language) })
          : existing.archived && t("moveSheet.restores"),
        t("moveSheet.warning"),
      ],
      "\n\n",
    );
  }

  function renderDetail(detail: ComparedDetail): ReactElement {
    const choose = (choice: Choice): void => setChoices({ ...choices, [detail.name]: choice });
    return (
      <ComparedDetailRow<Choice>
        key={detail.name}
        label={detail.label}
        cells={[
          { choice: "local", title: t("comparisonColumn.local"), text: detail.localText },
          { choice: "existing", title: t("comparisonColumn.existing"), text: detail.existingText },
        ]}
        choice={detail.choice}
        bothChoice={detail.canKeepBoth ? "both" : undefined}
        onChoose={detail.isDifferent ? choose : undefined}
      />
    );
  }

  const footer = (
    <>
      {undecidedLabels.length > 0 && (
        <AppText variant="label" color="warning" aria-live="polite">
          {t("comparison.undecided", { labels: undecidedLabels.join(", ") })}
        </AppText>
      )}
      <Button
        label={t("common:actions.continue")}
        disabled={undecidedLabels.length > 0}
        onPress={() => setIsConfirming(true)}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <StalePatientNotice patientId={existing.id} />
      {identityWarning && (
        <AlertCard
          tone="danger"
          title={t("comparison.identityWarning")}
          message={identityWarning}
        />
      )}
      <Card>
        <ComparisonHeadings
          titles={[t("comparisonColumn.local"), t("comparisonColumn.existing")]}
        />
        {details
          .filter(({ localText, existingText }) => localText || existingText)
          .map(renderDetail)}
      </Card>
      {isConfirming && (
        <ConfirmSheet
          title={t("moveSheet.title", { name: getDisplayName(existing) })}
          message={describeMove()}
          confirmLabel={t("moveSheet.confirm")}
          isDestructive={identityWarning !== false}
          isLoading={move.isRunning}
          error={move.error}
          onConfirm={move.runTask}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
