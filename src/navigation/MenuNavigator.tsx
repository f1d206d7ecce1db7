import { createStackNavigator } from '@react-navigation/stack';

import { STACK_PROPS } from './stackProps';
import { CategoriesScreen } from '../screens/categories/CategoriesScreen';
import { DataScreen } from '../screens/data/DataScreen';
import { LicencesScreen } from '../screens/more/LicencesScreen';
import { MenuScreen } from '../screens/more/MenuScreen';
import { ThemesScreen } from '../screens/more/ThemesScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { ScenariosScreen } from '../screens/scenarios/ScenariosScreen';
import { FairSplitScreen } from '../screens/split/FairSplitScreen';
import type { MoreRoutes } from '../types/routes';

const Stack = createStackNavigator<MoreRoutes>();

export function MenuNavigator() {
  return (
    <Stack.Navigator {...STACK_PROPS}>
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
