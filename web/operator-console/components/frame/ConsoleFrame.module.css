.frame {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.header {
  position: sticky;
  top: 0;
  z-index: var(--mantine-z-index-app);
  background: var(--hanip-ink);
  color: white;

  & :focus-visible {
    outline: 2px solid var(--hanip-gold);
  }
}

.columns {
  display: flex;
  flex: 1;
}

.side {
  flex: 0 0 13.75rem;
  padding: 0.75rem;
  background: white;

  & > nav {
    position: sticky;
    top: 4.375rem;
    max-height: calc(100dvh - 4.375rem);
    overflow-y: auto;
  }
}

.main {
  flex: 1;
  min-width: 0;
  /* The foot leaves room to scroll the last button clear of a toast. */
  padding: 1rem clamp(0.75rem, 3vw, 1.5rem) 5.5rem;
}
