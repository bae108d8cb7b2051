.cover {
  display: block;
  width: 100%;
  height: 44vw;
  object-fit: cover;
}

.no-photo {
  display: grid;
  place-items: center;
  background: linear-gradient(135deg, #ffe9b8, #ffc875);
  color: var(--link);
  font-size: 40px;
}

.cover.no-photo {
  font-size: 72px;
}

.details {
  display: grid;
  gap: 16px;
  padding: 20px 16px 8px;
}

.facts {
  margin-top: 4px;
  font-size: 0.875rem;
}

.facts .icon {
  color: var(--orange);
  font-size: 1rem;
  vertical-align: -0.15em;
}

.offer {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border-radius: 12px;
  background: var(--cream);
  font-size: 0.875rem;
  line-height: 1.35;
}

.offer h2 {
  font-size: 1.375rem;
}

.unbroken {
  display: inline-block;
}

.item {
  width: 80px;
  height: 80px;
  border-radius: 8px;
  object-fit: cover;
}

.label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  color: var(--link);
  font-size: 0.75rem;
  font-weight: 700;
  text-transform: uppercase;
}

.remaining {
  padding: 2px 8px;
  border-radius: 8px;
  background: var(--bad-ground);
  color: var(--bad);
  text-transform: none;
}

.details .button {
  flex: 1;
  padding-inline: 12px;
}

.details .open {
  flex-basis: 100%;
}

.on-computer {
  font-size: 0.875rem;
  text-align: center;
}

.brief-steps {
  display: flex;
  padding: 8px 0 0;
  font-size: 0.75rem;
  text-align: center;
}

.brief-steps li {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  gap: 4px;
}

.brief-steps .icon {
  color: var(--link);
  font-size: 28px;
}

@media (pointer: coarse), (max-width: 30rem) {
  .on-computer {
    display: none;
  }
}

@media (min-width: 48rem) {
  .shop {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-items: center;
    gap: 40px;
    max-width: 64rem;
    margin-inline: auto;
    padding: 64px 16px;
  }

  .cover {
    height: 26rem;
    border-radius: 30px;
  }

  .details {
    padding: 0;
  }

  .details h1 {
    font-size: 2.5rem;
  }
}
