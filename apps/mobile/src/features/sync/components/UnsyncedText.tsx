import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { AppText } from "../../../components/primitives/AppText";
import { colors, radii, spacing } from "../../../theme";

const MAX_COLLAPSED_LENGTH = 400;

type Props = { text: string };

export function UnsyncedText({ text }: Props): ReactElement {
  const { t } = useTranslation("sync");
  const [isExpanded, setIsExpanded] = useState(false);
  const isTruncated = !isExpanded && text.length > MAX_COLLAPSED_LENGTH;
  return (
    <View style={styles.box}>
      <AppText selectable>{isTruncated ? `${text.slice(0, MAX_COLLAPSED_LENGTH)}…` : text}</AppText>
      {isTruncated && (
        <Button
          compact
          variant="link"
          label={t("itemCard.showAll")}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { padding: spacing.sm, backgroundColor: colors.page, borderRadius: radii.control },
});
