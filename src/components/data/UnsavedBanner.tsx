import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootSelector } from '../../hooks/store';
import { ErrorMessage } from '../common/Note';
import { BannerContext } from '../common/Screen';

/** Stands at the top of every screen for as long as the last write has failed. */
export function UnsavedBanner({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const isSaved = useRootSelector((state) => state.session.isSaved);
  const banner = isSaved ? null : (
    <ErrorMessage testID="not-saved">{t('data.notSaved')}</ErrorMessage>
  );
  return <BannerContext value={banner}>{children}</BannerContext>;
}
