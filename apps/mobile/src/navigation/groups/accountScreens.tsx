import { Stack } from "../stack";

export const accountScreens = <Stack.Group>{null}</Stack.Group>;
