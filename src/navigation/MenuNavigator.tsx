import { createStackNavigator } from '@react-navigation/stack';

import { MenuScreen } from '../screens/more/MenuScreen';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { FairSplitScreen } from '../screens/split/FairSplitScreen';
import { ScenariosScreen } from '../screens/scenarios/ScenariosScreen';
import { DataScreen } from '../screens/data/DataScreen';
import { ThemesScreen } from '../screens/more/ThemesScreen';
import { LicencesScreen } from '../screens/more/LicencesScreen';
import type { MoreRoutes } from '../types/routes';
import { STACK_OPTIONS } from './stackOptions';

const Stack = createStackNavigator<MoreRoutes>();

export function MenuNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Menu" component={MenuScreen} />
      <Stack.Screen name="Categories" component={CategoriesScreen} />
      <Stack.Screen name="People" component={PeopleScreen} />
      <Stack.Screen name="FairSplit" component={FairSplitScreen} />
      <Stack.Screen name="Scenarios" component={ScenariosScreen} />
      <Stack.Screen name="Data" component={DataScreen} />
      <Stack.Screen name="Themes" component={ThemesScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
