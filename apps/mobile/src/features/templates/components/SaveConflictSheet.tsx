import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { AppText } from "../../../components/primitives/AppText";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { Sheet } from "../../../components/sheets/Sheet";
import { colors, radii, spacing } from "../../../theme";
import type { SaveConflict } from "../hooks/useRecordSave";

function VersionText({ name, text }: { name: string; text: string }): ReactElement {
  return (
    <AppText>
      <AppText color="textSecondary">{name}: </AppText>
      {text || "(empty)"}
    </AppText>
  );
}

type Props = {
  recordName: string;
  conflict: SaveConflict;
  onOverwrite: () => void;
  onClose: () => void;
};

export function SaveConflictSheet({
  recordName,
  conflict,
  onOverwrite,
  onClose,
}: Props): ReactElement {
  if (conflict.type === "deleted") {
    return (
      <ConfirmSheet
        title="Deleted on another device"
        message={`This ${recordName} no longer exists. You can save your version again.`}
        confirmLabel="Save it again"
        onConfirm={onOverwrite}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title="Changed on another device"
      subtitle={`You edited an older version of this ${recordName}. Yours is not saved yet.`}
      onClose={onClose}
    >
      {conflict.differences.map(({ path, label, savedText, editedText }) => (
        <View key={path} style={styles.difference}>
          <AppText variant="label">{label}</AppText>
          <VersionText name="Saved" text={savedText} />
          <VersionText name="Yours" text={editedText} />
        </View>
      ))}
      <View style={styles.actions}>
        <Button label="Discard mine and open the saved one" onPress={conflict.openSavedRecord} />
        <Button variant="dangerTinted" label="Replace it with mine" onPress={onOverwrite} />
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
