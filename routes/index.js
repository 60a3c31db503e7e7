import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import FolderGate from '../components/lock/folder-gate';
import { LINKING } from '../device/history';
import { SchemeContext, useColours } from '../global/theme';
import Header from '../navigation/header';
import Tabs from '../navigation/tabs';
import Album from '../screens/album';
import ExportText from '../screens/export-text';
import LockedFolder from '../screens/locked-folder';
import Passcode from '../screens/passcode';
import PhotoDetail from '../screens/photo-detail';
import Scanner from '../screens/scanner';
import Settings from '../screens/settings';

// Off by default in a browser, where hidden tabs would then stay in the keyboard's path.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();

// Any screen that is given the locked scope sits behind the folder's passcode.
const screenLayout = ({ route, children }) =>
  route.params?.scope?.locked ? <FolderGate>{children}</FolderGate> : children;

export default function Routes() {
  const { strong, page, card, text, border } = useColours();
  const theme = {
    ...DefaultTheme,
    dark: use(SchemeContext) === 'dark',
    colors: { primary: strong, notification: strong, background: page, card, text, border },
  };
  return (
    <NavigationContainer theme={theme} linking={LINKING} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ header: (props) => <Header {...props} /> }}
      >
        <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
        <Stack.Screen
          name="Album"
          component={Album}
          options={({ route }) => ({ title: route.params.name })}
        />
        <Stack.Screen
          name="Photo"
          component={PhotoDetail}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="ExportText" component={ExportText} options={{ title: 'Export text' }} />
        <Stack.Screen
          name="Scanner"
          component={Scanner}
          options={{ headerShown: false, gestureEnabled: false }}
        />
        <Stack.Screen
          name="LockedFolder"
          component={LockedFolder}
          options={{ title: 'Locked folder' }}
        />
        <Stack.Screen name="Passcode" component={Passcode} />
        <Stack.Screen name="Settings" component={Settings} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
