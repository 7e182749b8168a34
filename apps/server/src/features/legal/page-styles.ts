/** The colours are the app's. System fonts keep the pages free of further requests. */
export const PAGE_STYLES = `
  :root {
    color-scheme: dark;
    --background: #0b0d12; --surface: #161922; --border: #2b3040;
    --text: #f5f6fa; --text-secondary: #a3a9b8; --text-on-accent: #1a0b02;
    --accent: #ff7a2f; --danger: #ff6b6b;
  }
  * { box-sizing: border-box; }
  :focus-visible { outline: 2px solid var(--text); outline-offset: 2px; }
  body {
    display: flex; flex-direction: column; max-width: 42rem; min-height: 100vh; margin: 0 auto; padding: 0 20px;
    background: var(--background); color: var(--text-secondary);
    font: 1rem/1.55 Inter, system-ui, sans-serif; overflow-wrap: anywhere;
  }
  header { padding: 24px 0; color: var(--text); font-size: 1.25rem; font-style: italic; font-weight: 800; text-transform: uppercase; }
  header span, li::marker { color: var(--accent); }
  main { flex: 1; padding-bottom: 32px; }
  h1, h2, strong, dt, a { color: var(--text); }
  h1 { margin: 16px 0 12px; font-size: 2rem; line-height: 1.2; letter-spacing: -0.02em; }
  h2 { margin: 36px 0 8px; font-size: 1.25rem; line-height: 1.3; }
  strong, dt { font-weight: 600; }
  p, ul { margin: 12px 0; }
  ul { padding-left: 20px; }
  li + li { margin-top: 8px; }
  dl, form { margin: 20px 0; padding: 20px; border-radius: 20px; background: var(--surface); }
  dd { margin: 2px 0 0; }
  dd + dt { margin-top: 16px; padding-top: 16px; border-top: 1px solid var(--border); }
  label { display: block; margin-bottom: 8px; font-size: 0.875rem; font-weight: 500; }
  input, button { width: 100%; min-height: 54px; padding: 0 20px; border-radius: 27px; font: inherit; }
  input { margin-bottom: 16px; border: 1px solid var(--border); background: var(--background); color: var(--text); }
  input:focus-visible { outline-offset: -1px; }
  input[aria-invalid] { border-color: var(--danger); outline-color: var(--danger); }
  button { border: 0; background: var(--accent); color: var(--text-on-accent); font-weight: 600; cursor: pointer; }
  button:active { opacity: 0.7; }
  button.destructive { background: var(--danger); }
  .error { margin: -8px 0 16px; color: var(--danger); font-size: 0.875rem; }
  footer { padding: 12px 0 24px; border-top: 1px solid var(--border); font-size: 0.8125rem; }
  footer p { margin: 4px 0; }
  footer p a { color: inherit; }
  nav { display: flex; flex-wrap: wrap; column-gap: 24px; }
  nav a { padding: 12px 0; font-size: 0.875rem; font-weight: 600; text-decoration: none; }
`;
