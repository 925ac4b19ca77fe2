import { Stack } from "../stack";

export const medicineScreens = <Stack.Group>{null}</Stack.Group>;
