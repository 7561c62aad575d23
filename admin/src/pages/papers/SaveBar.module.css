.bar {
  position: sticky;
  bottom: 0;
  z-index: 2;
  padding-block: var(--mantine-spacing-sm);
  background-color: var(--padak-page);
  box-shadow: 0 -4px 6px -4px var(--padak-border);
}

/* Keeps a focused field clear of the bar. */
html:has(.bar) {
  scroll-padding-bottom: 5rem;
}
