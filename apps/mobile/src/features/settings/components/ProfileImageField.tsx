import type { ProfileImageKind } from "@rubrica/clinical/accounts";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/buttons/Button";
import { IconButton } from "../../../components/buttons/IconButton";
import { RequestErrorCard } from "../../../components/feedback/RequestErrorCard";
import { showToast } from "../../../components/feedback/Toast";
import { FieldFrame } from "../../../components/fields/FieldFrame";
import { Icon } from "../../../components/primitives/Icon";
import { Row } from "../../../components/primitives/Row";
import { ConfirmSheet } from "../../../components/sheets/ConfirmSheet";
import { useDeviceServices } from "../../../services/deviceServices";
import { colors, radii, sizes } from "../../../theme";
import { useRetryableTask } from "../../../utils/useRetryableTask";
import { StoredImage } from "../../printout/components/StoredImage";
import { useReplaceProfileImageMutation } from "../api";
import { pickImage } from "../pickImage";

type Props = { kind: ProfileImageKind; url: string | null };

/** Saves each change at once. */
export function ProfileImageField({ kind, url }: Props): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const services = useDeviceServices();
  const [replaceProfileImage] = useReplaceProfileImageMutation();
  const [pickerMessage, setPickerMessage] = useState<string>();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const upload = useRetryableTask(async (content: ArrayBuffer | null) => {
    await replaceProfileImage({ kind, content }).unwrap();
    showToast(t(content ? `${kind}.saved` : `${kind}.removed`));
  });

  async function chooseImage(): Promise<void> {
    setPickerMessage(undefined);
    const image = await pickImage(services);
    if (image.status === "picked") await upload.runTask(image.content);
    else if (image.status !== "cancelled") setPickerMessage(t(`imageField.${image.status}`));
  }

  function removeImage(): void {
    setIsConfirmingRemoval(false);
    void upload.runTask(null);
  }

  return (
    <FieldFrame label={t(`${kind}.label`)} hint={t(`${kind}.hint`)} error={pickerMessage}>
      <Row>
        <View style={styles.thumbnail}>
          {url ? (
            <StoredImage url={url} label={t(`${kind}.imageName`)} style={styles.image} />
          ) : (
            <Icon name="image-outline" />
          )}
        </View>
        <Button
          grow
          compact
          variant="tinted"
          label={t(url ? "imageField.replace" : "common:actions.choose")}
          accessibleName={t(url ? `${kind}.replace` : `${kind}.choose`)}
          isLoading={upload.isRunning}
          onPress={chooseImage}
        />
        {url && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t(`${kind}.remove`)}
            disabled={upload.isRunning}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </Row>
      <RequestErrorCard error={upload.error} onRetry={upload.retryTask} />
      {isConfirmingRemoval && (
        <ConfirmSheet
          isDestructive
          title={t(`${kind}.removalTitle`)}
          message={t("imageField.removalMessage")}
          confirmLabel={t("common:actions.remove")}
          onConfirm={removeImage}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 92,
    height: sizes.field,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.control,
  },
  image: { width: 80, height: sizes.touchTarget },
});
