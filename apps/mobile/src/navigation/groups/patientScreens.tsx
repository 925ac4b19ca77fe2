import { Stack } from "../stack";

export const patientScreens = <Stack.Group>{null}</Stack.Group>;
