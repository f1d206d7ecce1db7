import { createStackNavigator } from '@react-navigation/stack';

import { STACK_PROPS } from './stackProps';
import { TabNavigator } from './TabNavigator';
import { space } from '../constants/tokens';
import { useRootSelector } from '../hooks/store';
import { MonthListScreen } from '../screens/analytics/MonthListScreen';
import { CategoryEditorScreen } from '../screens/categories/CategoryEditorScreen';
import { CategoryItemsScreen } from '../screens/categories/CategoryItemsScreen';
import { CategoryEntriesScreen } from '../screens/entries/CategoryEntriesScreen';
import { DeletedEntriesScreen } from '../screens/entries/DeletedEntriesScreen';
import { EntryDetailScreen } from '../screens/entries/EntryDetailScreen';
import { ItemEntriesScreen } from '../screens/entries/ItemEntriesScreen';
import { InsightScreen } from '../screens/home/InsightScreen';
import { UpcomingScreen } from '../screens/home/UpcomingScreen';
import { ItemContractScreen } from '../screens/items/ItemContractScreen';
import { ItemEditorScreen } from '../screens/items/ItemEditorScreen';
import { ItemHistoryScreen } from '../screens/items/ItemHistoryScreen';
import { ItemLifecycleScreen } from '../screens/items/ItemLifecycleScreen';
import { QuickSetupScreen } from '../screens/items/QuickSetupScreen';
import { CurrencyScreen } from '../screens/more/CurrencyScreen';
import { LicenceScreen } from '../screens/more/LicenceScreen';
import { ComparisonScreen } from '../screens/scenarios/ComparisonScreen';
import { ScenarioEditorScreen } from '../screens/scenarios/ScenarioEditorScreen';
import { ScenarioItemEditorScreen } from '../screens/scenarios/ScenarioItemEditorScreen';
import { SettlementDetailScreen } from '../screens/split/SettlementDetailScreen';
import { SharedItemsScreen } from '../screens/split/SharedItemsScreen';
import { SpreadsheetScreen } from '../screens/spreadsheet/SpreadsheetScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { StackRoutes } from '../types/routes';

const Stack = createStackNavigator<StackRoutes>();

/** iOS's swipe back would otherwise take a slider's thumb at its left end. */
const CLEAR_OF_SLIDERS = { gestureResponseDistance: space.md };

export function RootNavigator() {
  const isOnboarded = useRootSelector((state) => state.device.onboarded);
  return (
    <Stack.Navigator {...STACK_PROPS}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="QuickSetup" component={QuickSetupScreen} />
          <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
          <Stack.Screen name="ItemHistory" component={ItemHistoryScreen} />
          <Stack.Screen name="ItemContract" component={ItemContractScreen} />
          <Stack.Screen name="ItemLifecycle" component={ItemLifecycleScreen} />
          <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
          <Stack.Screen name="ItemEntries" component={ItemEntriesScreen} />
          <Stack.Screen name="CategoryEntries" component={CategoryEntriesScreen} />
          <Stack.Screen name="DeletedEntries" component={DeletedEntriesScreen} />
          <Stack.Screen name="Insight" component={InsightScreen} />
          <Stack.Screen name="Upcoming" component={UpcomingScreen} />
          <Stack.Screen
            name="CategoryEditor"
            component={CategoryEditorScreen}
            options={CLEAR_OF_SLIDERS}
          />
          <Stack.Screen name="CategoryItems" component={CategoryItemsScreen} />
          <Stack.Screen name="Currency" component={CurrencyScreen} />
          <Stack.Screen name="Licence" component={LicenceScreen} />
          <Stack.Screen name="MonthList" component={MonthListScreen} />
          <Stack.Screen name="ScenarioEditor" component={ScenarioEditorScreen} />
          <Stack.Screen name="ScenarioItemEditor" component={ScenarioItemEditorScreen} />
          <Stack.Screen name="Comparison" component={ComparisonScreen} />
          <Stack.Screen name="SharedItems" component={SharedItemsScreen} />
          <Stack.Screen name="SettlementDetail" component={SettlementDetailScreen} />
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      <Stack.Screen name="Spreadsheet" component={SpreadsheetScreen} />
    </Stack.Navigator>
  );
}
