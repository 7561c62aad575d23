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

.cell[data-align='right'] {
  text-align: right;
}

.cell[data-kind='title'],
.cell[data-kind='text'] {
  min-width: 10rem;
  overflow-wrap: anywhere;
}

.cell[data-kind='actions'],
.cell[data-kind='menu'] {
  text-align: right;
}

.cell[data-kind='actions'] > * {
  min-width: max-content;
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

@media (width < 75em) {
  .cell:not(:first-child) {
    padding-left: 0.375rem;
  }

  .cell:not(:last-child) {
    padding-right: 0.375rem;
  }
}

@media (width >= 48em) {
  .cell[data-align='right'] + .cell:not([data-align]) {
    padding-left: var(--mantine-spacing-md);
  }
}

@media (width < 48em) {
  .stackingTable,
  .stackingTable tbody {
    display: block;
  }

  /* Separates the first row from a toolbar, as the header does on a wide screen. */
  .scroller:not(:first-child) .stackingTable {
    margin-top: var(--mantine-spacing-xs);
    border-top: 1px solid var(--table-border-color);
  }

  .stackingTable thead,
  .stackingTable .cell:empty {
    display: none;
  }

  .stackingTable tr {
    display: flex;
    flex-wrap: wrap;
    gap: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
    padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  }

  .stackingTable .cell {
    flex: 1 1 26%;
    min-width: fit-content;
    padding: 0;
    text-align: left;
  }

  .stackingTable .cell[data-kind='title'] {
    order: -2;
    flex-basis: calc(100% - 3rem);
    min-width: 0;
  }

  .stackingTable .cell[data-kind='menu'] {
    flex: none;
    order: -2;
  }

  .stackingTable .cell[data-kind='text'] {
    order: -1;
    flex-basis: 100%;
  }

  .stackingTable .cell[data-kind='actions'] {
    flex-basis: 0;
    align-self: end;
    text-align: right;
  }

  .stackingTable
    .cell:not(
      [data-kind='title'],
      [data-kind='actions'],
      [data-kind='menu']
    )::before {
    content: attr(data-header);
    display: block;
    color: var(--mantine-color-dimmed);
    font-size: 0.75rem;
    font-weight: 700;
  }
}
