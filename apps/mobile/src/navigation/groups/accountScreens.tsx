import { DataDeletionScreen } from "../../screens/settings/DataDeletionScreen";
import { LetterheadScreen } from "../../screens/settings/LetterheadScreen";
import { PinRecoveryScreen } from "../../screens/settings/PinRecoveryScreen";
import { PinResetScreen } from "../../screens/settings/PinResetScreen";
import { PinScreen } from "../../screens/settings/PinScreen";
import { ProfileScreen } from "../../screens/settings/ProfileScreen";
import { SettingsScreen } from "../../screens/settings/SettingsScreen";
import { TimeZoneScreen } from "../../screens/settings/TimeZoneScreen";
import { Stack } from "../stack";

export const accountScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Letterhead" component={LetterheadScreen} />
    <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
    <Stack.Screen name="Pin" component={PinScreen} />
    <Stack.Screen name="PinRecovery" component={PinRecoveryScreen} />
    <Stack.Screen name="PinReset" component={PinResetScreen} />
    <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
  </Stack.Group>
);
