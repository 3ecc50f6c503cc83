export interface Named {
  firstName: string;
  lastName: string;
}

export function fullName({ firstName, lastName }: Named): string {
  return `${firstName} ${lastName}`.trim();
}

export function initials({ firstName, lastName }: Named): string {
  return [firstName, lastName]
    .map((name) => [...name][0] ?? '')
    .join('')
    .toUpperCase();
}

/** "0000 1207" */
export function formatMemberNumber(memberNumber: string): string {
  return `${memberNumber.slice(0, 4)} ${memberNumber.slice(4)}`;
}

/** "1 member", "1,200 members" */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;
}

export function capitalise(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** "Ana R." */
export function shortName({ firstName, lastName }: Named): string {
  const [initial] = lastName;
  return initial ? `${firstName} ${initial}.` : firstName;
}
