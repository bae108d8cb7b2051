.figure {
  display: grid;
  grid-template-columns: 1fr auto;
  align-content: start;
  align-items: center;
  padding: 0.75rem 1rem;
  color: inherit;

  &:any-link:is(:hover, :active) {
    background: var(--hanip-cream);
  }
}

.count {
  font: 600 2rem / 1.35 var(--mantine-font-family-headings);
}

.label {
  grid-column: 1 / -1;
}
