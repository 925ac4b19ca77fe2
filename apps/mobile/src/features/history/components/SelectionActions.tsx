import { useNavigation } from "@react-navigation/native";
import { createEmptyBody } from "@rubrica/clinical/documents";
import { createHistoryLetterContent } from "@rubrica/clinical/generalDocuments";
import type { HistoryEntry } from "@rubrica/clinical/history";
import { buildTreatmentLines } from "@rubrica/clinical/medicines";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import type { MainNavigation } from "../../../types/navigation";
import { usePatientContext } from "../../editors/hooks/usePatientContext";
import { useCompleteMedicines } from "../../medicines/hooks/useMedicines";

const LETTERS = [
  { kind: "insurer-letter", label: "Insurer", variant: "tinted" },
  { kind: "report", label: "Report", variant: "tinted" },
  { kind: "referral", label: "Refer", variant: "solid" },
] as const;

type Props = {
  patientId: string;
  entries: HistoryEntry[];
  onCancel: () => void;
};

/** Starts a letter that lists the treatment in `entries`. */
export function SelectionActions({ patientId, entries, onCancel }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const { context } = usePatientContext(patientId);
  const { list: medicines, query } = useCompleteMedicines(patientId);

  function startLetter(kind: (typeof LETTERS)[number]["kind"]): void {
    if (!context || !medicines) return;
    const lines = buildTreatmentLines(entries, medicines, context.professional.documentLanguage);
    const content = createHistoryLetterContent(kind, lines, context);
    const initialBody = { ...createEmptyBody("other", kind), ...content };
    navigation.navigate("DocumentWizard", { patientId, initialBody });
  }

  return (
    <>
      {!medicines && <RequestErrorCard error={query.error} onRetry={query.refetch} />}
      <Row>
        <AppText variant="label" role="status" aria-live="polite" style={styles.count}>
          {entries.length === 0
            ? "Tick the entries for a letter"
            : `${entries.length} ticked for a letter`}
        </AppText>
        <Button
          compact
          variant="link"
          label="Cancel"
          accessibleName="Cancel selection"
          onPress={onCancel}
        />
      </Row>
      <Row>
        {LETTERS.map(({ kind, label, variant }) => (
          <Button
            key={kind}
            grow
            variant={variant}
            label={label}
            disabled={entries.length === 0 || !context || !medicines}
            onPress={() => startLetter(kind)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ count: { flex: 1 } });
