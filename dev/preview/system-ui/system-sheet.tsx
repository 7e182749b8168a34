import { createRoot } from 'react-dom/client';

type SystemSheetOptions = { name: string; title: string; message: string; confirmLabel: string };

/** Shows a sheet of the operating system above the app, and resolves to whether the user confirmed. */
export async function showSystemSheet({ name, title, message, confirmLabel }: SystemSheetOptions): Promise<boolean> {
  const { promise, resolve } = Promise.withResolvers<boolean>();
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  root.render(
    <div className="system-scrim">
      <section className="system-sheet" role="dialog" aria-label={name}>
        <h2>{title}</h2>
        <p>{message}</p>
        <button type="button" className="system-confirm-button" onClick={() => resolve(true)}>
          {confirmLabel}
        </button>
        <button type="button" onClick={() => resolve(false)}>
          Cancel
        </button>
      </section>
    </div>,
  );
  const isConfirmed = await promise;
  root.unmount();
  container.remove();
  return isConfirmed;
}
