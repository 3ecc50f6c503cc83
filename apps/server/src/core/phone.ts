import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** E.164 where the text is a phone number, and otherwise the text as it was written, so that nothing is lost. */
export function normalisePhone(text: string): string {
  const phone = parsePhoneNumberFromString(text, { defaultCountry: 'US', extract: false });
  return phone?.isPossible() && !phone.ext ? phone.number : text;
}
