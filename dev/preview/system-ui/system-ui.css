:root {
  --top-inset: 47px;
  --bottom-inset: 34px;
  --status-bar-padding: 6px 28px 0 42px;
  --system-z-index: 100000;
  color-scheme: dark;
  background: #0b0d12;
  -webkit-font-smoothing: antialiased;
}

/* A phone this short has a home button and no notch. */
@media (max-height: 700px) {
  :root {
    --top-inset: 20px;
    --bottom-inset: 0px;
    --status-bar-padding: 0 8px;
  }

  .home-indicator {
    display: none;
  }
}

/* A page cannot set env(safe-area-inset-*), so this overrides the padding of the element that measures it. */
[style*='safe-area-inset-top'] {
  padding-top: var(--top-inset) !important;
  padding-bottom: var(--bottom-inset) !important;
}

/* A phone's multiline field starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* A phone reserves no space for scroll bars and draws no focus ring around a text field. */
.phone-document * {
  scrollbar-width: none;
}

.phone-document :is(input, textarea) {
  outline: none;
}

.status-bar,
.home-indicator,
.lock-screen,
.system-scrim {
  position: fixed;
  z-index: var(--system-z-index);
  box-sizing: border-box;
  color: #fff;
  font:
    16px Inter_600SemiBold,
    system-ui,
    sans-serif;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  justify-content: space-between;
  height: var(--top-inset);
  padding: var(--status-bar-padding);
  font-size: min(16px, 4.2vw);
  pointer-events: none;
}

.status-bar > span {
  display: flex;
  align-items: center;
  gap: 6px;
}

/* Generated content keeps the time out of text queries in browser tests. */
.system-time::before {
  content: attr(data-time);
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: #fff;
  pointer-events: none;
}

.lock-screen {
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: calc(var(--top-inset) + 28px) 20px calc(var(--bottom-inset) + 28px);
  background: linear-gradient(#0d1330, #35245a 60%, #a4502f);
  font-size: 84px;
}

.lock-screen button {
  margin-top: auto;
}

.system-scrim {
  inset: 0;
  display: grid;
  align-items: end;
  background: rgb(0 0 0 / 55%);
}

.system-sheet {
  display: grid;
  gap: 10px;
  padding: 24px 20px calc(var(--bottom-inset) + 12px);
  border-radius: 16px 16px 0 0;
  background: #1c1c1e;
  text-align: center;
  overflow-wrap: anywhere;
}

.system-sheet h2 {
  margin: 0;
  font: inherit;
  font-size: 18px;
}

.system-sheet p {
  margin: 0 0 12px;
  color: #aeaeb2;
  font:
    15px/20px Inter_400Regular,
    system-ui,
    sans-serif;
}

.system-sheet button,
.lock-screen button {
  height: 50px;
  padding: 0 36px;
  border: 0;
  border-radius: 14px;
  background: rgb(255 255 255 / 14%);
  color: inherit;
  font: inherit;
  font-size: 17px;
  cursor: pointer;
}

.system-sheet .system-confirm-button {
  background: #0a6fdc;
}

.apple-button {
  flex: none;
  width: 100%;
  border: 0;
  border-radius: 999px;
  background: #fff;
  color: #000;
  font:
    18px Inter_600SemiBold,
    system-ui,
    sans-serif;
  cursor: pointer;
}
