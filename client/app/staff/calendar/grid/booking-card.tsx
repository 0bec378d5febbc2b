import { clockOfMinute, type CalendarAppointment } from '@barbershop/core';
import { Text } from 'react-native';
import { Icon } from '@/components/icon';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { shownName } from '@/i18n/shown-name';
import { statusLooks } from '@/theme/status-looks';
import { tones } from '@/theme/tokens';
import { shortName } from '../booking-label';
import { statusStyles, styles } from './booking-card-styles';

interface Props extends TouchableProps {
  booking: CalendarAppointment;
  startMinute: number;
  width: number;
  height: number;
  selected?: boolean;
}

const LINE_HEIGHT = 14;
const ICON_SIZE = 11;
const LETTER_WIDTH = 6.5;
/** What a card's borders and padding take of its width. */
const EDGES = 10;
/** Below this only a first name fits, and from the next the whole name does. */
const NARROW = 64;
const ROOMY = 150;

// A card's height is its duration, so its text cannot grow. The list view follows the text size.
const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 } as const;

function nameWithin(width: number, name: string) {
  if (width < NARROW) return name.replace(/ .*/, '');
  return width < ROOMY ? shortName(name) : name;
}

function markOf({ status, needsAttention }: CalendarAppointment) {
  if (needsAttention)
    return { name: 'alert-triangle', color: tones.danger.strong } as const;
  const { icon, text } = statusLooks[status];
  return status === 'confirmed' ? undefined : { name: icon, color: text };
}

/** A booking's face. It says as much as its size allows, the client's name first. */
export function BookingCard({
  booking,
  startMinute,
  width,
  height,
  selected,
  style,
  ...props
}: Props) {
  const { status, needsAttention } = booking;
  const look = statusStyles[status];
  const lines = Math.floor((height - 4) / LINE_HEIGHT);
  const narrow = width < NARROW;
  const detail = [look.detail, narrow && styles.narrowText];
  const mark = markOf(booking);
  const icon = mark && (
    <>
      <Icon {...mark} size={ICON_SIZE} />
      {'\u2009'}
    </>
  );
  const name = nameWithin(width, shownName(booking.clientName));
  const nameFillsLine = name.length * LETTER_WIDTH + ICON_SIZE > width - EDGES;
  const iconBelow = lines > 1 && nameFillsLine;

  return (
    <Touchable
      {...props}
      style={[
        look.frame,
        needsAttention && styles.stranded,
        narrow && styles.narrowFrame,
        selected && styles.selected,
        style,
      ]}
    >
      <Text {...oneLine} style={[look.name, narrow && styles.narrowText]}>
        {!iconBelow && icon}
        {name}
      </Text>
      {lines > 2 && (
        <Text {...oneLine} style={detail}>
          {booking.serviceName}
        </Text>
      )}
      {lines > 1 && (
        <Text {...oneLine} style={detail}>
          {iconBelow && icon}
          {clockOfMinute(startMinute)}{' '}
          {booking.membershipId && !narrow && (
            <Icon
              name="award"
              size={ICON_SIZE}
              color={statusLooks[status].text}
            />
          )}
        </Text>
      )}
    </Touchable>
  );
}
