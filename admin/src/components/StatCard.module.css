.grid {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  column-gap: var(--mantine-spacing-sm);
  margin-bottom: calc(-1 * var(--mantine-spacing-sm));
}

/* Label, value and hint are shared rows, so that values line up when a label wraps. A row gap would separate them. */
.card {
  display: grid;
  grid-row: span 3;
  grid-template-rows: subgrid;
  margin-bottom: var(--mantine-spacing-sm);
}

@media (width < 48em) {
  .grid {
    grid-auto-flow: row;
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .card:last-of-type:nth-of-type(odd) {
    grid-column: span 2;
  }
}
