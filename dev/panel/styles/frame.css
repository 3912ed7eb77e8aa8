.preview {
  display: flex;
  height: 100%;
  background: color-mix(in srgb, var(--background) 55%, black);
  color: var(--text);
  color-scheme: dark;
  font:
    13px/1.35 Inter-Medium,
    sans-serif;
}

.stage {
  position: relative;
  flex: 1 1;
  background: radial-gradient(
    closest-side,
    color-mix(in srgb, var(--accent) 16%, transparent),
    transparent
  );
}

.device {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  overflow: hidden;
  background: var(--background);
  box-shadow:
    0 0 0 10px black,
    0 0 0 12px var(--track),
    0 30px 80px black;
}

.device iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

/* A page cannot define env(safe-area-inset-*), so the element that reads them gets the frame's insets instead. */
.framed-app [style*='safe-area-inset'] {
  padding: var(--safe-area-insets) !important;
}

/* White with `difference` contrasts with both themes. */
.status-bar,
.home-indicator {
  position: absolute;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  font:
    14px Inter-SemiBold,
    sans-serif;
}

.battery {
  width: 20px;
  height: 8px;
  border-radius: 2px;
  background: currentColor;
  outline: 1px solid;
  outline-offset: 1px;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.background-cover {
  position: absolute;
  inset: 0;
  background: color-mix(in srgb, var(--background) 85%, transparent);
  backdrop-filter: blur(24px);
  font-size: 15px;
  line-height: 1.8;
}
