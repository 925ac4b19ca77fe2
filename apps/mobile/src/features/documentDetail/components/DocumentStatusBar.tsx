import { isIssuableAfterDeath, type ClinicalDocument } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { StatusBadge } from "../../../components/clinical/StatusBadge";
import { Row } from "../../../components/primitives/Row";
import { usePatient } from "../../patients/hooks/usePatient";
import { CorrectButton } from "./CorrectButton";

type Props = { document: ClinicalDocument };

export function DocumentStatusBar({ document }: Props): ReactElement {
  const { t } = useTranslation("documentDetail");
  const { patient } = usePatient(document.patientId);
  const isIssuable = !patient?.deathDate || isIssuableAfterDeath(document.type);
  return (
    <Row wrap style={styles.bar}>
      <View role="group" aria-label={t("statusBar.label")} aria-live="polite">
        <StatusBadge status={document.status} />
      </View>
      {document.status !== "cancelled" && isIssuable && <CorrectButton document={document} />}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { justifyContent: "space-between" } });
