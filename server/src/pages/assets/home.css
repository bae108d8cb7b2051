.hero {
  padding-block: 16px 32px;
  border-radius: 0 0 50px 50px;
  background: var(--gold);
  color: var(--ink);
}

.hero .column {
  display: grid;
  align-items: center;
  gap: 20px 48px;
}

.hero h1 {
  font-size: clamp(2.125rem, 5.5vw, 3rem);
  line-height: 1.15;
  text-wrap: balance;
}

.hero p {
  margin-block: 12px 16px;
  font-size: 1.125rem;
}

.hero .button {
  flex: 1;
  max-width: 12rem;
  padding-inline: 12px;
}

.map {
  position: relative;
  aspect-ratio: 4 / 3;
  border: 6px solid white;
  border-radius: 34px;
  background: url('streets.svg') center / cover;
  box-shadow: 0 12px 32px rgb(120 70 0 / 20%);
}

.pin {
  position: absolute;
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 18px 4px 4px;
  border-radius: 25px;
  background: white;
  box-shadow: 0 2px 8px rgb(0 0 0 / 20%);
  color: var(--link);
  font-size: 14px;
  line-height: 1.25;
}

.pin b {
  display: block;
  color: var(--ink);
}

.pin .icon {
  padding: 9px;
  border-radius: 50%;
  background: var(--orange);
  color: var(--ink);
  font-size: 40px;
}

.pin:nth-child(1) {
  top: 10%;
  left: 10%;
}

.pin:nth-child(2) {
  top: 38%;
  right: 5%;
}

.pin:nth-child(3) {
  bottom: 9%;
  left: 22%;
}

.sections {
  display: grid;
  gap: clamp(40px, 7vw, 64px);
  padding-block: clamp(40px, 7vw, 64px) 24px;
}

.sections section {
  display: grid;
  gap: 16px;
}

.steps {
  display: grid;
  gap: 12px;
  padding: 0;
}

.steps li {
  display: grid;
}

.regions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 0;
  list-style: none;
}

.regions li {
  padding: 8px 16px;
  border-radius: 20px;
  background: var(--chip);
  font-size: 0.875rem;
}

.owners {
  justify-items: start;
  padding: clamp(24px, 5vw, 48px);
  border-radius: 30px;
  background: linear-gradient(135deg, #ff8c00, #ffa500, #ff6347);
  color: var(--ink);
}

.owners p {
  max-width: 36rem;
}

@media (min-width: 48rem) {
  .hero {
    padding-block: 32px 64px;
  }

  .hero .column {
    grid-template-columns: 6fr 5fr;
  }

  .sections h2 {
    font-size: 2rem;
  }

  .steps {
    grid-template-columns: repeat(3, 1fr);
  }
}
