.rail {
  --padak-focus-ring: var(--mantine-color-white);

  position: relative;
  color: var(--mantine-color-white);
  background-color: var(--padak-rail);
}

.sideBar {
  display: flex;
  flex-direction: column;
  gap: var(--mantine-spacing-md);
  height: 100dvh;
  padding: var(--mantine-spacing-md) var(--mantine-spacing-sm)
    var(--mantine-spacing-sm);
}

/* Only the links scroll, so the account menu stays in view. The padding holds their focus ring. */
.links {
  flex: 1;
  margin: -0.25rem;
  padding: 0.25rem;
  overflow-y: auto;
  scrollbar-width: thin;
  /* A shadow marks hidden links. The first layer covers it at the end of the scroll. */
  background:
    linear-gradient(var(--padak-rail) 0 0) bottom / 100% 1.25rem no-repeat local,
    linear-gradient(to top, var(--padak-rail-hover), transparent) bottom / 100%
      1.25rem no-repeat;
}

.entry {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-sm);
  width: 100%;
  min-height: 2.625rem;
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  color: var(--padak-rail-text);
  font-size: var(--mantine-font-size-sm);
}

.entry:hover,
.closeButton:hover {
  background-color: var(--padak-rail-hover);
}

.entry[aria-current='page'] {
  color: var(--mantine-color-black);
  background-color: var(--mantine-primary-color-filled);
  font-weight: 700;
}

.closeButton {
  position: absolute;
  top: var(--mantine-spacing-sm);
  right: var(--mantine-spacing-sm);
  color: inherit;
}

.main {
  flex: 1;
  min-width: 0;
  outline: none;
}

.skipLink:not(:focus) {
  transform: translateY(-200%);
}
