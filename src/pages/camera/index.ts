export {CameraPage} from './CameraPage';
