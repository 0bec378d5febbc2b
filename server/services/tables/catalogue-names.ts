/** Finds the salon's barbers and services by the names that a table gives them. */
import { nameKey } from '@barbershop/core/name-key';
import { memoize } from 'es-toolkit/function';

interface Named {
  name: string;
  active: boolean;
}

const LIST_SEPARATORS = ['\n', '|', ';', ',', '+'];

function onlyOne<Item extends Named>(matches: Item[]) {
  const active = matches.filter((item) => item.active);
  const [first, second] = active.length > 0 ? active : matches;
  return second ? undefined : first;
}

function matcher<Item extends Named>(items: Item[]) {
  const keyOf = memoize((item: Item) => nameKey(item.name));
  return (cell: string, isLike = (_key: string) => false) => {
    const key = nameKey(cell);
    const tests = [
      (item: Item) => item.name === cell,
      (item: Item) => keyOf(item) === key,
      (item: Item) => isLike(keyOf(item)),
    ];
    const test = tests.find((each) => items.some(each));
    return test && onlyOne(items.filter(test));
  };
}

/** A first name is enough where one barber has it, and no name where there is one barber. */
export function barberFinder<Barber extends Named>(barbers: Barber[]) {
  const match = matcher(barbers);
  return memoize((cell: string) => {
    const words = nameKey(cell).split(' ').filter(Boolean);
    return match(cell, (key) =>
      words.every((word) => key.split(' ').includes(word)),
    );
  });
}

/** The names in a cell, each with its service. A cell is a list only if the salon has all its parts. */
export function serviceFinder<Service extends Named>(services: Service[]) {
  const match = matcher(services);
  const partsOf = (names: string[]) =>
    names.map((name) => ({ name: name.trim(), service: match(name.trim()) }));
  return memoize((cell: string) => {
    const lists = LIST_SEPARATORS.filter((each) => cell.includes(each));
    return (
      [[cell], ...lists.map((separator) => cell.split(separator))]
        .map(partsOf)
        .find((parts) => parts.every(({ service }) => service)) ??
      partsOf(cell.split('|'))
    );
  });
}
