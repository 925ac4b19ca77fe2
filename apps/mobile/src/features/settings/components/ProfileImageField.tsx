import type { ProfileImageKind } from "@rubrica/clinical/accounts";
import { useState, type ReactElement } from "react";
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

const PICKER_MESSAGES = {
  cancelled: undefined,
  denied: "Rubrica has no access to your photos. Allow it in the phone's settings to add an image.",
  tooLarge: "This image is over 10 MB. Choose a smaller one.",
  unreadable: "This image could not be read. Choose another.",
};

type Props = { kind: ProfileImageKind; label: string; hint: string; url: string | null };

/** Saves each change at once. */
export function ProfileImageField({ kind, label, hint, url }: Props): ReactElement {
  const services = useDeviceServices();
  const [replaceProfileImage] = useReplaceProfileImageMutation();
  const [pickerMessage, setPickerMessage] = useState<string>();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const upload = useRetryableTask(async (content: ArrayBuffer | null) => {
    await replaceProfileImage({ kind, content }).unwrap();
    showToast(`${label} ${content ? "saved" : "removed"}.`);
  });

  async function chooseImage(): Promise<void> {
    setPickerMessage(undefined);
    const image = await pickImage(services);
    if (image.status === "picked") await upload.runTask(image.content);
    else setPickerMessage(PICKER_MESSAGES[image.status]);
  }

  function removeImage(): void {
    setIsConfirmingRemoval(false);
    void upload.runTask(null);
  }

  const actionLabel = url ? "Replace" : "Choose";
  return (
    <FieldFrame label={label} hint={hint} error={pickerMessage}>
      <Row>
        <View style={styles.thumbnail}>
          {url ? (
            <StoredImage url={url} label={`Your ${kind}`} style={styles.image} />
          ) : (
            <Icon name="image-outline" />
          )}
        </View>
        <Button
          grow
          compact
          variant="tinted"
          label={actionLabel}
          accessibleName={`${actionLabel} ${kind}`}
          isLoading={upload.isRunning}
          onPress={chooseImage}
        />
        {url && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={`Remove ${kind}`}
            disabled={upload.isRunning}
            onPress={() => setIsConfirmingRemoval(true)}
          />
        )}
      </Row>
      <RequestErrorCard error={upload.error} onRetry={upload.retryTask} />
      {isConfirmingRemoval && (
        <ConfirmSheet
          isDestructive
          title={`Remove the ${kind}?`}
          message="New documents print without it. Issued ones keep it."
          confirmLabel="Remove"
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
