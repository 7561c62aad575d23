/* Stays in view while a tall dialog scrolls. */
.footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin-inline: calc(-1 * var(--mantine-spacing-lg));
  margin-bottom: calc(-1 * var(--mantine-spacing-md));
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-lg)
    var(--mantine-spacing-md);
  background-color: var(--mantine-color-body);
}

@media (height < 45em) {
  .footer {
    border-top: 1px solid var(--padak-border);
  }
}

/* Keeps a focused field clear of the header and the footer. */
.content {
  scroll-padding-block: 5rem;
}
