/** The parts of the app that a browser downloads when it first needs them. */
import { reloadAppAsync } from 'expo';
import { useEffect, useState, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { NoData } from '@/components/query-state';
import { useOnline } from '@/hooks/use-online';
import { offlineError, type ApiError } from '@/services/http';

/** After an upgrade, the server no longer has the files that an open page asks for. Only a reload helps. */
function NotDownloaded({ failed }: { failed: boolean }) {
  const { t } = useTranslation();
  const error: ApiError = useOnline()
    ? { code: 'not_found', message: t('states.outdated') }
    : offlineError();
  return (
    <NoData
      query={{ error: failed && error, refetch: () => reloadAppAsync() }}
    />
  );
}

/** Unlike `React.lazy`, it tries again when the connection is back. */
function screensIn<Part>(download: () => Promise<Part>) {
  let downloaded: Part | undefined;

  return <Props extends object>(pick: (part: Part) => ComponentType<Props>) =>
    function LazyScreen(props: Props) {
      const online = useOnline();
      const [part, setPart] = useState(downloaded);
      const [failedWhen, setFailedWhen] = useState<{ online: boolean }>();

      useEffect(() => {
        download().then(
          (loaded) => setPart((downloaded = loaded)),
          () => setFailedWhen({ online }),
        );
      }, [online]);

      if (!part)
        return <NotDownloaded failed={failedWhen?.online === online} />;
      const Screen = pick(part);
      return <Screen {...props} />;
    };
}

const customer = screensIn(() => import('./customer/customer-navigator'));
const staff = screensIn(() => import('./staff/staff-navigator'));
const office = screensIn(() => import('./staff/office'));

export const CustomerNavigator = customer((part) => part.CustomerNavigator);
export const StaffNavigator = staff((part) => part.StaffNavigator);
export const SetupNavigator = office((part) => part.SetupNavigator);
export const ClientsScreen = office((part) => part.ClientsScreen);
export const ClientCardScreen = office((part) => part.ClientCardScreen);
export const SalonScreen = office((part) => part.SalonScreen);
export const ServicesScreen = office((part) => part.ServicesScreen);
export const TeamScreen = office((part) => part.TeamScreen);
export const PlansScreen = office((part) => part.PlansScreen);
export const PayoutsScreen = office((part) => part.PayoutsScreen);
