import type { ReactElement } from "react";
import { IconButton } from "../../components/buttons/IconButton";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ProtocolList } from "../../features/templates/components/ProtocolList";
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
