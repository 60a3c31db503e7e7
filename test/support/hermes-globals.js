// What the phone's Hermes has and the older command line lacks.

const BASE64 = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+/';

globalThis.atob = (encoded) => {
  const characters = [];
  let bits = 0;
  let count = 0;
  for (const digit of encoded.replace(/=+$/, '')) {
    bits = (bits << 6) | BASE64.indexOf(digit);
    count += 6;
    if (count >= 8) characters.push(String.fromCharCode((bits >> (count -= 8)) & 255));
  }
  return characters.join('');
};

// eslint-disable-next-line no-extend-native
Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index];
  },
});

// Expo's native packages, which the bundle leaves out, arrive empty.
globalThis.require = () => ({});
