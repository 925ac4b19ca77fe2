import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { DocumentsScreen } from "../screens/documents/DocumentsScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { MoreScreen } from "../screens/more/MoreScreen";
import { PatientsScreen } from "../screens/patients/PatientsScreen";
import type { TabRoutes } from "../types/navigation";
import { FloatingTabBar } from "./FloatingTabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Patients" component={PatientsScreen} />
      <Tab.Screen name="Documents" component={DocumentsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
