import { dialLink } from './dialLink';
import { mapsQuery } from './mapsQuery';
import { updateNow } from './offlineCopy.web';

async function open(address, target) {
  window.open(address, target, 'noopener');
  return true;
}

export const links = {
  // A page cannot open the browser's settings, so screens say where they are instead.
  canOpenSettings: false,
  openClockSettings: false,
  call: (phone) => open(dialLink(phone), '_self'),
  navigateTo: (place) =>
    open(`https://www.google.com/maps/dir/?api=1&destination=${mapsQuery(place)}`, '_blank'),
  openPage: (url) => open(url, '_blank'),
  async download(url) {
    Object.assign(document.createElement('a'), { href: url, download: '' }).click();
    return true;
  },
  openSettings: async () => false,
  openBatterySettings: async () => false,
  updaterFor: () => updateNow,
};
