.tile {
  position: relative;
  width: 5.5rem;
  height: 5.5rem;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--hanip-cream);
}

.add {
  composes: tile;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 0.125rem;
  border: 1px dashed var(--hanip-orange);
  color: var(--hanip-link);
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
}

.remove {
  position: absolute;
  top: -0.375rem;
  right: -0.375rem;
  outline-offset: -0.5rem;

  & svg {
    border-radius: 50%;
    background: white;
  }
}
