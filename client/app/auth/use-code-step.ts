import { HOUR } from '@barbershop/core';
import { useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { secretStorage } from '@/services/secret-storage';

const KEY = 'code-step';

interface CodeStep {
  screen: string;
  email: string;
  sentAt: number;
}

export const forgetCodeStep = () => secretStorage.remove(KEY);

function keepCodeStep(screen: string, email: string) {
  const step: CodeStep = { screen, email, sentAt: Date.now() };
  return secretStorage.write(KEY, JSON.stringify(step));
}

async function awaitedAddress(screen: string) {
  const stored = await secretStorage.read(KEY).catch(() => null);
  const step: CodeStep | null = stored && JSON.parse(stored);
  if (step?.screen === screen && Date.now() - step.sentAt < HOUR)
    return step.email;
}

/** The address that a code went to. It is stored, since fetching the code can reload the page or close the app. */
export function useCodeStep(initial?: string) {
  const screen = useRoute().name;
  const [sentTo, setSentTo] = useState(initial);
  useEffect(() => {
    void awaitedAddress(screen).then(
      (email) => email && setSentTo((shown) => shown ?? email),
    );
  }, [screen]);

  function change(email?: string) {
    setSentTo(email);
    void (email ? keepCodeStep(screen, email) : forgetCodeStep());
  }
  return [sentTo, change] as const;
}
