import type { PrescriptionItem, Steps } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ItemControls } from "../../../components/lists/ItemControls";
import { AppText } from "../../../components/primitives/AppText";
import { Row } from "../../../components/primitives/Row";
import { rearrangeSteps } from "../itemEdits";

type Props = {
  steps: Steps<PrescriptionItem>;
  index: number;
  onChange: (steps: PrescriptionItem[]) => void;
};

/** The title of a taper's step, with the buttons that move or remove it. */
export function StepHeader({ steps, index, onChange }: Props): ReactElement {
  const stepNumber = index + 1;
  return (
    <View>
      <Row>
        <AppText variant="item" style={styles.title}>
          Step {stepNumber}
        </AppText>
        <ItemControls
          items={steps}
          index={index}
          itemName={`step ${stepNumber}`}
          removalQuestion={{
            title: `Remove step ${stepNumber}?`,
            message: "What you typed for it will be removed.",
          }}
          onChange={(newOrder) => onChange(rearrangeSteps(steps, newOrder))}
        />
      </Row>
      {index > 0 && <AppText variant="secondary">From the day after step {index}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
