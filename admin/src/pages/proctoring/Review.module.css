.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-sm);
}

/* A full queue would push the selected attempt out of view. */
@media (width < 48em) {
  .layout > :first-child:not(:last-child) [role='group'] {
    max-height: 16rem;
  }
}

@media (min-width: 48em) {
  .layout:has(> :nth-child(2)) {
    grid-template-columns: 21rem minmax(0, 1fr);
  }
}

@media (min-width: 75em) {
  .layout:has(> :nth-child(2)) {
    grid-template-columns: minmax(26rem, 1fr) minmax(0, 1.7fr);
  }
}

.photos {
  display: grid;
  grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  gap: var(--mantine-spacing-sm);
}

.frame {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 0.25rem;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: var(--mantine-radius-md);
  color: var(--mantine-color-dimmed);
  background-color: var(--padak-muted-surface);
  font-size: var(--mantine-font-size-xs);
  text-align: center;
  /* Cropping could hide a second face at the edge. */
  object-fit: contain;
}

.referencePhoto .frame {
  aspect-ratio: 8 / 9;
  object-fit: cover;
}

.track {
  position: relative;
  height: 0.875rem;
  border-inline: 0.5rem solid transparent;
  border-radius: var(--mantine-radius-xl);
  background-color: var(--mantine-color-green-light);
}

.marker,
.cursor {
  position: absolute;
  top: 50%;
  transform: translate(-50%, -50%);
}

.marker {
  padding: 0.125rem 0.25rem;
}

.marker::before {
  content: '';
  display: block;
  width: 0.4375rem;
  height: 1.25rem;
  border-radius: 0.1875rem;
  background-color: currentColor;
}

.cursor {
  width: 0.125rem;
  height: 1.75rem;
  border-radius: 0.0625rem;
  background-color: var(--mantine-color-text);
  pointer-events: none;
}

.thumbnails {
  position: relative;
  display: flex;
  gap: var(--mantine-spacing-xs);
  margin-inline: -0.375rem;
  padding: 0.375rem;
  overflow-x: auto;
  scrollbar-width: thin;
}

.thumbnail {
  position: relative;
  flex: 0 0 5.375rem;
  border-radius: var(--mantine-radius-sm);
}

.thumbnail .frame {
  border-radius: inherit;
  font-size: 0.6875rem;
}

.thumbnail[aria-current='true'] {
  box-shadow: 0 0 0 3px;
}

.thumbnail[data-flagged]::after {
  content: '';
  position: absolute;
  top: 0.25rem;
  right: 0.25rem;
  width: 0.75rem;
  height: 0.75rem;
  border: 2px solid var(--mantine-color-white);
  border-radius: 50%;
  background-color: currentColor;
}

.verdictActions {
  margin: calc(-1 * var(--mantine-spacing-sm));
  padding: var(--mantine-spacing-sm);
  background-color: var(--mantine-color-body);
}

/* On a phone, sticky buttons would cover the evidence. */
@media (min-width: 48em) {
  .verdictActions {
    position: sticky;
    bottom: 0;
  }
}
