import type { ReactElement } from "react";
import { ProtocolForm } from "../../features/templates/components/ProtocolForm";
import type { MainScreenProps } from "../../types/navigation";

export function ProtocolEditorScreen({
  route,
  navigation,
}: MainScreenProps<"ProtocolEditor">): ReactElement {
  const { protocol } = route.params;
  // The key restarts the form when a save conflict opens the newer revision.
  return (
    <ProtocolForm
      key={protocol?.revision}
      protocol={protocol}
      onOpen={(savedProtocol) => navigation.setParams({ protocol: savedProtocol })}
    />
  );
}
