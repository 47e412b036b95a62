import { useEffect, useRef } from 'react';
import { createRoot } from 'react-dom/client';

/** Renders `element` above the app. Returns a function that removes it. */
export function showOverlay(element) {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  root.render(element);
  return () => {
    root.unmount();
    container.remove();
  };
}

/** A modal form. `onClose` receives the pressed button's value, or '' on Escape. */
export function SystemDialog({ title, onClose, children }) {
  const dialogRef = useRef(null);
  useEffect(() => dialogRef.current.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      className="system-dialog"
      aria-label={title}
      onClose={event => onClose(event.target.returnValue)}
    >
      <form method="dialog">
        <h2>{title}</h2>
        {children}
      </form>
    </dialog>
  );
}

/** Resolves with the key of the pressed button, or '' when dismissed. */
export async function promptForChoice(title, labelsByValue) {
  let removeOverlay;
  const choice = await new Promise(resolve => {
    removeOverlay = showOverlay(
      <SystemDialog title={title} onClose={resolve}>
        {Object.entries(labelsByValue).map(([value, label]) => (
          <button key={value} value={value}>
            {label}
          </button>
        ))}
      </SystemDialog>,
    );
  });
  removeOverlay();
  return choice;
}
