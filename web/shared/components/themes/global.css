html {
  /* Keeps a focused field from hiding under the header. */
  scroll-padding-top: 7rem;
}

body {
  background: var(--hanip-ground);
  overflow-wrap: anywhere;
  /* Korean would otherwise break in the middle of a word. */
  word-break: keep-all;
}

/* Mantine's ring is the brand's orange, which can't be seen on our orange and gold. */
:focus-visible {
  outline-color: var(--hanip-ink);
}

@media print {
  body {
    background: none;
  }

  .screen-only {
    display: none !important;
  }
}
