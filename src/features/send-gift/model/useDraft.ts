import {useState} from 'react';
import {
  draftWritten,
  isOwnWords,
  selectDraft,
  selectSentMessages,
  type GiftDraft,
  type TemplateKey,
  type Wording,
} from '../../../entities/gift';
import {useStrings} from '../../../shared/i18n';
import {failureOf, type Failure} from '../../../shared/lib';
import {commit, useAppDispatch, useAppSelector} from '../../../shared/store';

/** A voucher's gift message. Whatever the user wrote stays in reach when something replaces it. */
export function useDraft(voucherId: string) {
  const strings = useStrings();
  const dispatch = useAppDispatch();
  const sentMessages = useAppSelector(selectSentMessages);
  const stored = useAppSelector(state => selectDraft(state, voucherId));
  // Held here too, so that the text stays in its box when a write is rolled back.
  const [typed, setTyped] = useState<GiftDraft>();
  const [failure, setFailure] = useState<Failure>();
  const draft: GiftDraft = typed ??
    stored ?? {
      voucherId,
      template: 'basic',
      text: strings.gift.templates.basic,
      replaced: [],
    };

  const {template, text, replaced} = draft;
  const atRisk =
    isOwnWords(text, strings) && !sentMessages.includes(text) ? [{template, text}] : [];
  function write(changes: Partial<GiftDraft>) {
    const next = {...draft, ...changes};
    setTyped(next);
    dispatch(commit(draftWritten(next))).then(
      () => setFailure(undefined),
      error => setFailure(failureOf(error)),
    );
  }
  const replace = (wording: Wording) => write({...wording, replaced: [...replaced, ...atRisk]});

  return {
    template,
    text,
    sentMessages,
    failure,
    canUndo: replaced.length > 0,
    type: (words: string) => write({text: words}),
    chooseTemplate: (key: TemplateKey) =>
      replace({template: key, text: strings.gift.templates[key]}),
    reuse: (sent: string) => replace({template: null, text: sent}),
    undo: () => write({...replaced.at(-1), replaced: [...atRisk, ...replaced.slice(0, -1)]}),
  };
}

export type Draft = ReturnType<typeof useDraft>;
