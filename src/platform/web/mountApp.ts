import './page.css';
import i18next from 'i18next';
import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';

export function mountApp(app: ReactNode): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error('index.html has no element with id "root"');
  }
  i18next.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  createRoot(rootElement).render(app);
}
