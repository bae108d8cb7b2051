.split {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1.25rem;

  @media (width >= 75em) {
    &[data-has-detail],
    &:has(li) {
      grid-template-columns: minmax(18rem, 4fr) minmax(0, 9fr);
    }
  }
}

.list {
  overflow: hidden auto;
  border-radius: var(--mantine-radius-md);
  background: white;
  box-shadow: var(--mantine-shadow-xs);

  & > p {
    padding-inline: 1rem;
  }

  @media (width >= 75em) {
    position: sticky;
    top: 4.625rem;
    max-height: calc(100dvh - 9.5rem);
  }

  @media (width < 75em) {
    [data-has-detail] > & {
      display: none;
    }
  }
}

.items {
  margin: 0;
  padding: 0;
  list-style: none;

  & > li + li {
    border-top: 1px solid var(--hanip-chip);
  }
}

.row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: 0.75rem;
  min-height: 3.625rem;
  padding: 0.5rem 1rem;
  outline-offset: -2px;
  color: inherit;
  text-decoration: none;

  &:hover {
    background: var(--hanip-field);
  }

  &:active,
  &[aria-current='page'] {
    background: var(--hanip-cream);
  }
}

.facts {
  margin: 0;

  & > .fact {
    border-top: 1px solid var(--hanip-chip);
  }
}

.fact {
  display: grid;
  gap: 0 0.75rem;
  padding-block: 0.5rem;
  font-size: var(--mantine-font-size-sm);
  white-space: pre-line;

  & > :first-child {
    color: var(--hanip-quiet);
  }

  & > dd {
    margin: 0;
  }

  @media (width >= 36em) {
    grid-template-columns: 10rem minmax(0, 1fr);
  }
}

/* The usual grey chip can't be seen on the page's grey ground. */
.filter label:not([data-checked]) {
  background: white;
}
