import type { Routes } from "../context";

export const protocolRoutes: Routes = async () => {};
