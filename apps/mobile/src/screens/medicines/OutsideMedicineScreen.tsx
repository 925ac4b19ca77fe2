import { useEffect, useEffectEvent, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { DateTimeField } from "../../components/DateTimeField";
import { FieldErrorContext } from "../../components/FieldError";
import { FormTextField } from "../../components/FormTextField";
import { RequestErrorCard } from "../../components/RequestErrorCard";
import { Screen } from "../../components/Screen";
import { ScreenHeader } from "../../components/ScreenHeader";
import { showToast } from "../../components/Toast";
import { useLeaveGuard } from "../../components/useLeaveGuard";
import { useOutsideMedicineForm } from "../../features/medicines/hooks/useOutsideMedicineForm";
import { usePatient } from "../../features/patients/hooks/usePatient";
import { ItemFields } from "../../features/prescriptions/components/ItemFields";
import { RelationQuestion } from "../../features/prescriptions/components/RelationQuestion";
import { useErrorScrolling } from "../../features/wizard/hooks/useErrorScrolling";
import { spacing } from "../../theme";
import type { MainScreenProps } from "../../types/navigation";

export function OutsideMedicineScreen({
  navigation,
  route,
}: MainScreenProps<"OutsideMedicine">): ReactElement {
  const { patientId } = route.params;
  const { patient } = usePatient(patientId);
  const { form, item, itemErrors, changeItem, activeMedicine, submitForm, error } =
    useOutsideMedicineForm(patientId, closeForm);
  const { control, formState } = form;
  const { field: startDate } = useController({ control, name: "startDate" });
  const { confirmationSheet, allowLeaving } = useLeaveGuard(formState.isDirty);
  const { scrollRef, formRef, registerErrorView, scrollToFirstError } = useErrorScrolling();

  const showFirstError = useEffectEvent(() => {
    const [firstError] = Object.values(formState.errors);
    if (firstError?.message) scrollToFirstError(firstError.message);
  });
  useEffect(() => showFirstError(), [formState.submitCount]);

  function closeForm(): void {
    allowLeaving();
    showToast("Medicine recorded");
    navigation.goBack();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title="Prescribed elsewhere" subtitle={patient?.name} />}
      footer={
        <>
          <RequestErrorCard error={error} onRetry={submitForm} />
          <Button label="Save medicine" isLoading={formState.isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <View ref={formRef} collapsable={false} style={styles.form}>
        <FieldErrorContext value={registerErrorView}>
          <Card>
            <FormTextField
              control={control}
              name="prescriber"
              label="Prescribed by (optional)"
              placeholder="Colleague or hospital"
              autoCapitalize="words"
              autoComplete="off"
              enterKeyHint="done"
            />
            <DateTimeField
              mode="date"
              label="Taking since"
              value={startDate.value ?? null}
              error={formState.errors.startDate?.message}
              onChange={startDate.onChange}
            />
          </Card>
          <Card title="Medicine" subtitle="Only the name is required. It counts in alerts.">
            <ItemFields
              item={item}
              errors={itemErrors}
              onChange={changeItem}
              alerts={
                activeMedicine && (
                  <RelationQuestion
                    medicine={activeMedicine}
                    value={item.relationToCurrent}
                    error={itemErrors.relationToCurrent}
                    onChange={(relationToCurrent) => changeItem({ relationToCurrent })}
                  />
                )
              }
            />
          </Card>
        </FieldErrorContext>
      </View>
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
