.field {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}
.field > label,
legend,
figcaption {
  font-size: 0.875rem;
  font-weight: 600;
}
.field > :is(input, select, textarea) {
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid color-mix(in srgb, var(--border), var(--text-muted) 25%);
  border-radius: 12px;
  background-color: var(--surface);
  outline-offset: -1px;
}
.field > textarea {
  resize: vertical;
}
.field > [aria-invalid="true"]:is(input, select, textarea) {
  border-color: var(--error);
  outline-color: var(--error);
}
.field-error {
  color: var(--error);
  font-size: 0.875rem;
}
::placeholder {
  color: var(--text-muted);
  font-family: "IBM Plex Sans", sans-serif;
  opacity: 1;
}

.field > input[type="file"] {
  padding: 6px;
}
::file-selector-button {
  min-height: 36px;
  margin-right: 12px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: var(--accent-surface);
  color: var(--accent);
  font: inherit;
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: 8px;
  padding: 0;
}
summary {
  padding: 10px 0;
  color: var(--accent);
  font-size: 0.9375rem;
  font-weight: 600;
}

.checkbox {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 44px;
  cursor: pointer;
}
.checkbox > input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--accent);
}

.letter-keys {
  position: absolute;
  top: -6px;
  right: 0;
  display: none;
  gap: 4px;
}
.field:focus-within > .letter-keys {
  display: flex;
}
.letter-keys > button {
  width: 28px;
  height: 28px;
  padding: 0;
  border: 0;
  border-radius: 8px;
  background: var(--accent-surface);
  color: var(--accent);
  font-weight: 600;
}

@supports (field-sizing: content) {
  .field > .auto-height {
    field-sizing: content;
    resize: none;
  }
}

/* The arrow is two triangles, so that it takes its colour from the theme. */
.field > select {
  padding-right: 36px;
  background-image:
    linear-gradient(45deg, transparent 50%, var(--text-muted) 50%),
    linear-gradient(-45deg, transparent 50%, var(--text-muted) 50%);
  background-position:
    right 21px center,
    right 16px center;
  background-size: 5px 5px;
  background-repeat: no-repeat;
  appearance: none;
}

/* A form without fields, which a button elsewhere submits. */
form:has(> [name="_csrf"]:only-child) {
  display: none;
}
