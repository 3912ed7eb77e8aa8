import { act, fireEvent, render, screen } from '@testing-library/react-native';
import {
  createFakeServices,
  relaunchFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { App } from '../App';
import { flushPromises, launchStores, type TestApp } from './launchStores';
import { PHONE_SIZE, resizeWindow } from './resizeWindow';

/** Longer than a sheet's animation and a clock tick. */
const TIMER_STEP_MS = 400;
/** A menu action takes three steps: the menu closes, the action runs, the next sheet opens. */
const TIMER_STEP_COUNT = 3;

interface RenderAppOptions {
  services?: FakeServices;
  windowSize?: { width: number; height: number };
  /** Stores the test's starting data in an earlier launch. */
  seedData?: (app: TestApp) => void | Promise<void>;
}

/** Renders the whole app over fakes and fake timers. Returns the services that it runs on. */
export async function renderApp({
  services = createFakeServices(),
  windowSize = PHONE_SIZE,
  seedData,
}: RenderAppOptions = {}): Promise<FakeServices> {
  jest.useFakeTimers();
  let appServices = services;
  if (seedData) {
    await seedData(await launchStores(services));
    await flushPromises();
    jest.clearAllTimers();
    appServices = relaunchFakeServices(services);
  }
  resizeWindow(windowSize);
  render(<App services={appServices} />);
  await flushUpdates();
  return appServices;
}

/** Lets pending reads, ticks and sheet transitions finish. It does not move the `Clock`. */
export async function flushUpdates(): Promise<void> {
  for (let stepIndex = 0; stepIndex < TIMER_STEP_COUNT; stepIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  }
}

export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}
