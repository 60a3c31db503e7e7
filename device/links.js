import { openSettings, openURL } from 'expo-linking';

export const openLink = (url) => openURL(url);

export const openSystemSettings = () => openSettings();
