import { requireNativeModule } from 'expo';

/** While it is on, the app switcher shows no picture of the app. See modules/device-privacy. */
export const coverInAppSwitcher = (isOn) =>
  requireNativeModule('DevicePrivacy').coverInAppSwitcher(isOn);
