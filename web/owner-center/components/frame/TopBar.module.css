.bar {
  display: flex;
  align-items: center;
  gap: 0.125rem;
  max-width: 72rem;
  height: 3.5rem;
  margin-inline: auto;
  padding-inline: 0.375rem;

  @media (width >= 48em) {
    padding-inline: 1.75rem 0.5rem;
  }
}

/* On narrow phones the shop's name needs the room. */
.product {
  @media (width < 24em) {
    display: none;
  }
}

.drawerTop {
  display: flex;
  align-items: center;
  height: 3.5rem;
  padding-inline: 1.375rem 0.375rem;
  background: var(--hanip-gold);
  color: var(--hanip-ink);
}
