.list {
  container-type: inline-size;
  margin: 0;
  padding: 0;
  list-style: none;
}

.arrival {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
  min-height: 3.75rem;
  padding-block: 0.5rem;
  border-top: 1px solid var(--hanip-line);
}

.code {
  min-width: 4.25rem;
  font: 600 1.625rem var(--mantine-font-family-headings);
}

.customer {
  flex: 1;
}

.handOver {
  padding-inline: 0.75rem;

  @container (width < 20rem) {
    width: 100%;
  }
}
