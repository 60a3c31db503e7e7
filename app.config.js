const GALLERY_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
];

/** app.json, less the gallery permissions in a build that leaves the screenshot strip out. */
module.exports = ({ config }) => {
  if (process.env.EXPO_PUBLIC_SCREENSHOT_STRIP !== 'off') return config;
  const blockedPermissions = [...config.android.blockedPermissions, ...GALLERY_PERMISSIONS];
  return { ...config, android: { ...config.android, blockedPermissions } };
};
