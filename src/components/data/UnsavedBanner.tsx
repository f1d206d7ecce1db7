import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../../constants/tokens';
import { useRootSelector } from '../../hooks/store';
import { Fill } from '../common/layout';
import { Problem } from '../common/Note';

/** Stands above every screen for as long as the last write has failed. */
export function UnsavedBanner({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isSaved = useRootSelector((state) => state.session.isSaved);
  return (
    <Fill>
      {!isSaved && (
        <View style={{ marginTop: insets.top, padding: space.sm }}>
          <Problem testID="not-saved">{t('data.notSaved')}</Problem>
        </View>
      )}
      <SafeAreaInsetsContext value={isSaved ? insets : { ...insets, top: 0 }}>
        {children}
      </SafeAreaInsetsContext>
    </Fill>
  );
}
