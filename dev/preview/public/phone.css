body {
  --inset-top: 0px;
}
body:has(> [data-frame='notch']) {
  --inset-top: 47px;
  --inset-bottom: 34px;
}
body:has(> [data-frame='compact']) {
  --inset-top: 24px;
  --inset-bottom: 0px;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures them. */
body:has(> [data-frame]) > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* A phone's scroll indicators take no width. */
div {
  scrollbar-width: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 20000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(50);
}
.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  mask-position: center;
  mask-repeat: no-repeat;
  mask-size: 100% auto;
}
.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
}

.system-banners {
  position: fixed;
  z-index: 20001;
  inset: calc(var(--inset-top) + 6px) 8px auto;
  display: grid;
  gap: 6px;
}
.system-banner {
  display: flex;
  border-radius: 20px;
  background: var(--surface);
  box-shadow:
    0 0 0 1px var(--border),
    0 10px 30px rgb(0 0 0 / 30%);

  button {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 12px;
    border: 0;
    background: none;
    color: var(--text-secondary);
    font: inherit;
    text-align: left;
    cursor: pointer;
  }
  button:first-child {
    flex: 1;
    .glyph {
      padding: 10px;
      border-radius: 10px;
      background: var(--primary);
      color: var(--on-primary);
    }
  }
  strong {
    display: block;
    color: var(--text);
    font: 14px/20px Inter-SemiBold;
  }
}

.system-backdrop {
  position: fixed;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 50%);
}
.system-dialog {
  display: grid;
  gap: 16px;
  width: 264px;
  padding: 24px 24px 12px;
  border-radius: 24px;
  background: var(--surface);
  color: var(--text);

  h2 {
    margin: 0;
    font: 18px/24px Inter-Bold;
  }
  input {
    min-width: 0;
    padding: 14px 12px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: var(--muted);
    color: inherit;
    font: 15px Inter-Regular;
  }
  footer {
    display: flex;
    justify-content: end;
  }
  button {
    min-width: 64px;
    height: 48px;
    border: 0;
    background: none;
    color: var(--primary);
    font: 15px Inter-SemiBold;
    cursor: pointer;
  }
}
