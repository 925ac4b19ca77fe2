import { ReplyDetailScreen } from "../../screens/replies/ReplyDetailScreen";
import { ReplyPhotoScreen } from "../../screens/replies/ReplyPhotoScreen";
import { Stack } from "../stack";

export const replyScreens = (
  <Stack.Group>
    <Stack.Screen name="ReplyDetail" component={ReplyDetailScreen} />
    <Stack.Screen
      name="ReplyPhoto"
      component={ReplyPhotoScreen}
      // On iOS, panning a zoomed photo to the right would close the screen.
      options={{ gestureEnabled: false }}
    />
  </Stack.Group>
);
