import { fireEvent, render, screen } from '@testing-library/react-native';
import {
  createFakeServices,
  relaunchFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { App } from '../App';
import { flushUpdates } from './advanceTimers';
import { flushPromises, launchStores, type TestApp } from './launchStores';
import { PHONE_SIZE, resizeWindow } from './resizeWindow';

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

export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}
