.banner {
  --padak-focus-ring: var(--mantine-color-white);
  padding: var(--mantine-spacing-md) 1.25rem;
  border-radius: var(--mantine-radius-lg);
  color: var(--padak-rail-text);
  background: var(--padak-hero-gradient);
}

.impact {
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  background-color: var(--padak-rail-hover);
}

.optionCounts {
  display: grid;
  grid-template-columns: 2.25rem 1fr 3rem;
  align-items: center;
  column-gap: 0.25rem;
  font-size: 0.75rem;
  line-height: 1.3;
}
