@font-face {
  font-family: Atkinson;
  src: url(/demo/regular.ttf);
  font-display: swap;
}
@font-face {
  font-family: Atkinson;
  src: url(/demo/bold.ttf);
  font-weight: 700;
  font-display: swap;
}

:root {
  color-scheme: dark;
  --page: #0d0f1a;
  --card: #1a1d2e;
  --raised: #222639;
  --text: #fff;
  --secondary: #b8b8b8;
  --gold: #d4a843;
  --gold-text: #e8c468;
  --bad: #ff9c9c;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 Atkinson,
    system-ui,
    sans-serif;
}
main {
  max-width: 48rem;
  margin: auto;
  padding: 40px 16px;
}
header {
  text-align: center;
}
.mark {
  width: 56px;
  margin: auto;
  color: var(--gold);
}
h1 {
  margin: 12px 0 8px;
  font-size: 1.75rem;
  line-height: 1.2;
}
p {
  max-width: 32rem;
  margin: 0 auto;
  color: var(--secondary);
}
#problem {
  color: var(--bad);
}
h2 {
  margin: 32px 0 12px;
  color: var(--gold-text);
  font-size: 0.875rem;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.doors {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 20rem), 1fr));
  gap: 12px;
}

button {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 16px;
  border: 1px solid #d4a84314;
  border-radius: 16px;
  background: var(--card);
  color: inherit;
  font: inherit;
  text-align: start;
  cursor: pointer;
}
button:hover,
button:active {
  border-color: var(--gold);
  background: var(--raised);
}
button:focus-visible {
  outline: 3px solid var(--gold-text);
  outline-offset: 2px;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--gold);
  color: var(--page);
  font-size: 22px;
  font-weight: 700;
}
.words {
  display: grid;
  color: var(--secondary);
  overflow-wrap: anywhere;
}
.words strong {
  color: var(--text);
  font-size: 1.125rem;
}
