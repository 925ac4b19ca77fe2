import { Stack } from "../stack";

export const wizardScreens = <Stack.Group>{null}</Stack.Group>;
