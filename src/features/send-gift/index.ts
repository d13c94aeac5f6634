export {clearOldSharedCopies, messengerOpenReducer} from './model/handOff';
export {useDraft} from './model/useDraft';
export {GiftPreview} from './ui/GiftPreview';
export {DraftForm} from './ui/DraftForm';
export {SendButtons} from './ui/SendButtons';
export {SentQuestion} from './ui/SentQuestion';
