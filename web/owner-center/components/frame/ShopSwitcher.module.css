.button {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 3.5rem;
  padding-block: 0.375rem;
  border-radius: var(--mantine-radius-sm);
  outline-offset: -2px;

  &:active {
    opacity: 0.7;
  }

  @media (width < 48em) {
    flex: 1;
  }
}

.shop {
  flex: 1;
  min-width: 0;
}
