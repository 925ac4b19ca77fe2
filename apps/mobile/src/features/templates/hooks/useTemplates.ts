import {
  listStarterTemplates,
  type Template,
  type TemplateChoice,
} from "@rubrica/clinical/templates";
import { useAllPages, type ListQuery } from "../../../api/useAllPages";
import { useProfessional } from "../../../store/hooks";
import { useListTemplatesInfiniteQuery } from "../templatesApi";

type TemplateList = {
  ownTemplates: Template[];
  /** The starter templates of this profession, in the document language. */
  starterTemplates: TemplateChoice[];
  /** The own or starter templates that `ids` name, in that order. Unknown ids are skipped. */
  findTemplates: (ids: string[]) => TemplateChoice[];
  isComplete: boolean;
  query: ListQuery<Template>;
};

export function useTemplates(): TemplateList {
  const { profession, documentLanguage } = useProfessional();
  const query = useListTemplatesInfiniteQuery();
  const { items: ownTemplates, isComplete } = useAllPages(query);
  const allStarters = listStarterTemplates(documentLanguage);

  function findTemplates(ids: string[]): TemplateChoice[] {
    const templates = [...ownTemplates, ...allStarters];
    return ids.flatMap((id) => templates.filter((template) => template.id === id));
  }

  return {
    ownTemplates,
    starterTemplates: allStarters.filter((starter) => starter.professions.includes(profession)),
    findTemplates,
    isComplete,
    query,
  };
}
