.cell {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.25rem;
  width: 100%;
  height: 2.75rem;
  border: 1px solid transparent;
  border-radius: 0.625rem;
  background-color: var(--padak-muted-surface);
  font-size: 0.75rem;
  font-weight: 700;
  line-height: 1.2;
}

.cell[data-ready] {
  color: var(--mantine-color-green-text);
  background-color: var(--mantine-color-green-light);
}

.cell:hover,
.cell[aria-expanded='true'],
.task:hover {
  border-color: var(--padak-selected-border);
}

/* Filled, half filled or empty, so that colour is not the only signal. */
.stepMark {
  display: block;
  width: 0.4375rem;
  height: 0.4375rem;
  border: 1px solid;
  border-radius: 50%;
  color: var(--mantine-color-gray-5);
}

.stepMark[data-status='ready'] {
  color: var(--mantine-color-green-5);
  background: currentColor;
}

.stepMark[data-status='incomplete'] {
  color: var(--padak-selected-border);
  background: linear-gradient(to right, currentColor 50%, transparent 50%);
}

.task {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  padding: var(--mantine-spacing-sm);
  border: 1px solid var(--padak-border);
  border-radius: var(--mantine-radius-md);
}

/* Each exam is a heading above the classes for which it is offered. */
@media (width < 48em) {
  .readinessTable thead,
  .readinessTable td:not([data-header]) {
    display: none;
  }

  .readinessTable tr {
    display: grid;
    grid-template-columns: repeat(5, minmax(0, 1fr));
    row-gap: 0.25rem;
  }

  .readinessTable tr + tr {
    margin-top: var(--mantine-spacing-md);
  }

  .readinessTable th {
    grid-column: 1 / -1;
  }

  .readinessTable td::before {
    content: attr(data-header);
    display: block;
    color: var(--mantine-color-dimmed);
    font-size: 0.75rem;
    text-align: center;
    white-space: nowrap;
  }
}
