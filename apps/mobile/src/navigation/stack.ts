import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { MainRoutes } from "../types/navigation";

export const Stack = createNativeStackNavigator<MainRoutes>();
