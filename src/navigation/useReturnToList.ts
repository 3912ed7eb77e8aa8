import {
  getFocusedRouteNameFromRoute,
  useFocusEffect,
  useNavigation,
  type Route,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useCallback } from 'react';
import { useLayout } from '../hooks/useLayout';
import type { ListRouteName, RootStackParamList } from './routes';

function getScreenName(route: Route<string>): string {
  // The tab navigator has no state until its first navigation.
  return route.name === 'Tabs'
    ? (getFocusedRouteNameFromRoute(route) ?? 'Home')
    : route.name;
}

/**
 * For a detail route. When there is room for two panes and the route is directly
 * above `listRouteName`, pops to that list with `exerciseId` selected.
 */
export function useReturnToList(
  listRouteName: ListRouteName,
  exerciseId: string,
): void {
  const navigation =
    useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const { isTwoPane } = useLayout();

  useFocusEffect(
    useCallback(() => {
      const { routes, index } = navigation.getState();
      const previousRoute = routes[index - 1];
      if (
        !isTwoPane ||
        !previousRoute ||
        getScreenName(previousRoute) !== listRouteName
      ) {
        return;
      }
      const params = { selectedExerciseId: exerciseId };
      if (listRouteName === 'Catalog') {
        navigation.popTo('Catalog', params);
      } else {
        navigation.popTo('Tabs', { screen: listRouteName, params });
      }
    }, [exerciseId, isTwoPane, listRouteName, navigation]),
  );
}
