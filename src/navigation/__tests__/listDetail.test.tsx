import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Button } from '../../components/common/Button';
import { TAB_ROLE } from '../../components/common/tabRoles';
import { renderComponent } from '../../test-utils/renderComponent';
import {
  PHONE_SIZE,
  resizeWindow,
  TABLET_SIZE,
} from '../../test-utils/resizeWindow';
import { TabBar } from '../TabBar';
import { useListSelection } from '../useListSelection';
import { useReturnToList } from '../useReturnToList';

const LIST_ROUTE_NAMES = {
  Counter: 'Home',
  ExerciseStats: 'Stats',
  HowTo: 'Catalog',
};
const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const navigationRef = createNavigationContainerRef();

function ListScreen() {
  const { selectedExerciseId, openDetail } = useListSelection();
  return (
    <>
      <Button label="Squats" onPress={() => openDetail('squats')} />
      <Button label="Plank" onPress={() => openDetail('plank')} />
      <Text>Pane: {selectedExerciseId ?? 'empty'}</Text>
    </>
  );
}

function DetailScreen({ route }) {
  useReturnToList(LIST_ROUTE_NAMES[route.name], route.params.exerciseId);
  return <Text>Route: {route.params.exerciseId}</Text>;
}

function EmptyScreen() {
  return null;
}

const renderTabBar = tabBarProps => <TabBar {...tabBarProps} />;

function Tabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={ListScreen} />
      <Tab.Screen name="Stats" component={ListScreen} />
    </Tab.Navigator>
  );
}

function navigateTo(name, params) {
  act(() => navigationRef.navigate(name, params));
}

function renderList(listRouteName, windowSize) {
  resizeWindow(windowSize);
  renderComponent(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Catalog" component={ListScreen} />
        <Stack.Screen name="GoalEdit" component={EmptyScreen} />
        {Object.keys(LIST_ROUTE_NAMES).map(name => (
          <Stack.Screen key={name} name={name} component={DetailScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>,
  );
  if (listRouteName !== 'Home') {
    navigateTo(listRouteName);
  }
}

const selectSquats = () => fireEvent.press(screen.getByText('Squats'));
const getRouteName = () => navigationRef.getCurrentRoute().name;

beforeEach(() => jest.useFakeTimers());

describe.each(Object.entries(LIST_ROUTE_NAMES))(
  '%s as the detail of %s',
  (detailRouteName, listRouteName) => {
    it('opens as a route with one pane', () => {
      renderList(listRouteName, PHONE_SIZE);
      selectSquats();
      expect(getRouteName()).toBe(detailRouteName);
    });

    it('opens in the detail pane with two panes', () => {
      renderList(listRouteName, TABLET_SIZE);
      selectSquats();
      expect(getRouteName()).toBe(listRouteName);
      expect(screen.getByText('Pane: squats')).toBeOnTheScreen();
    });

    it('ignores a second press during the transition', () => {
      renderList(listRouteName, PHONE_SIZE);
      const plankButton = screen.getByText('Plank');
      selectSquats();
      fireEvent.press(plankButton);
      expect(screen.getByText('Route: squats')).toBeOnTheScreen();
    });

    it('moves to its route when the window narrows', () => {
      renderList(listRouteName, TABLET_SIZE);
      selectSquats();
      resizeWindow(PHONE_SIZE);
      expect(getRouteName()).toBe(detailRouteName);
      expect(screen.getByText('Route: squats')).toBeOnTheScreen();
    });

    it('moves to the detail pane each time that the window widens', () => {
      renderList(listRouteName, PHONE_SIZE);
      selectSquats();
      [TABLET_SIZE, PHONE_SIZE, TABLET_SIZE].forEach(resizeWindow);
      expect(getRouteName()).toBe(listRouteName);
      expect(screen.getByText('Pane: squats')).toBeOnTheScreen();
    });

    it('does not reopen after going back from a narrowed window', () => {
      renderList(listRouteName, TABLET_SIZE);
      selectSquats();
      resizeWindow(PHONE_SIZE);
      act(() => navigationRef.goBack());
      expect(getRouteName()).toBe(listRouteName);
    });

    it('does not open when the window narrows under another screen', () => {
      renderList(listRouteName, TABLET_SIZE);
      selectSquats();
      navigateTo('GoalEdit');
      resizeWindow(PHONE_SIZE);
      act(() => navigationRef.goBack());
      expect(getRouteName()).toBe(listRouteName);
    });
  },
);

it('keeps a detail route that is above another list', () => {
  renderList('Home', TABLET_SIZE);
  navigateTo('ExerciseStats', { exerciseId: 'squats' });
  expect(getRouteName()).toBe('ExerciseStats');
});

it('keeps the selection across a tab switch', () => {
  renderList('Home', TABLET_SIZE);
  selectSquats();
  fireEvent.press(
    screen.getByRole(TAB_ROLE, { name: 'Stats', selected: false }),
  );
  fireEvent.press(
    screen.getByRole(TAB_ROLE, { name: 'Home', selected: false }),
  );
  expect(screen.getByText('Pane: squats')).toBeOnTheScreen();
});
