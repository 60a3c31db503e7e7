import { requireOptionalNativeModule } from 'expo';

/** While it is on, the app switcher shows no picture of the app. See modules/device-privacy. */
export const coverInAppSwitcher = (isOn) =>
  requireOptionalNativeModule('DevicePrivacy')?.coverInAppSwitcher(isOn);
