import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/app';
import {startDevice} from './src/native';

const device = startDevice();
const Root = () => <App device={device} />;

AppRegistry.registerComponent(name, () => Root);
