:where(.preview) :is(h1, h2, p) {
  margin: 0;
  font-weight: normal;
}

:where(.preview) :is(button, select) {
  border: 0;
  background: none;
  color: var(--text);
  font: inherit;
  cursor: pointer;
}

:where(.preview) strong {
  display: block;
  font-family: Inter-Bold, sans-serif;
  font-synthesis: none;
}

.preview :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.panel {
  flex: 0 1000 700px;
  box-sizing: border-box;
  min-width: 360px;
  padding: 20px;
  overflow-y: auto;
  border-left: 1px solid var(--border);
  background: var(--background);
  scrollbar-width: thin;
}

.panel button:hover {
  filter: brightness(1.12);
}

.panel button:active {
  opacity: 0.7;
}

.panel h1 {
  margin-bottom: 14px;
  font:
    26px Inter-ExtraBold,
    sans-serif;
}

.panel-eyebrow,
.section h2 {
  font:
    11px Inter-ExtraBold,
    sans-serif;
  letter-spacing: 1.5px;
  text-transform: uppercase;
}

.panel-eyebrow {
  color: var(--accent);
}

.panel-sections {
  columns: 300px;
  column-gap: 12px;
}

.section {
  display: flex;
  flex-direction: column;
  gap: 8px;
  margin-bottom: 12px;
  padding: 14px;
  break-inside: avoid;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
}

.section h2,
.hint,
.field > span {
  color: var(--secondary-text);
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  white-space: nowrap;
}

.readout {
  overflow: hidden;
  text-overflow: ellipsis;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.buttons button,
.field select,
.notification {
  padding: 7px 10px;
  border-radius: 10px;
  background: var(--raised);
}

.buttons button {
  flex: 1;
  white-space: nowrap;
}

.buttons .primary {
  background: var(--accent);
  color: var(--background);
  font-family: Inter-Bold, sans-serif;
}

.clock-buttons button {
  flex-basis: 22%;
  padding-inline: 0;
}

.clock-value {
  font:
    20px Inter-ExtraBold,
    sans-serif;
}

.notification {
  text-align: left;
}

.segments {
  display: flex;
  padding: 2px;
  border: 1px solid var(--border);
  border-radius: 10px;
}

.segments button {
  padding: 4px 9px;
  border-radius: 8px;
  color: var(--secondary-text);
}

.segments [aria-pressed='true'] {
  background: var(--raised);
  color: var(--accent);
}

.toggle-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px 14px;
}

.toggle {
  flex: none;
  width: 32px;
  height: 20px;
  margin: 0;
  appearance: none;
  border-radius: 10px;
  background: radial-gradient(circle, var(--text) 7px, transparent 8px) left /
    20px no-repeat var(--track);
  cursor: pointer;
  transition: background 150ms;
}

.toggle:checked {
  background-color: var(--accent);
  background-position: right;
}
