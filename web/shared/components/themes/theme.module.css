/* Nothing that can be pressed is under 44 px high. */
.button {
  --button-height-sm: 2.75rem;
  --button-height-md: 3.125rem;
  --button-padding-x-sm: 1rem;
  font-weight: 700;
}

/* Mantine centres the spinner in its transition, which doesn't run with reduced motion. */
.buttonLoader {
  transform: translate(-50%, -50%);
}

/* A press on the label ticks the box. The margin keeps its first line level with the box. */
.checkboxLabel {
  position: relative;
  margin-block: -0.625rem;
  padding-block: 0.625rem;
}

.chip {
  justify-content: center;
  min-width: clamp(3rem, 15vw, 3.75rem);
  height: 2.75rem;
  padding-inline: clamp(0.5rem, 7vw - 0.9rem, 0.8125rem);
  background: var(--hanip-chip);
  font-weight: 600;

  &[data-checked] {
    background: var(--hanip-orange);
    color: var(--hanip-ink);
  }

  :focus-visible + & {
    outline-color: var(--hanip-ink);
  }
}

.input {
  --input-height-md: 3.25rem;
  --input-bg: var(--hanip-field);
  --input-bd-focus: var(--hanip-link);
  --input-placeholder-color: var(--hanip-quiet);

  & :is(input, select) {
    text-overflow: ellipsis;
  }

  /* A locked field can still be read. */
  & :disabled {
    color: var(--hanip-quiet);
    opacity: 1;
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

.skeleton::after {
  background: var(--hanip-line);

  /* Mantine's own setting for reduced motion leaves this pulse running. */
  @media (prefers-reduced-motion: reduce) {
    animation: none;
  }
}

/* A toast stays above any bottom tabs, and never takes a press meant for the button under it. */
.toasts {
  margin-bottom: var(--tabs-height, 0);
  pointer-events: none;
}

.toast {
  width: fit-content;
  margin-inline: auto;
  padding-left: 0.75rem;
  background: var(--notification-color);
}

.toastIcon {
  margin-right: 0.5rem;
}

.toastText {
  color: white;
  font-weight: 600;
}
