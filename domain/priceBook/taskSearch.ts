import { groupByKey, sortByKey } from '../collections';
import type { Task } from '../entities/task';
import { normalizeSearchText, splitSearchTerms } from '../textSearch';

/** A task that contains one phrase of a group is also found by the others. */
const SYNONYM_GROUPS = [
  ['refrigerant', 'freon', 'coolant'],
  ['igniter', 'ignitor', 'hsi'],
  ['thermostat', 'tstat', 't-stat'],
  ['txv', 'expansion valve'],
  ['ductless', 'mini-split', 'mini split', 'minisplit'],
  ['inducer', 'draft motor'],
  ['tune-up', 'tune up', 'tuneup'],
  ['control board', 'circuit board'],
  ['r-410a', 'r410a', 'puron'],
  ['r-22', 'r22'],
  ['r-32', 'r32'],
  ['r-454b', 'r454b'],
];
const SYNONYM_PATTERN = new RegExp(`\\b(?:${SYNONYM_GROUPS.flat().join('|')})`, 'g');
const SYNONYMS_BY_PHRASE = new Map(
  SYNONYM_GROUPS.flatMap(group => group.map(phrase => [phrase, group.join(' ')])),
);

interface TaskTexts {
  sortKey: string;
  nameText: string;
  fullText: string;
}

// Tasks are immutable, so an edit recomputes the texts of one task only.
const textsByTask = new WeakMap<Task, TaskTexts>();

function addSynonyms(normalizedText: string): string {
  const phrases = normalizedText.match(SYNONYM_PATTERN) ?? [];
  return [normalizedText, ...phrases.map(phrase => SYNONYMS_BY_PHRASE.get(phrase))].join(' ');
}

function getTaskTexts(task: Task): TaskTexts {
  let texts = textsByTask.get(task);
  if (!texts) {
    const name = normalizeSearchText(task.name);
    const category = normalizeSearchText(task.category);
    const nameText = addSynonyms(name);
    const fullText = `${nameText} ${addSynonyms(`${category} ${normalizeSearchText(task.notes)}`)}`;
    texts = { sortKey: `${category}\n${name}`, nameText, fullText };
    textsByTask.set(task, texts);
  }
  return texts;
}

/** Orders by category, then name, ignoring case and accents. */
export function sortTasks(tasks: readonly Task[]): Task[] {
  return sortByKey(tasks, task => getTaskTexts(task).sortKey);
}

/** Categories that differ only in case or accents form one group. */
export function groupTasksByCategory(
  sortedTasks: readonly Task[],
): { category: string; tasks: Task[] }[] {
  const groups = groupByKey(sortedTasks, task => normalizeSearchText(task.category));
  return [...groups.values()].map(tasks => ({ category: tasks[0].category, tasks }));
}

/** Returns the tasks that match every word of `query`: name matches first, otherwise in order. */
export function searchTasks(tasks: readonly Task[], query: string): Task[] {
  const terms = splitSearchTerms(query);
  const nameMatches: Task[] = [];
  const otherMatches: Task[] = [];
  tasks.forEach(task => {
    const { nameText, fullText } = getTaskTexts(task);
    if (terms.every(term => fullText.includes(term))) {
      (terms.every(term => nameText.includes(term)) ? nameMatches : otherMatches).push(task);
    }
  });
  return nameMatches.concat(otherMatches);
}
