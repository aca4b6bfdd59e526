import 'expo-router/entry';
import { keepPageForOffline } from './services/offlinePage.web';

keepPageForOffline();
