import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

type Splash = { logo: string; background: string };

/** Bootsplash, kept from rewriting public/index.html and from leaving files in the source tree. */
const withNativeSplash: ConfigPlugin<Splash> = (config, splash) => {
  const { platforms } = config;
  const nativeOnly = { ...config, platforms: platforms?.filter(platform => platform !== 'web') };
  const options = {
    ...splash,
    assetsOutput: '.expo/bootsplash',
    android: { darkContentBarsStyle: false },
  };
  return { ...withPlugins(nativeOnly, [['react-native-bootsplash', options]]), platforms };
};

export default withNativeSplash;
