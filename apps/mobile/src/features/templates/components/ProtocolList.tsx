import { useNavigation } from "@react-navigation/native";
import { joinParts } from "@rubrica/clinical/common";
import type { Protocol } from "@rubrica/clinical/protocols";
import type { ReactElement } from "react";
import { StateCard } from "../../../components/feedback/StateCard";
import { ListRow } from "../../../components/lists/ListRow";
import { PagedList } from "../../../components/lists/PagedList";
import { IconTile } from "../../../components/primitives/IconTile";
import { Spinner } from "../../../components/primitives/Spinner";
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
          trailing={item.id === pendingProtocolId ? <Spinner label="Creating drafts" /> : undefined}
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
