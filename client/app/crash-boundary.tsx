import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useOnline } from '@/hooks/use-online';
import { forgetAddress } from '@/services/browser-page';
import { reportCrash } from '@/services/crash-reports';
import { useAppDispatch, useAppSelector } from '@/store';
import { api } from '@/store/api/base';
import { signOut } from '@/store/session-actions';
import { colors } from '@/theme/tokens';

function CrashScreen({ onLeave }: { onLeave: () => void }) {
  const { t } = useTranslation('crash');
  const dispatch = useAppDispatch();
  const signedIn = useAppSelector((state) => !!state.session.credentials);
  const online = useOnline();

  const restart = () => {
    // A cached answer may be the cause. Offline, the cache is all there is to show.
    if (online) dispatch(api.util.resetApiState());
    onLeave();
  };

  const leaveAccount = () => {
    dispatch(signOut());
    onLeave();
  };

  return (
    <SafeAreaView role="main" style={styles.ground}>
      <ScrollView role="alert" contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-triangle"
          title={t('title')}
          message={t('message')}
        >
          <Button label={t('restart')} onPress={restart} />
          {/* The way out when the account's first screen is the one that fails. */}
          {signedIn && (
            <Button label={t('signOut')} kind="plain" onPress={leaveAccount} />
          )}
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

export class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  leave = () => {
    forgetAddress();
    this.setState({ crashed: false });
  };

  render() {
    if (this.state.crashed) return <CrashScreen onLeave={this.leave} />;
    return this.props.children;
  }
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground },
  content: { flexGrow: 1 },
});
