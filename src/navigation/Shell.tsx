import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';

import { LockGate } from './LockGate';
import { Presentation } from './Presentation';
import { RootNavigator } from './RootNavigator';
import { useReminderNavigation } from './useReminderNavigation';
import { OverlayHost } from '../components/common/OverlayHost';
import { UnsavedBanner } from '../components/data/UnsavedBanner';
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

function Screens() {
  const {
    scheme,
    colors: { page },
  } = useTheme();
  const reminderProps = useReminderNavigation();
  // The navigators draw only backgrounds, so another accent need not render them.
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [scheme, page],
  );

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
