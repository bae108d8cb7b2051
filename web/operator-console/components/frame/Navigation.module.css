.root {
  min-height: 2.875rem;
  border-radius: var(--mantine-radius-xl);
  outline-offset: -2px;

  &[aria-current='page'] {
    background: var(--hanip-cream);
    color: var(--hanip-ink);
    font-weight: 700;
  }
}

.label {
  font-size: var(--mantine-font-size-md);
}
