.cards {
  composes: columns from '../../shared/components/Columns.module.css';
}

/* On a desktop the arrivals keep the right-hand column, whichever cards come and go on the left. */
@media (width >= 62em) {
  .cards {
    grid-template-rows: auto 1fr;
  }

  .arrivals {
    grid-area: 1 / 2 / span 2;
  }
}
