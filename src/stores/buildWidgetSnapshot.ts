import type { i18n } from 'i18next';
import { resolveExercise } from '../data/resolveExercise';
import { addDays } from '../domain/localDate';
import { listWidgetEntries, WIDGET_DAY_COUNT } from '../domain/widgetEntries';
import type { WidgetSnapshot } from '../domain/widgetSnapshot';
import { createFormatters } from '../i18n/createFormatters';
import type { CoreStores } from './createCoreStores';

export function buildWidgetSnapshot(
  translator: i18n,
  { activityStore, exerciseStore, settingsStore }: CoreStores,
): WidgetSnapshot {
  const { today, listDays } = activityStore.getState();
  const { customExercises, exerciseOrder } = exerciseStore.getState();
  const { formatPercent } = createFormatters(settingsStore.getState().language);
  return {
    title: translator.t('common.today'),
    expiredText: translator.t('widget.expired'),
    entries: listWidgetEntries({
      days: listDays(
        today.localDate,
        addDays(today.localDate, WIDGET_DAY_COUNT - 1),
      ),
      exerciseOrder,
      getCategory: exerciseId =>
        resolveExercise(exerciseId, customExercises, translator).category,
      formatPercent,
      formatSummary: (state, { completedCount, dueCount }) => {
        switch (state) {
          case 'noExercises':
            return translator.t('widget.noExercises');
          case 'restDay':
            return translator.t('common.restDay');
          case 'inProgress':
          case 'allDone':
            return translator.t('home.doneCount', {
              done: completedCount,
              total: dueCount,
            });
        }
      },
    }),
  };
}
