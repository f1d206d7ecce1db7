import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';

import { LockGate } from './LockGate';
import { Presentation } from './Presentation';
import { RootNavigator } from './RootNavigator';
import { useReminderNavigation } from './useReminderNavigation';
import { OverlayHost } from '../components/common/OverlayHost';
import { UnsavedBanner } from '../components/data/UnsavedBanner';
import { font } from '../constants/tokens';
import { useRootSelector } from '../hooks/store';
import { useLifecycleTasks } from '../hooks/useLifecycleTasks';
import { selectProOwned, selectSettings } from '../store/selectors/household';

/** The running app. Screens, sheets and notices all lie under the lock. */
export function Shell() {
  return (
    <Presentation
      settings={useRootSelector(selectSettings)}
      proOwned={useRootSelector(selectProOwned)}
    >
      <LockGate>
        <OverlayHost>
          <UnsavedBanner>
            <Screens />
          </UnsavedBanner>
        </OverlayHost>
        <LifecycleTasks />
      </LockGate>
    </Presentation>
  );
}

// The font file has the weight. A second one would make Android fall back to the system's font.
const NAVIGATION_FONTS = {
  ...DefaultTheme.fonts,
  medium: { fontFamily: font.semibold, fontWeight: 'normal' },
} as const;

function Screens() {
  const theme = useTheme();
  const reminderProps = useReminderNavigation();
  const navigationTheme = useMemo(() => {
    const { primary, page, text, divider, expense } = theme.colors;
    const colors = {
      primary,
      background: page,
      card: page,
      text,
      border: divider,
      notification: expense,
    };
    return { dark: theme.scheme === 'dark', colors, fonts: NAVIGATION_FONTS };
  }, [theme]);

  return (
    <NavigationContainer
      {...reminderProps}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}

/** A component of its own, so that what it watches redraws no screen. */
function LifecycleTasks() {
  useLifecycleTasks();
  return null;
}
