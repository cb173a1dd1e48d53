/* A phone's window never scrolls; only the app's scroll views do. */
#root {
  position: fixed;
  inset: 0;
  overflow: clip;
}

* {
  scrollbar-width: none;
}

/* System bars are drawn above modals, whose z-index is 9999. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

/* The filter yields white over a dark backdrop and black over a light or dimmed one. */
.status-bar {
  inset: 0 0 auto;
  backdrop-filter: grayscale(1) brightness(1.5) invert(1) contrast(100);
  mask: url('./statusBar.svg');
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #8c8eab;
}

.share-sheet[open] {
  display: grid;
  gap: 8px;
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 8px 16px 40px;
  border: 0;
  border-radius: 24px 24px 0 0;
  overflow-wrap: anywhere;
  text-align: center;
}

.share-sheet::backdrop {
  background: rgb(0 0 0 / 40%);
}

/*
 * A covered screen keeps its layout on a phone. The stack's browser version collapses it, and
 * FlashList then measures rows of height 0 and mounts the whole logbook.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
