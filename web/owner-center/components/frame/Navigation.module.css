.link {
  min-height: 3rem;
  border-radius: var(--mantine-radius-xl);
  outline-offset: -2px;
  font-weight: 500;

  &[aria-current='page'] {
    background: var(--hanip-orange);
    color: var(--hanip-ink);
    font-weight: 700;
  }
}
