.header {
  position: sticky;
  top: 0;
  z-index: var(--mantine-z-index-app);
  background: var(--hanip-gold);
  color: var(--hanip-ink);
}

.bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1.5rem;
  max-width: 72rem;
  min-height: 3.5rem;
  margin-inline: auto;
  padding-inline: 1rem;

  @media (width >= 48em) {
    padding-left: 1.75rem;
  }
}

.brand {
  flex: none;

  /* On a phone the shop's name takes the whole bar, since branches differ only at its end. */
  @media (width < 48em) {
    &:not(:only-child) {
      display: none;
    }
  }
}

.columns {
  display: flex;
  align-items: start;
  gap: 1.5rem;
  max-width: 72rem;
  margin-inline: auto;
  /* The foot leaves room to scroll the last button clear of a toast. */
  padding: 0.75rem clamp(0.75rem, 4vw, 1rem) calc(5.5rem + var(--tabs-height, 0rem));

  @media (width >= 48em) {
    padding-top: 1.5rem;
  }

  @media print {
    display: block;
    padding: 0;
  }
}

.side {
  position: sticky;
  top: 5rem;
  flex: 0 0 14rem;
  min-width: 0;
  max-height: calc(100dvh - 5rem);
  overflow-y: auto;
}

.main {
  flex: 1;
  min-width: 0;
}
