.row {
  display: grid;
  gap: 0.25rem 1rem;
  padding: 0.625rem 1rem;
  font-size: var(--mantine-font-size-sm);
  white-space: pre-line;

  @media (width >= 62em) {
    grid-template-columns: 11.5rem minmax(0, 1fr) minmax(0, 16rem);
  }
}
