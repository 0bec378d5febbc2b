import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use } from 'react';
import { SalonContext, useUser } from '@/hooks/use-account';
import { SettingsScreen } from '../account/settings-screen';
import { Navigation, stackOptions, type Paths } from '../navigation';
import { FinishingSteps } from './finishing-steps';
import { NewSalonSteps } from './new-salon-steps';
import { NoSalonScreen } from './no-salon-screen';

type SetupRoutes = { Start: undefined; Settings: undefined };

const Stack = createNativeStackNavigator<SetupRoutes>();

const PATHS: Paths<SetupRoutes> = {
  initialRouteName: 'Start',
  screens: { Start: 'start', Settings: 'start/settings' },
};

function Start({ onDone }: { onDone: () => void }) {
  const salon = use(SalonContext);
  if (useUser().role !== 'owner') return <NoSalonScreen />;
  return salon ? <FinishingSteps onDone={onDone} /> : <NewSalonSteps />;
}

/** What staff see until they have a salon to work in. */
export function SetupNavigator({ onDone }: { onDone: () => void }) {
  return (
    <Navigation<SetupRoutes> paths={PATHS}>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen name="Start">
          {() => <Start onDone={onDone} />}
        </Stack.Screen>
        <Stack.Screen name="Settings">
          {() => <SettingsScreen pushed />}
        </Stack.Screen>
      </Stack.Navigator>
    </Navigation>
  );
}
