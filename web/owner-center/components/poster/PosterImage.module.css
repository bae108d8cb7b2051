.sheet {
  aspect-ratio: 210 / 297;
  width: min(100%, 32rem);
  margin: 0 auto;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--hanip-gold);

  & img {
    display: block;
    width: 100%;
    height: 100%;
  }

  & img:not([src]) {
    display: none;
  }
}

@page {
  size: A4;
  margin: 0;
}

@media print {
  /* WebKit prints a box that is sized from the page as a thin strip. This fixed size fits on one
     page inside the margins that a printer may force. */
  .sheet {
    width: 170mm;
    height: 240mm;
    margin-top: 10mm;
  }
}
