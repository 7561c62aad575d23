.scroller {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;
}

.linkedRow {
  position: relative;
}

.linkedRow:hover {
  background-color: var(--mantine-color-default-hover);
}

.linkedRow[aria-current='true'] {
  background-color: var(--padak-selected-surface);
}

.rowLink {
  display: block;
  color: inherit;
  text-decoration: none;
  outline: none;
}

/* Extends the link over its row. Buttons are positioned, so they stay above it. */
.rowLink::after {
  content: '';
  position: absolute;
  inset: 0;
}

.rowLink:focus-visible::after {
  outline: 2px solid var(--padak-focus-ring);
  outline-offset: -2px;
}
