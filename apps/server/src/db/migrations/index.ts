import { tenancyScript } from "./001Tenancy";
import { accountsScript } from "./002Accounts";
import { patientsScript } from "./003Patients";
import { templatesScript } from "./004Templates";
import { documentsScript } from "./005Documents";
import { deliveriesScript } from "./006Deliveries";
import { historyScript } from "./007History";
import { medicinesScript } from "./008Medicines";
import { decisionSupportScript } from "./009DecisionSupport";
import { searchKeysScript } from "./010SearchKeys";
import { deliveryQueueScript } from "./011DeliveryQueue";
import { fingerprintsScript } from "./012Fingerprints";
import { filesScript } from "./013Files";
import { draftCopiesScript } from "./014DraftCopies";
import { rowSizesScript } from "./015RowSizes";
import { medicineCoursesScript } from "./016MedicineCourses";
import { templateRevisionsScript } from "./017TemplateRevisions";
import { signedInPhonesScript } from "./018SignedInPhones";
import { deliveryErrorsScript } from "./019DeliveryErrors";
import { ruleTranslationsScript } from "./020RuleTranslations";
import { eventFactsScript } from "./021EventFacts";
import { documentFactsScript } from "./022DocumentFacts";
import { conditionsScript } from "./023Conditions";
import { measurementsScript } from "./024Measurements";
import { attachmentsScript } from "./025Attachments";
import { dentistryScript } from "./026Dentistry";
import { messagesScript } from "./027Messages";
import { verificationKeysScript } from "./028VerificationKeys";
import { repliesScript } from "./029Replies";
import { answersScript } from "./030Answers";
import { renewalsScript } from "./031Renewals";
import { pinnedTemplatesScript } from "./033PinnedTemplates";
import { socialNamesScript } from "./034SocialNames";
import { deathsScript } from "./035Deaths";
import { patientImportsScript } from "./036PatientImports";
import { patientMergesScript } from "./037PatientMerges";
import { recalledPeriodsScript } from "./038RecalledPeriods";
import { medicineListsScript } from "./039MedicineLists";
import { sessionLookupScript } from "./041SessionLookup";
import { readIndexesScript } from "./042ReadIndexes";

/** Applied in key order. A released script never changes; add a new one. */
export const MIGRATION_SCRIPTS: Record<string, string> = {
  "001_tenancy": tenancyScript,
  "002_accounts": accountsScript,
  "003_patients": patientsScript,
  "004_templates": templatesScript,
  "005_documents": documentsScript,
  "006_deliveries": deliveriesScript,
  "007_history": historyScript,
  "008_medicines": medicinesScript,
  "009_decision_support": decisionSupportScript,
  "010_search_keys": searchKeysScript,
  "011_delivery_queue": deliveryQueueScript,
  "012_fingerprints": fingerprintsScript,
  "013_files": filesScript,
  "014_draft_copies": draftCopiesScript,
  "015_row_sizes": rowSizesScript,
  "016_medicine_courses": medicineCoursesScript,
  "017_template_revisions": templateRevisionsScript,
  "018_signed_in_phones": signedInPhonesScript,
  "019_delivery_errors": deliveryErrorsScript,
  "020_rule_translations": ruleTranslationsScript,
  "021_event_facts": eventFactsScript,
  "022_document_facts": documentFactsScript,
  "023_conditions": conditionsScript,
  "024_measurements": measurementsScript,
  "025_attachments": attachmentsScript,
  "026_dentistry": dentistryScript,
  "027_messages": messagesScript,
  "028_verification_keys": verificationKeysScript,
  "029_replies": repliesScript,
  "030_answers": answersScript,
  "031_renewals": renewalsScript,
  "033_pinned_templates": pinnedTemplatesScript,
  "034_social_names": socialNamesScript,
  "035_deaths": deathsScript,
  "036_patient_imports": patientImportsScript,
  "037_patient_merges": patientMergesScript,
  "038_recalled_periods": recalledPeriodsScript,
  "039_medicine_lists": medicineListsScript,
  "041_session_lookup": sessionLookupScript,
  "042_read_indexes": readIndexesScript,
};
