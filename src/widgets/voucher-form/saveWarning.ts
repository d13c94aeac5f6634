import {
  detailedStatusOf,
  FAR_OFF_YEARS,
  isFarOff,
  selectDuplicate,
  withChange,
  type Voucher,
  type VoucherDetails,
} from '../../entities/voucher';
import {timestampOf} from '../../shared/device';
import {datesFor, dictionaryFor} from '../../shared/i18n';
import {selectLanguage, selectToday, type AppThunk} from '../../shared/store';

export interface SaveWarning {
  title: string;
  text: string;
}

/** What is allowed but probably a mistake, among the details that differ from `saved`. */
export const warningsFor =
  (details: VoucherDetails, saved?: Voucher): AppThunk<SaveWarning[]> =>
  (_, getState, {device}) => {
    const {barcodeValue, expiryDate} = details;
    const state = getState();
    const today = selectToday(state);
    const language = selectLanguage(state);
    const {form} = dictionaryFor(language);
    const warnings: SaveWarning[] = [];
    const warn = (kind: keyof typeof form.warningTitle, text: string) =>
      warnings.push({title: form.warningTitle[kind], text});

    const twin = barcodeValue !== saved?.barcodeValue && selectDuplicate(state, barcodeValue);
    if (twin) warn('duplicate', form.duplicate[detailedStatusOf(twin, today)](twin.name));
    if (expiryDate === saved?.expiryDate) return warnings;

    const date = datesFor(language).format(expiryDate, 'withYear');
    if (isFarOff(expiryDate, today)) warn('farDate', form.farDate(date, FAR_OFF_YEARS));
    if (expiryDate < today) {
      // A new amount may itself move the voucher to or from Used.
      const isUsed = saved && withChange(saved, details, timestampOf(device.clock)).usedAt;
      warn('pastDate', isUsed ? form.pastDateWhenUsed(date) : form.pastDate(date));
    }
    return warnings;
  };
