.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
  gap: 0.75rem;

  &:empty {
    display: none;
  }

  & figure {
    position: relative;
    margin: 0;
  }

  & img {
    display: block;
    width: 100%;
    aspect-ratio: 15 / 11;
    border-radius: 0.5rem;
    background: var(--hanip-field);
    object-fit: cover;
  }

  & figcaption {
    margin-top: 0.125rem;
    color: var(--hanip-quiet);
    font-size: var(--mantine-font-size-xs);
  }

  /* The clear border leaves a small disc with a full-sized target. */
  & .remove {
    position: absolute;
    top: 0;
    right: 0;
    border: 6px solid transparent;
    border-radius: 50%;
    background: white padding-box;
  }
}
