import {useEffect, type ComponentProps} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';
import {AppText} from './AppText';

/** Text that a screen reader speaks as it appears or changes. */
export function LiveText(props: ComponentProps<typeof AppText> & {children: string | undefined}) {
  const text = props.children;
  useEffect(() => {
    // iOS has no live regions.
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return <AppText accessibilityLiveRegion="polite" {...props} />;
}
