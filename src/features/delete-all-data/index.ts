export {DeleteAllPrompt} from './DeleteAllPrompt';
