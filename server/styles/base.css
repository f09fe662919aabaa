/* Colour properties are declared in src/theme/colors.ts. */

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  min-width: 0;
}

body {
  --gutter: max(12px, 50% - 520px);
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.45 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.2;
}

h1.compact {
  font-size: 1.125rem;
  line-height: 1.35;
}

h2 {
  font-size: 1.125rem;
}

ul {
  list-style: none;
}

blockquote {
  padding: 12px;
  border-radius: 8px;
  background: var(--divider);
  white-space: pre-wrap;
}

figcaption {
  margin-bottom: 4px;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

header {
  display: grid;
  gap: 4px;
  padding: 16px calc(var(--gutter) + 4px) 20px;
  border-radius: 0 0 20px 20px;
  background: var(--header);
  color: var(--on-header);
}

main {
  display: grid;
  align-items: start;
  gap: 16px;
  padding: 16px var(--gutter);
}

footer {
  margin-top: auto;
  padding: 8px var(--gutter) 24px;
  text-align: center;
  text-wrap: balance;
}

footer,
.secondary {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 1.125rem;
  font-weight: 700;
}

.brand img {
  width: 32px;
  height: 32px;
}

.caption {
  margin-top: 16px;
  font-size: 0.875rem;
  font-weight: 600;
}

.tone-primary {
  --tone: var(--primary);
  --tint: var(--primary-tint);
}

.tone-pass {
  --tone: var(--pass);
  --tint: var(--pass-tint);
}

.tone-warning {
  --tone: var(--warning);
  --tint: var(--warning-tint);
}

.tone-fail {
  --tone: var(--fail);
  --tint: var(--fail-tint);
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}

.card {
  display: grid;
  gap: 16px;
  padding: 16px;
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 1px 3px var(--shadow);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.94);
}

.button:active {
  filter: brightness(0.85);
}

.notice {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: 8px;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.875rem;
  font-weight: 600;
}

.notice .icon {
  font-size: 1rem;
}

.error-page {
  grid-template-columns: minmax(0, 480px);
  justify-content: center;
  padding-top: 48px;
}

.error-state {
  justify-items: center;
  padding: 40px 24px;
  text-align: center;
}

.error-state .icon {
  width: 88px;
  height: 88px;
  padding: 22px;
  border-radius: 50%;
  background: var(--tint);
  color: var(--tone);
}

.error-state h1 {
  font-size: 1.375rem;
  text-wrap: balance;
}

.error-state p {
  color: var(--text-secondary);
}

@media print {
  header {
    background: none;
    color: var(--text);
  }
}
