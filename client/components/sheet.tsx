import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/use-announcement';
import { usePanelKeyboard } from '@/hooks/use-panel-keyboard';
import { useWide } from '@/hooks/use-wide';
import { space } from '@/theme/tokens';
import { Button } from './button';
import { Frozen } from './frozen';
import { Row, Stack } from './layout';
import { OfflineNotice } from './offline-notice';
import { RoundButton } from './round-button';
import { ScrollArea } from './scroll-area';
import { styles } from './sheet-styles';
import { useTapGuard } from './tap-guard/use-tap-guard';
import { Text } from './text';
import { ToastOutlet, ToastRoom, useClearOfToasts } from './toast';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Shows a Back button, for a second page of the same sheet. */
  onBack?: () => void;
  /** Beside the title, such as a status. */
  accessory?: ReactNode;
  /** The main buttons. They stay in view while the content scrolls. */
  footer?: ReactNode;
  /** Something has been typed, so closing asks first. */
  dirty?: boolean;
  /** Its write is under way: the choices are fixed, and closing no longer discards them. */
  busy?: boolean;
  /** On a wide screen it is a panel beside its siblings, not a dialog over them. */
  docks?: boolean;
  children: ReactNode;
}

/** Tells the sheet around this one that it is covered. */
const CoverContext = createContext((_isCovered: boolean) => {});

/** Open for as long as it is mounted. On iOS, a second sheet must be rendered inside the first. */
export function Sheet({
  title,
  onClose,
  onBack,
  accessory,
  footer,
  dirty: hasTyping,
  busy,
  docks,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const docked = Boolean(docks && wide);
  const dirty = hasTyping && !busy;
  const requestClose = () => (dirty ? setAsking(true) : onClose());
  const panel = usePanelKeyboard(docked, requestClose);
  const backdropPress = useTapGuard(requestClose);
  const [panelWidth, setPanelWidth] = useState(0);
  useClearOfToasts('panelWidth', docked ? panelWidth : 0);
  useAnnouncement(asking && dirty && t('discard.question'));

  const [isCovered, setCovered] = useState(false);
  const coverOuter = use(CoverContext);
  useEffect(() => {
    coverOuter(true);
    return () => coverOuter(false);
  }, [coverOuter]);

  // iOS refuses to present a modal while the one that it replaces is leaving.
  const [presented, setPresented] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    const timer = setTimeout(() => setPresented(true), 50);
    return () => clearTimeout(timer);
  }, []);

  const discardQuestion = (
    <>
      <Text variant="name" role="alert">
        {t('discard.question')}
      </Text>
      <Row wrap>
        <Button
          label={t('discard.keep')}
          kind="outlined"
          grow
          onPress={() => setAsking(false)}
        />
        <Button
          label={t('discard.confirm')}
          kind="tinted"
          tone="danger"
          grow
          onPress={onClose}
        />
      </Row>
    </>
  );
  const buttons = asking && dirty ? discardQuestion : footer;

  const content = (
    <>
      <Row gap="xs" style={styles.header}>
        {onBack && (
          <RoundButton
            icon="arrow-left"
            kind="plain"
            tone="neutral"
            label={t('actions.back')}
            onPress={onBack}
          />
        )}
        <Text variant="sheetTitle" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {/* Close comes first, so that a control beside it never takes the opening focus. */}
        <Row gap="xs" style={styles.headerEnd}>
          <RoundButton
            icon="x"
            kind="plain"
            tone="neutral"
            label={t('actions.close')}
            onPress={requestClose}
          />
          {accessory}
        </Row>
      </Row>
      <ScrollArea
        style={styles.scroll}
        contentStyle={styles.content}
        footer={
          buttons ? (
            <Stack gap="sm" style={styles.footer}>
              {buttons}
            </Stack>
          ) : null
        }
      >
        {!docked && <OfflineNotice />}
        <Frozen when={busy}>{children}</Frozen>
      </ScrollArea>
    </>
  );

  if (docked) {
    return (
      <View
        ref={panel}
        role="dialog"
        aria-label={title}
        onLayout={({ nativeEvent }) => setPanelWidth(nativeEvent.layout.width)}
        style={[
          styles.panel,
          { paddingTop: insets.top, paddingBottom: insets.bottom + space.sm },
        ]}
      >
        {content}
      </View>
    );
  }
  return (
    <Modal
      visible={presented}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      // On a phone the covering sheet is inside this one.
      aria-hidden={isCovered && Platform.OS === 'web'}
      onRequestClose={requestClose}
    >
      <ToastOutlet position="top">
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.scrim,
            wide && styles.scrimWide,
            { paddingTop: insets.top + space.xl },
          ]}
        >
          <ToastRoom />
          <View
            style={[
              styles.sheet,
              wide && styles.dialog,
              { paddingBottom: (wide ? 0 : insets.bottom) + space.sm },
            ]}
          >
            <CoverContext value={setCovered}>{content}</CoverContext>
          </View>
          {wide && <ToastRoom />}
          <Pressable
            aria-hidden
            tabIndex={-1}
            {...backdropPress}
            style={[StyleSheet.absoluteFill, styles.backdrop]}
          />
        </KeyboardAvoidingView>
      </ToastOutlet>
    </Modal>
  );
}
