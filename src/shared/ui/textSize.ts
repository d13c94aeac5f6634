import {createContext, use} from 'react';
import {Text, TextInput} from 'react-native';
import type {TextSize} from '../device';

/** Text follows the system's size up to double. */
export const MAX_TEXT_SCALE = 2;
/** Any larger, a label breaks in the middle of a word on a button half the screen wide. */
export const MAX_BUTTON_TEXT_SCALE = 1.5;
const LARGE_FROM = 1.25;

export const TextSizeContext = createContext<TextSize>({scale: 1, Text, TextInput});

/** How much ordinary text is enlarged, for a box that has to grow with it. */
export const useTextScale = () => Math.min(Math.max(1, use(TextSizeContext).scale), MAX_TEXT_SCALE);

/** Whether text is so large that what usually shares a line should be stacked. */
export const useLargeText = () => useTextScale() >= LARGE_FROM;
