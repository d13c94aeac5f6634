import type {ScrollView, View} from 'react-native';
import type {FormField} from '../../entities/voucher';

/** `window` is what shows of the form, and `content` all that scrolls behind it. */
type Part = FormField | 'window' | 'content';

const ROOM_ABOVE = 12;

/** Knows where each field lies, and brings one into view. */
export function createFieldScroller() {
  const views: Partial<Record<Part, View | null>> = {};
  let scrollView: ScrollView | null = null;
  let followed: FormField | null = null;

  // Measured when asked, since a note above moves a field without a layout event on the web.
  const edgeOf = (part: Part, edge: 'top' | 'bottom') =>
    Math.round(views[part]?.getBoundingClientRect()[edge] ?? 0);
  const isBelowFold = (field: FormField) => edgeOf(field, 'bottom') > edgeOf('window', 'bottom');
  const scrollTo = (field: FormField) =>
    scrollView?.scrollTo({y: edgeOf(field, 'top') - edgeOf('content', 'top') - ROOM_ABOVE});
  const keepFollowedInView = () => followed && isBelowFold(followed) && scrollTo(followed);

  return {
    isBelowFold,
    scrollTo,
    keepFollowedInView,
    attach: (part: Part) => (view: View | null) => void (views[part] = view),
    attachScrollView: (view: ScrollView | null) => void (scrollView = view),
    /** Keeps a field in view as the keyboard shrinks the window. */
    follow(field: FormField | null) {
      followed = field;
      keepFollowedInView();
    },
  };
}
