import { formatAge, isolateDirection, joinParts } from "@rubrica/clinical/common";
import { getAgeDate, getDisplayName } from "@rubrica/clinical/patients";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { AllergyBadges } from "../../../components/clinical/AllergyBadges";
import { ScreenHeader } from "../../../components/layout/ScreenHeader";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { Row } from "../../../components/primitives/Row";
import { useLanguage } from "../../../i18n/language";
import { colors, spacing } from "../../../theme";
import type { PatientContext } from "../../editors/hooks/usePatientContext";
import { DosingValues } from "../../results/components/DosingValues";

// Two and a half rows, so that a long list visibly scrolls and leaves room for the form.
const ALLERGIES_HEIGHT = 78;
const MAX_ALLERGIES_SCALE = 1.6;
// Fits "Saving" and "Saved" in both languages, so that autosave does not rewrap the allergies.
const MIN_PILL_WIDTH = 92;
const MAX_PILL_WIDTH = 108;

type Props = {
  title: string;
  context: PatientContext;
  /** Adds the weight or eGFR below the allergies. */
  isPrescribing: boolean;
  savePill?: ReactNode;
  action?: ReactNode;
};

/** Keeps the patient, their allergies and the draft pill in sight while the content scrolls. */
export function PatientHeader({
  title,
  context: { patient, today },
  isPrescribing,
  savePill,
  action,
}: Props): ReactElement {
  const language = useLanguage();
  const isNarrow = useIsNarrowLayout();
  const { fontScale } = useWindowDimensions();
  const maxHeight = ALLERGIES_HEIGHT * Math.min(fontScale, MAX_ALLERGIES_SCALE);
  const pillWidths = { minWidth: MIN_PILL_WIDTH * fontScale, maxWidth: MAX_PILL_WIDTH * fontScale };
  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={joinParts([
          isolateDirection(getDisplayName(patient)),
          formatAge(patient.birthDate, getAgeDate(patient, today), language),
        ])}
        action={action}
      />
      <View style={styles.strip}>
        <Row alignTop style={[styles.badges, isNarrow && styles.narrowBadges]}>
          <ScrollView tabIndex={0} style={[styles.allergies, { maxHeight }]}>
            <AllergyBadges patient={patient} />
          </ScrollView>
          {savePill && <Row style={[styles.pill, pillWidths]}>{savePill}</Row>}
        </Row>
        {isPrescribing && <DosingValues patient={patient} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
  },
  badges: { gap: spacing.xs },
  // Beside the pill, one long allergy would push the next out of sight.
  narrowBadges: { flexDirection: "column-reverse", alignItems: "flex-end" },
  allergies: { alignSelf: "stretch" },
  pill: { justifyContent: "flex-end" },
});
