// The app's dev entry: the real App, handed local Billing and, in a browser, twins of the phone's facilities.
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../../app/App';

// Required, not imported: each side's modules throw when loaded on the other.
const { setUp } = Platform.OS === 'web' ? require('./inBrowser') : require('./onPhone');
const services = setUp();

registerRootComponent(() => <App services={services} />);
