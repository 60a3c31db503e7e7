const shared = {
  accent: '#fa4447',
  onAccent: '#ffffff',
  scrim: 'rgba(0, 0, 0, 0.55)',
  // Pictures are judged against the same surroundings in both themes.
  stage: '#0b1216',
  onStage: '#ffffff',
  paper: '#ffffff',
  highlight: '#ffe08a',
  onHighlight: '#333333',
  shadow: '0 2px 6px rgba(0, 0, 0, 0.16)',
};

// White on the accent is only 3.5:1, so text and text buttons take `strong`.
export const PALETTES = {
  light: {
    ...shared,
    page: '#f5f5f5',
    card: '#ffffff',
    text: '#333333',
    secondary: '#666666',
    title: '#414d63',
    strong: '#d3262a',
    onStrong: '#ffffff',
    border: '#e0e0e0',
    outline: '#8a909c',
    disc: '#eff1f5',
    notice: '#203a43',
    onNotice: '#ffffff',
  },
  dark: {
    ...shared,
    page: '#0f2027',
    card: '#203a43',
    text: '#ffffff',
    secondary: 'rgba(255, 255, 255, 0.7)',
    title: 'rgba(255, 255, 255, 0.8)',
    strong: '#ff9698',
    onStrong: '#0f2027',
    border: '#2c5364',
    outline: '#7d98a3',
    disc: '#2c5364',
    notice: '#eff1f5',
    onNotice: '#0f2027',
  },
};

export const TAG_COLOURS = {
  Coral: '#fa4447',
  Orange: '#f08018',
  Yellow: '#d9a400',
  Green: '#2fa35c',
  Teal: '#14a3a3',
  Blue: '#3b82f6',
  Violet: '#9061f9',
  Grey: '#7d8799',
};

/** New tags take the colours in turn. */
export function nextTagColour(tagCount) {
  const colours = Object.values(TAG_COLOURS);
  return colours[tagCount % colours.length];
}
