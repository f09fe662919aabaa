.field {
  display: grid;
  gap: 8px;
  border: 0;
}

.field > label,
legend {
  font-size: 0.875rem;
  font-weight: 600;
}

legend {
  margin-bottom: 8px;
}

.field > input,
.field > textarea,
.field > .choice {
  width: 100%;
  min-height: 52px;
  padding: 12px;
  border: 1px solid var(--outline);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
}

.field > textarea {
  min-height: 112px;
  resize: vertical;
}

.field > .choice {
  display: flex;
  align-items: center;
  gap: 12px;
  font-weight: 600;
  cursor: pointer;
}

.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--tone);
}

.field > .choice:active,
.field > .choice:has(:checked) {
  border-color: var(--tone);
  background: var(--tint);
  color: var(--tone);
}

.field > [aria-invalid],
.field:not(:has(:checked)) > .choice:has([aria-invalid]) {
  border-color: var(--fail);
}

.field-error {
  display: flex;
  align-items: center;
  gap: 4px;
  color: var(--fail);
  font-size: 0.875rem;
  font-weight: 500;
}
