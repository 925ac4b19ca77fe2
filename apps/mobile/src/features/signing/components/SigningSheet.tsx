import { useNavigation } from "@react-navigation/native";
import type { SigningCredential } from "@rubrica/clinical/accounts";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/Button";
import { Sheet } from "../../../components/Sheet";
import { useProfessional } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { CredentialPrompt } from "./CredentialPrompt";
import { FirstPinModal } from "./FirstPinModal";

type Props = {
  title: string;
  /** The sheet shows an error that this throws. The caller unmounts the sheet on success. */
  onSign: (credential: SigningCredential) => Promise<void>;
  onClose: () => void;
};

export function SigningSheet({ title, onSign, onClose }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const { hasPin } = useProfessional();
  // Fixed at mount: `hasPin` turns true while the first signature is still in progress.
  const [isFirstSigning] = useState(!hasPin);

  function openPinRecovery(): void {
    onClose();
    navigation.navigate("PinRecovery");
  }

  if (isFirstSigning) return <FirstPinModal onSign={onSign} onClose={onClose} />;

  return (
    <Sheet disableContentDrag title={title} subtitle="Enter your 6-digit PIN" onClose={onClose}>
      <CredentialPrompt promptMessage={title} onSubmit={onSign} />
      <Button variant="link" label="Forgot PIN?" onPress={openPinRecovery} />
    </Sheet>
  );
}
