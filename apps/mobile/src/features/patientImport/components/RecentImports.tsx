import type { PatientImport } from "@rubrica/clinical/patientImport";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { LoadStateCard } from "../../../components/feedback/LoadStateCard";
import { RowGroup } from "../../../components/lists/RowGroup";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { useProfessional } from "../../../store/hooks";
import { spacing } from "../../../theme";
import { formatTimestamp } from "../../../utils/zonedTime";
import { useListImportsQuery } from "../api";
import { useCountOptions } from "../hooks/useCountOptions";
import { UndoImportSheet } from "./UndoImportSheet";

type RowProps = { patientImport: PatientImport; onUndo: () => void };

function RecentImportRow({ patientImport, onUndo }: RowProps): ReactElement {
  const { t } = useTranslation(["patientImport", "common"]);
  const toCountOptions = useCountOptions();
  const { createdAt, patientCount, untouchedCount } = patientImport;
  const time = formatTimestamp(createdAt, useProfessional().utcOffsetMinutes, useLanguage());
  const changedCount = patientCount - untouchedCount;
  return (
    <Row style={styles.row}>
      <View style={styles.text}>
        <AppText variant="item">{t("recent.patients", toCountOptions(patientCount))}</AppText>
        <AppText variant="secondary">{time}</AppText>
        {changedCount > 0 && (
          <AppText variant="secondary">{t("recent.changed", toCountOptions(changedCount))}</AppText>
        )}
      </View>
      <Button
        compact
        variant="outlined"
        label={t("common:actions.undo")}
        accessibleName={t("recent.undoName", { time })}
        onPress={onUndo}
      />
    </Row>
  );
}

/** The imports that can still be undone. It takes no room while loading, or when there are none. */
export function RecentImports(): ReactElement {
  const { t } = useTranslation("patientImport");
  const query = useListImportsQuery();
  const [selectedImport, setSelectedImport] = useState<PatientImport | null>(null);
  const imports = query.currentData?.items ?? [];
  return (
    <>
      {query.error !== undefined && <LoadStateCard subject={t("recent.subject")} query={query} />}
      {imports.length > 0 && (
        <RowGroup title={t("recent.title")}>
          {imports.map((patientImport) => (
            <RecentImportRow
              key={patientImport.id}
              patientImport={patientImport}
              onUndo={() => setSelectedImport(patientImport)}
            />
          ))}
        </RowGroup>
      )}
      {selectedImport && (
        <UndoImportSheet
          importId={selectedImport.id}
          patientCount={selectedImport.untouchedCount}
          onUndone={() => setSelectedImport(null)}
          onClose={() => setSelectedImport(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  text: { flex: 1 },
});
