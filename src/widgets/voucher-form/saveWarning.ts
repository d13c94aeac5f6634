import {selectDuplicate, detailedStatusOf, type VoucherDetails} from '../../entities/voucher';
import {datesFor, dictionaryFor} from '../../shared/i18n';
import {selectLanguage, selectToday, type AppThunk} from '../../shared/store';

export interface SaveWarning {
  title: string;
  lines: string[];
}

/** What is allowed but probably a mistake, among the details that differ from `stored`. */
export const warningFor =
  (
    {barcodeValue, expiryDate}: VoucherDetails,
    stored?: Partial<VoucherDetails>,
  ): AppThunk<SaveWarning | undefined> =>
  (_, getState) => {
    const state = getState();
    const today = selectToday(state);
    const language = selectLanguage(state);
    const {form} = dictionaryFor(language);

    const twin = barcodeValue !== stored?.barcodeValue && selectDuplicate(state, barcodeValue);
    const lines = twin ? [form.duplicate[detailedStatusOf(twin, today)](twin.name)] : [];
    if (expiryDate !== stored?.expiryDate && expiryDate < today) {
      lines.push(form.pastDate(datesFor(language).format(expiryDate, 'withYear')));
    }
    if (lines.length === 0) return undefined;
    return {title: form.warningTitle[twin ? 'duplicate' : 'pastDate'], lines};
  };
