export {useLeaveQuestion} from './useLeaveQuestion';
