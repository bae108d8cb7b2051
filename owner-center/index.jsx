import '@fontsource/kanit/600.css';
import '@mantine/core/styles.layer.css';
import './components/themes/global.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import App from './App';

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
