.column {
  display: grid;
  gap: 16px;
  scroll-margin-top: 16px;
}

.verdict {
  display: grid;
  align-items: center;
  gap: 16px;
  padding: 16px;
  border: 1px solid var(--tone);
  border-radius: 12px;
  background: var(--tint);
}

.verdict-summary {
  display: grid;
  gap: 12px;
}

.headline {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  column-gap: 12px;
  color: var(--tone);
}

.headline .icon {
  grid-row: span 2;
  width: 48px;
  height: 48px;
  padding: 10px;
  border-radius: 50%;
  background: var(--tone);
  color: var(--tint);
}

.headline p {
  font-size: 0.875rem;
}

.headline h2 {
  font-size: 1.375rem;
  line-height: 1.25;
}

.counts {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-around;
  gap: 8px;
  padding: 12px 4px;
  border-radius: 8px;
  background: var(--card);
  font-size: 0.8125rem;
  text-align: center;
}

.counts strong {
  display: block;
  font-size: 1.5rem;
  font-variant-numeric: tabular-nums;
  line-height: 1.25;
}

.has-failures {
  color: var(--fail);
  font-weight: 600;
}

dt {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

dd {
  font-weight: 500;
}

dd:not(:last-child) {
  margin-bottom: 8px;
}

.checksum {
  max-width: 32.5ch;
  font:
    0.8125rem/1.5 ui-monospace,
    Menlo,
    Consolas,
    monospace;
  user-select: all;
}

.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 4px 10px;
  border-radius: 16px;
  background: var(--tint);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
}

.sheet {
  display: grid;
  gap: 2px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.sheet + .sheet {
  margin-top: 12px;
}

.sheet h3 {
  color: var(--text);
  font-size: 1rem;
}

.sheet-result {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 12px;
}

summary {
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--primary-tint);
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}

details ul {
  margin-top: 16px;
}

@media (min-width: 840px) {
  .handover,
  .verdict {
    grid-template-columns: 4fr 3fr;
  }

  .verdict {
    grid-column: 1 / -1;
  }

  .handover .card,
  .verdict {
    padding: 24px;
  }

  dl {
    display: grid;
    grid-template-columns: max-content 1fr;
    align-items: baseline;
    column-gap: 24px;
  }
}
