/* Removes browser decorations that a phone does not draw. */
* {
  outline: none;
  scrollbar-width: none;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

input,
textarea {
  min-width: 0;
  -webkit-user-select: text;
  user-select: text;
}

html {
  overscroll-behavior: none;
  touch-action: pan-x pan-y;
}

/*
 * On a phone, a covered screen keeps its layout. The browser's stack navigator removes it,
 * and a list whose rows then measure 0 mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
