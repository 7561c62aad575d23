.grid {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-sm);
}

.grid > * {
  flex: 1 1 8.5rem;
}
