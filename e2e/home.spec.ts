import { openApp, readStoredValue } from './support/app';
import { getButton } from './support/flows';
import { expect, test } from './support/test';
import { getCenter } from './support/touch';

test('acceptance 1: the first launch shows the empty Home', async ({
  page,
}) => {
  await openApp(page);
  await expect(getButton(page, 'Add your first exercise')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Options for/ })).toHaveCount(
    0,
  );
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('dragging a handle reorders the exercises', async ({ page }) => {
  await openApp(page, { scenario: 'sample' });
  await getButton(page, 'Options for Push-ups').tap();
  await getButton(page, 'Reorder exercises').tap();
  const { x, y } = await getCenter(page.getByTestId('drag-handle').first());
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y + 160, { steps: 10 });
  await page.mouse.up();
  await expect
    .poll(() => readStoredValue(page, 'v1/exerciseOrder'))
    .toEqual(['squats', 'running', 'push-ups', 'crunches']);
});
