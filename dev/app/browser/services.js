// The `services` that App takes, as a browser can provide them. The twin of app/src/services/phone.js.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { createApiClient } from '../../../app/src/services/api';
import { presence } from '../../../app/src/services/presence';
import { API_URL } from './addresses';
import { blobAt, download } from './blobs';
import { consentWindow } from './consentWindow';
import { files } from './files';
import { createIndexedStorage } from './indexedStorage';
import { photoFolder } from './photoFolder';
import { reminders } from './reminders';
import { storedValue } from './storedValue';

const savedToken = storedValue('token', null);
const wantsIndexedDb = new URLSearchParams(window.location.search).get('storage') === 'indexeddb';

async function savePhotos(uris) {
  for (const [index, uri] of uris.entries()) download(await blobAt(uri), `flipwren-photo-${index + 1}.jpg`);
  return true;
}

export const createBrowserServices = () => ({
  api: createApiClient(API_URL),
  cameraRoll: { save: savePhotos },
  consentWindow,
  files,
  newId: randomUUID,
  photoFolder,
  presence,
  reminders,
  shareSheet: {
    imageForm: 'data-uri',
    shareImage: async (uri, fileName) => download(await blobAt(uri), fileName),
  },
  storage: wantsIndexedDb ? createIndexedStorage() : AsyncStorage,
  systemSettings: {
    open: async () =>
      window.alert('A phone opens its settings here. In a browser, use the icon beside the address.'),
  },
  token: {
    read: async () => savedToken.get(),
    save: async (token) => savedToken.set(token),
    clear: async () => savedToken.set(null),
  },
  uploadPart: blobAt,
});
