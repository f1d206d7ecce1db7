import { truncateName } from './cells/text';
import { groupBy, type NonEmpty } from '../../budget/collections';
import { toSearchKey } from '../../budget/names';
import { leastLikeColor } from '../../constants/colorMath';
import { MAX_PERSON_NAME_LENGTH } from '../../constants/limits';
import type { Person } from '../../types/household';

const BOTH_PEOPLE = /^(both|shared|joint|household|us|beide|gemeinsam|zusammen|haushalt|wir)$/i;
/** Includes the first person's default name in each language. */
const FIRST_PERSON = /^(me|i|myself|mine|ich)$/i;

export const namesBothPeople = (name: string) => BOTH_PEOPLE.test(name);

interface MatchOptions {
  canAddPerson: boolean;
  hasItems: boolean;
  idPrefix: string;
}

/**
 * Maps each of `names` to a person. Names that the household lacks take, in order, the first
 * person if no row names them, and a new second person if `canAddPerson`. Any others, like a name
 * that is missing from the result, belong to the first person.
 */
export function matchPeople(
  names: readonly string[],
  people: NonEmpty<Person>,
  { canAddPerson, hasItems, idPrefix }: MatchOptions,
): Map<string, Person> {
  const [firstPerson] = people;
  const matches = new Map<string, Person>();
  const unknownNames: string[] = [];
  for (const name of new Set(names)) {
    const namesake = people.find((person) => toSearchKey(person.name) === toSearchKey(name));
    if (namesake || FIRST_PERSON.test(name)) matches.set(name, namesake ?? firstPerson);
    else if (name && !namesBothPeople(name)) unknownNames.push(name);
  }

  const vacancies: Person[] = [...matches.values()].includes(firstPerson) ? [] : [firstPerson];
  if (canAddPerson && people.length === 1) {
    const color = leastLikeColor([firstPerson.color]);
    vacancies.push({ id: `${idPrefix}-person`, name: '', color, order: 2 });
  }
  const spellingGroups = [...groupBy(unknownNames, toSearchKey).values()];
  // "Me" takes the list's name only in a new household, and only if it gets no one else's items.
  const canRenameFirst =
    !hasItems && FIRST_PERSON.test(firstPerson.name) && spellingGroups.length <= vacancies.length;

  vacancies.forEach((vacancy, index) => {
    const spellings = spellingGroups[index];
    if (!spellings) return;
    const name = truncateName(spellings[0], MAX_PERSON_NAME_LENGTH);
    const person = vacancy === firstPerson && !canRenameFirst ? firstPerson : { ...vacancy, name };
    for (const spelling of spellings) matches.set(spelling, person);
  });
  return matches;
}
