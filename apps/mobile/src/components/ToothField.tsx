import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../theme";
import { AppText } from "./AppText";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { Icon } from "./Icon";
import { InputBox } from "./InputBox";
import { ToothChartSheet } from "./ToothChartSheet";
import { Touchable } from "./Touchable";

type Props = FieldFrameProps & { teeth: readonly string[]; onChange: (teeth: string[]) => void };

/** Shows the chosen teeth and opens the chart. */
export function ToothField({ teeth, onChange, ...frameProps }: Props): ReactElement {
  const [isChartOpen, setIsChartOpen] = useState(false);
  const teethText = teeth.join(", ");
  return (
    <FieldFrame {...frameProps}>
      <InputBox hasError={Boolean(frameProps.error)}>
        <Touchable
          role="button"
          label={`${frameProps.label}, ${teethText || "none chosen"}`}
          onPress={() => setIsChartOpen(true)}
          style={styles.trigger}
        >
          <AppText color={teethText ? "text" : "textSecondary"} style={styles.value}>
            {teethText || "Choose"}
          </AppText>
          <Icon name="chevron-down" />
        </Touchable>
      </InputBox>
      {isChartOpen && (
        <ToothChartSheet teeth={teeth} onChange={onChange} onClose={() => setIsChartOpen(false)} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  trigger: { flex: 1, flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  value: { flex: 1 },
});
