import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDeviceServices } from "../../../services/deviceServices";
import { useShareTask, type ShareState } from "../../../services/useShareTask";
import { useCreateSharedLinkMutation } from "../api";

export type LinkSharing = ShareState & {
  /** Hands the documents' ready message to the share sheet. A failure sets `error`. */
  shareLink(): void;
  hasShared: boolean;
};

export function useShareLink(documentIds: string[]): LinkSharing {
  const { t } = useTranslation("delivery");
  const navigation = useNavigation();
  const { shareText } = useDeviceServices();
  const [createSharedLink, { isLoading }] = useCreateSharedLinkMutation();
  const { runShareTask, error } = useShareTask(t("shareLink.failed"));
  const [hasShared, setHasShared] = useState(false);

  async function shareMessage(): Promise<void> {
    const { message } = await createSharedLink({ documentIds }).unwrap();
    // After a slow response, the sheet could open over another patient's screen.
    if (!navigation.isFocused()) return;
    if (await shareText(message)) setHasShared(true);
  }

  // Busy only for the request: iOS reports nothing when the user cancels inside the chosen app.
  return {
    isSharing: isLoading,
    error,
    hasShared,
    shareLink: () => void runShareTask(shareMessage),
  };
}
