// The camera as its Kotlin and Swift sources describe it, quirks included.
import { Component } from 'react';
import { Platform, View } from 'react-native';
import sharp from 'sharp';
import { ImageRef } from './expo-image-manipulator';
import { phone } from './phone';

const IS_ANDROID = Platform.OS === 'android';
const never = () => new Promise(() => {});

/** The camera of the current phone. Tests set and read it directly. */
export const camera = () =>
  (phone.camera ??= {
    isAllowed: true,
    prompts: 0,
    startsUp: true,
    // A JPEG of what the portrait preview shows.
    scene: null,
    // How far Android believes the phone to be turned, in degrees.
    tilt: 0,
    // Runs before each still. It may wait or throw, and what it returns is given instead.
    interfere: async () => {},
    views: new Set(),
    stills: 0,
    overlaps: 0,
  });

const permission = () => ({ granted: camera().isAllowed, canAskAgain: false });

export const Camera = {
  getCameraPermissionsAsync: async () => permission(),
  async requestCameraPermissionsAsync() {
    camera().prompts += 1;
    return permission();
  },
};

/** Android turns a still by the phone's tilt, unless `exif` leaves it as the sensor lies. */
async function develop({ scene, tilt }, { exif }) {
  const degrees = IS_ANDROID ? (exif ? -90 : tilt) : 0;
  const still = sharp(scene).rotate(degrees).ensureAlpha().raw();
  const { data, info } = await still.toBuffer({ resolveWithObject: true });
  return new ImageRef({ data, width: info.width, height: info.height });
}

export class CameraView extends Component {
  hardware = camera();

  componentDidMount() {
    this.hardware.views.add(this);
    this.starting = setTimeout(() => {
      this.isReady = this.hardware.startsUp;
      if (this.isReady) this.props.onCameraReady();
      else this.props.onMountError({ message: 'Camera could not be started' });
    });
  }

  componentWillUnmount() {
    clearTimeout(this.starting);
    this.hardware.views.delete(this);
  }

  async takePictureAsync(options) {
    if (!options.pictureRef) throw new Error('Only stills by reference are doubled');
    if (IS_ANDROID && (!this.isReady || options.skipProcessing)) return never();
    if (this.isTaking) this.hardware.overlaps += 1;
    if (!IS_ANDROID && (this.isTaking || !this.isReady)) throw new Error('Camera is not ready yet');

    this.isTaking = true;
    this.hardware.stills += 1;
    try {
      return (await this.hardware.interfere(options)) ?? (await develop(this.hardware, options));
    } finally {
      this.isTaking = false;
    }
  }

  render() {
    return <View testID="camera" {...this.props} />;
  }
}
