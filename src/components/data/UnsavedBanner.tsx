import type { ReactNode } from 'react';

import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { ErrorMessage } from '../common/Note';
import { BannerContext } from '../common/Screen';

/** Provides the banner that every screen shows while a save is slow or has failed. */
export function UnsavedBanner({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const status = useRootSelector((state) => state.session.saveStatus);
  const banner =
    status === 'saved' ? null : (
      <ErrorMessage testID="not-saved">{t(`data.notSaved.${status}`)}</ErrorMessage>
    );
  return <BannerContext value={banner}>{children}</BannerContext>;
}
