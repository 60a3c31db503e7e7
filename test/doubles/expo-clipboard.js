import { phone } from './phone';

export async function setStringAsync(text, options) {
  phone.clipboard = { text, options };
  return true;
}
