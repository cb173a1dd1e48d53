/* A phone's window never scrolls; only the app's scroll views do. */
#root {
  position: fixed;
  inset: 0;
  overflow: clip;
}

* {
  scrollbar-width: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 1;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 34px;
  font-size: 15px;
  font-weight: 700;
  color: #fff;
}

.status-bar::before {
  content: '9:41';
}

.status-bar::after {
  content: '';
  width: 18px;
  height: 7px;
  padding: 1px;
  border: 1px solid;
  border-radius: 4px;
  background: currentColor content-box;
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: #8c8eab;
  mix-blend-mode: normal;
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
