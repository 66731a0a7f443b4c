import {createContext} from 'react';

// Multiples of the default text size. Over the scene, text must leave room for the model.
export const FONT_SCALE_LIMITS = {screen: 2, sheet: 1.6, panel: 1.3};

/** How far the AppTexts below grow with the system's text size. */
export const FontScaleLimitContext = createContext(FONT_SCALE_LIMITS.screen);
