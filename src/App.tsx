import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FeedbackContext } from './components/common/useFeedback';
import { WindowProvider } from './components/common/WindowProvider';
import { ServicesContext } from './hooks/useServices';
import { RecoveryGate } from './navigation/RecoveryGate';
import { Shell } from './navigation/Shell';
import type { Services } from './services';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

export function App({ services }: { services: Services }) {
  const [hasFonts, fontError] = useFonts(FONTS);
  if (!hasFonts && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <FeedbackContext value={services.feedback}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <WindowProvider>
                <RecoveryGate>
                  <Shell />
                </RecoveryGate>
              </WindowProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </FeedbackContext>
    </ServicesContext>
  );
}
