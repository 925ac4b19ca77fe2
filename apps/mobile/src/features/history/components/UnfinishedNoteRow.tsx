import { useNavigation } from "@react-navigation/native";
import { MAX_FIELD_LENGTH } from "@rubrica/clinical/common";
import type { ReactElement } from "react";
import { IconTile } from "../../../components/IconTile";
import { ListRow } from "../../../components/ListRow";
import { useAppSelector } from "../../../store/hooks";
import type { MainNavigation } from "../../../types/navigation";
import { selectUnfinishedNote } from "../unfinishedNote";

type Props = { patientId: string };

export function UnfinishedNoteRow({ patientId }: Props): ReactElement | null {
  const navigation = useNavigation<MainNavigation>();
  const entry = useAppSelector((state) => selectUnfinishedNote(state, patientId));
  if (!entry) return null;
  return (
    <ListRow
      title="Unfinished note"
      subtitle={entry.content.note.text.slice(0, MAX_FIELD_LENGTH)}
      leading={<IconTile icon="create-outline" tone="warning" />}
      onPress={() => navigation.navigate("NoteForm", { patientId })}
    />
  );
}
