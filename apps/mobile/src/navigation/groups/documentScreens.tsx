import { RecordAnswerScreen } from "../../screens/answers/RecordAnswerScreen";
import { CancelDocumentScreen } from "../../screens/documents/CancelDocumentScreen";
import { DocumentDetailScreen } from "../../screens/documents/DocumentDetailScreen";
import { ResendDocumentScreen } from "../../screens/documents/ResendDocumentScreen";
import { Stack } from "../stack";

export const documentScreens = (
  <Stack.Group>
    <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} />
    <Stack.Screen name="ResendDocument" component={ResendDocumentScreen} />
    <Stack.Screen name="CancelDocument" component={CancelDocumentScreen} />
    <Stack.Screen name="RecordAnswer" component={RecordAnswerScreen} />
  </Stack.Group>
);
