import type { Patient } from "@rubrica/clinical/patients";
import { beforeEach } from "vitest";
import type { TestAccount } from "./apiClient";
import { createPatient } from "./records";
import { createAccount } from "./testAccounts";
import type { TestServer } from "./testServer";

/** Returns one object, which takes the properties of a new `createValue()` before each test. */
export function createBeforeEach<Value extends object>(createValue: () => Promise<Value>): Value {
  const value = {} as Value;
  beforeEach(async () => {
    Object.assign(value, await createValue());
  });
  return value;
}

/** Gives each test a new account. */
export function setUpAccount(server: TestServer): TestAccount {
  return createBeforeEach(() => createAccount(server));
}

/** Gives each test a new patient of `account`. */
export function setUpPatient(account: TestAccount, fields?: object): Patient {
  return createBeforeEach(() => createPatient(account, fields));
}
