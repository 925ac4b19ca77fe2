import { ArchiveScreen } from "../../screens/settings/ArchiveScreen";
import { ChangeEmailScreen } from "../../screens/settings/ChangeEmailScreen";
import { ChangePasswordScreen } from "../../screens/settings/ChangePasswordScreen";
import { ConfirmEmailScreen } from "../../screens/settings/ConfirmEmailScreen";
import { DataDeletionScreen } from "../../screens/settings/DataDeletionScreen";
import { LetterheadScreen } from "../../screens/settings/LetterheadScreen";
import { PinRecoveryScreen } from "../../screens/settings/PinRecoveryScreen";
import { PinScreen } from "../../screens/settings/PinScreen";
import { ProfileScreen } from "../../screens/settings/ProfileScreen";
import { SettingsScreen } from "../../screens/settings/SettingsScreen";
import { SignedInPhonesScreen } from "../../screens/settings/SignedInPhonesScreen";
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
    <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
    <Stack.Screen name="SignedInPhones" component={SignedInPhonesScreen} />
    <Stack.Screen name="Archive" component={ArchiveScreen} />
    <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
  </Stack.Group>
);
