@font-face {
  font-family: Kanit;
  font-weight: 600;
  font-display: swap;
  src: url('kanit-latin-600-normal.woff2') format('woff2');
}

:root {
  --orange: #ff8c00;
  --gold: #f2bb26;
  --cream: #fff8e7;
  --ink: #1a1a1a;
  --text: #333;
  --quiet: #666;
  --link: #a85200;
  --chip: #f0f0f0;
  --line: #e6e6e6;
  --bad: #c0392b;
  --bad-ground: #fdecea;
  --system-font: system-ui, 'Apple SD Gothic Neo', 'Malgun Gothic', sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: white;
  color: var(--text);
  font: 1rem/1.5 var(--system-font);
  /* Korean breaks between words, and a long name anywhere. */
  word-break: keep-all;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
}

h1,
h2,
.wordmark {
  color: var(--ink);
  font:
    600 1.75rem/1.2 Kanit,
    var(--system-font);
}

h2 {
  font-size: 1.5rem;
}

a {
  color: var(--link);
}

a:active {
  opacity: 0.65;
}

a:focus-visible {
  outline: 3px solid var(--ink);
  outline-offset: 2px;
}

.column {
  width: 100%;
  max-width: 64rem;
  margin-inline: auto;
  padding-inline: 16px;
}

.quiet {
  color: var(--quiet);
}

.icon {
  flex: none;
  width: 1em;
  height: 1em;
  fill: currentcolor;
}

.bar {
  background: var(--gold);
}

.wordmark {
  display: flex;
  align-items: center;
  width: fit-content;
  min-height: 56px;
  text-decoration: none;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.button {
  display: grid;
  place-items: center;
  min-height: 50px;
  padding: 8px 24px;
  border-radius: 25px;
  background: var(--orange);
  color: var(--ink);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.button.outlined {
  border: 1px solid var(--orange);
  background: white;
  color: var(--link);
}

.button.dark {
  background: var(--ink);
  color: white;
}

.halo {
  display: grid;
  flex: none;
  place-items: center;
  width: 2em;
  height: 2em;
  border-radius: 50%;
  background: var(--cream);
  color: var(--link);
  font-size: 28px;
}

.note {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px;
  border-radius: 12px;
  background: var(--cream);
  color: var(--quiet);
  font-size: 0.875rem;
}

.note .halo {
  background: white;
}

.note b {
  display: block;
  color: var(--ink);
  font-size: 1rem;
}

.error {
  display: grid;
  justify-items: center;
  gap: 16px;
  padding-block: 64px;
  text-align: center;
}

.error .halo {
  font-size: 56px;
}

.footer {
  padding-block: 8px 24px;
  color: var(--quiet);
  font-size: 0.75rem;
  text-align: center;
}

.footer nav,
.footer address {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 16px;
  font-style: normal;
}

.footer a {
  color: inherit;
}

.footer nav a {
  min-width: 44px;
  padding-block: 13px;
  text-decoration: none;
}
