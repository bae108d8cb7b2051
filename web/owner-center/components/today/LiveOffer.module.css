.card {
  padding: 1rem;
  border-radius: var(--mantine-radius-lg);
  background: linear-gradient(135deg, var(--hanip-orange), var(--hanip-amber), var(--hanip-tomato));
  box-shadow: var(--mantine-shadow-xs);
  color: var(--hanip-ink);
}

.live {
  display: flex;
  align-items: center;
  gap: 0.375rem;
  font-size: var(--mantine-font-size-sm);
  font-weight: 700;
  text-transform: uppercase;

  &::before {
    content: '';
    flex: none;
    width: 0.5rem;
    height: 0.5rem;
    border-radius: 50%;
    background: currentColor;

    @media (prefers-reduced-motion: no-preference) {
      animation: pulse 1s ease-in-out infinite alternate;
    }
  }
}

@keyframes pulse {
  to {
    opacity: 0.25;
  }
}
