import { clockOfMinute, type CalendarAppointment } from '@barbershop/core';
import { Text, View } from 'react-native';
import { Icon } from '@/components/icon';
import { statusLooks } from '@/theme/status-looks';
import { tones } from '@/theme/tokens';
import { shortName } from '../booking-label';
import { cardStyles as styles, statusFrames } from './booking-card-styles';

interface Props {
  booking: CalendarAppointment;
  startMinute: number;
  width: number;
  height: number;
}

const LINE_HEIGHT = 14;
/** Below this only a first name fits, and from the next the whole name does. */
const NARROW = 64;
const ROOMY = 150;

// A card's height is its duration, so its text cannot grow. The list view follows the text size.
const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: 1.1 } as const;

/** A booking's face. It says as much as its size allows, the client's name first. */
export function BookingCard({ booking, startMinute, width, height }: Props) {
  const { status, needsAttention, clientName } = booking;
  const look = statusLooks[status];
  const color = { color: look.text };
  const lines = Math.floor((height - 6) / LINE_HEIGHT);
  const narrow = width < NARROW;
  const name = width >= ROOMY ? clientName : shortName(clientName);
  const icon = needsAttention ? (
    <Icon name="alert-triangle" size={11} color={tones.danger.strong} />
  ) : (
    status !== 'confirmed' && (
      <Icon name={look.icon} size={11} color={look.text} />
    )
  );
  const iconBelow = narrow && lines > 1;

  return (
    <View
      style={[
        styles.card,
        statusFrames[status],
        needsAttention && styles.stranded,
        narrow && styles.narrowCard,
      ]}
    >
      <View style={styles.line}>
        {!iconBelow && icon}
        <Text
          {...oneLine}
          style={[
            styles.name,
            color,
            narrow && styles.narrowText,
            status === 'no_show' && styles.struck,
          ]}
        >
          {narrow ? clientName.split(' ')[0] : name}
        </Text>
      </View>
      {lines > 2 && (
        <Text
          {...oneLine}
          style={[styles.detail, color, narrow && styles.narrowText]}
        >
          {booking.serviceName}
        </Text>
      )}
      {lines > 1 && (
        <View style={styles.line}>
          {iconBelow && icon}
          <Text
            {...oneLine}
            style={[styles.detail, color, narrow && styles.narrowText]}
          >
            {clockOfMinute(startMinute)}
          </Text>
          {booking.membershipId && !narrow && (
            <Icon name="award" size={11} color={look.text} />
          )}
        </View>
      )}
    </View>
  );
}
