import { registerRootComponent } from "expo";
import { createApp } from "./App";
import { expoServices } from "./src/expoServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set when this bundle was built");

registerRootComponent(createApp(expoServices, apiUrl));
