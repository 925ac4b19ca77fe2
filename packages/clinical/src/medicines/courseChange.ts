import type { Localized } from "../common";
import type { MedicineChange } from "../documents";
import { isPastCourse, type Course } from "./medicine";

export type InstructionChange = "changed" | "removed";

export type EndType = "not-started" | "continuous" | "unstated" | "stopped" | "ended" | "ends";

/** The facts of a `MedicineChange`, before they are worded. */
export type CourseChange = {
  type: MedicineChange["type"];
  course: Course;
  /** One for each earlier course with another regimen. */
  regimenChanges: Localized[];
  instructionChanges: InstructionChange[];
  /** The running doses that an added course stands beside. */
  otherDoses: Course[];
};

export function getEndType({ status, endDate, continuousUse, steps }: Course): EndType {
  if (status === "not-started") return status;
  if (endDate === null) {
    return continuousUse || steps.at(-1)?.continuousUse ? "continuous" : "unstated";
  }
  if (status === "stopped") return status;
  return isPastCourse({ status }) ? "ended" : "ends";
}
