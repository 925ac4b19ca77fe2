export type DecisionSupportRoutes = { DecisionSupport: undefined };
