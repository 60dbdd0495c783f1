.halves.sites {
  row-gap: 12px;
  .fields {
    grid-template-columns: 1fr 1fr;
  }
}
