/* Every size is a share of the sheet's height, so the preview and the print are the same picture. */
.sheet {
  container-type: size;
  aspect-ratio: 210 / 297;
  width: min(100%, 32rem);
  margin: 0 auto;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--hanip-gold);
  color: var(--hanip-ink);
  print-color-adjust: exact;
}

.poster {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2.6cqh;
  height: 100%;
  text-align: center;

  & p {
    margin: 0;
  }
}

.headline {
  font: 600 5cqh / 1.2 var(--mantine-font-family-headings);
  white-space: pre-line;
}

.card {
  width: 48cqh;
  padding: 1cqh 2cqh 3cqh;
  border-radius: 3.5cqh;
  background: white;
}

.code {
  display: block;
  width: 44cqh;
  height: 44cqh;
}

.name {
  font: 600 3.6cqh / 1.2 var(--mantine-font-family-headings);
  text-wrap: balance;
}

.longName {
  composes: name;
  font-size: 2.3cqh;
}

.steps {
  font-size: 2.7cqh;
  line-height: 1.45;
  white-space: pre-line;
}

@page {
  size: A4;
  margin: 0;
}

@media print {
  /* Pinned to the page, so it can't spill on to a second one whatever margins a printer forces. */
  .sheet {
    position: fixed;
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: 0;
  }
}
