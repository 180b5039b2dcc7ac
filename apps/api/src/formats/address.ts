export interface AddressParts {
  streetLines: (string | undefined)[];
  city?: string;
  region?: string;
  postalCode?: string;
  country?: string;
}

function joinPresent(parts: (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Joins an address from the largest part to the smallest if it is written in kanji, and in reverse otherwise. */
export function joinAddress({ streetLines, city, region, postalCode, country }: AddressParts): string {
  const largestFirst = joinPresent([region, city, joinPresent(streetLines, ' ')], '');
  if (/\p{Script=Han}/u.test(largestFirst)) return joinPresent([postalCode, largestFirst, country], ' ');
  return joinPresent([...streetLines, city, joinPresent([region, postalCode], ' '), country], ', ');
}
