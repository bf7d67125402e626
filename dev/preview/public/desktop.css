.desktop {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(12px, 4vw, 56px);
  box-sizing: border-box;
  height: 100%;
  padding: 8px;
  background: var(--page);
  color: var(--text);

  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100% - 20px);
    border: 10px solid #0c1214;
    border-radius: 50px;
    box-shadow:
      0 0 0 2px #44545a,
      0 24px 60px rgb(11 47 54 / 28%);
  }
}

.panel {
  display: grid;
  gap: 8px;
  width: 360px;
  max-height: 100%;
  overflow-y: auto;
  scrollbar-width: thin;
  accent-color: var(--primary);

  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    font: 18px/26px Inter-Bold;
    letter-spacing: -0.3px;
  }
  h2,
  label {
    display: flex;
    align-items: center;
    gap: 6px;
  }
  h2 {
    font: 13px/20px Inter-Bold;
  }
  p,
  small,
  output {
    color: var(--text-secondary);
    font: 12px/16px Inter-Regular;
  }
  section {
    display: grid;
    gap: 5px;
    padding: 10px 12px 12px;
    border: 1px solid var(--border);
    border-radius: 14px;
    background: var(--surface);
  }
  button,
  [type='text'] {
    padding: 5px 10px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: none;
    color: inherit;
    font: 12px/16px Inter-SemiBold;
    white-space: nowrap;
  }
  [type='text'] {
    font-family: Inter-Regular;
  }
  button {
    cursor: pointer;
    &:hover {
      background: var(--border);
    }
    &:active,
    &:disabled {
      opacity: 0.6;
    }
    &[aria-pressed='true'] {
      --text-secondary: var(--on-primary);
      border-color: var(--primary);
      background: var(--primary);
      color: var(--on-primary);
    }
  }
  :focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 1px;
  }
  .glyph {
    display: block;
    font-size: 16px;
  }

  .panel-row {
    display: grid;
    grid-template-columns: 104px 1fr;
    align-items: center;
    color: var(--text-secondary);
  }
  .segments {
    display: flex;
    border-radius: 8px;
    background: var(--muted);
    button {
      flex: 1;
      padding-inline: 0;
      border-color: transparent;
    }
  }
  .actions {
    display: flex;
    align-items: center;
    gap: 5px;
    color: var(--text);
    button {
      flex: auto;
    }
    input {
      flex: 100;
      width: 0;
    }
    output {
      width: 34px;
      text-align: right;
    }
  }
  .accounts {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 5px;
    button {
      text-align: left;
    }
    small {
      display: block;
    }
    small::first-letter {
      text-transform: uppercase;
    }
  }
}
