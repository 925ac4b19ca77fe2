import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { FieldFrame, type FieldFrameProps } from "../fields/FieldFrame";
import { InputBox } from "../fields/InputBox";
import { AppText } from "../primitives/AppText";
import { Icon } from "../primitives/Icon";
import { Touchable } from "../primitives/Touchable";
import { ToothChartSheet } from "./ToothChartSheet";

type Props = FieldFrameProps & { teeth: readonly string[]; onChange: (teeth: string[]) => void };

/** Shows the chosen teeth and opens the chart. */
export function ToothField({ teeth, onChange, ...frameProps }: Props): ReactElement {
  const { t } = useTranslation();
  const [isChartOpen, setIsChartOpen] = useState(false);
  const teethText = teeth.join(", ");
  return (
    <FieldFrame {...frameProps}>
      <InputBox hasError={Boolean(frameProps.error)}>
        <Touchable
          role="button"
          label={`${frameProps.label}, ${teethText || t("teeth.noneChosen")}`}
          onPress={() => setIsChartOpen(true)}
          style={styles.trigger}
        >
          <AppText color={teethText ? "text" : "textSecondary"} style={styles.value}>
            {teethText || t("actions.choose")}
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
