import { memoizeByObject } from '../collections';
import type { Task } from '../entities/task';
import { normalizeSearchText, splitSearchTerms } from '../textSearch';

/** The trade's usual word, then its synonyms. Each phrase of a group finds the others. */
const SYNONYM_GROUPS = [
  ['refrigerant', 'freon'],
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
const MIN_SYNONYM_PREFIX_LENGTH = 3;

const MULTI_WORD_PHRASES = SYNONYM_GROUPS.flat().filter(phrase => phrase.includes(' '));
const TERM_PATTERN = new RegExp(`${MULTI_WORD_PHRASES.join('|')}|\\S+`, 'g');

const getSearchTexts = memoizeByObject((task: Task) => {
  const nameText = normalizeSearchText(task.name);
  return {
    nameText,
    fullText: `${nameText} ${normalizeSearchText(`${task.category} ${task.notes}`)}`,
  };
});

/** A synonym applies as soon as its first letters are typed. */
function listAlternatives(term: string): string[] {
  const groups = SYNONYM_GROUPS.filter(
    ([usualWord, ...synonyms]) =>
      term === usualWord ||
      (term.length >= MIN_SYNONYM_PREFIX_LENGTH &&
        synonyms.some(synonym => synonym.startsWith(term))),
  );
  return [term, ...groups.flat().filter(phrase => !phrase.includes(term))];
}

function filterByTerms(
  tasks: readonly Task[],
  terms: string[][],
  field: 'nameText' | 'fullText',
): readonly Task[] {
  return terms.reduce(
    (matches, alternatives) =>
      matches.filter(task =>
        alternatives.some(alternative => getSearchTexts(task)[field].includes(alternative)),
      ),
    tasks,
  );
}

/** Returns the tasks that match every word of `query`: name matches first, otherwise in order. */
export function searchTasks(tasks: readonly Task[], query: string): Task[] {
  const terms = (splitSearchTerms(query).join(' ').match(TERM_PATTERN) ?? []).map(listAlternatives);
  const matches = filterByTerms(tasks, terms, 'fullText');
  return [...new Set([...filterByTerms(matches, terms, 'nameText'), ...matches])];
}
