import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import App from '../shared/App';
import { addTexts } from '../shared/config/i18n';
import { openStore } from '../shared/config/store';
import router from './router';

// Each subject has its own texts, such as locales/regions.en.json and locales/regions.ko.json.
const textFiles = import.meta.glob('./locales/*.json', { eager: true, import: 'default' });
for (const [file, texts] of Object.entries(textFiles)) {
  const language = file.split('.').at(-2);
  addTexts({ [language]: texts });
}
openStore('hanip.operator');

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <App router={router} />
  </StrictMode>,
);
