.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 0.75rem;

  & > :only-child {
    grid-column: 1 / -1;
  }

  @media (width >= 62em) {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 1rem;
  }

  @media print {
    display: block;
  }
}
