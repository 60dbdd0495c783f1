import '@fontsource/poppins/latin-400.css';
import '@fontsource/poppins/latin-500.css';
import '@fontsource/poppins/latin-600.css';
import './styles/base.css';
import './styles/layout.css';
import './styles/controls.css';
import './styles/content.css';
import './styles/diagnostics.css';
import './styles/finding.css';
import './styles/inbox.css';
import './styles/map.css';
import './styles/queue.css';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { resumeSession } from './api/session';
import { App } from './App';
import { resumeLanguage } from './language';
import { applyPalette } from './styles/applyPalette';

applyPalette(document.documentElement);
resumeLanguage();
resumeSession();

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
