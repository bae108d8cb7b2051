.totals {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 0.5rem;
  margin: 0;

  @media (width >= 62em) {
    grid-template-columns: repeat(5, 1fr);
    gap: 1rem;
  }
}

.total {
  display: flex;
  flex-direction: column-reverse;
  justify-content: start;
  padding: 0.75rem 0.125rem;
  text-align: center;

  & dt {
    color: var(--hanip-quiet);
    font-size: var(--mantine-font-size-xs);
  }

  & dd {
    margin: 0;
    font: 600 1.75rem / 1.35 var(--mantine-font-family-headings);
  }

  /* A phone has a row of three and a row of two. */
  @media (width < 62em) {
    grid-column: span 2;

    &:nth-child(n + 4) {
      grid-column: span 3;
    }
  }
}
