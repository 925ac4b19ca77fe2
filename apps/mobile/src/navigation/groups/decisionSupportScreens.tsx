import { Stack } from "../stack";

export const decisionSupportScreens = <Stack.Group>{null}</Stack.Group>;
