import { randomUUID } from "node:crypto";
import type { Professional } from "@rubrica/clinical/accounts";
import type { Patient, PatientFields } from "@rubrica/clinical/patients";

const CREATED_AT = "2027-01-01T12:00:00.000Z";

export function buildProfessional(overrides: Partial<Professional> = {}): Professional {
  return {
    id: randomUUID(),
    email: "marta@example.test",
    name: "Marta Lima",
    profession: "doctor",
    councilNumber: "123456",
    councilState: "SP",
    specialty: null,
    phone: null,
    timeZone: "America/Sao_Paulo",
    documentLanguage: "en",
    letterheadName: null,
    letterheadLine: null,
    logoUrl: null,
    signatureImageUrl: null,
    hasPin: true,
    notificationsEnabled: true,
    createdAt: CREATED_AT,
    utcOffsetMinutes: -180,
    phoneRegion: "BR",
    smsAvailable: true,
    ...overrides,
  };
}

export function buildPatientFields(overrides: Partial<PatientFields> = {}): PatientFields {
  return {
    name: "Ana Teste",
    socialName: null,
    birthDate: "1990-01-01",
    sex: "female",
    taxId: null,
    email: null,
    phone: null,
    guardianName: null,
    guardianRelationship: null,
    allergies: [],
    noKnownAllergies: false,
    notes: null,
    archived: false,
    ...overrides,
  };
}

export function buildPatient(overrides: Partial<Patient> = {}): Patient {
  return {
    ...buildPatientFields(),
    id: randomUUID(),
    professionalId: randomUUID(),
    deathDate: null,
    revision: 1,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}
