import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/notice';
import { tones } from '@/theme/tokens';
import { RoleCard } from '../auth/welcome-parts';
import { useInvitingSalon } from './use-inviting-salon';

interface Props {
  code: string;
  onSignUp: () => void;
}

/** Stands in for the choice of a role: whoever opens a join link is a client. */
export function WelcomeInvite({ code, onSignUp }: Props) {
  const { t } = useTranslation('invite');
  const { salon, refusal } = useInvitingSalon(code);
  if (refusal) return <Notice message={refusal} />;
  return (
    <RoleCard
      title={salon ? t('join', { name: salon.name }) : t('joinSalon')}
      description={t('signUpHint')}
      icon="user-plus"
      tone={tones.client}
      onPress={onSignUp}
    />
  );
}
