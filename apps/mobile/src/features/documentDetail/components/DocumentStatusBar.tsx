import { useNavigation } from "@react-navigation/native";
import { createReplacementBody, type ClinicalDocument } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { Row } from "../../../components/Row";
import { StatusBadge } from "../../../components/StatusBadge";
import type { MainNavigation } from "../../../types/navigation";

type Props = { document: ClinicalDocument };

export function DocumentStatusBar({ document }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();

  function startReplacement(): void {
    navigation.push("DocumentWizard", {
      patientId: document.patientId,
      replacesId: document.id,
      initialBody: createReplacementBody(document),
    });
  }

  return (
    <Row wrap style={styles.bar}>
      <View role="group" aria-label="Status" aria-live="polite">
        <StatusBadge status={document.status} />
      </View>
      {document.status !== "cancelled" && (
        <Button
          compact
          variant="outlined"
          icon="create-outline"
          label="Correct and replace"
          onPress={startReplacement}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { justifyContent: "space-between" } });
