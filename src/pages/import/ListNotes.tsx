import {
  isUnsaved,
  selectImportList,
  type Group,
  type ImportRow,
} from '../../features/register-voucher';
import {MAX_PHOTOS_AT_ONCE} from '../../shared/device';
import {useStrings} from '../../shared/i18n';
import {useAppSelector} from '../../shared/store';
import {AppText, Chip, layout, Notice} from '../../shared/ui';
import {useSearchObstacles} from './useSearchObstacles';

/** Heads the list with what it lacks, and a count of what lies below the fold. */
export function ListNotes({rows}: {rows: ImportRow[]}) {
  const {add, importList} = useStrings();
  const overLimit = useAppSelector(state => selectImportList(state).overLimit);
  const obstacles = useSearchObstacles();

  const inGroups = (...groups: Group[]) => rows.filter(({group}) => groups.includes(group));
  const parts = [
    ['toSave', rows.filter(({ticked}) => ticked)],
    ['toCheck', inGroups('toCheck', 'extended')],
    ['leftOut', rows.filter(row => !isUnsaved(row) && row.group !== 'failed')],
    ['failed', inGroups('failed')],
  ] as const;
  const summary = parts.flatMap(([part, {length}]) =>
    length > 0 ? importList.summary[part](length) : [],
  );

  return (
    <>
      {overLimit > 0 && <Notice inset text={add.tooMany(MAX_PHOTOS_AT_ONCE, overLimit)} />}
      {obstacles.map(({title, text, action}) => (
        <Notice key={text} inset title={title} text={text}>
          {action && <Chip {...action} />}
        </Notice>
      ))}
      {summary.length > 1 && (
        <AppText kind="small" tone="secondary" style={layout.gutters}>
          {summary.join(' · ')}
        </AppText>
      )}
    </>
  );
}
