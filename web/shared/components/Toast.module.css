.region {
  position: fixed;
  inset: auto 1rem 1.5rem;
  z-index: var(--mantine-z-index-max);
  display: flex;
  justify-content: center;
  pointer-events: none;
}

.news {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  max-width: 28rem;
  padding: 0.75rem 1.25rem 0.75rem 1rem;
  border-radius: var(--mantine-radius-lg);
  background: var(--hanip-ink);
  box-shadow: var(--mantine-shadow-lg);
  color: white;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;

  @media (prefers-reduced-motion: no-preference) {
    animation: rise 180ms ease-out;
  }
}

.problem {
  composes: news;
  background: var(--hanip-bad);
}

@keyframes rise {
  from {
    opacity: 0;
    translate: 0 0.75rem;
  }
}
