import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { AppText } from "../../../components/primitives/AppText";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { Sheet } from "../../../components/sheets/Sheet";
import { colors, radii, spacing } from "../../../theme";
import type { RecordType, SaveConflict } from "../hooks/useRecordSave";

function VersionText({ name, text }: { name: string; text: string }): ReactElement {
  const { t } = useTranslation("templates");
  return (
    <AppText>
      <AppText color="textSecondary">{name} </AppText>
      {text || t("conflict.emptyValue")}
    </AppText>
  );
}

type Props = {
  recordType: RecordType;
  conflict: SaveConflict;
  onOverwrite: () => void;
  onClose: () => void;
};

export function SaveConflictSheet({
  recordType,
  conflict,
  onOverwrite,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation("templates");
  if (conflict.type === "deleted") {
    return (
      <ConfirmSheet
        title={t("conflict.deletedTitle")}
        message={t(`${recordType}.deletedElsewhere`)}
        confirmLabel={t("conflict.saveAgain")}
        onConfirm={onOverwrite}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t("conflict.changedTitle")}
      subtitle={t(`${recordType}.changedElsewhere`)}
      onClose={onClose}
    >
      {conflict.differences.map(({ path, label, savedText, editedText }) => (
        <View key={path} style={styles.difference}>
          <AppText variant="label">{label}</AppText>
          <VersionText name={t("conflict.savedVersion")} text={savedText} />
          <VersionText name={t("conflict.editedVersion")} text={editedText} />
        </View>
      ))}
      <View style={styles.actions}>
        <Button label={t("conflict.openSaved")} onPress={conflict.openSavedRecord} />
        <Button variant="dangerTinted" label={t("conflict.overwrite")} onPress={onOverwrite} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  difference: {
    gap: spacing.xxs,
    padding: spacing.md,
    backgroundColor: colors.page,
    borderRadius: radii.tile,
  },
  actions: { gap: spacing.sm },
});
