.scroller {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;
  /* A shadow marks hidden columns. The first layer covers it at the end of the scroll. */
  background:
    linear-gradient(var(--mantine-color-body) 0 0) right / 1rem 100% no-repeat
      local,
    linear-gradient(to left, var(--padak-border), transparent) right / 1rem 100%
      no-repeat;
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
