import type { ReactElement } from 'react';
import type {
  WidgetEntry,
  WidgetSnapshot,
} from '../../src/domain/widgetSnapshot';

interface WidgetPreviewProps {
  size: 'small' | 'medium';
  snapshot: WidgetSnapshot;
  /** Undefined when `snapshot` has no entry for the current date. */
  entry: WidgetEntry | undefined;
  onTap: () => void;
}

/** An HTML rendering of the snapshot. It shares no layout code with the native widgets. */
export function WidgetPreview({
  size,
  snapshot,
  entry,
  onTap,
}: WidgetPreviewProps): ReactElement {
  const hasProgress = entry !== undefined && entry.segments.length > 0;
  return (
    <button
      type="button"
      className={`widget widget-${size}`}
      title={`Tap the ${size} widget`}
      onClick={onTap}
    >
      {hasProgress && (
        <svg className="widget-ring" viewBox="0 0 100 100">
          <circle cx="50" cy="50" r="45" />
          {entry.percentage > 0 && (
            <circle
              className="widget-ring-fill"
              cx="50"
              cy="50"
              r="45"
              pathLength="100"
              strokeDasharray={`${entry.percentage} 100`}
              transform="rotate(-90 50 50)"
            />
          )}
          <text x="50" y="58">
            {entry.percentageText}
          </text>
        </svg>
      )}
      <span className="widget-text">
        {size === 'medium' && (
          <span className="panel-eyebrow">{snapshot.title}</span>
        )}
        <strong>{entry?.summaryText ?? snapshot.expiredText}</strong>
        {size === 'medium' && hasProgress && (
          <span className="widget-segments">
            {entry.segments.map(({ category, fraction }, index) => (
              <span key={index}>
                <span
                  style={{
                    width: `${fraction * 100}%`,
                    background: `var(--${category})`,
                  }}
                />
              </span>
            ))}
          </span>
        )}
      </span>
    </button>
  );
}
