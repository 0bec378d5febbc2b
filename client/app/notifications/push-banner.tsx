import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import * as push from '@/services/push';
import type { PushPermission } from '@/services/push-messages';
import { onWake } from '@/services/wake-events';

/** Says when this device may not show notifications, and leads to where that is changed. */
export function PushBanner() {
  const { t } = useTranslation('notifications');
  const [permission, setPermission] = useState<PushPermission>();

  useEffect(() => {
    const read = () => void push.readPermission().then(setPermission);
    read();
    return onWake(read);
  }, []);

  if (permission === undefined || permission === 'granted') return null;
  const ask = () =>
    void push.askPermission().then(push.readPermission).then(setPermission);
  const fix = permission === 'denied' ? push.openPermissionSettings : ask;
  return (
    <Notice
      tone={permission === 'denied' ? 'warning' : 'accent'}
      icon="bell-off"
      message={t(`${permission}.title`)}
      detail={t(`${permission}.detail`)}
    >
      {fix && (
        <Button
          label={t(`${permission}.action`)}
          kind="outlined"
          compact
          onPress={fix}
        />
      )}
    </Notice>
  );
}
