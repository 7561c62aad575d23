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

.input {
  text-overflow: ellipsis;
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

.tabList {
  gap: 0;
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

/* Mantine's `overflow: hidden` would clip a button's edges and focus ring. */
.alertMessage {
  overflow: visible;
}

/* Mantine's border is under 3:1 on a card. */
.choice:not(:checked, :disabled, [data-error], [data-indeterminate]) {
  border-color: var(--mantine-color-gray-5);
}

@media (width < 36em) {
  .tab[data-variant='default'] {
    flex-grow: 1;
    padding-inline: 0.125rem;
  }

  .segmentLabel {
    padding-inline: 0.25rem;
  }

  .button {
    padding-inline: var(--mantine-spacing-sm);
  }

  /* A row of buttons fills each of its lines. */
  :global(.mantine-Group-root) > .button:not([data-variant='subtle']) {
    flex-grow: 1;
  }
}
