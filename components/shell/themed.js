import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { applyAppearance, revealApp } from '../../device/appearance';
import { PALETTES } from '../../global/palettes';
import { SchemeContext } from '../../global/theme';

/** `choice` is the stored theme, which is unknown while the library is not open. */
export default function Themed({ choice, children }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice in PALETTES ? choice : system;
  const background = PALETTES[scheme].page;

  useEffect(() => {
    if (choice) applyAppearance({ choice, background });
    revealApp();
  }, [choice, background]);

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: background }}>{children}</View>
    </SchemeContext>
  );
}
