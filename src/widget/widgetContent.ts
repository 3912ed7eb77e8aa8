import { displayName } from '../../app.json';
import type { LocalDate } from '../domain/localDate';
import type { WidgetSegment, WidgetSnapshot } from '../domain/widgetSnapshot';

export type WidgetIconName = 'check' | 'moon' | 'plus' | 'refresh';

/** What the Android widget shows. ProgressEntry.swift mirrors it for iOS. */
export interface WidgetContent {
  title?: string;
  summaryText: string;
  /** Drawn inside the ring. */
  iconName?: WidgetIconName;
  /** Absent when no exercise is due. */
  progress?: {
    percentage: number;
    percentageText: string;
    segments: WidgetSegment[];
  };
}

export function getWidgetContent(
  snapshot: WidgetSnapshot | null,
  localDate: LocalDate,
): WidgetContent {
  if (!snapshot) {
    return { summaryText: displayName, iconName: 'plus' };
  }
  const entry = snapshot.entries.find(
    candidate => candidate.localDate === localDate,
  );
  if (!entry) {
    return { summaryText: snapshot.expiredText, iconName: 'refresh' };
  }

  const texts = { title: snapshot.title, summaryText: entry.summaryText };
  switch (entry.state) {
    case 'noExercises':
      return { ...texts, iconName: 'plus' };
    case 'restDay':
      return { ...texts, iconName: 'moon' };
    case 'inProgress':
      return { ...texts, progress: entry };
    case 'allDone':
      return { ...texts, iconName: 'check', progress: entry };
  }
}
