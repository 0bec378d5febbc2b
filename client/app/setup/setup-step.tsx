import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/layout';
import { RoundButton } from '@/components/round-button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { accountsApi } from '@/store/api/accounts';
import { useTone } from '@/theme/accent';
import { styles } from './setup-styles';

const STEPS = ['details', 'hours', 'rules', 'payouts', 'service'] as const;
export type StepName = (typeof STEPS)[number];

/** A server without card payments has no payouts step. */
export function useSteps(): StepName[] {
  const cardPayments = accountsApi.useGetFeaturesQuery().data?.cardPayments;
  return STEPS.filter((step) => step !== 'payouts' || cardPayments);
}

export function SettingsButton() {
  const { t } = useTranslation();
  const navigation =
    useNavigation<NativeStackNavigationProp<{ Settings: undefined }>>();
  return (
    <RoundButton
      icon="settings"
      label={t('tabs.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}

function Dots({ step }: { step: StepName }) {
  const { t } = useTranslation();
  const { strong } = useTone();
  const steps = useSteps();
  const position = steps.indexOf(step);
  return (
    <Row>
      {steps.map((name, index) => (
        <View
          key={name}
          style={[
            styles.dot,
            index <= position && { backgroundColor: strong },
            name === step && styles.current,
          ]}
        />
      ))}
      <Text variant="caption" style={styles.count}>
        {t('step', { step: position + 1, steps: steps.length })}
      </Text>
    </Row>
  );
}

interface Props {
  step: StepName;
  onBack?: () => void;
  busy?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

export function SetupStep({ step, onBack, busy, footer, children }: Props) {
  const { t } = useTranslation('salon');
  return (
    <Screen
      // Each step starts at its top.
      key={step}
      title={t(`setup.titles.${step}`)}
      pushed
      onBack={busy ? undefined : onBack}
      busy={busy}
      actions={<SettingsButton />}
      footer={footer}
    >
      <Dots step={step} />
      <Text>{t(`setup.intros.${step}`)}</Text>
      {children}
    </Screen>
  );
}
