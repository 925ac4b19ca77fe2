import { Stack } from "../stack";

export const templateScreens = <Stack.Group>{null}</Stack.Group>;
