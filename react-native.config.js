// On iOS nothing can stop ML Kit from sending usage metrics, so Apple's Vision reads there.
const ANDROID_ONLY = {platforms: {ios: null}};

module.exports = {
  dependencies: {
    '@react-native-ml-kit/barcode-scanning': ANDROID_ONLY,
    '@react-native-ml-kit/text-recognition': ANDROID_ONLY,
  },
};
