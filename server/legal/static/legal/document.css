/* Extends common/page.css from one short message to a document. */

body {
  place-items: start center;
}

main {
  width: min(100%, 42rem);
  padding-block: 1.5rem 2.5rem;
  overflow-wrap: break-word;
}

header {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  margin-bottom: 2rem;
}

header .logo {
  width: 2.75rem;
  border-radius: 0.8rem;
}

header strong {
  flex: 1;
  font-size: 1.125rem;
}

h1 + p {
  margin-top: 0.75rem;
  font-size: 1.0625rem;
}

h2 {
  margin: 2rem 0 0;
  color: var(--text);
  font-size: 1.125rem;
  letter-spacing: -0.01em;
}

ul,
ol {
  margin: 0.5rem 0;
  padding-left: 1.25rem;
}

li {
  margin: 0.5rem 0;
}

li::marker,
a {
  color: var(--brand);
  font-weight: 600;
}

strong {
  color: var(--text);
}

nav {
  display: grid;
  gap: 0.5rem;
  margin-top: 2.5rem;
}

header a,
nav a {
  padding: 0.625rem 1rem;
  border-radius: 0.875rem;
  background: var(--brand-tint);
  text-decoration: none;
}
