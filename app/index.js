// The release entry: builds the phone's services and hands them to the app.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import App from './App';
import { secureApiUrl } from './config/secureApiUrl';
import { createPhoneServices } from './src/services/phone';

const services = createPhoneServices(secureApiUrl(Constants.expoConfig.extra.apiUrl));

registerRootComponent(() => <App services={services} />);
