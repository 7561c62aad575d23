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
  width: 0.5rem;
  height: 0.5rem;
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
