/* Toasts, the page's foot and a focused field all keep clear of the tabs by this height. */
html:has(.tabs) {
  @media (width < 48em) {
    --tabs-height: 3.75rem;
    scroll-padding-bottom: var(--tabs-height);
  }
}

.tabs {
  position: fixed;
  inset: auto 0 0;
  z-index: var(--mantine-z-index-app);
  display: flex;
  min-height: var(--tabs-height);
  border-top: 1px solid var(--hanip-line);
  background: white;
}

.tab {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  color: var(--hanip-text);
  /* In large text, the labels grow only as far as five fit side by side. */
  font-size: min(var(--mantine-font-size-xs), 3.75vw);
  white-space: nowrap;
  outline-offset: -2px;

  & svg {
    box-sizing: content-box;
    padding: 2px 14px;
    border-radius: var(--mantine-radius-xl);
  }

  &:active svg {
    background: var(--hanip-chip);
  }

  /* More stands for every page that has no tab of its own. */
  &[aria-current='page'],
  .tabs:not(:has([aria-current='page'])) > &:last-child:not(:only-child) {
    color: var(--hanip-ink);
    font-weight: 700;

    & svg {
      background: var(--hanip-orange);
    }
  }
}

.sheet {
  height: auto;
  border-radius: var(--mantine-radius-lg) var(--mantine-radius-lg) 0 0;
}

.sheetTop {
  display: flex;
  align-items: center;
  height: 3.5rem;
  padding-inline: 1.375rem 0.375rem;
}
