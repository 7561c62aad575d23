.card {
  min-width: 0;
  /* Unlike hidden, clip lets a child stick to the viewport. */
  overflow: clip;
  background-color: var(--mantine-color-body);
}

.badge {
  flex-shrink: 0;
  min-width: max-content;
  padding-inline: 0.625rem;
  font-size: 0.75rem;
  letter-spacing: 0;
  text-transform: none;
  cursor: inherit;
}

.input:focus,
.input:focus-within {
  --input-bd-focus: var(--padak-selected-border);
  box-shadow: 0 0 0 1px var(--input-bd);
}

.input:disabled {
  color: var(--mantine-color-dimmed);
  opacity: 1;
}

.inputLabel {
  margin-bottom: 0.25rem;
}

.inputNote {
  font-size: var(--mantine-font-size-xs);
  line-height: 1.4;
}

.modalTitle {
  font-size: var(--mantine-font-size-lg);
  font-weight: 700;
  line-height: 1.35;
}

.tableHeader {
  color: var(--mantine-color-dimmed);
  font-size: 0.75rem;
  white-space: nowrap;
}

.tab {
  font-weight: 700;
}

.tab:not([data-active]) {
  color: var(--mantine-color-dimmed);
}

.alertBody {
  min-width: 0;
  gap: 0.25rem;
}
