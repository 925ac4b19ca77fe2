import { useNavigation } from "@react-navigation/native";
import { describeDocument } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AlertCard } from "../../../components/AlertCard";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { Checkbox } from "../../../components/Checkbox";
import { Row } from "../../../components/Row";
import type { MainNavigation } from "../../../types/navigation";
import type { PatientContext } from "../../editors/hooks/useDocumentContext";
import type { BatchItem } from "../hooks/useBatchPreview";

type Props = {
  items: BatchItem[];
  context: PatientContext;
  onSelectionChange: (id: string, isSelected: boolean) => void;
};

export function BatchChecklist({ items, context, onSelectionChange }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();

  function renderItem({ id, body, isSelected, errorMessages }: BatchItem): ReactElement {
    const { label } = describeDocument(body, context);
    return (
      <View key={id}>
        <Row>
          <View style={styles.checkbox}>
            <Checkbox
              label={label}
              isChecked={isSelected}
              onChange={(isChecked) => onSelectionChange(id, isChecked)}
            />
          </View>
          <Button
            compact
            variant="link"
            label="Edit"
            accessibleName={`Edit ${label}`}
            onPress={() =>
              navigation.navigate("DocumentWizard", { draftId: id, returnOnDone: true })
            }
          />
        </Row>
        {isSelected && errorMessages.length > 0 && (
          <AlertCard tone="warning" title="Incomplete" message={errorMessages.join("\n")} />
        )}
      </View>
    );
  }

  return (
    <Card title="Drafts" subtitle="The ticked ones are issued together, or not at all.">
      {items.map(renderItem)}
    </Card>
  );
}

const styles = StyleSheet.create({
  checkbox: { flex: 1 },
});
