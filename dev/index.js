import { registerRootComponent } from 'expo';

import { isDesktopWindow, PhoneFrame } from './PhoneFrame';
import { Preview } from './Preview';
import { installReactNativeApis } from './standIns/reactNativeApis';

installReactNativeApis();
registerRootComponent(isDesktopWindow() ? PhoneFrame : Preview);
