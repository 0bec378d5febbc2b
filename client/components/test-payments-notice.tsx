import { useTranslation } from 'react-i18next';
import { Notice } from './notice';

export function TestPaymentsNotice() {
  const { t } = useTranslation('memberships');
  return (
    <Notice
      permanent
      tone="warning"
      icon="info"
      message={t('testPayments')}
      detail={t('testPaymentsHint')}
    />
  );
}
