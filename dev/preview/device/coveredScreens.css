/*
 * A covered screen keeps its layout on a phone. The stack's browser version collapses it, and
 * FlashList then measures rows of height 0 and mounts the whole logbook.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
