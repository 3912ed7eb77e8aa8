@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-Medium;
  src: url('../assets/fonts/Inter-Medium.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../assets/fonts/Inter-ExtraBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  color-scheme: dark light;
}

/* As on a phone, a double-tap neither selects text nor zooms. */
body {
  user-select: none;
  touch-action: manipulation;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no layout space. */
* {
  scrollbar-width: none;
}

/* A phone paints siblings in order; a browser paints positioned ones last. */
:where(svg) {
  position: relative;
}

.gradient-view {
  position: absolute;
  inset: 0;
  pointer-events: none;
}
