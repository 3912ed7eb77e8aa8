import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** `selectedExerciseId` is the exercise in the detail pane. */
type ListParams = { selectedExerciseId?: string } | undefined;
type ExerciseParams = { exerciseId: string };

export type TabParamList = {
  Home: ListParams;
  Stats: ListParams;
  MyGym: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Counter: ExerciseParams;
  Catalog: ListParams;
  HowTo: ExerciseParams;
  GoalEdit: ExerciseParams;
  ExerciseStats: ExerciseParams;
  ReorderExercises: undefined;
  QuoteShare: { quoteId: string };
  Passcode: { purpose: 'setUp' | 'change' | 'turnOff' };
  Backup: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

/** The route that shows each list's detail when there is one pane. */
export const DETAIL_ROUTE_NAMES = {
  Home: 'Counter',
  Stats: 'ExerciseStats',
  Catalog: 'HowTo',
} as const;
export type ListRouteName = keyof typeof DETAIL_ROUTE_NAMES;
export type ListParamList = Record<ListRouteName, ListParams>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<'Tabs'>
  >;

// React Navigation types `useNavigation` through this declaration merge.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
