import { DOUBLE_TAP_MS } from '@hanip/rules';

// These two stand for the system's alert and action sheet, which do nothing in a browser.

export async function confirm({ title, message, confirmLabel, cancelLabel, destructive }) {
  const answer = await ask(title, message, [
    element('button', {}, cancelLabel),
    element(
      'button',
      { value: 'confirm', className: destructive ? 'destructive' : '' },
      confirmLabel,
    ),
  ]);
  return answer === 'confirm';
}

export async function choose({ title, labels, cancelLabel }) {
  const answer = await ask(title, '', [
    ...labels.map((label, index) => element('button', { value: index, className: 'wide' }, label)),
    element('button', { className: 'wide' }, cancelLabel),
  ]);
  return answer === '' ? null : Number(answer);
}

// Resolves with the value of the button that was pressed, which is '' for Cancel or Escape.
function ask(title, message = '', buttons) {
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
  buttons.forEach((button) => (button.disabled = true));
  setTimeout(() => buttons.forEach((button) => (button.disabled = false)), DOUBLE_TAP_MS);

  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children);
  return node;
}
