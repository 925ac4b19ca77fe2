import type { ReactElement } from "react";
import { PinRecovery } from "../../features/signing/components/PinRecovery";
import type { MainScreenProps } from "../../types/navigation";

export function PinRecoveryScreen({ navigation }: MainScreenProps<"PinRecovery">): ReactElement {
  return <PinRecovery onSaved={navigation.goBack} onCancel={navigation.goBack} />;
}
