.image {
  display: block;
  width: 100%;
  height: auto;
  padding: 0.25rem;
  border: 1px solid var(--padak-border);
  border-radius: var(--mantine-radius-md);
  background-color: var(--mantine-color-white);
  object-fit: contain;
}

.question {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-sm);
  font-family: Poppins, sans-serif;
  font-size: 1.0625rem;
  line-height: 1.6;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.question[data-large-text] {
  font-size: 1.25rem;
  line-height: 1.5;
}

.heading,
.optionContent {
  flex: 1;
  min-width: 0;
}

.options {
  display: grid;
  gap: var(--mantine-spacing-xs);
  margin: 0;
  padding: 0;
}

.option {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  min-height: 3.25rem;
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border: 1px solid var(--padak-border);
  border-radius: var(--mantine-radius-md);
}

.option[data-key] {
  border-color: var(--mantine-color-green-text);
  background-color: var(--mantine-color-green-light);
}

.letter {
  display: grid;
  flex-shrink: 0;
  width: 1.875rem;
  height: 1.875rem;
  border-radius: 50%;
  background-color: var(--padak-muted-surface);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  place-items: center;
}

.option[data-key] .letter {
  background-color: var(--mantine-color-green-filled);
  color: var(--mantine-color-white);
}

.explanation {
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  background-color: var(--padak-muted-surface);
  font-size: var(--mantine-font-size-sm);
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(20rem, 100%), 1fr));
  align-items: start;
  gap: var(--mantine-spacing-md);
}
