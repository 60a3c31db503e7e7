import { showSheet } from './expo-sharing';

export default {
  /** The user closes the sheet without choosing, which rejects unless `failOnCancel` is off. */
  async open({ urls, failOnCancel = true }) {
    await showSheet('react-native-share', urls);
    if (failOnCancel) throw new Error('User did not share');
    return { success: false, dismissedAction: true };
  },
};
