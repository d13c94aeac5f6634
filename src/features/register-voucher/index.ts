export {
  librarySearchReducer,
  searchStopped,
  selectIsFillingList,
  selectLibraryAccess,
  selectListedSearch,
} from './library/slice';
export {importPictures} from './list/addItems';
export {includeItem, saveReviewed, saveTicked, skipItem} from './list/answerItems';
export {fieldsToCheck, GROUPS, type Group} from './list/groups';
export {isUnread, type ImportItem} from './list/item';
export {retryItems} from './list/readItems';
export {closeList, closeReview, dismissItems} from './list/removeItems';
export {isUnsaved, selectExtendedBy, selectImportRows, type ImportRow} from './list/rows';
export {importListReducer, selectImportItem, selectImportList} from './list/slice';
export {useIncomingShares} from './sources/useIncomingShares';
export {useFindInPhotos, useLibrarySearch} from './sources/useLibrarySearch';
export {useLookOnOpening} from './sources/useLookOnOpening';
export {AddSheet} from './ui/AddSheet';
export {causeOf} from './ui/causeOf';
export {NewPhotosBanner} from './ui/NewPhotosBanner';
export {NewPhotosSetting} from './ui/NewPhotosSetting';
export {useImportActions} from './ui/useImportActions';
export * from './ui/openAddSheet';
