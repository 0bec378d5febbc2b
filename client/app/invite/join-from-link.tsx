import type { PublicSalon } from '@barbershop/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { NoData } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { WriteNotice } from '@/components/write-notice';
import { useMySalons } from '@/hooks/use-salon-of';
import { useWrite } from '@/hooks/use-write';
import { useJoin } from '../customer/find-salon/use-join';
import { useOpenedInvite } from './opened-invite';
import { useInvitingSalon } from './use-inviting-salon';

/** Joining gives the salon the user's details, so a link alone never does it. */
function Joining({ code, salon }: { code: string; salon: PublicSalon }) {
  const { t } = useTranslation('invite');
  const { wasWelcomed, forget } = useOpenedInvite();
  const isMember = useMySalons().some(({ id }) => id === salon.id);
  const [hasAgreed] = useState(wasWelcomed || isMember);
  const write = useWrite({ inline: true });
  const [send, sequel] = useJoin();
  const join = () =>
    write.run((steps) => send({ inviteCode: code }, steps), {
      onDone(salonId) {
        forget();
        sequel.onDone(salonId);
      },
    });
  const joinUnasked = useEffectEvent(join);
  useEffect(() => {
    if (hasAgreed) void joinUnasked();
  }, [hasAgreed]);

  const footer = (
    <>
      <WriteNotice write={write} />
      <Button
        label={t('joinSalon')}
        busy={write.busy}
        needsConnection
        onPress={join}
      />
    </>
  );
  return (
    <Sheet
      title={t('join', { name: salon.name })}
      onClose={forget}
      footer={footer}
    >
      <Text variant="label">{salon.city}</Text>
      <Text>{t('shares')}</Text>
    </Sheet>
  );
}

function InviteSheet({ code }: { code: string }) {
  const { t } = useTranslation('invite');
  const { forget } = useOpenedInvite();
  const { query, salon, refusal } = useInvitingSalon(code);
  if (salon) return <Joining code={code} salon={salon} />;
  // A sheet that gives way to another at once would flash, and iOS would drop the second.
  if (!query.error) return null;
  return (
    <Sheet title={t('joinSalon')} onClose={forget}>
      {refusal ? <Notice message={refusal} /> : <NoData query={query} />}
    </Sheet>
  );
}

/** Takes a signed-in client from a join link to its salon. */
export function JoinFromLink() {
  const { code } = useOpenedInvite();
  return code ? <InviteSheet key={code} code={code} /> : null;
}
