import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import App from '../shared/App';
import { addTexts } from '../shared/config/i18n';
import { openStore } from '../shared/config/store';
import en from './locales/en.json';
import ko from './locales/ko.json';
import router from './router';

addTexts({ en, ko });
openStore('hanip.owner');

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <App router={router} />
  </StrictMode>,
);
