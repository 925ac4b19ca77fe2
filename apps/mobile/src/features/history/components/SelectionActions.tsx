import { useNavigation } from "@react-navigation/native";
import { createEmptyBody } from "@rubrica/clinical/documents";
import { createLetterFromEntries, type HistoryEntry } from "@rubrica/clinical/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import type { MainNavigation } from "../../../types/navigation";
import { useConditions } from "../../conditions/hooks/useConditions";
import { usePatientContext } from "../../editors/hooks/usePatientContext";
import { useLatestValues } from "../../measurements/hooks/useLatestValues";
import { useCompleteMedicines } from "../../medicines/hooks/useMedicines";

const LETTERS = [
  { kind: "insurer-letter", variant: "tinted" },
  { kind: "report", variant: "tinted" },
  { kind: "referral", variant: "solid" },
] as const;

type Props = {
  patientId: string;
  entries: HistoryEntry[];
  onCancel: () => void;
};

/** Starts a letter that lists the treatment in `entries`. */
export function SelectionActions({ patientId, entries, onCancel }: Props): ReactElement {
  const { t } = useTranslation(["history", "common"]);
  const navigation = useNavigation<MainNavigation>();
  const isNarrow = useIsNarrowLayout();
  const { context } = usePatientContext(patientId);
  const { conditions } = useConditions(patientId);
  const { latestValues } = useLatestValues(patientId);
  const letterContext = context &&
    conditions &&
    latestValues && { ...context, conditions, latestValues };
  const { list: medicines, query } = useCompleteMedicines(patientId);

  function startLetter(kind: (typeof LETTERS)[number]["kind"]): void {
    if (!letterContext || !medicines) return;
    const content = createLetterFromEntries(kind, entries, medicines, letterContext);
    const initialBody = { ...createEmptyBody("other", kind), ...content };
    navigation.navigate("DocumentWizard", { patientId, initialBody });
  }

  return (
    <>
      {!medicines && <RequestErrorCard error={query.error} onRetry={query.refetch} />}
      <Row>
        <AppText variant="label" role="status" aria-live="polite" style={styles.count}>
          {entries.length === 0
            ? t("selection.prompt")
            : t("selection.count", { count: entries.length })}
        </AppText>
        <Button
          compact
          variant="link"
          label={t("common:actions.cancel")}
          accessibleName={t("selection.cancel")}
          onPress={onCancel}
        />
      </Row>
      <Row>
        {LETTERS.map(({ kind, variant }) => (
          <Button
            key={kind}
            grow
            compact={isNarrow}
            variant={variant}
            label={t(`letters.${kind}`)}
            disabled={entries.length === 0 || !letterContext || !medicines}
            onPress={() => startLetter(kind)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ count: { flex: 1 } });
