.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font-weight: 500;
  white-space: nowrap;
  text-decoration: none;

  &[aria-label]:not(:has(span)):has(svg) {
    padding: 0;
  }
  &:hover {
    filter: brightness(0.96);
    text-decoration: none;
  }
  &:active {
    opacity: 0.9;
  }
  &:disabled {
    opacity: 0.5;
    cursor: default;
  }
  &.main {
    border: 0;
    background: linear-gradient(to right, var(--main-gradient));
    color: var(--card);
    font-weight: 600;
  }
  &.danger {
    border-color: var(--destructive);
    color: var(--destructive);
  }
  &.quiet {
    border-color: transparent;
  }
  td & {
    min-height: 36px;
    padding: 0 12px;
  }
}

input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--card);
  &[aria-invalid='true'] {
    border-color: var(--destructive);
  }
  &:focus-visible {
    outline-offset: -1px;
  }
  &::placeholder {
    color: var(--secondary-text);
  }
}
input,
select {
  height: 44px;
}
textarea {
  display: block;
  resize: vertical;
}
input[type='radio'] {
  flex: none;
  width: 20px;
  height: 20px;
  min-height: 0;
  margin: 0;
  accent-color: var(--link);
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(160px, 1fr));
  gap: 12px;
  &:empty {
    display: none;
  }
  > :has(textarea) {
    grid-column: 1 / -1;
  }
  &.times {
    grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  }
}
.field {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
  label {
    font-size: 13px;
    font-weight: 500;
  }
  .problem {
    color: var(--error);
  }
}
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  padding: 0;
  font-size: 13px;
  font-weight: 500;
}
.choice {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 36px;
}

.fold {
  border-top: 1px solid var(--card-border);
  summary {
    margin-bottom: -12px;
    padding: 12px 0;
    font-weight: 500;
    cursor: pointer;
    overflow-wrap: anywhere;
  }
  summary span {
    display: block;
    font-weight: 400;
  }
  &[open] summary {
    margin-bottom: 0;
  }
}

.suggestions {
  position: absolute;
  z-index: 2;
  top: 72px;
  right: 0;
  left: 0;
  padding: 4px;
  border: 1px solid var(--card-border);
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 4px 12px rgb(59 59 59 / 8%);
  li {
    padding: 8px 12px;
    border-radius: 8px;
    cursor: pointer;
  }
  li:hover,
  li[aria-selected='true'] {
    background: var(--brand-tint);
  }
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  padding: 4px;
  border-radius: 12px;
  background: var(--tonal);
  button {
    min-height: 36px;
    padding: 0 16px;
    border: 0;
    border-radius: 8px;
    background: none;
    color: var(--secondary-text);
    font-weight: 500;
  }
  [aria-pressed='true'] {
    background: var(--card);
    color: var(--link);
    box-shadow: 0 1px 3px rgb(59 59 59 / 12%);
  }
}

.languages button {
  flex: 1;
  padding: 0 8px;
  white-space: nowrap;
}

.search {
  display: flex;
  gap: 8px;
  width: min(380px, 100%);
}
.pager {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 16px;
}

dialog {
  width: min(560px, 100vw - 32px);
  padding: 24px;
  border: 0;
  border-radius: 24px;
  color: var(--text);
  text-align: left;
  white-space: normal;
  &::backdrop {
    background: var(--scrim);
  }
  > header {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    margin: -8px -8px 8px 0;
  }
  &.wide {
    width: min(1100px, 100vw - 32px);
  }
}

.viewer {
  container-type: size;
  height: max(240px, 100vh - 200px);
  overflow: hidden;
  border-radius: 12px;
  background: var(--tonal);
  cursor: grab;
  img {
    position: absolute;
    top: 50%;
    left: 50%;
    width: 100cqw;
    height: 100cqh;
    object-fit: contain;
    translate: -50% -50%;
  }
  img.sideways {
    width: 100cqh;
    height: 100cqw;
  }
}
