/**
 * Phones take their zones from the system, which may know only one name of each
 * pair. The last two pair a new zone with an old one that keeps the same clock.
 */
const SAME_CLOCK = [
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Nuuk', 'America/Godthab'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
];

function isKnown(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The name under which this device knows the zone. */
export function knownZoneName(zone: string): string {
  const names = SAME_CLOCK.find((pair) => pair.includes(zone));
  return (names && [zone, ...names].find(isKnown)) ?? zone;
}

/** Accepts IANA names only: a bare offset would miss every clock change. */
export const isTimeZone = (zone: string) =>
  /^[A-Za-z][\w+\-/]*$/.test(zone) && isKnown(knownZoneName(zone));
