import { registerRootComponent } from 'expo';

import { isDesktopWindow, PhoneFrame } from './PhoneFrame';
import { Preview } from './Preview';
import { installFontScale } from './standIns/fontScale';
import { installReactNativeApis } from './standIns/reactNativeApis';

const fontScale = Number(new URLSearchParams(window.location.search).get('fontScale'));

installReactNativeApis();
if (fontScale > 0) installFontScale(fontScale);
registerRootComponent(isDesktopWindow() ? PhoneFrame : Preview);
