import type { Routes } from "../context";

export const patientRoutes: Routes = async () => {};
