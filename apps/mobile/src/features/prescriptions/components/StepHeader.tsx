import type { PrescriptionItem, Steps } from "@rubrica/clinical/documents";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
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
  const { t } = useTranslation("prescriptions");
  const stepNumber = index + 1;
  return (
    <View>
      <Row>
        <AppText variant="item" style={styles.title}>
          {t("step.title", { stepNumber })}
        </AppText>
        <ItemControls
          items={steps}
          index={index}
          itemName={t("step.itemName", { stepNumber })}
          removalQuestion={{
            title: t("step.removalTitle", { stepNumber }),
            message: t("step.removalMessage"),
          }}
          onChange={(newOrder) => onChange(rearrangeSteps(steps, newOrder))}
        />
      </Row>
      {index > 0 && (
        <AppText variant="secondary">{t("step.followsPrevious", { stepNumber: index })}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
