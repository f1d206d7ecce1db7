// The app's navigators around plain texts. The benchmark times them to show what the libraries
// cost without the app.
import {
  type BottomTabBarProps,
  type BottomTabScreenProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createStackNavigator, type StackScreenProps } from '@react-navigation/stack';
import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';

/** About as many as a month switch changes on Home. */
const TEXT_COUNT = 30;

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

export function BareNavigators() {
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Empty" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const renderTabBar = ({ navigation }: BottomTabBarProps) => (
  <TextButton testID="second-tab" onPress={() => navigation.navigate('second')} />
);

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false, lazy: false }} tabBar={renderTabBar}>
      <Tab.Screen name="first" component={TextScreen} />
      <Tab.Screen name="second" component={TextScreen} />
    </Tab.Navigator>
  );
}

function TextScreen({ navigation, route }: BottomTabScreenProps<ParamListBase>) {
  const [page, setPage] = useState(0);
  return (
    <View testID={route.name}>
      <TextButton testID="push" onPress={() => navigation.navigate('Empty')} />
      <TextButton testID="next" onPress={() => setPage(page + 1)} />
      {Array.from({ length: TEXT_COUNT }, (_, index) => (
        <Text key={index}>{`Page ${page}, text ${index}`}</Text>
      ))}
    </View>
  );
}

function EmptyScreen({ navigation }: StackScreenProps<ParamListBase>) {
  return <TextButton testID="back" onPress={() => navigation.goBack()} />;
}

function TextButton({ testID, onPress }: { testID: string; onPress(): void }) {
  return (
    <Pressable testID={testID} onPress={onPress}>
      <Text>{testID}</Text>
    </Pressable>
  );
}
