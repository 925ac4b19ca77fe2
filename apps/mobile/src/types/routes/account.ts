export type AccountRoutes = { Settings: undefined };
