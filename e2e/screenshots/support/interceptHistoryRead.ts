import type { Page } from '@playwright/test';
import type { PreviewServices } from '../../../dev/browser/createPreviewServices';

/** From the next launch on, the read of past day summaries ends with `outcome`. Today's data still loads. */
export async function interceptHistoryRead(
  page: Page,
  outcome: 'pending' | 'rejected',
): Promise<void> {
  await page.addInitScript(isRejected => {
    let services: PreviewServices | undefined;
    Object.defineProperty(window, 'tallybell', {
      get: () => services,
      set: (value: PreviewServices) => {
        services = value;
        const { primary } = value.storageInstances;
        const getMany = primary.getMany.bind(primary);
        primary.getMany = keys => {
          if (keys.filter(key => key.includes('daySummaries')).length < 7) {
            return getMany(keys);
          }
          return isRejected
            ? Promise.reject(new Error('history read failed'))
            : new Promise(() => undefined);
        };
      },
    });
  }, outcome === 'rejected');
}
