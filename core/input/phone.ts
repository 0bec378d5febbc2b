// Exported apart from the rest of core: its metadata is too heavy for the app's first load.
import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';

export const isCountry = (country: string): boolean =>
  isSupportedCountry(country);

/** A phone as people type it, in E.164; null when it is no phone number. */
export function toE164(text: string, country: string): string | null {
  const international = text.trim().replace(/^\(?(00|\+)/, '+');
  const phone = parsePhoneNumberFromString(international, {
    defaultCountry: isSupportedCountry(country) ? country : undefined,
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
}
