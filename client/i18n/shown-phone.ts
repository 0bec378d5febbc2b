/** No country code is the start of another, so its first digits give its length. */
const COUNTRY_CODE =
  /^\+([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{3})/;

/** "+48 500 000 001". Every country gets threes: the national patterns are too heavy for the app. */
export function shownPhone(phone: string | null | undefined) {
  const code = phone?.match(COUNTRY_CODE)?.[0];
  if (!phone || !code) return phone ?? undefined;
  const groups = phone.slice(code.length).replace(/\d{3}(?=\d\d)/g, '$& ');
  return `${code} ${groups}`;
}
