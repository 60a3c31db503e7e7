import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/basics/icon';
import IconButton from '../components/basics/icon-button';
import { useSettings } from '../global/library';
import { useLock } from '../global/lock';
import { TITLE_FONT, useColours } from '../global/theme';
import { LOCKED_PHOTOS } from '../photos/browse';
import Explore from '../screens/explore';
import Library from '../screens/library';
import Search from '../screens/search';
import Header from './header';

const Tab = createBottomTabNavigator();

const ICONS = { Library: 'image-multiple', Explore: 'tag-multiple', Search: 'magnify' };

function HeaderButtons({ navigation, route }) {
  const { lockEnabled } = useSettings();
  const { setFolderOpen } = useLock();

  function openFolder() {
    if (!lockEnabled) return navigation.navigate('Passcode', { purpose: 'set' });
    // A check that succeeded just after its prompt was left must not count for this visit.
    setFolderOpen(false);
    navigation.navigate('LockedFolder', { scope: LOCKED_PHOTOS });
  }

  return (
    <>
      {route.name === 'Library' && (
        <IconButton icon="folder-lock-outline" label="Locked folder" onPress={openFolder} />
      )}
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}

export default function Tabs() {
  const colours = useColours();
  const { bottom } = useSafeAreaInsets();
  const screenOptions = ({ navigation, route }) => ({
    header: (props) => <Header {...props} />,
    headerRight: () => <HeaderButtons navigation={navigation} route={route} />,
    tabBarIcon: ({ focused }) => (
      <Icon name={ICONS[route.name]} size={26} tone={focused ? 'accent' : 'title'} />
    ),
    tabBarAccessibilityLabel: route.name,
    tabBarActiveTintColor: colours.strong,
    tabBarInactiveTintColor: colours.title,
    tabBarLabelStyle: { fontFamily: TITLE_FONT, fontSize: 12, lineHeight: 18 },
    tabBarStyle: { height: 58 + bottom },
  });
  return (
    <Tab.Navigator screenOptions={screenOptions}>
      <Tab.Screen name="Library" component={Library} />
      <Tab.Screen name="Explore" component={Explore} />
      <Tab.Screen name="Search" component={Search} />
    </Tab.Navigator>
  );
}
