import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { EmailCodeScreen } from "../screens/auth/EmailCodeScreen";
import { PasswordRecoveryScreen } from "../screens/auth/PasswordRecoveryScreen";
import { PasswordResetScreen } from "../screens/auth/PasswordResetScreen";
import { SignInScreen } from "../screens/auth/SignInScreen";
import { SignUpScreen } from "../screens/auth/SignUpScreen";
import type { AuthRoutes } from "../types/routes/account";

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
      <Stack.Screen name="PasswordRecovery" component={PasswordRecoveryScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </Stack.Navigator>
  );
}
