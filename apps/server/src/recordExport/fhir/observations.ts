import type { CodeableConcept, Observation, Quantity } from "@medplum/fhirtypes";
import type { Localized } from "@rubrica/clinical/common";
import {
  findMeasurementDefinition,
  formatDerivation,
  formatMeasurementName,
  getValueId,
  type MeasuredQuantity,
  type Measurement,
  type MeasurementPoint,
} from "@rubrica/clinical/measurements";
import { listAnsweredRequests } from "./answers";
import { createReference, type BundleContext, type IdentifiedResource } from "./elements";

const LOINC_SYSTEM = "http://loinc.org";
const UCUM_SYSTEM = "http://unitsofmeasure.org";
const CATEGORY_SYSTEM = "http://terminology.hl7.org/CodeSystem/observation-category";

const SYSTOLIC_NAME: Localized = { en: "Systolic", "pt-BR": "Sistólica" };
const DIASTOLIC_NAME: Localized = { en: "Diastolic", "pt-BR": "Diastólica" };

function toConcept(loincCode: string | undefined, text: string): CodeableConcept {
  return { coding: loincCode ? [{ system: LOINC_SYSTEM, code: loincCode }] : [], text };
}

/** A custom unit is free text, and so has no UCUM code. */
function toQuantity(measurement: Measurement, { value, comparator }: MeasuredQuantity): Quantity {
  const definition = findMeasurementDefinition(measurement);
  if (!definition) return { value, comparator, unit: measurement.unit };
  const unit = definition.category === "survey" ? "score" : definition.unit;
  return { value, comparator, unit, system: UCUM_SYSTEM, code: definition.ucumCode };
}

function toResult(
  measurement: Measurement,
  { value, secondValue, comparator }: MeasuredQuantity,
  { language }: BundleContext,
): Pick<Observation, "valueQuantity" | "component"> {
  const valueQuantity = toQuantity(measurement, { value, comparator });
  if (secondValue === undefined) return { valueQuantity };
  return {
    component: [
      { code: toConcept("8480-6", SYSTOLIC_NAME[language]), valueQuantity },
      {
        code: toConcept("8462-4", DIASTOLIC_NAME[language]),
        valueQuantity: toQuantity(measurement, { value: secondValue }),
      },
    ],
  };
}

export function toObservation(
  measurement: Measurement,
  point: MeasurementPoint,
  bundle: BundleContext,
): IdentifiedResource {
  const { patient, language } = bundle;
  const definition = findMeasurementDefinition(measurement);
  return {
    resourceType: "Observation",
    id: point.derivation ? `${getValueId(point)}.${measurement.code}` : getValueId(point),
    basedOn: listAnsweredRequests(point.entryId, bundle),
    status: "final",
    category: definition && [{ coding: [{ system: CATEGORY_SYSTEM, code: definition.category }] }],
    code: toConcept(definition?.loincCode, formatMeasurementName(measurement, language)),
    subject: patient,
    effectiveDateTime: point.date,
    ...toResult(measurement, point, bundle),
    note: [{ text: formatDerivation(point, language, "long") }],
    derivedFrom: point.derivation?.inputs.map((input) =>
      createReference("Observation", getValueId(input)),
    ),
  };
}
