import {useState} from 'react';
import {
  draftWritten,
  isOwnWords,
  isTemplateText,
  selectDraft,
  selectSentMessages,
  type GiftDraft,
  type TemplateKey,
  type Wording,
} from '../../../entities/gift';
import {selectSettings} from '../../../entities/settings';
import {useStrings} from '../../../shared/i18n';
import {failureOf, type Failure} from '../../../shared/lib';
import {commit, useAppDispatch, useAppSelector} from '../../../shared/store';

/** A voucher's gift message. Whatever the user wrote stays in reach when something replaces it. */
export function useDraft(voucherId: string) {
  const {gift} = useStrings();
  const dispatch = useAppDispatch();
  const {politeGifts} = useAppSelector(selectSettings);
  const {templates} = (politeGifts && gift.polite) || gift;
  const sentMessages = useAppSelector(selectSentMessages).filter(isOwnWords);
  const stored = useAppSelector(state => selectDraft(state, voucherId));
  // Held here too, so that the text stays in its box when a write is rolled back.
  const [typed, setTyped] = useState<GiftDraft>();
  const [failure, setFailure] = useState<Failure>();
  const draft: GiftDraft = typed ??
    stored ?? {
      voucherId,
      template: 'basic',
      text: templates.basic,
      replaced: [],
    };

  const {replaced} = draft;
  const template = draft.template ?? 'basic';
  // An untouched template follows the language and the polite switch.
  const text = isTemplateText(draft.text) ? templates[template] : draft.text;
  const atRisk = isOwnWords(text) && !sentMessages.includes(text) ? [{template, text}] : [];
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
    chooseTemplate: (key: TemplateKey) => replace({template: key, text: templates[key]}),
    reuse: (sent: string) => replace({template, text: sent}),
    /** Brings the words back under the picture that is chosen now, so any two can be paired. */
    undo: () =>
      write({...replaced.at(-1), template, replaced: [...atRisk, ...replaced.slice(0, -1)]}),
  };
}

export type Draft = ReturnType<typeof useDraft>;
