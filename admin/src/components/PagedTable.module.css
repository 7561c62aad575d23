/* The filters fill each line. */
@media (width < 36em) {
  .toolbar > * {
    flex: 1 1 7.5rem;
  }
}
