// Hermes has neither of these.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import {registerNotifee} from '../services/notifications/notifeeEvents';

registerNotifee();
