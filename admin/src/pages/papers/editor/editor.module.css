.container {
  container-type: inline-size;
}

.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--mantine-spacing-sm);
}

.outline {
  display: block;
  max-height: 16rem;
  overflow-y: auto;
}

@container (min-width: 42rem) {
  .layout {
    grid-template-columns: 14rem minmax(0, 1fr);
  }

  .outline {
    position: sticky;
    top: var(--mantine-spacing-md);
    max-height: calc(100dvh - 2 * var(--mantine-spacing-md));
  }

  .preview {
    grid-column: 2;
  }
}

@container (min-width: 61rem) {
  .layout {
    grid-template-columns: minmax(13.5rem, 1fr) minmax(0, 2.2fr) 20.5rem;
  }

  .preview {
    position: sticky;
    top: var(--mantine-spacing-md);
    grid-column: 3;
  }

  .wideCard {
    grid-column: span 2;
  }
}

.outlineItem {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-xs);
  width: 100%;
  padding: 0.375rem var(--mantine-spacing-xs);
  border-radius: var(--mantine-radius-sm);
}

.outlineItem:hover {
  background-color: var(--padak-muted-surface);
}

.outlineItem[aria-current='true'] {
  background-color: var(--padak-selected-surface);
}

.outlineItem[data-drop-target] {
  outline: 2px dashed var(--padak-selected-border);
  outline-offset: -2px;
}

.number {
  display: grid;
  flex-shrink: 0;
  min-width: 1.625rem;
  height: 1.625rem;
  border-radius: var(--mantine-radius-sm);
  background-color: var(--padak-muted-surface);
  font-size: 0.75rem;
  font-weight: 700;
  place-items: center;
}

.outlineItem[aria-current='true'] .number {
  background-color: var(--mantine-primary-color-filled);
  color: var(--mantine-color-black);
}
