.widgets {
  display: flex;
  gap: 8px;
}

.widget {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 92px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--hero-gradient) border-box;
}

.widget-small {
  flex: 0 0 92px;
  flex-direction: column;
  gap: 4px;
  font-size: 10px;
}

.widget-medium {
  flex: 1;
  gap: 10px;
  padding: 10px;
  font-size: 15px;
  text-align: left;
}

.widget-medium .widget-text {
  display: grid;
  flex: 1;
  gap: 3px;
}

.widget-ring {
  flex: none;
  width: 56px;
}

.widget-ring circle {
  fill: none;
  stroke: color-mix(in srgb, var(--text) 12%, transparent);
  stroke-width: 10;
}

.widget-ring .widget-ring-fill {
  stroke: var(--accent);
  stroke-linecap: round;
}

.widget-ring text {
  fill: var(--text);
  font:
    23px Inter-ExtraBold,
    sans-serif;
  text-anchor: middle;
}

.widget-segments {
  display: flex;
  gap: 2px;
  height: 5px;
}

.widget-segments > span {
  display: flex;
  flex: 1;
  overflow: hidden;
  border-radius: 3px;
  background: color-mix(in srgb, var(--text) 12%, transparent);
}
