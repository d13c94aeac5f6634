export {clearOldSharedCopies} from './model/handOff';
export {sentQuestionReducer} from './model/sentQuestion';
export {useDraft} from './model/useDraft';
export {GiftPreview} from './ui/GiftPreview';
export {DraftForm} from './ui/DraftForm';
export {SendButtons} from './ui/SendButtons';
export {SentQuestion} from './ui/SentQuestion';
