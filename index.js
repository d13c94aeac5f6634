import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App, startApp} from './src/app';
import {startDevice} from './src/native';

const app = startApp(startDevice());
const Root = () => <App app={app} />;

AppRegistry.registerComponent(name, () => Root);
