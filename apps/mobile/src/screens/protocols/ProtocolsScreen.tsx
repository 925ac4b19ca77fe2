import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/buttons/IconButton";
import { Screen } from "../../components/layout/Screen";
import { ScreenHeader } from "../../components/layout/ScreenHeader";
import { ProtocolList } from "../../features/templates/components/ProtocolList";
import type { MainScreenProps } from "../../types/navigation";

export function ProtocolsScreen({ navigation }: MainScreenProps<"Protocols">): ReactElement {
  const { t } = useTranslation("templates");
  return (
    <Screen
      disableScroll
      header={
        <ScreenHeader
          title={t("protocolList.title")}
          subtitle={t("protocolList.subtitle")}
          action={
            <IconButton
              icon="add"
              label={t("protocol.newTitle")}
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
