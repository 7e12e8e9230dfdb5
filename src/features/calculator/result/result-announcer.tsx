import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { useStores } from '@/stores/stores-context';
import { useDebouncedAnnouncement } from '@/ui/feedback/announcements';

import { formatResultAnnouncement } from './format-result';

/** Announces a changed result once the input has settled. */
export const ResultAnnouncer = observer(function ResultAnnouncer() {
  const { t } = useTranslation();
  useDebouncedAnnouncement(formatResultAnnouncement(t, useStores()));
  return null;
});
