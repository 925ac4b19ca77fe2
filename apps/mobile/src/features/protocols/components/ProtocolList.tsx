import { useNavigation } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import type { Protocol } from "@rubrica/clinical/protocols";
import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { PagedList } from "../../../components/PagedList";
import { StateCard } from "../../../components/StateCard";
import { colors } from "../../../theme";
import type { MainNavigation } from "../../../types/navigation";
import { useProtocols } from "../hooks/useProtocols";

function formatPartCount(count: number, noun: string): string {
  return count === 0 ? "" : `${count} ${noun}${count === 1 ? "" : "s"}`;
}

function describeProtocol(protocol: Protocol): string {
  const partCounts = [
    formatPartCount(protocol.prescriptionItems.length, "medicine"),
    formatPartCount(protocol.examItems.length, "exam"),
    formatPartCount(protocol.templateIds.length, "document"),
  ];
  return `${joinParts(partCounts, ", ") || "Empty"}\n${protocol.indication}`;
}

type Props = { onSelect: (protocol: Protocol) => void; pendingProtocolId?: string | null };

export function ProtocolList({ onSelect, pendingProtocolId }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const { protocols, query } = useProtocols();

  return (
    <PagedList
      query={query}
      subject="protocols"
      data={protocols}
      extraData={pendingProtocolId}
      renderItem={({ item }) => (
        <ListRow
          title={item.name}
          subtitle={describeProtocol(item)}
          leading={<IconTile icon="git-branch-outline" tone="success" />}
          trailing={
            item.id === pendingProtocolId ? (
              <ActivityIndicator color={colors.primary} aria-label="Creating drafts" />
            ) : undefined
          }
          onPress={() => onSelect(item)}
        />
      )}
      emptyState={
        <StateCard
          icon="git-branch-outline"
          title="No protocols yet"
          message="A protocol holds the medicines, exams and documents for one indication, such as an uncomplicated UTI."
          action={{
            label: "Write a protocol",
            onPress: () => navigation.navigate("ProtocolEditor", {}),
          }}
        />
      }
    />
  );
}
