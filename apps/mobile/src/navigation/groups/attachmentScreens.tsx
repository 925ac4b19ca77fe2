import { AttachmentFormScreen } from "../../screens/attachments/AttachmentFormScreen";
import { AttachmentViewerScreen } from "../../screens/attachments/AttachmentViewerScreen";
import { Stack } from "../stack";

export const attachmentScreens = (
  <Stack.Group>
    <Stack.Screen name="AttachmentForm" component={AttachmentFormScreen} />
    <Stack.Screen
      name="AttachmentViewer"
      component={AttachmentViewerScreen}
      // On iOS, panning a zoomed photo to the right would close the screen.
      options={{ gestureEnabled: false }}
    />
  </Stack.Group>
);
