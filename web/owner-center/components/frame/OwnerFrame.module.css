.header {
  position: sticky;
  top: 0;
  z-index: var(--mantine-z-index-app);
  background: var(--hanip-gold);
  color: var(--hanip-ink);
}

.columns {
  display: flex;
  align-items: start;
  gap: 1.5rem;
  max-width: 72rem;
  margin-inline: auto;
  /* The foot leaves room to scroll the last button clear of a toast. */
  padding: 0.75rem clamp(0.75rem, 4vw, 1rem) 5.5rem;

  @media (width >= 48em) {
    padding-top: 1.5rem;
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
