.bar {
  position: sticky;
  bottom: 0;
  z-index: 2;
  padding-block: var(--mantine-spacing-sm);
  background-color: var(--padak-page);
}

/* Keeps a focused field clear of the bar. */
html:has(.bar) {
  scroll-padding-bottom: 5rem;
}
