import { isPrimaryTooth } from "@rubrica/clinical/common";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors } from "../../theme";
import type { Dentition } from "./DentitionProvider";
import { ToothArches } from "./ToothArches";
import { ToothButton } from "./ToothButton";

type Props = {
  selectedTeeth: readonly string[];
  onChange: (teeth: string[]) => void;
  /** Drawn between the arches. */
  children?: ReactNode;
};

function findDentition(teeth: readonly string[]): Dentition | undefined {
  if (teeth.length === 0) return undefined;
  return teeth.some(isPrimaryTooth) ? "child" : "adult";
}

export function ToothChart({ selectedTeeth, onChange, children }: Props): ReactElement {
  const { t } = useTranslation();

  function renderTooth(tooth: string): ReactElement {
    const isSelected = selectedTeeth.includes(tooth);
    const otherTeeth = selectedTeeth.filter((selectedTooth) => selectedTooth !== tooth);
    return (
      <ToothButton
        tooth={tooth}
        role="checkbox"
        label={t("teeth.tooth", { tooth })}
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? otherTeeth : [...otherTeeth, tooth].sort())}
        shapeStyle={isSelected && styles.selected}
        numberColor={isSelected ? "textOnDark" : "text"}
      />
    );
  }

  return (
    <ToothArches initialDentition={findDentition(selectedTeeth)} renderTooth={renderTooth}>
      {children}
    </ToothArches>
  );
}

const styles = StyleSheet.create({
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
