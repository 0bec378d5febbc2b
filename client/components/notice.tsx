import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTone, type ToneName } from '@/theme/accent';
import { space } from '@/theme/tokens';
import { Card } from './card';
import { useErrorInView } from './errors-in-view';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';

interface Props {
  /** Without one there is no notice, so an error can be passed as it is. */
  message: string | undefined;
  detail?: string;
  tone?: ToneName;
  icon?: IconName;
  /** Part of the screen and no news, so it is not announced. */
  permanent?: boolean;
  children?: ReactNode;
}

export function Notice({
  message,
  detail,
  tone = 'danger',
  icon = 'alert-circle',
  permanent,
  children,
}: Props) {
  const { strong } = useTone(tone);
  const news = !permanent && message && `${message} ${detail ?? ''}`.trim();
  const view = useErrorInView(tone === 'danger' && news);
  useAnnouncement(news);
  if (!message) return null;
  return (
    <Card tone={tone} style={styles.card}>
      <View ref={view} collapsable={false}>
        <Row role={permanent ? undefined : 'alert'}>
          <Icon name={icon} color={strong} />
          <Stack gap="none" grow>
            <Text variant="label" color={strong}>
              {message}
            </Text>
            {detail ? <Text color={strong}>{detail}</Text> : null}
          </Stack>
        </Row>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
