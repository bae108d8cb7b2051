.frame {
  --wordmark-size: 3.25rem;
  min-height: 100dvh;
  background: white;
}

.header {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 0.625rem;
  padding: 2.25rem 1.5rem 1.75rem;
  border-radius: 0 0 3.125rem 3.125rem;
  background: var(--hanip-gold);
  color: var(--hanip-ink);
  text-align: center;
}

.product {
  padding: 0.125rem 0.875rem;
  border-radius: var(--mantine-radius-xl);
  background: var(--hanip-ink);
  color: white;
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;
}

.tagline {
  text-wrap: balance;
}

.main {
  width: min(100%, 27rem);
  margin: auto;
  padding: 1.75rem 1.5rem;
}

@media (width >= 62em) {
  .frame {
    --wordmark-size: 5.5rem;
    display: grid;
    grid-template-columns: 1fr 1fr;
  }

  .header {
    gap: 1rem;
    border-radius: 0 3.125rem 3.125rem 0;
  }

  .tagline {
    font-size: var(--mantine-font-size-xl);
  }
}
