module.exports = {
  dependencies: {
    // iOS scans with AVFoundation. This package would link Google's ML Kit there.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } }
  }
}
