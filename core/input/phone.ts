// Exported apart from the rest of core: its metadata is too heavy for the app's first load.
import {
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import { withoutInvisible } from './invisible';

export const isCountry = (country: string): boolean =>
  isSupportedCountry(country);

/** A foreign number need only have a possible length: numbering plans change. */
function parse(typed: string, country: string): string | null {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const phone = parsePhoneNumberFromString(typed, {
    defaultCountry,
    extract: false,
  });
  // E.164 has no room for an extension, which is also how a second number parses.
  if (!phone || phone.ext) return null;
  const isForeign =
    !defaultCountry ||
    phone.countryCallingCode !== getCountryCallingCode(defaultCountry);
  return (isForeign ? phone.isPossible() : phone.isValid())
    ? phone.number
    : null;
}

/** A phone as people type it, in E.164; null when it is no phone number. */
export function toE164(text: string, country: string): string | null {
  const typed = withoutInvisible(text)
    .trim()
    .replace(/^(\(?(?:00|\+)[\d\s]+\)?\s*)\(0\)/, '$1');
  // The country's own prefix for abroad comes first: Australia's is 0011.
  return (
    parse(typed, country) ?? parse(typed.replace(/^\(?(00|\+)/, '+'), country)
  );
}

/** An E.164 number, grouped as its country does. */
export const formatPhone = (phone: string) =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
