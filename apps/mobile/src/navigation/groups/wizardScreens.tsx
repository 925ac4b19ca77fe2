import { DocumentWizardScreen } from "../../screens/wizard/DocumentWizardScreen";
import { SendDocumentsScreen } from "../../screens/wizard/SendDocumentsScreen";
import { SignTogetherScreen } from "../../screens/wizard/SignTogetherScreen";
import { Stack } from "../stack";

export const wizardScreens = (
  <Stack.Group>
    <Stack.Screen name="DocumentWizard" component={DocumentWizardScreen} />
    <Stack.Screen name="SignTogether" component={SignTogetherScreen} />
    <Stack.Screen name="SendDocuments" component={SendDocumentsScreen} />
  </Stack.Group>
);
