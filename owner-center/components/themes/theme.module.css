/* Nothing that can be pressed is under 44 px high. */
.button {
  --button-height-sm: 2.75rem;
  --button-height-md: 3.125rem;
  --button-padding-x-sm: 1rem;
  font-weight: 700;
}

.chip {
  justify-content: center;
  min-width: 2.75rem;
  height: 2.75rem;
  padding-inline: 0.8125rem;
  background: var(--hanip-chip);

  &[data-checked] {
    background: var(--hanip-orange);
    color: var(--hanip-ink);
    font-weight: 700;
  }

  :focus-visible + & {
    outline-color: var(--hanip-ink);
  }
}

.input {
  --input-height-md: 3.25rem;
  --input-bg: var(--hanip-field);
  --input-bd-focus: var(--hanip-link);

  & :is(input, select) {
    text-overflow: ellipsis;
  }
}

.inputSection {
  color: var(--hanip-quiet);
}

.label {
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;
}

.note {
  margin-top: 0.375rem;
  line-height: 1.4;
}
