/** Returns the initials of the first and last word of `name`, or its first character in a script without case. */
export function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  const hasCase = first.toLowerCase() !== first.toUpperCase();
  return hasCase ? `${first}${others.at(-1) ?? ''}`.toUpperCase() : first;
}
