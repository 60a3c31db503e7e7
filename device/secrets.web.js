// A browser has no secure store: the salted hash lives in the origin's local storage.
const KEY = 'photo-organizer.passcode';

export const readSecret = async () => localStorage.getItem(KEY);

export const writeSecret = async (value) => localStorage.setItem(KEY, value);

export const eraseSecret = async () => localStorage.removeItem(KEY);
