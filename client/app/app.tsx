import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import '@/i18n';
import { ToastProvider } from '@/components/toast';
import { createStore, useAppDispatch, useAppSelector } from '@/store';
import { resumeSession } from '@/store/session-actions';
import { useAppFonts } from '@/theme/use-app-fonts';
import { AuthNavigator } from './auth/auth-navigator';
import { CrashBoundary } from './crash-boundary';
import { OpenedInviteProvider } from './invite/opened-invite';
import { SignedIn } from './signed-in';

void SplashScreen.preventAutoHideAsync();

function Root() {
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => state.session);
  const ready = useAppFonts() && session.ready;

  useEffect(() => void dispatch(resumeSession()), [dispatch]);
  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <CrashBoundary>
      {session.credentials ? (
        <SignedIn key={session.credentials.userId} />
      ) : (
        <AuthNavigator />
      )}
    </CrashBoundary>
  );
}

export function App() {
  const [store] = useState(createStore);
  return (
    <Provider store={store}>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ToastProvider>
          <OpenedInviteProvider>
            <Root />
          </OpenedInviteProvider>
        </ToastProvider>
      </SafeAreaProvider>
    </Provider>
  );
}
