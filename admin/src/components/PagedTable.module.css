/* QueryView's warning. */
.card > [role='status'] {
  margin: var(--mantine-spacing-xs) var(--mantine-spacing-md);
}

/* The filters fill each line. A select is at least as wide as its longest option. */
@media (width < 36em) {
  .toolbar > * {
    flex-grow: 1;
  }
}
