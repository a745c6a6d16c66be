import { registerRootComponent } from 'expo';
import './src/services/gps/recorder';
import App from './src/App';

registerRootComponent(App);
