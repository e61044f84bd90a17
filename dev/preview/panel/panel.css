.panel {
  --border: light-dark(#d3dae5, #2f3541);
  --muted: light-dark(#5c6b7f, #95a1b2);
  box-sizing: border-box;
  width: 320px;
  max-width: 90vw;
  height: 100%;
  margin: 0 0 0 auto;
  padding: 0 16px;
  border: 0;
  overflow-y: auto;
  color: inherit;
  background: light-dark(#fff, #1a202b);
  font-size: 13px;
}

.panel::backdrop {
  background: rgb(0 0 0 / 40%);
}

.panel-toggle {
  position: fixed;
  top: 45%;
  right: 0;
  width: 14px;
  height: 56px;
  padding: 0 0 0 9px;
  border: 0;
  background: rgb(136 149 167 / 45%) content-box;
  cursor: pointer;
}

.panel-section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 14px 0;
}

.panel-section + .panel-section {
  border-top: 1px solid var(--border);
}

.panel h2 {
  margin: 0;
  font-size: 14px;
}

.panel :is(p, small) {
  margin: 0;
  color: var(--muted);
  font-size: 12px;
}

.panel :is(button, select, input:not([type='checkbox'])) {
  box-sizing: border-box;
  min-width: 0;
  padding: 6px 10px;
  border: 1px solid var(--border);
  border-radius: 8px;
  color: inherit;
  background: light-dark(#f4f6fa, #11141d);
  font: inherit;
}

.panel button {
  font-weight: 600;
  cursor: pointer;
}

.panel-field,
.panel-section > label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panel-field select {
  width: 148px;
}

.panel-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.panel-list {
  display: grid;
  gap: 6px;
  max-height: 220px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  list-style: none;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

@media (min-width: 800px) {
  .panel {
    position: static;
    display: block;
    height: min(864px, 100%);
    margin: 0;
    border-radius: 20px;
  }

  .panel-toggle {
    display: none;
  }
}
