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
import {useAppDispatch, useAppSelector} from '../../../shared/store';

/** A voucher's gift message. Whatever the user wrote stays in reach when something replaces it. */
export function useDraft(voucherId: string) {
  const strings = useStrings();
  const dispatch = useAppDispatch();
  const sentMessages = useAppSelector(selectSentMessages);
  const draft: GiftDraft = useAppSelector(state => selectDraft(state, voucherId)) ?? {
    voucherId,
    template: 'basic',
    text: strings.gift.templates.basic,
    replaced: [],
  };

  const {template, text, replaced} = draft;
  const atRisk =
    isOwnWords(text, strings) && !sentMessages.includes(text) ? [{template, text}] : [];
  const write = (changes: Partial<GiftDraft>) => dispatch(draftWritten({...draft, ...changes}));
  const replace = (wording: Wording) => write({...wording, replaced: [...replaced, ...atRisk]});

  return {
    template,
    text,
    sentMessages,
    canUndo: replaced.length > 0,
    type: (typed: string) => write({text: typed}),
    chooseTemplate: (key: TemplateKey) =>
      replace({template: key, text: strings.gift.templates[key]}),
    reuse: (sent: string) => replace({template: null, text: sent}),
    undo: () => write({...replaced.at(-1), replaced: [...atRisk, ...replaced.slice(0, -1)]}),
  };
}

export type Draft = ReturnType<typeof useDraft>;
