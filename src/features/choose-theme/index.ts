export {ThemeChooser} from './ThemeChooser';
