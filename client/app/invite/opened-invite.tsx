import { field } from '@barbershop/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { Linking } from 'react-native';
import { useAppSelector } from '@/store';

const STORAGE_KEY = 'opened-invite';

export const joinLink = (address: string, inviteCode: string) =>
  `${address}/join/${inviteCode}`;

const codeIn = (link: string | null) =>
  field.inviteCode.safeParse(link?.match(/\/join\/(\w+)/)?.[1]).data;

// Stored, since a phone may reload the page while its user reads the mailed code.
const remember = (code: string | undefined) =>
  code
    ? AsyncStorage.setItem(STORAGE_KEY, code)
    : AsyncStorage.removeItem(STORAGE_KEY);

interface OpenedInvite {
  code?: string;
  /** The user saw whose it is, and then signed up or in. */
  wasWelcomed?: boolean;
  forget: () => void;
}

const InviteContext = createContext<OpenedInvite>({ forget() {} });

/** The code of a join link that was opened, until the user has joined or declined. */
export const useOpenedInvite = () => use(InviteContext);

export function OpenedInviteProvider({ children }: { children: ReactNode }) {
  const [code, setCode] = useState<string>();
  const [welcomedWith, setWelcomedWith] = useState<string>();
  const isSignedOut = useAppSelector(
    ({ session }) => session.ready && !session.credentials && !session.expired,
  );
  if (isSignedOut && welcomedWith !== code) setWelcomedWith(code);

  useEffect(() => {
    async function open(link: string | null) {
      const opened = codeIn(link) ?? (await AsyncStorage.getItem(STORAGE_KEY));
      if (!opened) return;
      setCode(opened);
      await remember(opened);
    }
    void Linking.getInitialURL().then(open);
    const links = Linking.addEventListener('url', ({ url }) => open(url));
    return () => links.remove();
  }, []);

  const invite = useMemo(() => {
    function forget() {
      setCode(undefined);
      void remember(undefined);
    }
    return { code, wasWelcomed: code === welcomedWith, forget };
  }, [code, welcomedWith]);
  return <InviteContext value={invite}>{children}</InviteContext>;
}
