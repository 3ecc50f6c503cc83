/** The member number that a person means by "1207" or "0000 1207", if it is one. */
export function toMemberNumber(typed: string): string | undefined {
  const digits = typed.replaceAll(' ', '');
  return /^\d{1,8}$/.test(digits) ? digits.padStart(8, '0') : undefined;
}
