import { createContinuousItem, createExamRequest, createPrescription } from "../bodies";
import { drawPanoramicRadiograph, drawPeriapicalRadiograph } from "../pictures/radiographs";
import type { SampleAccount } from "../sampleAccount";
import { addSamplePatient } from "../samplePatient";
import { AFTERCARE, ATTENDANCE, createDentalPlan, EXTRACTION_ITEMS } from "./bodies";

/** Four of her plan's six rows are done. */
export async function seedPatientWithPlan(account: SampleAccount): Promise<void> {
  account.setDay(36);
  const patient = await addSamplePatient(account, {
    name: "Beatriz Monteiro Lins",
    birthDate: "1994-11-27",
    sex: "female",
    phone: "(11) 95555-0163",
    allergies: ["Latex"],
  });

  await patient.addVisit({
    daysAgo: 36,
    teeth: ["16", "25", "36", "38"],
    text: "Lingering pain to cold in 36. Occlusal caries in 16 and 25. Tooth 38 partly erupted, with two earlier episodes of pericoronitis. Latex-free gloves and dam.",
    conditions: [{ name: "Migraine without aura", icdCode: "G43.0", since: "2014" }],
    missingTeeth: ["18", "28"],
  });
  const radiographRequest = await patient.issueDocument(
    createExamRequest("Assessment of tooth 38", "Panoramic radiograph"),
    "viewed",
  );
  await patient.addFile("Periapical, before", await drawPeriapicalRadiograph("carious"), ["36"]);
  const plan = await patient.issueDocument(
    createDentalPlan(
      [
        { teeth: "", procedure: "Scaling and polishing", fee: "220" },
        { teeth: "36", procedure: "Root canal treatment", fee: "1150" },
        { teeth: "16", procedure: "Composite restoration", fee: "280" },
        { teeth: "38", procedure: "Surgical extraction", fee: "650" },
        { teeth: "25", procedure: "Composite restoration", fee: "280" },
        { teeth: "36", procedure: "Ceramic crown", fee: "1900" },
      ],
      {
        paymentTerms: "R$ 880 at the first visit, then four monthly instalments of R$ 900.",
        alternatives:
          "Extraction of tooth 36 and an implant, in place of the root canal and crown.",
        validUntil: account.getDate(-54),
      },
    ),
    "viewed",
  );

  account.setDay(29);
  await patient.addAnswerFile(
    "Panoramic radiograph",
    await drawPanoramicRadiograph(["18", "28"]),
    radiographRequest,
  );
  await patient.tickPlanRow({ planId: plan.id, rowIndex: 0 });

  await patient.addVisit({
    daysAgo: 22,
    teeth: ["36"],
    text: "Three canals, filled to length in one session. Temporary restoration. Crown to follow.",
  });
  await patient.tickPlanRow({ planId: plan.id, rowIndex: 1 });
  await patient.addFile("Periapical, after", await drawPeriapicalRadiograph("root-filled"), ["36"]);

  account.setDay(12);
  await patient.tickPlanRow({ planId: plan.id, rowIndex: 2 });

  await patient.addVisit({
    daysAgo: 1,
    teeth: ["38"],
    text: "Tooth 38 removed under local anaesthetic, with no complications. Two sutures, to come out in a week.",
    values: { "blood-pressure": "118/76" },
  });
  await patient.tickPlanRow({ planId: plan.id, rowIndex: 3, isExtraction: true });
  await patient.issueDocument(createPrescription(...EXTRACTION_ITEMS), "viewed");
  await patient.issueDocument({ ...AFTERCARE, blankValues: { Tooth: "38" } }, "viewed");
  await patient.issueDocument({
    ...ATTENDANCE,
    fields: { ...ATTENDANCE.fields, date: account.getDate(1), partOfDay: "morning" },
  });
}

/** His clearance request takes the mitral prosthesis and the warfarin from the record. */
export async function seedValvePatient(account: SampleAccount): Promise<void> {
  const missingTeeth = ["18", "17", "26", "28", "37", "38", "48"];
  account.setDay(4);
  const patient = await addSamplePatient(account, {
    name: "Osvaldo Brandão Leite",
    birthDate: "1955-07-03",
    sex: "male",
    phone: "(11) 95555-0188",
    allergies: ["Penicillin"],
  });

  await patient.addOutsideMedicine({
    ...createContinuousItem("Warfarin", "5 mg"),
    startDate: account.getDate(150),
    prescriber: "Dr Marta Vilela, cardiology",
  });
  await patient.addVisit({
    daysAgo: 4,
    teeth: ["46"],
    text: "Tooth 46 has a vertical root fracture and cannot be restored. Asking his cardiologist before the extraction.",
    conditions: [
      { name: "Mechanical mitral prosthesis", kind: "procedure", icdCode: "Z95.2", since: "2014" },
      { name: "Hypertension", icdCode: "I10", since: "2005" },
    ],
    values: { "blood-pressure": "136/82", inr: "2.9" },
    missingTeeth,
  });
  await patient.addFile("Panoramic radiograph", await drawPanoramicRadiograph(missingTeeth));
  const request = await patient.issueDocument(
    {
      type: "other",
      kind: "consultation-request",
      fields: {
        procedure: "Extraction of tooth 46",
        recipient: "Dr Marta Vilela",
        questions: ["anticoagulants", "antibiotic-cover", "stability"],
        latestValues: ["inr"],
      },
    },
    "sent",
  );

  account.setDay(1);
  await patient.receiveReply(request, {
    name: "Dr Marta Vilela",
    registration: "CRM 54321/SP",
    "answer-anticoagulants":
      "Continue the warfarin. Check the INR the day before, and proceed if it is 3.5 or less.",
    "answer-antibiotic-cover":
      "Yes. He is allergic to penicillin, so give azithromycin 500 mg an hour before.",
    "answer-stability": "Yes.",
    text: "Please suture the socket, and avoid anti-inflammatories afterwards.",
  });
}
