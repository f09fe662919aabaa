html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
}

#root {
  display: flex;
}

/* The app draws its own focus state around text inputs. */
input:not([type='checkbox']):focus,
textarea:focus {
  outline: none;
}

/* A multiline field grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

#root:has(.device-frame) {
  background: light-dark(#e3e8ef, #07090c);
}

.device-frame {
  width: 390px;
  height: min(844px, 100% - 32px);
  margin: auto;
  border: 1px solid light-dark(#c5ccd6, #333a44);
  border-radius: 20px;
  box-shadow: 0 12px 40px #0003;
}

@media (pointer: coarse) {
  .device-frame {
    width: 820px;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
}

.preview-note {
  box-sizing: border-box;
  width: min(360px, 100% - 32px);
  padding: 24px;
  border: 0;
  border-radius: 16px;
  font:
    15px/1.45 system-ui,
    sans-serif;
}

.preview-note::backdrop {
  background: #0008;
}

.preview-note h2 {
  margin: 0;
  font-size: 19px;
  line-height: 1.3;
}

.preview-note p {
  max-height: 50vh;
  margin: 12px 0 20px;
  overflow-y: auto;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.preview-note button {
  width: 100%;
  min-height: 48px;
  border: 0;
  border-radius: 12px;
  background: #1565c0;
  color: #fff;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.preview-toggle {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 2px 10px 2px 6px;
  border-radius: 0 0 8px 8px;
  background: #ffe082;
  color: #000;
  font: 12px system-ui;
  transform: translateX(-50%);
}

/*
 * A covered screen keeps its layout, as on a phone. With `display: none` its list rows would
 * measure zero, and the list would mount every row to fill the viewport.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
