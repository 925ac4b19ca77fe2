import type { Routes } from "../context";

export const medicineRoutes: Routes = async () => {};
