import { API_URL } from './devApi';
import { installNativeTextLayout } from './nativeTextLayout';
import { installOfflineSwitch } from './offlineSwitch';

const STORAGE_KEY = 'phoneSettings';

const DEFAULT_SETTINGS = {
  isOffline: false,
  permissions: { location: 'granted', camera: 'granted', notifications: 'granted' },
  position: null,
  fontScale: 1,
};

/** The switches of the fake phone. Like a real phone's settings they outlast a restart, here a reload of the tab. */
export function createPhoneSettings({ network, location, camera, localNotifications }) {
  const adaptersByPermission = { location, camera, notifications: localNotifications };
  const setIsOffline = installOfflineSwitch(API_URL);
  const applyFontScale = installNativeTextLayout();
  let settings = { ...DEFAULT_SETTINGS, ...JSON.parse(window.sessionStorage.getItem(STORAGE_KEY)) };

  function saveSettings(changes) {
    settings = { ...settings, ...changes };
    window.sessionStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  }

  function setOffline(isOffline) {
    saveSettings({ isOffline });
    setIsOffline(isOffline);
    network.setIsConnected(!isOffline);
  }

  function setPermission(name, status) {
    adaptersByPermission[name].setPermission(status);
    // On a phone the user returns from the system settings, which the app sees as a change to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  function setPosition(position) {
    saveSettings({ position });
    return location.setPosition(position);
  }

  function setFontScale(fontScale) {
    saveSettings({ fontScale });
    applyFontScale(fontScale);
  }

  setOffline(settings.isOffline);
  setFontScale(settings.fontScale);
  for (const [name, adapter] of Object.entries(adaptersByPermission)) {
    adapter.setPermission(settings.permissions[name]);
    adapter.watchPermission((status) => saveSettings({ permissions: { ...settings.permissions, [name]: status } }));
  }
  if (settings.position) {
    setPosition(settings.position);
  }

  return { getSettings: () => settings, setOffline, setPermission, setPosition, setFontScale };
}
