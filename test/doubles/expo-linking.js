import { phone } from './phone';

export async function openURL(url) {
  phone.opened.push(url);
}

export const openSettings = () => openURL('app-settings:');
