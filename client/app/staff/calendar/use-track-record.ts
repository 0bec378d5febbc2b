import { useTranslation } from 'react-i18next';

/** "14 visits · 1 no-show". */
export function useTrackRecord() {
  const { t } = useTranslation(['booking', 'common']);
  return (visits: number, noShows: number) =>
    [
      visits > 0
        ? t('common:visits', { count: visits })
        : t('detail.firstVisit'),
      noShows > 0 && t('common:noShows', { count: noShows }),
    ]
      .filter(Boolean)
      .join(' · ');
}
