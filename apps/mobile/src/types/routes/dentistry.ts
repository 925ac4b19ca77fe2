export type DentistryRoutes = {
  /** `firstPlanId` finds the plan through any correction. */
  TreatmentPlan: { patientId: string; firstPlanId: string };
  Tooth: { patientId: string; tooth: string };
};
