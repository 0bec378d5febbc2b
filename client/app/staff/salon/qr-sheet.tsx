import { escape } from 'es-toolkit/string';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode, renderSVG } from 'uqr';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useWrite } from '@/hooks/use-write';
import { printPage } from '@/services/printing';
import { colors } from '@/theme/tokens';

const SIDE = 240;
/** The quiet zone that the standard asks for, and room for a smudge. */
const QR = { border: 4, ecc: 'M' } as const;

function QrCode({ text, label }: { text: string; label: string }) {
  const { size, data } = useMemo(() => encode(text, QR), [text]);
  const squares = data.flatMap((row, y) =>
    row.flatMap((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : [])),
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.code}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join('')} fill={colors.title} />
      </Svg>
    </View>
  );
}

const posterOf = (name: string, invitation: string, link: string) => `
  <!doctype html>
  <meta charset="utf-8" />
  <title>${escape(name)}</title>
  <body style="font-family: sans-serif; text-align: center; overflow-wrap: anywhere">
    <h1 style="font-size: 36pt">${escape(name)}</h1>
    <p style="font-size: 22pt">${escape(invitation)}</p>
    <div style="width: 13cm; margin: auto">${renderSVG(link, QR)}</div>
    <p style="font-size: 16pt">${escape(link)}</p>
  </body>`;

interface Props {
  link: string;
  onClose: () => void;
}

export function QrSheet({ link, onClose }: Props) {
  const { t } = useTranslation('invite');
  const { name } = useSalon();
  const write = useWrite();
  const print = () =>
    write.run(() => printPage(posterOf(name, t('qr.poster'), link)));
  return (
    <Sheet
      title={t('qr.title')}
      onClose={onClose}
      footer={<Button label={t('qr.print')} icon="printer" onPress={print} />}
    >
      <Text>{t('qr.hint')}</Text>
      <QrCode text={link} label={t('qr.of', { name })} />
      <Text variant="label" centered selectable>
        {link}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', backgroundColor: colors.surface },
});
