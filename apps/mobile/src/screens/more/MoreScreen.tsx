import { useNavigation } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import { formatRegistration } from "@rubrica/clinical/printouts";
import type { ReactElement } from "react";
import { HeroHeader } from "../../components/layout/HeroHeader";
import { Screen } from "../../components/layout/Screen";
import { ListRow } from "../../components/lists/ListRow";
import { RowGroup } from "../../components/lists/RowGroup";
import { Avatar } from "../../components/primitives/Avatar";
import { IconTile } from "../../components/primitives/IconTile";
import { useProfessional } from "../../store/hooks";
import type { MainNavigation } from "../../types/navigation";

export function MoreScreen(): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const professional = useProfessional();

  return (
    <Screen
      header={
        <HeroHeader
          title={professional.name}
          subtitle={joinParts([professional.specialty, formatRegistration(professional)])}
          trailing={<Avatar name={professional.name} size={52} />}
        />
      }
    >
      <RowGroup title="Practice">
        <ListRow
          flat
          title="Templates"
          subtitle="Wording and items that you reuse"
          leading={<IconTile icon="copy-outline" />}
          onPress={() => navigation.navigate("Templates")}
        />
        <ListRow
          flat
          title="Protocols"
          subtitle="Documents for one indication"
          leading={<IconTile icon="git-branch-outline" tone="success" />}
          onPress={() => navigation.navigate("Protocols")}
        />
        <ListRow
          flat
          title="Decision support"
          subtitle="Look up a drug or check a list"
          leading={<IconTile icon="shield-half-outline" tone="warning" />}
          onPress={() => navigation.navigate("DecisionSupport")}
        />
      </RowGroup>
      <RowGroup title="Account">
        <ListRow
          flat
          title="Settings"
          subtitle="Profile, letterhead and security"
          leading={<IconTile icon="settings-outline" tone="neutral" />}
          onPress={() => navigation.navigate("Settings")}
        />
        <ListRow
          flat
          title="Waiting to sync"
          subtitle="Work kept only on this phone"
          leading={<IconTile icon="cloud-upload-outline" tone="neutral" />}
          onPress={() => navigation.navigate("UnsyncedWork")}
        />
      </RowGroup>
    </Screen>
  );
}
