// Adds the dev controls to the page, in a React root apart from the app's.
import { createRoot } from 'react-dom/client';
import Controls from './Controls';
import './controls.css';

export function mountControls(services) {
  // <body> is the phone's frame and clips what it holds. A popover is drawn above the page, so it escapes that.
  const host = Object.assign(document.createElement('div'), { id: 'dev-controls', popover: 'manual' });
  document.body.append(host);
  host.showPopover();
  createRoot(host).render(<Controls services={services} />);
}
