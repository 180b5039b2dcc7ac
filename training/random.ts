import { allFakers, faker } from '@faker-js/faker';

export function seedRandom(seed: number): void {
  Object.values(allFakers).forEach((localeFaker, index) => localeFaker.seed([seed, index]));
}

export function drawNumber(min: number, max: number): number {
  return faker.number.float({ min, max });
}

export function drawInteger(min: number, max: number): number {
  return faker.number.int({ min, max });
}

export function drawBoolean(probability: number): boolean {
  return faker.datatype.boolean(probability);
}

export function drawItem<Item>(items: readonly Item[]): Item {
  return faker.helpers.arrayElement(items);
}

/** Returns one of the alternatives of `choices`, which are separated by semicolons. */
export function drawChoice(choices: string): string {
  return drawItem(choices.split(';'));
}

/** Calls one of `generators`, chosen in proportion to its weight. */
export function drawWeighted<Value>(generators: [weight: number, generate: () => Value][]): Value {
  return faker.helpers.weightedArrayElement(generators.map(([weight, value]) => ({ weight, value })))();
}

export function drawString(characters: string, minLength: number, maxLength: number): string {
  return faker.string.fromCharacters([...characters], { min: minLength, max: maxLength });
}

/** Replaces each `#` of `pattern` with a digit. Repeated digits, which CTC tends to merge, get extra weight. */
export function drawDigits(pattern: string): string {
  let digit = drawInteger(0, 9);
  return pattern.replaceAll('#', () => {
    if (drawBoolean(0.8)) digit = drawInteger(0, 9);
    return String(digit);
  });
}
