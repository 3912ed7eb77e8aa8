import {
  useFocusEffect,
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useLayout } from '../hooks/useLayout';
import {
  DETAIL_ROUTE_NAMES,
  type ListParamList,
  type ListRouteName,
  type RootStackParamList,
} from './routes';

type ListNavigation = NavigationProp<
  RootStackParamList & ListParamList,
  ListRouteName
>;

interface ListSelection {
  /** The exercise in the detail pane. With one pane it is always undefined. */
  selectedExerciseId: string | undefined;
  /** Selects the exercise with two panes, and opens the detail route with one. */
  openDetail: (exerciseId: string) => void;
  /** Empties the detail pane, as when its exercise is removed. */
  clearSelection: () => void;
}

/** For Home, Stats and Catalog. Their detail routes call `useReturnToList`. */
export function useListSelection(): ListSelection {
  const navigation = useNavigation<ListNavigation>();
  const route = useRoute<RouteProp<ListParamList>>();
  const { isTwoPane } = useLayout();
  const wasDetailPaneVisibleRef = useRef(false);
  const detailRouteName = DETAIL_ROUTE_NAMES[route.name];
  const selectedExerciseId = route.params?.selectedExerciseId;

  const openDetail = useCallback(
    (exerciseId: string) => {
      if (isTwoPane) {
        navigation.setParams({ selectedExerciseId: exerciseId });
      } else if (navigation.isFocused()) {
        // The second press of a double-tap arrives after the list has lost focus.
        navigation.navigate(detailRouteName, { exerciseId });
      }
    },
    [detailRouteName, isTwoPane, navigation],
  );

  const clearSelection = useCallback(
    () => navigation.setParams({ selectedExerciseId: undefined }),
    [navigation],
  );

  // When the window narrows, a visible selection moves to the detail route.
  useFocusEffect(
    useCallback(() => {
      const hasNarrowed = wasDetailPaneVisibleRef.current && !isTwoPane;
      wasDetailPaneVisibleRef.current = isTwoPane;
      if (hasNarrowed && selectedExerciseId !== undefined) {
        clearSelection();
        openDetail(selectedExerciseId);
      }
    }, [clearSelection, isTwoPane, openDetail, selectedExerciseId]),
  );

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        wasDetailPaneVisibleRef.current = false;
      }),
    [navigation],
  );

  return {
    selectedExerciseId: isTwoPane ? selectedExerciseId : undefined,
    openDetail,
    clearSelection,
  };
}
