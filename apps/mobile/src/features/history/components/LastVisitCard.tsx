import { useNavigation } from "@react-navigation/native";
import { formatShortDate, formatToothList, joinParts } from "@rubrica/clinical/common";
import { buildExcerpt } from "@rubrica/clinical/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/primitives/AppText";
import { Touchable } from "../../../components/primitives/Touchable";
import { useLanguage } from "../../../i18n/language";
import { useAppDispatch } from "../../../store/hooks";
import { colors, radii, spacing } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { buildRemarkExcerpt } from "../entryAppearance";
import { getEntryView } from "../entryViews";
import { useLastVisit } from "../hooks/useLastVisit";
import { joinExcerpt } from "./ExcerptText";

type Props = { patientId: string; lineCount: number };

/** The start of the last visit's note, which opens whole. */
export function LastVisitCard({ patientId, lineCount }: Props): ReactElement | null {
  const { t } = useTranslation("history");
  const language = useLanguage();
  const navigation = useNavigation<MainNavigation>();
  const dispatch = useAppDispatch();
  const note = useLastVisit(patientId);
  if (!note) return null;

  const title = joinParts([t("lastVisit.title"), formatShortDate(note.date, language)]);
  const site = formatToothList(note.teeth, language);
  const text = joinParts([joinExcerpt(buildExcerpt(note.summary)), site]);
  // An addendum may correct the text above it.
  const addendum = joinExcerpt(buildRemarkExcerpt(note, language));
  return (
    <Touchable
      role="button"
      label={joinParts([title, text, addendum], ", ")}
      onPress={() => getEntryView(note).open?.(note, { patientId, navigation, dispatch })}
      style={styles.card}
    >
      <AppText variant="overline">{title}</AppText>
      <AppText variant="secondary" color="text" numberOfLines={lineCount}>
        {text}
      </AppText>
      {addendum ? (
        <AppText variant="secondary" color="primary" numberOfLines={2}>
          {addendum}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.card,
  },
});
