/** Times of day and lengths as people and spreadsheets write them, in minutes. */
import { MINUTES_PER_DAY } from '../time/dates';

const LONGEST_TIME = 40;
const NOON = 12 * 60;

const CLOCK =
  /^(\d\d??)(?:[:.,h]?([0-5]\d)(?:[:.]00(?:\.0+)?)?|h)?(?:([ap])\.?m?\.?)?$/;
/** A spreadsheet's own form of a time. */
const PART_OF_DAY = /^(0?[.,]\d+)$/;

const squeeze = (cell: string) =>
  cell.length > LONGEST_TIME ? '' : cell.toLowerCase().replace(/[\s']/g, '');

const decimal = (text = '0') => Number(text.replace(',', '.'));

/** `14.3` is refused: a spreadsheet may have cut it from 14.30, or mean a third past. */
function readClock(text: string): number | undefined {
  if (PART_OF_DAY.test(text))
    return Math.round(decimal(text) * MINUTES_PER_DAY);
  const [, hour, minute = 0, half] = CLOCK.exec(text) ?? [];
  if (!hour || Number(hour) > (half ? 12 : 24)) return undefined;
  const minutes = Number(hour) * 60 + Number(minute);
  if (half) return (minutes % NOON) + (half === 'p' ? NOON : 0);
  return minutes <= MINUTES_PER_DAY ? minutes : undefined;
}

/** One time, or a range such as `14:30:00-15:30:00` or `2:30–3pm`. */
export function readTime(
  cell: string,
): { start: number; end?: number } | undefined {
  const [from = '', to, more] = squeeze(cell)
    .replace(/^(godz\.?|od)/, '')
    .split(/[-–—]|to|do/);
  const start = readClock(from);
  if (start === undefined || more !== undefined) return undefined;
  if (to === undefined) return { start };
  const end = readClock(to);
  if (end === undefined) return undefined;
  const sharesPm = to.includes('p') && !/[ap]/.test(from) && start + NOON < end;
  return { start: sharesPm ? start + NOON : start, end };
}

const LENGTH =
  /^(?:(\d+(?:[.,]\d+)?)(?:h|hrs?|hours?|g|godz[a-zę]*)\.?)?(?:(\d+)(?:[.,]0+)?(?:m|min[a-z]*)?\.?)?$/;

/** `45`, `45 min`, `1h 0min`, `1,5 godz.` or `1:30`. */
export function readLength(cell: string): number | undefined {
  const text = squeeze(cell).replace(/^(\d+):(\d\d)(:00)?$/, '$1h$2');
  const [, hours, minutes] = LENGTH.exec(text) ?? [];
  if (!hours && !minutes) return undefined;
  return Math.round(decimal(hours) * 60) + decimal(minutes);
}
