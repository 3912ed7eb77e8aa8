import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { OpenModalProvider } from '../../components/common/OpenModalProvider';
import { useServices } from '../../hooks/useServices';
import { RootNavigator } from '../../navigation/RootNavigator';
import { useNavigationTheme } from '../../navigation/useNavigationTheme';
import { RewardCelebration } from '../gym/RewardCelebration';

export function AppNavigation(): ReactElement {
  const { homeWidget } = useServices();
  const navigationRef = useNavigationContainerRef();
  const navigationTheme = useNavigationTheme();

  // A reset also closes any sheet that the previous screens had open.
  useEffect(
    () =>
      homeWidget.subscribeToTap(() =>
        navigationRef.current?.resetRoot({ routes: [{ name: 'Tabs' }] }),
      ),
    [homeWidget, navigationRef],
  );

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <OpenModalProvider>
        <RootNavigator />
        <RewardCelebration />
      </OpenModalProvider>
    </NavigationContainer>
  );
}
