import { Image } from 'expo-image';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '../components/basics/icon-button';
import Text from '../components/basics/text';
import { PADDING, themedStyles } from '../global/theme';

/** The bar above every screen: the logo or a back button, the title, and `headerRight`. */
export default function Header({ navigation, route, options, back }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      <View style={styles.bar}>
        {back ? (
          <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />
        ) : (
          <Image source={require('../assets/logo.png')} accessibilityLabel="" style={styles.logo} />
        )}
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {options.title ?? route.name}
        </Text>
        {options.headerRight?.()}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  header: { backgroundColor: colours.card, borderBottomWidth: 1, borderColor: colours.border },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  logo: { width: 30, height: 30, borderRadius: 15, marginLeft: PADDING - 4, marginRight: 4 },
  title: { flex: 1, marginLeft: 4, marginRight: 8 },
}));
