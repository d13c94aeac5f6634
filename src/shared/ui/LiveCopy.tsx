import {useEffect, type ComponentProps} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import {Copy} from './Copy';

/** Text that a screen reader speaks as it appears or changes. */
export function LiveCopy(props: ComponentProps<typeof Copy> & {children: string | undefined}) {
  const text = props.children;
  useEffect(() => {
    // iOS has no live regions.
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return <Copy accessibilityLiveRegion="polite" {...props} />;
}
