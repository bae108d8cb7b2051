.calendar {
  width: calc(100% + 1.25rem);
  margin-inline: -0.625rem;
}

.day {
  aspect-ratio: auto;
  height: 2.75rem;

  &[aria-current='date'] {
    box-shadow: inset 0 0 0 1px var(--hanip-link);
  }

  &[data-selected] {
    color: var(--hanip-ink);
    font-weight: 700;
  }
}

.arrow {
  width: 2.75rem;
  height: 2.75rem;
}
