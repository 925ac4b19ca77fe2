import type { Routes } from "../context";

export const deliveryRoutes: Routes = async () => {};
