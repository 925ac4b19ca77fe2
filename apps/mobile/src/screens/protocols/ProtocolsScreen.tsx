import type { ReactElement } from "react";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ProtocolList } from "../../features/protocols/components/ProtocolList";
import type { MainScreenProps } from "../../types/navigation";

export function ProtocolsScreen({ navigation }: MainScreenProps<"Protocols">): ReactElement {
  return (
    <Screen
      disableScroll
      header={
        <ScreenHeader
          title="Protocols"
          subtitle="Apply one from a patient"
          action={
            <IconButton
              icon="add"
              label="New protocol"
              onPress={() => navigation.navigate("ProtocolEditor", {})}
            />
          }
        />
      }
    >
      <ProtocolList onSelect={(protocol) => navigation.navigate("ProtocolEditor", { protocol })} />
    </Screen>
  );
}
