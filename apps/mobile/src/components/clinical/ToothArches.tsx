import { use, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "../../theme";
import { Segments } from "../fields/Segments";
import { AppText } from "../primitives/AppText";
import { DentitionContext, type Dentition } from "./DentitionProvider";

/** FDI quadrants as the clinician faces them: the patient's right comes first. */
type Quadrants = readonly [right: number, left: number];

const DENTITIONS = {
  adult: { upper: [1, 2], lower: [4, 3], sidePositions: [3, 4, 5, 6, 7, 8] },
  child: { upper: [5, 6], lower: [8, 7], sidePositions: [3, 4, 5] },
} as const;

export const CANINE_POSITION = 3;

/** Fits a card on a 320-point screen. */
const ARCH_WIDTH = 244;

type Props = {
  /** Defaults to the patient's, by age. */
  initialDentition?: Dentition;
  renderTooth: (tooth: string) => ReactElement;
  /** Drawn between the arches, under the adult or child switch. */
  children?: ReactNode;
};

/** Both arches as seen in an open mouth, which leaves each tooth a full touch target. */
export function ToothArches({ initialDentition, renderTooth, children }: Props): ReactElement {
  const { t } = useTranslation();
  const patientDentition = use(DentitionContext);
  const [dentition, setDentition] = useState(initialDentition ?? patientDentition);
  const { upper, lower, sidePositions } = DENTITIONS[dentition];
  const dentitionOptions = [
    { value: "adult", label: t("teeth.adult") },
    { value: "child", label: t("teeth.child") },
  ] as const;

  function renderArch([right, left]: Quadrants, isLower: boolean): ReactElement {
    const lateralStyle = isLower ? styles.lowerLateral : styles.upperLateral;
    return (
      <View
        role="group"
        aria-label={isLower ? t("teeth.lowerTeeth") : t("teeth.upperTeeth")}
        style={isLower && styles.lowerArch}
      >
        <View style={[styles.incisors, isLower && styles.lowerIncisors]}>
          <View style={lateralStyle}>{renderTooth(`${right}2`)}</View>
          {renderTooth(`${right}1`)}
          {renderTooth(`${left}1`)}
          <View style={lateralStyle}>{renderTooth(`${left}2`)}</View>
        </View>
        {sidePositions.map((position) => (
          <View
            key={position}
            style={[styles.pair, position === CANINE_POSITION && styles.canines]}
          >
            {renderTooth(`${right}${position}`)}
            {position === CANINE_POSITION && (
              <AppText variant="overline">{isLower ? t("teeth.lower") : t("teeth.upper")}</AppText>
            )}
            {renderTooth(`${left}${position}`)}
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
});
