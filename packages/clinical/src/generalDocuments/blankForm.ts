import { z } from "zod";
import {
  addSchemaIssue,
  foldText,
  getSchemaMessage,
  hasVisibleText,
  type Localized,
} from "../common";
import {
  blankDefinitionSchema,
  blankTypeSchema,
  findDefinitionProblems,
  type BlankDefinition,
} from "./blankDefinition";

function formatTakenNameMessage(name: string): Localized {
  return {
    en: `Another blank is already named “${name}”.`,
    "pt-BR": `Já existe uma lacuna chamada “${name}”.`,
  };
}

const blankFormSchema = z.object({
  name: blankDefinitionSchema.shape.name,
  type: blankTypeSchema,
  /** One on each line. */
  options: z.string(),
  isOptional: z.boolean(),
});
export type BlankFormValues = z.input<typeof blankFormSchema>;

export function toBlankFormValues(blank: BlankDefinition): BlankFormValues {
  const { name, type, options = [], isOptional = false } = blank;
  return { name, type, options: options.join("\n"), isOptional };
}

/** Parses the form into a definition, which keeps `role`. `takenNames` are those of the other blanks. */
export function createBlankFormSchema(
  takenNames: readonly string[],
  role: BlankDefinition["role"],
): z.ZodType<BlankDefinition, BlankFormValues> {
  return blankFormSchema.transform(({ name, type, options, isOptional }, context) => {
    const { data: blank, error } = blankDefinitionSchema.safeParse({
      name,
      type,
      ...(type === "choice" && { options: options.split("\n").filter(hasVisibleText) }),
      ...(isOptional && { isOptional }),
      ...(role && { role }),
    });
    if (error) {
      // The options are one field, so an option's error goes beside all of them.
      for (const issue of error.issues)
        addSchemaIssue(context, getSchemaMessage(issue), [String(issue.path[0])]);
      return z.NEVER;
    }
    const problems = findDefinitionProblems(blank);
    const takenName = takenNames.find((otherName) => foldText(otherName) === foldText(name));
    if (takenName) problems.name = formatTakenNameMessage(takenName);
    for (const [key, message] of Object.entries(problems)) addSchemaIssue(context, message, [key]);
    return blank;
  });
}
