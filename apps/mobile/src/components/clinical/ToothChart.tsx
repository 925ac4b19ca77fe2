import { use, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";
import { Segments } from "../fields/Segments";
import { AppText } from "../primitives/AppText";
import { Touchable } from "../primitives/Touchable";
import { DentitionContext, type Dentition } from "./DentitionProvider";

/** FDI quadrants as the clinician faces them: the patient's right comes first. */
type Quadrants = readonly [right: number, left: number];

const DENTITIONS = {
  adult: { upper: [1, 2], lower: [4, 3], sidePositions: [3, 4, 5, 6, 7, 8] },
  child: { upper: [5, 6], lower: [8, 7], sidePositions: [3, 4, 5] },
} as const;

const CANINE_POSITION = 3;
const FIRST_PRIMARY_TOOTH = "51";

/** Fits a card on a 320-point screen. */
const ARCH_WIDTH = 244;

type Props = {
  selectedTeeth: readonly string[];
  onChange: (teeth: string[]) => void;
  /** Drawn between the arches, under the adult or child switch. */
  children?: ReactNode;
};

/** Both arches as seen in an open mouth, which leaves each tooth a full touch target. */
export function ToothChart({ selectedTeeth, onChange, children }: Props): ReactElement {
  const { t } = useTranslation();
  const patientDentition = use(DentitionContext);
  const selectedDentition = selectedTeeth.some((tooth) => tooth >= FIRST_PRIMARY_TOOTH)
    ? "child"
    : "adult";
  const [dentition, setDentition] = useState<Dentition>(
    selectedTeeth.length > 0 ? selectedDentition : patientDentition,
  );
  const { upper, lower, sidePositions } = DENTITIONS[dentition];
  const dentitionOptions = [
    { value: "adult", label: t("teeth.adult") },
    { value: "child", label: t("teeth.child") },
  ] as const;

  function renderTooth(quadrant: number, position: number): ReactElement {
    const tooth = `${quadrant}${position}`;
    const isSelected = selectedTeeth.includes(tooth);
    const otherTeeth = selectedTeeth.filter((selectedTooth) => selectedTooth !== tooth);
    return (
      <Touchable
        role="checkbox"
        label={t("teeth.tooth", { tooth })}
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? otherTeeth : [...otherTeeth, tooth].sort())}
        style={styles.target}
      >
        <View
          style={[
            styles.tooth,
            position > CANINE_POSITION && styles.backTooth,
            isSelected && styles.selected,
          ]}
        >
          <AppText
            variant="label"
            color={isSelected ? "textOnDark" : "text"}
            maxFontSizeMultiplier={1.5}
          >
            {tooth}
          </AppText>
        </View>
      </Touchable>
    );
  }

  function renderArch([right, left]: Quadrants, isLower: boolean): ReactElement {
    const lateralStyle = isLower ? styles.lowerLateral : styles.upperLateral;
    return (
      <View
        role="group"
        aria-label={isLower ? t("teeth.lowerTeeth") : t("teeth.upperTeeth")}
        style={isLower && styles.lowerArch}
      >
        <View style={[styles.incisors, isLower && styles.lowerIncisors]}>
          <View style={lateralStyle}>{renderTooth(right, 2)}</View>
          {renderTooth(right, 1)}
          {renderTooth(left, 1)}
          <View style={lateralStyle}>{renderTooth(left, 2)}</View>
        </View>
        {sidePositions.map((position) => (
          <View
            key={position}
            style={[styles.pair, position === CANINE_POSITION && styles.canines]}
          >
            {renderTooth(right, position)}
            {position === CANINE_POSITION && (
              <AppText variant="overline">{isLower ? t("teeth.lower") : t("teeth.upper")}</AppText>
            )}
            {renderTooth(left, position)}
          </View>
        ))}
      </View>
    );
  }

  return (
    <View style={styles.chart}>
      {renderArch(upper, false)}
      <View style={styles.pair}>
        <AppText variant="overline" style={styles.side}>
          {t("teeth.right")}
        </AppText>
        <AppText variant="overline" style={styles.side}>
          {t("teeth.left")}
        </AppText>
      </View>
      {renderArch(lower, true)}
      <View style={styles.center}>
        <Segments options={dentitionOptions} value={dentition} onChange={setDentition} />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: ARCH_WIDTH, alignSelf: "center" },
  lowerArch: { flexDirection: "column-reverse" },
  incisors: { flexDirection: "row", alignItems: "flex-start", justifyContent: "center" },
  lowerIncisors: { alignItems: "flex-end" },
  upperLateral: { marginTop: spacing.sm },
  lowerLateral: { marginBottom: spacing.sm },
  pair: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  canines: { marginHorizontal: spacing.sm },
  side: { width: sizes.touchTarget, textAlign: "center" },
  center: {
    position: "absolute",
    gap: spacing.md,
    top: "50%",
    left: sizes.touchTarget + spacing.xs,
    right: sizes.touchTarget + spacing.xs,
    transform: [{ translateY: "-50%" }],
  },
  target: { width: sizes.touchTarget, height: sizes.touchTarget, padding: spacing.xxs },
  tooth: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.pill,
  },
  backTooth: { borderRadius: radii.control },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
