.days {
  display: grid;
  /* Where seven thumbs don't fit, the weekend takes a row of its own. */
  grid-template-columns: repeat(5, 1fr);
  gap: 0.25rem;

  & label {
    width: 100%;
    min-width: 0;
    padding-inline: 0;
  }
}

.times {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr));
  gap: 1rem 0.625rem;
}

@media (width >= 24.25em) {
  .days {
    grid-template-columns: repeat(7, 1fr);
  }
}
