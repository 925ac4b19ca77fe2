import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../theme";
import { AppText } from "../primitives/AppText";
import { Touchable } from "../primitives/Touchable";
import type { ChoiceOption } from "./ChoiceChips";

type Props<Value> = {
  options: readonly ChoiceOption<Value>[];
  value: NoInfer<Value>;
  onChange: (value: Value) => void;
};

export function Segments<Value>({ options, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="label" color={isSelected ? "textOnDark" : "neutral"}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 3,
    backgroundColor: colors.neutralTint,
    borderRadius: radii.tile,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.featureCard },
});
