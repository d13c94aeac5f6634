import {useState} from 'react';
import type {ScrollView, View} from 'react-native';
import type {FormField} from '../../entities/voucher';

/** `window` is what shows of the form, and `content` all that scrolls behind it. */
type Part = FormField | 'window' | 'content';

const ROOM_ABOVE = 12;

function createFieldScroller() {
  const views: Partial<Record<Part, View | null>> = {};
  let scrollView: ScrollView | null = null;
  // Measured when asked, since a note above moves a field without a layout event on the web.
  const edgeOf = (part: Part, edge: 'top' | 'bottom') =>
    Math.round(views[part]?.getBoundingClientRect()[edge] ?? 0);
  return {
    attach: (part: Part) => (view: View | null) => void (views[part] = view),
    attachScrollView: (view: ScrollView | null) => void (scrollView = view),
    isBelowFold: (field: FormField) => edgeOf(field, 'bottom') > edgeOf('window', 'bottom'),
    scrollTo: (field: FormField) =>
      scrollView?.scrollTo({y: edgeOf(field, 'top') - edgeOf('content', 'top') - ROOM_ABOVE}),
  };
}

/** Knows where each field lies, and brings one into view. */
export const useFieldScroller = () => useState(createFieldScroller)[0];
