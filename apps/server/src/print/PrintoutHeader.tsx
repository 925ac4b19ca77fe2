import { isolateDirection } from "@rubrica/clinical/common";
import {
  listPrintedPatientDetails,
  PRINTOUT_LABELS,
  type Printout,
} from "@rubrica/clinical/printouts";
import type { VNode } from "preact";

/** `logo` is a data URI. */
type Props = { printout: Printout; logo: string | null };

/** A line that is too long breaks before the registration, not within it. */
export function Credentials({ issuer }: Pick<Printout, "issuer">): VNode {
  return (
    <>
      {issuer.specialty && `${isolateDirection(issuer.specialty)} · `}
      <span class="registration">{issuer.registration}</span>
    </>
  );
}

function Letterhead({ printout: { letterhead, issuer }, logo }: Props): VNode {
  return (
    <header class="letterhead">
      {logo && <img class="logo" src={logo} alt="" />}
      <div class="clinic">
        <p class="clinic-name">{letterhead.name ?? issuer.name}</p>
        {letterhead.line && <p class="secondary">{letterhead.line}</p>}
      </div>
      <div class="letterhead-issuer secondary">
        {letterhead.name && (
          <p>
            <strong>{issuer.name}</strong>
          </p>
        )}
        <p>
          <Credentials issuer={issuer} />
        </p>
        {issuer.phone && <p>{issuer.phone}</p>}
      </div>
    </header>
  );
}

/** The letterhead, the title and the patient. */
export function PrintoutHeader({ printout, logo }: Props): VNode {
  const { title, patient, cancellationNotice, language } = printout;
  return (
    <>
      <Letterhead printout={printout} logo={logo} />
      {cancellationNotice && <p class="cancellation">{cancellationNotice}</p>}
      <h1>{title}</h1>
      <section class="patient">
        <p class="overline">{PRINTOUT_LABELS[language].patient}</p>
        <p class="patient-name">{patient.name}</p>
        <dl>
          {listPrintedPatientDetails(printout).map(({ label, value }) => (
            <div>
              <dt>{label}</dt> <dd>{value}</dd>
            </div>
          ))}
        </dl>
      </section>
    </>
  );
}
