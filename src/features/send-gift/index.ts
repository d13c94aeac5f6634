export {clearOldSharedCopies, messengerOpenReducer} from './model/handOff';
export {useDraft} from './model/useDraft';
export {GiftPreview} from './ui/GiftPreview';
export {MessageEditor} from './ui/MessageEditor';
export {SendButtons} from './ui/SendButtons';
export {SentQuestion} from './ui/SentQuestion';
