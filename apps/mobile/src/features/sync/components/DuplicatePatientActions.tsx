import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Button } from "../../../components/Button";
import { useAppDispatch } from "../../../store/hooks";
import type { PatientEntry } from "../../../store/outboxEntries";
import type { MainNavigation } from "../../../types/navigation";
import { POSSIBLE_DUPLICATE_CODE } from "../kinds/patient";
import { writeEntry } from "../writeEntry";

type Props = { entry: PatientEntry; existingId: string };

export function DuplicatePatientActions({ entry, existingId }: Props): ReactElement {
  const navigation = useNavigation<MainNavigation>();
  const dispatch = useAppDispatch();

  function keepPatient(): void {
    dispatch(writeEntry({ ...entry, content: { ...entry.content, needsDuplicateCheck: false } }));
  }

  return (
    <>
      <Button
        label="Move to the existing record"
        onPress={() => navigation.navigate("ComparePatients", { entryId: entry.id, existingId })}
      />
      {entry.rejection?.code === POSSIBLE_DUPLICATE_CODE && (
        <Button variant="outlined" label="Keep as a different person" onPress={keepPatient} />
      )}
    </>
  );
}
