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

/* Mantine centres the loader in its transition, which reduced motion disables. */
.buttonLoader {
  transform: translate(-50%, -50%);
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

/* Mantine gives enabled and disabled inputs the same dark background. */
:global([data-mantine-color-scheme='dark']) .input:disabled {
  background-color: transparent;
}

.inputLabel {
  margin-bottom: 0.25rem;
}

.inputNote {
  font-size: var(--mantine-font-size-xs);
  line-height: 1.4;
}

:global([data-mantine-color-scheme='dark']) .modalContent {
  border: 1px solid var(--mantine-color-default-border);
}

.menuDropdown {
  max-width: calc(100vw - 0.625rem);
}

/* A disabled item's text gives the reason, so it stays legible. */
.menuItem:disabled {
  color: var(--mantine-color-dimmed);
  opacity: 1;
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

/* Mantine's track is under 3:1 on a card when off, and the same in both states when disabled. */
.switchTrack {
  --switch-bg: var(--mantine-color-gray-5);

  outline-color: var(--padak-focus-ring);
}

:checked + .switchTrack {
  --switch-bg: var(--mantine-primary-color-filled);
}

:disabled + .switchTrack {
  opacity: 0.5;
}

.switchThumb {
  background-color: var(--mantine-color-white);
}

.switchLabel[data-disabled] {
  color: var(--mantine-color-dimmed);
}

@media (width < 36em) {
  .tabSection {
    margin-inline-start: 0.25rem;
  }

  .tab[data-variant='default'] {
    flex-grow: 1;
    justify-content: center;
    padding-inline: 0.125rem;
  }

  .tabLabel {
    flex: none;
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
