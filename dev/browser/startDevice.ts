import { loadScenario, SCENARIO_NAMES } from '../scenarios/loadScenario';
import {
  createPreviewServices,
  type PreviewServices,
} from './createPreviewServices';
import { restoreDeviceState, saveDeviceState } from './deviceState';

function applyQuery(query: URLSearchParams, services: PreviewServices): void {
  const { now, timeZone, clock, fontScale, ad } = Object.fromEntries(query);
  if (clock) {
    services.clock.setFrozen(clock === 'frozen');
  }
  if (now) {
    const timestamp = Date.parse(now);
    if (Number.isNaN(timestamp)) {
      throw new RangeError(`now must be an ISO 8601 time, received "${now}"`);
    }
    services.clock.setNow(timestamp);
  }
  if (timeZone) {
    services.clock.setTimeZone(timeZone);
  }
  if (fontScale) {
    services.textSize.setFontScale(Number(fontScale));
  }
  if (ad) {
    services.ads.shouldFail = ad === 'off';
  }
}

function parseScenarioName(text: string): (typeof SCENARIO_NAMES)[number] {
  const scenarioName = SCENARIO_NAMES.find(name => name === text);
  if (!scenarioName) {
    throw new RangeError(
      `scenario must be one of ${SCENARIO_NAMES.join(', ')}, received "${text}"`,
    );
  }
  return scenarioName;
}

/**
 * Prepares the simulated device for one launch, and exposes its services as
 * `window.tallybell`. A `scenario` or `reset` parameter erases the device first.
 */
export async function startDevice(
  query: URLSearchParams,
): Promise<PreviewServices> {
  const services = createPreviewServices();
  const scenarioText = query.get('scenario');
  const scenarioName = scenarioText ? parseScenarioName(scenarioText) : null;

  if (scenarioName || query.has('reset')) {
    await services.storageInstances.primary.clear();
    await services.storageInstances.secondary.clear();
  } else {
    restoreDeviceState(services);
  }
  applyQuery(query, services);
  if (scenarioName) {
    await loadScenario(scenarioName, services, Number(query.get('seed') ?? 1));
  }
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(fontFace => fontFace.load()));

  window.addEventListener('pagehide', () => saveDeviceState(services));
  document.addEventListener('visibilitychange', () =>
    saveDeviceState(services),
  );
  window.tallybell = services;
  return services;
}
