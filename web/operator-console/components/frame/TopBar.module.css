.bar {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  align-items: center;
  gap: 0.25rem;
  height: 3.625rem;
  padding-inline: 0.375rem 0.75rem;

  @media (width >= 48em) {
    grid-template-columns: minmax(13rem, 1fr) minmax(0, 29rem) minmax(10rem, 1fr);
    gap: 1rem;
    padding-inline: 1.5rem;
  }
}

.drawerTop {
  display: flex;
  align-items: center;
  min-height: 3.625rem;
  padding: 0.375rem 0.375rem 0.375rem 1.375rem;
  background: var(--hanip-ink);
  color: white;

  & :focus-visible {
    outline-color: var(--hanip-gold);
  }
}
