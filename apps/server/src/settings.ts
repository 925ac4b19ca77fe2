import { phoneRegionSchema } from "@rubrica/clinical/common";
import { z } from "zod";

const environmentSchema = z.object({
  DATABASE_URL: z.string(),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .regex(
      /^\w+:\/\/[^/\\?#@]+\/*$/,
      "Expected an origin with no path, such as https://rubrica.example",
    ),
  APP_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SMS_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMS_GATEWAY_TOKEN: z.string().optional(),
  PUBCHEM_URL: z.url().default("https://pubchem.ncbi.nlm.nih.gov/rest/pug"),
  PHONE_REGION: phoneRegionSchema.default("BR"),
  RETENTION_YEARS: z.coerce.number().int().min(1).default(20),
  FILE_ALLOWANCE_MB: z.coerce.number().int().min(1).default(5000),
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default("loopback"),
});

export type Settings = {
  databaseUrl: string;
  /** Has no trailing slash. */
  publicUrl: string;
  appSecret: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  smsGatewayUrl: string | undefined;
  smsGatewayToken: string | undefined;
  pubChemUrl: string;
  phoneRegion: string;
  retentionYears: number;
  /** What the files of one account's patients may take together. */
  fileAllowanceMegabytes: number;
  trustProxy: boolean | string;
};

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const definedValues = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value?.trim()),
  );
  const result = environmentSchema.safeParse(definedValues);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return name in definedValues ? `${name} is invalid (${message})` : `${name} is not set`;
    });
    throw new Error(problems.join("; "));
  }

  const values = result.data;
  return {
    databaseUrl: values.DATABASE_URL,
    publicUrl: values.PUBLIC_URL.replace(/\/+$/, ""),
    appSecret: values.APP_SECRET,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    host: values.HOST,
    port: values.PORT,
    smsGatewayUrl: values.SMS_GATEWAY_URL,
    smsGatewayToken: values.SMS_GATEWAY_TOKEN,
    pubChemUrl: values.PUBCHEM_URL,
    phoneRegion: values.PHONE_REGION,
    retentionYears: values.RETENTION_YEARS,
    fileAllowanceMegabytes: values.FILE_ALLOWANCE_MB,
    trustProxy: values.TRUST_PROXY,
  };
}
