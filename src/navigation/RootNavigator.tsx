import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { BackupScreen } from '../screens/BackupScreen';
import { CatalogScreen } from '../screens/CatalogScreen';
import { CounterScreen } from '../screens/CounterScreen';
import { ExerciseStatsScreen } from '../screens/ExerciseStatsScreen';
import { GoalEditScreen } from '../screens/GoalEditScreen';
import { HowToScreen } from '../screens/HowToScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { PasscodeScreen } from '../screens/PasscodeScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { QuoteShareScreen } from '../screens/QuoteShareScreen';
import { ReorderExercisesScreen } from '../screens/ReorderExercisesScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        animation: isMotionReduced ? 'fade' : 'default',
      }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="Counter"
        component={CounterScreen}
        // iOS 26 swipes back from anywhere, which would take touches from the card.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Catalog" component={CatalogScreen} />
      <Stack.Screen name="HowTo" component={HowToScreen} />
      <Stack.Screen name="GoalEdit" component={GoalEditScreen} />
      <Stack.Screen
        name="ExerciseStats"
        component={ExerciseStatsScreen}
        // It would also take horizontal drags from the charts.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen
        name="ReorderExercises"
        component={ReorderExercisesScreen}
      />
      <Stack.Screen name="QuoteShare" component={QuoteShareScreen} />
      <Stack.Screen name="Passcode" component={PasscodeScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
