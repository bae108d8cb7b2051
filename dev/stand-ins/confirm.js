import { DOUBLE_TAP_MS } from '@hanip/rules';

// Stands for the system's alert, which does nothing in a browser.
export function confirm({ title, message = '', confirmLabel, cancelLabel, destructive }) {
  const buttons = [
    element('button', { value: 'cancel', disabled: true }, cancelLabel),
    element(
      'button',
      { value: 'confirm', disabled: true, className: destructive ? 'destructive' : '' },
      confirmLabel,
    ),
  ];
  const dialog = element(
    'dialog',
    { role: 'alertdialog', ariaLabel: title, className: 'system-alert' },
    element('h2', {}, title),
    element('p', {}, message),
    element('form', { method: 'dialog' }, ...buttons),
  );

  document.body.append(dialog);
  dialog.showModal();
  // Until then, a press would be the second half of the double tap that opened the alert.
  setTimeout(() => buttons.forEach((button) => (button.disabled = false)), DOUBLE_TAP_MS);

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirm');
    });
  });
}

function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}
