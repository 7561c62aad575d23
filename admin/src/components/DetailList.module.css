.item {
  border-color: var(--padak-border);
}

@media (width < 36em) {
  .item {
    display: block;
  }
}
