import {createRef} from 'react';
import type {HostInstance, ScrollView, View} from 'react-native';
import type {FormField} from '../../entities/voucher';

/** `content` is all that scrolls. */
type Part = FormField | 'content';

const ROOM_ABOVE = 12;

// Measured when asked, since a note above moves a field without a layout event on the web.
const edgeOf = (view: HostInstance | null | undefined, edge: 'top' | 'bottom') =>
  Math.round(view?.getBoundingClientRect()[edge] ?? 0);

/** Knows where each field lies, and brings one into view. */
export function createFieldScroller() {
  const views: Partial<Record<Part, View | null>> = {};
  const scrollView = createRef<ScrollView>();
  let followed: FormField | null = null;

  const isBelowFold = (field: FormField) =>
    edgeOf(views[field], 'bottom') > edgeOf(scrollView.current?.getNativeScrollRef(), 'bottom');
  const scrollTo = (field: FormField) =>
    scrollView.current?.scrollTo({
      y: edgeOf(views[field], 'top') - edgeOf(views.content, 'top') - ROOM_ABOVE,
    });
  const keepFollowedInView = () => followed && isBelowFold(followed) && scrollTo(followed);

  return {
    isBelowFold,
    scrollTo,
    scrollViewProps: {ref: scrollView, onLayout: keepFollowedInView},
    attach: (part: Part) => (view: View | null) => void (views[part] = view),
    /** Keeps a field in view as the keyboard shrinks the window. */
    follow(field: FormField | null) {
      followed = field;
      keepFollowedInView();
    },
  };
}
