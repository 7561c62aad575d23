/* QueryView's warning. */
.card > [role='status'] {
  margin: var(--mantine-spacing-xs) var(--mantine-spacing-md);
}

/* The filters fill each line. */
@media (width < 36em) {
  .toolbar > * {
    flex: 1 1 7.5rem;
  }
}
