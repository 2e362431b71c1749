:root {
  color-scheme: dark light;
  --background: #0f0f14;
  --text: #ffffff;
  --text-secondary: #b8b8d0;
  --brand: #a9a4ff;
  --brand-tint: #242149;
  --brand-fill: #5f55f5;
  --on-brand: #ffffff;
}

@media (prefers-color-scheme: light) {
  :root {
    --background: #f5f5fa;
    --text: #15151f;
    --text-secondary: #45455e;
    --brand: #4b41d8;
    --brand-tint: #eae8ff;
  }
}

body {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  margin: 0;
  background: var(--background);
  color: var(--text-secondary);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.5;
}

main {
  box-sizing: border-box;
  width: min(100%, 26rem);
  padding: 1.5rem;
}

h1 {
  margin: 1.25rem 0 0;
  color: var(--text);
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

p {
  margin: 0.5rem 0;
}

.logo {
  width: 4rem;
  border-radius: 1.125rem;
  background: var(--brand-fill);
  box-shadow: 0 0.5rem 2rem #5f55f566;
  fill: none;
  stroke: var(--on-brand);
  stroke-width: 3;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button,
code {
  display: block;
  padding: 0.875rem;
  border-radius: 0.875rem;
  font-weight: 700;
  text-align: center;
}

.button {
  margin: 1.5rem 0 2rem;
  background: var(--brand-fill);
  color: var(--on-brand);
  text-decoration: none;
}

.button:active {
  opacity: 0.8;
}

code {
  margin-bottom: 0.5rem;
  background: var(--brand-tint);
  color: var(--brand);
  font-size: 1.5rem;
  letter-spacing: 0.1em;
  user-select: all;
}
