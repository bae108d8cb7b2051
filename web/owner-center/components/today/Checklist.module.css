.steps {
  margin: 0.625rem 0 -0.5rem;
  padding: 0;
  list-style: none;
}

.step {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 0.75rem;
  padding-block: 0.625rem;
  border-top: 1px solid var(--hanip-line);
  color: inherit;
  text-decoration: none;

  &:any-link:is(:hover, :active) {
    color: var(--hanip-link);
  }
}

.number {
  display: grid;
  place-content: center;
  width: 1.875rem;
  height: 1.875rem;
  border-radius: 50%;
  background: var(--hanip-cream);
  color: var(--hanip-link);
  font: 600 1rem var(--mantine-font-family-headings);
}

.tick {
  composes: number;
  background: var(--hanip-mint);
  color: var(--hanip-good);
}
