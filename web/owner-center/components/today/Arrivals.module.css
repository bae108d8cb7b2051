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

  /* Room for the lines that a hand-over adds, so that it moves no other row of the queue. */
  &[data-queued='true'] {
    min-height: 5.75rem;
  }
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
  display: grid;
  grid-area: status;
  place-content: center end;
  justify-items: end;
  gap: 0.25rem;
  /* As wide as the largest figure, so that noting one rewraps nothing. */
  min-width: 5.5rem;
  min-height: 2.75rem;
  white-space: nowrap;
}

.chime {
  align-items: center;
  justify-content: space-between;
  min-height: 3.25rem;
  margin-bottom: -0.5rem;
  border-top: 1px solid var(--hanip-line);
}

.handOver {
  grid-area: status;
  padding-inline: 0.75rem;
}

@container (width < 20rem) {
  .arrival[data-queued='true'] {
    min-height: 7.75rem;
  }

  .arrival:not([data-status='verified']) {
    grid-template-areas:
      'code name name'
      'facts facts status';
    align-content: center;

    & .name {
      align-self: center;
    }
  }

  .arrival[data-status='verified'] {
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
