.week {
  display: grid;
  grid-template-columns: repeat(7, 1fr);
  gap: 0.25rem;
  max-width: 26rem;
  margin-block: 0.625rem 0.375rem;
}

.day {
  padding-block: 0.375rem;
  border-radius: var(--mantine-radius-sm);
  background: var(--hanip-ground);
  color: var(--hanip-quiet);
  font-size: var(--mantine-font-size-xs);
  text-align: center;
}

.chosenDay {
  composes: day;
  background: var(--hanip-gold);
  color: var(--hanip-ink);
  font-weight: 700;
}
