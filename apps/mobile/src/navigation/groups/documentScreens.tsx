import { Stack } from "../stack";

export const documentScreens = <Stack.Group>{null}</Stack.Group>;
