.list {
  container-type: inline-size;
  margin: 0;
  padding: 0;
  list-style: none;
}

.arrival {
  display: grid;
  grid-template-areas:
    'code name status'
    'code facts status';
  grid-template-columns: minmax(4.25rem, auto) 1fr auto;
  align-items: center;
  column-gap: 0.5rem;
  min-height: 3.75rem;
  padding-block: 0.5rem;
  border-top: 1px solid var(--hanip-line);
}

.code {
  grid-area: code;
  font: 600 1.625rem var(--mantine-font-family-headings);
}

.name {
  grid-area: name;
  align-self: end;
}

.facts {
  grid-area: facts;
  align-self: start;
}

.status {
  grid-area: status;
}

.handOver {
  grid-area: status;
  padding-inline: 0.75rem;
}

@container (width < 20rem) {
  .arrival {
    grid-template-areas:
      'code name status'
      'code facts facts'
      'button button button';
  }

  .handOver {
    grid-area: button;
    margin-top: 0.5rem;
  }
}
