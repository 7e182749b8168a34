.preview-page {
  --surface: #161922;
  --surface-raised: #222634;
  --border: #2b3040;
  --text: #f5f6fa;
  --text-secondary: #a3a9b8;
  --accent: #ff7a2f;
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: safe center;
  gap: 4vw;
  padding: 0 24px;
  overflow: auto hidden;
  background: radial-gradient(60% 80% at 25% 100%, rgb(255 122 47 / 14%), transparent), #07080c;
  color: var(--text);
  font:
    14px/20px Inter_400Regular,
    system-ui,
    sans-serif;
}

.phone-frame {
  flex: none;
  overflow: hidden;
  border: 10px solid #000;
  border-radius: 58px;
  background: #0b0d12;
  box-shadow:
    0 0 0 2px #3a4054,
    0 24px 80px #000;

  &[data-small='true'] {
    border-width: 44px 12px;
    border-radius: 42px;
  }

  & iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.panel {
  display: grid;
  flex: 0 1 720px;
  grid-template-columns: repeat(auto-fit, minmax(330px, 1fr));
  align-content: start;
  gap: 12px;
  box-sizing: border-box;
  min-width: 330px;
  height: min(100%, 700px);
  padding: 20px 0;
  overflow-y: auto;

  & header {
    display: flex;
    flex-wrap: wrap;
    grid-column: 1 / -1;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    margin-bottom: 4px;
  }

  & h1 {
    margin: 0;
    font:
      24px/32px Inter_700Bold,
      system-ui,
      sans-serif;
    letter-spacing: -0.4px;
  }

  & :is(h2, strong) {
    margin: 0;
    color: var(--text);
    font:
      1em Inter_600SemiBold,
      system-ui,
      sans-serif;
  }

  & p {
    margin: 0;
    color: var(--text-secondary);
    font-size: 13px;
  }

  & button {
    border: 0;
    color: inherit;
    font:
      13px/18px Inter_500Medium,
      system-ui,
      sans-serif;
    cursor: pointer;
  }

  & button:enabled:hover {
    filter: brightness(1.2);
  }

  & button:disabled {
    opacity: 0.4;
    cursor: default;
  }

  & .panel-notice {
    border-radius: 6px;
    color: #ffc24b;
    animation: panel-highlight 1s;
  }
}

.panel-column,
.panel-card {
  display: grid;
  align-content: start;
  gap: 12px;
}

.panel-card {
  gap: 10px;
  padding: 16px;
  border-radius: 18px;
  background: var(--surface);
}

.panel-row,
.panel-item,
.panel-actions {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.panel-row input {
  width: 38px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  appearance: none;
  background: radial-gradient(circle, #fff 8.5px, transparent 9.5px) left / 22px no-repeat #3a4054;
  cursor: pointer;
  transition: background 150ms;

  &:checked {
    background-color: var(--accent);
    background-position: right;
  }
}

.panel-options {
  display: flex;
  padding: 2px;
  border-radius: 12px;
  background: var(--surface-raised);

  & button {
    display: grid;
    flex: 1;
    justify-items: center;
    gap: 2px;
    padding: 6px 9px;
    border-radius: 10px;
    background: none;
    color: var(--text-secondary);
  }

  & button[aria-pressed='true'] {
    background: var(--text);
    color: #0b0d12;
  }

  .panel-row & button {
    padding-block: 2px;
  }
}

.panel-actions button {
  flex: 1;
  padding: 9px 16px;
  border-radius: 999px;
  background: var(--surface-raised);
  white-space: nowrap;
}

.panel-item {
  padding: 10px 12px;
  border-radius: 12px;
  background: var(--surface-raised);
  color: var(--text-secondary);
  font-size: 13px;
  text-align: start;
  animation: panel-highlight 1s;

  & span {
    flex: 1;
    overflow-wrap: anywhere;
  }

  & output {
    color: var(--accent);
    font:
      22px Inter_700Bold,
      system-ui,
      sans-serif;
    letter-spacing: 2px;
    user-select: all;
  }
}

@keyframes panel-highlight {
  from {
    background: rgb(255 122 47 / 30%);
  }
}
